const randomHex = (length: number) =>
  Array.from({length}, () => Math.floor(Math.random() * 16).toString(16)).join(
    '',
  );

/** A version 4 UUID. Hermes has no `crypto` to draw it from. */
export function newId(): string {
  const variant = (8 + Math.floor(Math.random() * 4)).toString(16);
  return [
    randomHex(8),
    randomHex(4),
    `4${randomHex(3)}`,
    variant + randomHex(3),
    randomHex(12),
  ].join('-');
}

export const timestamp = () => new Date().toISOString();
