import * as v from 'valibot';
import type {PageAddress} from '../../../src/protocol/preview';
import {
  boxSchema,
  PAGE_REPORTS,
  type PageStorage,
} from '../../../src/protocol/previewReports';
import type {Reply} from '../../../src/protocol/requests';

/**
 * - `typing`: as `quiet`, with the short time limit.
 * - `quiet`: no dialogs, and the focus stays where it is.
 * - `attended`: the user asked for the page or touched it.
 * - `hidden`: loaded for the checker.
 */
export type PageMode = 'typing' | 'quiet' | 'attended' | 'hidden';

/** By each scroller's path of child indexes; the page's own path is empty. */
export type ScrollPositions = Map<string, [left: number, top: number]>;

export interface PageStart {
  address: PageAddress;
  mode: PageMode;
  storage?: PageStorage;
  scroll?: ScrollPositions;
  dialogKey?: string;
  /** Run before the page's markup is parsed. */
  helpers?: string[];
}

export interface PageLoad extends PageStart {
  html: string;
  scripted: boolean;
  importMap: string;
  /** The events that have handlers written as attributes. */
  handledEvents: string[];
  /** URLs by path, for scripts that cannot wait for a file. */
  preloaded: Map<string, string>;
}

/** A link's `href` or a style element's text, before and after. */
export type SheetSwap = [before: string, after: string];

export type PageUpdate =
  {kind: 'morph'; html: string} | {kind: 'restyle'; swaps: SheetSwap[]};

/** `apply` shows the update that was last planned. */
export type FrameQuestion =
  | {type: 'ping'}
  | {type: 'flush'}
  | {type: 'apply'}
  | {type: 'hasSize'; width: number; height: number};

export type ToFrame =
  | ({type: 'load'} & PageLoad)
  | (FrameQuestion & {id: number})
  /** By the names that stand for them in markup. */
  | {type: 'pictures'; pictures: Map<string, Blob>}
  | {type: 'plan'; update: PageUpdate}
  | {type: 'mode'; mode: PageMode}
  | {type: 'silence'}
  | {type: 'inspect'; on: boolean}
  | {type: 'evaluate'; code: string}
  | Reply;

export const fromFrameSchema = v.variant('type', [
  ...PAGE_REPORTS,
  v.object({type: v.literal('loaded')}),
  v.object({type: v.literal('overran')}),
  /** A dialog was not shown. */
  v.object({type: v.literal('withheld')}),
  v.object({type: v.literal('outline'), box: boxSchema}),
  v.object({
    type: v.literal('scroll'),
    path: v.pipe(v.string(), v.maxLength(200)),
    position: v.tuple([v.number(), v.number()]),
  }),
  v.object({
    type: v.literal('file'),
    id: v.number(),
    path: v.string(),
    kind: v.picklist(['asset', 'stylesheet', 'script', 'module']),
  }),
  v.object({type: v.literal('reply'), id: v.number(), value: v.boolean()}),
]);

export type FromFrame = v.InferOutput<typeof fromFrameSchema>;
export type FileRequest = Extract<FromFrame, {type: 'file'}>;
