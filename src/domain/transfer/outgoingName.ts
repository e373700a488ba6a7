import {LIMITS} from '../limits';

// eslint-disable-next-line no-control-regex
const FORBIDDEN = /[\0-\x1f\x7f/\\:*?"<>|]+/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** Makes a title, with or without an extension, a name that every system accepts. */
export function outgoingName(wanted: string): string {
  const extension = /\.[a-z\d]{1,5}$/i.exec(wanted)?.[0] ?? '';
  const title = wanted
    .slice(0, wanted.length - extension.length)
    .replace(FORBIDDEN, ' ')
    .replace(/\s+/g, ' ');
  const stem = [...title]
    .slice(0, LIMITS.nameLength)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '')
    .replace(WINDOWS_DEVICE, '$&_');
  return (stem || 'Untitled') + extension;
}
