import {freeName, nameKey} from '../../names';

const ENDING = ' restored';
const RESTORED = / restored( \d+)?$/;

function isRestoredFrom(name: string, original: string) {
  const ending = RESTORED.exec(name)?.[0];
  return (
    ending !== undefined &&
    nameKey(freeName(original, [], ending)) === nameKey(name)
  );
}

/** Places a backup's projects, or its documents, among those on the device. */
export class RestoredNames {
  private readonly here: Map<string, string>;
  private readonly restoredBefore: {id: string; name: string}[];
  private readonly given = new Set<string>();

  constructor(
    here: {id: string; name: string}[],
    private readonly incoming: string[],
  ) {
    const incomingKeys = new Set(incoming.map(nameKey));
    this.here = new Map(here.map(({id, name}) => [nameKey(name), id]));
    this.restoredBefore = here.filter(
      ({name}) => RESTORED.test(name) && !incomingKeys.has(nameKey(name)),
    );
  }

  /** The ids of what may be the same thing: its namesake, or an earlier restore of it. */
  candidates(name: string): string[] {
    const namesake = this.here.get(nameKey(name));
    return [
      ...(namesake === undefined ? [] : [namesake]),
      ...this.restoredBefore
        .filter(other => isRestoredFrom(other.name, name))
        .map(({id}) => id),
    ];
  }

  /** Its own name if that is free, otherwise "Demo restored", "Demo restored 2". */
  give(name: string): string {
    const isFree =
      !this.here.has(nameKey(name)) && !this.given.has(nameKey(name));
    const chosen = isFree
      ? name
      : freeName(
          name,
          [...this.here.keys(), ...this.given, ...this.incoming],
          ENDING,
        );
    this.given.add(nameKey(chosen));
    return chosen;
  }
}
