const MODULUS = 2 ** 43 - 57;

export function hash(text: string): number {
  let value = 1;
  for (let at = 0; at < text.length; at++) {
    value = (value * 521 + text.charCodeAt(at)) % MODULUS;
  }
  return value;
}
