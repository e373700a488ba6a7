import {PICTURE_NAME} from '../shared/labels';

const urls = new Map<string, string>();

/** Only a URL that this frame has made will load in it. */
export function keepPictures(pictures: Map<string, Blob>) {
  pictures.forEach((blob, name) => urls.set(name, URL.createObjectURL(blob)));
}

export const withPictures = (text: string) =>
  urls.size > 0
    ? text.replace(PICTURE_NAME, name => urls.get(name) ?? name)
    : text;
