/** The pictures, sound and video that any sample can refer to by name. */
export {default as MEDIA_NAMES} from '../assets/generated/mediaNames';

/** The text, or base64 for a binary type. */
export async function loadMedia(name: string): Promise<string> {
  const content = (await import('../assets/generated/media')).default[name];
  if (content === undefined) {
    throw new Error(`The lessons have no file called ${name}.`);
  }
  return content;
}
