import {createStore} from 'zustand';
import {PREVIEW_WIDTHS} from '../../domain/preview/previewRules';
import {ENTRY_PAGE} from '../../domain/project/files';
import type {PageAddress} from '../../protocol/preview';
import type {Inspected, Stop} from '../../protocol/previewReports';
import type {LoggedEntry} from './consoleLog';

export interface PreviewNotice {
  message: string;
  /** A page of the project that the notice offers to preview. */
  offer?: PageAddress;
}

/** What starts afresh with each site. */
interface SiteState {
  address: PageAddress;
  /** The site's HTML files; null until there is a site. */
  pages: string[] | null;
  /** What the page refers to but does not get. */
  notes: LoggedEntry[];
  entries: LoggedEntry[];
  notice: PreviewNotice | null;
  stop: Stop | null;
  failure: string | null;
  /** Live preview is off, and the files have changed. */
  outdated: boolean;
  inspecting: boolean;
  inspected: Inspected | null;
}

export interface PreviewState extends SiteState {
  width: number;
  consoleOpen: boolean;
  /** Counts the web views used so far. The first waits until it is needed. */
  viewNumber: number;
}

export const addressOf = (path: string): PageAddress => ({
  path,
  query: '',
  hash: '',
});

export const NEW_SITE: SiteState = {
  address: addressOf(ENTRY_PAGE),
  pages: null,
  notes: [],
  entries: [],
  notice: null,
  stop: null,
  failure: null,
  outdated: false,
  inspecting: false,
  inspected: null,
};

export const createPreviewStore = () =>
  createStore<PreviewState>(() => ({
    ...NEW_SITE,
    width: PREVIEW_WIDTHS.phone,
    consoleOpen: false,
    viewNumber: 0,
  }));

export type PreviewStore = ReturnType<typeof createPreviewStore>;
