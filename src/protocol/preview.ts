import * as v from 'valibot';
import type {Check} from '../domain/learning/course';
import type {RefreshCause} from '../domain/preview/previewRules';
import type {SiteFile} from '../domain/site';
import {
  cappedText,
  consoleEntriesSchema,
  PAGE_REPORTS,
  type PageStorage,
} from './previewReports';
import type {Reply} from './requests';

export interface PageAddress {
  path: string;
  query: string;
  hash: string;
}

export interface FileChanges {
  /** Without its content, a file is asked for when a page needs it. */
  changed: (SiteFile & {content?: string})[];
  removed: string[];
}

export interface RenderRequest {
  address: PageAddress;
  cause: RefreshCause;
}

export type ToPreview =
  /** Forgets the last site, and its page. */
  | {type: 'site'; storage?: PageStorage; dialogKey: string}
  | ({type: 'files'} & FileChanges)
  /** A `render` of this page is about to come. Nothing shows yet. */
  | {type: 'prepare'; id: number; path: string}
  | ({type: 'render'} & RenderRequest)
  | {type: 'view'; width: number; inspecting: boolean}
  | {type: 'evaluate'; code: string}
  | {type: 'check'; id: number; checks: Check[]}
  /** The pane was hidden: no more sound, and no dialogs. */
  | {type: 'rest'}
  /** Ends the page that is showing. */
  | {type: 'clear'}
  | {type: 'ping'}
  | Reply;

const id = v.number();

const fromPreviewSchema = v.variant('type', [
  ...PAGE_REPORTS,
  v.object({type: v.literal('ready')}),
  v.object({type: v.literal('read'), id, path: v.string()}),
  /** Asks whether scripts may run. `forced` follows Run or Reload. */
  v.object({
    type: v.literal('permit'),
    id,
    fingerprint: cappedText(100),
    forced: v.boolean(),
  }),
  /** Every running page answered. `settled` means that none is loading. */
  v.object({type: v.literal('beat'), settled: v.boolean()}),
  /** `notes` name what was missing or blocked. */
  v.object({
    type: v.literal('shown'),
    reloaded: v.boolean(),
    scripted: v.boolean(),
    notes: consoleEntriesSchema,
  }),
  /** Scripts needed longer than a refresh caused by typing gives them. */
  v.object({type: v.literal('overran')}),
  v.object({type: v.literal('failed'), message: cappedText(300)}),
  v.object({
    type: v.literal('reply'),
    id,
    value: v.optional(v.unknown()),
    error: v.optional(cappedText(300)),
  }),
]);

export type FromPreview = v.InferOutput<typeof fromPreviewSchema>;

export function readPreviewMessage(message: unknown): FromPreview | undefined {
  const result = v.safeParse(fromPreviewSchema, message);
  return result.success ? result.output : undefined;
}
