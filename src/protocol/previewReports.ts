import * as v from 'valibot';
import {LIMITS} from '../domain/limits';

// All of this comes from the user's page, so it is capped and only ever shown.

export const cappedText = (length: number) =>
  v.pipe(
    v.string(),
    v.transform(text =>
      text.length > length ? `${text.slice(0, length - 1)}…` : text,
    ),
  );

const listOf = <Item extends v.GenericSchema>(item: Item, most: number) =>
  v.pipe(v.array(item), v.maxLength(most));

const count = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const pixels = v.pipe(v.number(), v.finite());
const sides = v.tuple([pixels, pixels, pixels, pixels]);
const line = cappedText(300);

const placeSchema = v.object({path: cappedText(1000), line: count});

const consoleEntrySchema = v.object({
  level: v.picklist(['log', 'info', 'warn', 'error', 'input', 'result']),
  text: cappedText(LIMITS.consoleEntryLength),
  /** How many times in a row it came. */
  count,
  place: v.optional(placeSchema),
  /** The logged objects' contents: a tree, flattened parent first. */
  details: v.optional(listOf(v.object({depth: count, text: line}), 1000)),
  uncaught: v.optional(v.boolean()),
});

export const consoleEntriesSchema = listOf(
  consoleEntrySchema,
  LIMITS.consoleEntries,
);

export const stopSchema = v.object({
  reason: v.picklist([
    'loop',
    'calls',
    'timers',
    'promises',
    'elements',
    'dialogs',
    'left',
    'silent',
  ]),
  place: v.optional(placeSchema),
});

const pairs = v.array(v.tuple([v.string(), v.string()]));
const storageSchema = v.object({local: pairs, session: pairs, cookies: pairs});

/** The border box, and the widths around it: top, right, bottom, left. */
export const boxSchema = v.object({
  x: pixels,
  y: pixels,
  width: pixels,
  height: pixels,
  margin: sides,
  border: sides,
  padding: sides,
});

const inspectedSchema = v.object({
  label: line,
  box: boxSchema,
  styles: listOf(v.tuple([line, line]), 40),
  /** For an element made by a script, where the one around it is written. */
  place: v.optional(placeSchema),
  written: v.boolean(),
});

const departureSchema = v.object({
  by: v.picklist(['link', 'form', 'script', 'download']),
  address: cappedText(2000),
});

export const PAGE_REPORTS = [
  v.object({
    type: v.literal('console'),
    entries: consoleEntriesSchema,
    cleared: v.boolean(),
  }),
  v.object({type: v.literal('stopped'), stop: stopSchema}),
  v.object({type: v.literal('dialog'), open: v.boolean()}),
  /** A prompt or confirm that was not shown, and halted its script. */
  v.object({type: v.literal('question')}),
  /** The page called `location.reload()` after a touch. */
  v.object({type: v.literal('reload')}),
  /** A navigation that was blocked. */
  v.object({type: v.literal('departure'), departure: departureSchema}),
  v.object({type: v.literal('storage'), storage: storageSchema}),
  v.object({
    type: v.literal('inspected'),
    element: v.nullable(inspectedSchema),
  }),
] as const;

export type PageReport = v.InferOutput<(typeof PAGE_REPORTS)[number]>;
export type Place = v.InferOutput<typeof placeSchema>;
export type ConsoleEntry = v.InferOutput<typeof consoleEntrySchema>;
export type Stop = v.InferOutput<typeof stopSchema>;
export type PageStorage = v.InferOutput<typeof storageSchema>;
export type Box = v.InferOutput<typeof boxSchema>;
export type Inspected = v.InferOutput<typeof inspectedSchema>;
export type Departure = v.InferOutput<typeof departureSchema>;
