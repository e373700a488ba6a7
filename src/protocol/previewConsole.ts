import type {ConsoleEntry} from './previewReports';

export const isRepeat = (a: ConsoleEntry, b: ConsoleEntry) =>
  a.text === b.text &&
  a.level === b.level &&
  a.place?.line === b.place?.line &&
  a.place?.path === b.place?.path &&
  JSON.stringify(a.details) === JSON.stringify(b.details);
