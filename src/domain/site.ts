export interface SiteFile {
  path: string;
  /** Differs whenever the content does, so that unchanged files are not reread. */
  stamp: string;
  /** Supplied by the app, like Bootstrap: never edited, checked or guarded. */
  bundled?: boolean;
}

export type SiteChange = 'typing' | 'other';

/** The files that a page can refer to: a project, or a lesson's sample. */
export interface Site {
  id: string;
  files(): SiteFile[];
  /** The latest text, saved or not; base64 for a binary type. */
  read(path: string): Promise<string>;
  subscribe(listener: (change: SiteChange) => void): () => void;
}
