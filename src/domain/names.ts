import {LIMITS} from './limits';

/** Names are unique whatever their letter case or way of writing accents. */
export const nameKey = (name: string) => name.normalize().toLowerCase();

/** Why a project or document cannot have this name, or null if it can. */
export function nameProblem(typed: string, taken: string[]): string | null {
  const name = typed.trim();
  if (name === '') {
    return 'Enter a name.';
  }
  if ([...name].length > LIMITS.nameLength) {
    return `Use ${LIMITS.nameLength} characters or fewer.`;
  }
  const key = nameKey(name);
  const clash = taken.find(other => nameKey(other) === key);
  return clash === undefined ? null : `The name “${clash}” is already used.`;
}

/** "Demo", "Demo 2", or with an ending "Demo copy", "Demo copy 2". */
export function freeName(base: string, taken: string[], ending = ''): string {
  const takenKeys = new Set(taken.map(nameKey));
  const letters = [...base.trim()];
  for (let attempt = 1; ; attempt++) {
    const suffix = attempt === 1 ? ending : `${ending} ${attempt}`;
    const room = LIMITS.nameLength - suffix.length;
    const name = letters.slice(0, room).join('').trimEnd() + suffix;
    if (!takenKeys.has(nameKey(name))) {
      return name;
    }
  }
}
