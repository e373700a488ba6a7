export const readClipboard = async () => navigator.clipboard.readText();

export const writeClipboard = async (text: string) =>
  navigator.clipboard.writeText(text);

/** Hands over what the field would have held, before it spends seconds laying it out. */
export function divertLongPastes(
  field: unknown,
  longest: number,
  onText: (text: string) => void,
) {
  if (!(field instanceof HTMLTextAreaElement)) {
    return undefined;
  }
  const listener = (event: InputEvent) => {
    const pasted = event.data ?? '';
    if (pasted.length > longest) {
      event.preventDefault();
      const {value, selectionStart, selectionEnd} = field;
      onText(
        value.slice(0, selectionStart) + pasted + value.slice(selectionEnd),
      );
    }
  };
  field.addEventListener('beforeinput', listener);
  return () => field.removeEventListener('beforeinput', listener);
}
