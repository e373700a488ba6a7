import type {Ref} from 'react';

export interface PageHandle {
  send(message: unknown): void;
  /** Lets the page bring up the keyboard. */
  focus(): void;
}

/** To start a page afresh, remount its view with another `key`. */
export interface PageViewProps {
  /** Gives the page an origin of its own on phones. */
  name: string;
  /** What a screen reader calls it. */
  title: string;
  html: string;
  /** Android gives each profile a renderer of its own. */
  profile?: string;
  /** The page is one big text field, which keeps its own cursor in sight. */
  isField?: boolean;
  onMessage(message: unknown): void;
  /** Raw data without the token, which on a phone any inner frame can send. */
  onUnsealed?(data: unknown): void;
  /** The page failed to load, or its process died. */
  onLost(): void;
  ref?: Ref<PageHandle>;
}
