import * as v from 'valibot';
import {TAG_GROUPS} from './tags';

// The formats of the files in src/content. They are checked when the app is
// built, so everything else imports only the types from here.

const words = v.pipe(v.string(), v.nonEmpty());
const slug = v.pipe(v.string(), v.regex(/^[a-z][a-z0-9]*(-[a-z0-9]+)*$/));
const counting = v.pipe(v.number(), v.integer(), v.minValue(1));

const listOf = <Item extends v.GenericSchema>(
  item: Item,
  least: number,
  most = Infinity,
) => v.pipe(v.array(item), v.minLength(least), v.maxLength(most));

const code = v.pipe(
  listOf(
    v.pipe(v.string(), v.maxLength(44, 'Keep lines of code to 44 characters')),
    1,
  ),
  v.transform(lines => lines.join('\n')),
);

const action = v.union([
  v.strictObject({click: words}),
  v.strictObject({type: words, text: v.string()}),
  v.strictObject({press: words, key: words}),
  v.strictObject({wait: v.pipe(counting, v.maxValue(2000))}),
  v.strictObject({reload: v.literal(true)}),
]);

const check = v.pipe(
  v.strictObject({
    label: words,
    selector: words,
    expect: v.string(),
    property: v.optional(words),
    attribute: v.optional(words),
    call: v.optional(words),
    // prettier-ignore
    read: v.optional(v.picklist([
      'count', 'logs', 'value', 'checked', 'disabled', 'visible', 'focused',
      'valid', 'name', 'background', 'contrast', 'width', 'height', 'top',
      'right', 'bottom', 'left', 'centredX', 'centredY', 'overflows', 'rows',
      'columns', 'gapX', 'gapY', 'equalWidths', 'spread',
    ])),
    // prettier-ignore
    match: v.optional(v.picklist([
      'equals', 'not', 'contains', 'filled', 'pattern', 'atLeast', 'atMost',
    ])),
    every: v.optional(v.boolean()),
    width: v.optional(counting),
    given: v.optional(v.record(v.pipe(v.string(), v.regex(/^\w+$/)), words)),
    before: v.optional(listOf(action, 1)),
    otherwise: v.optional(words),
  }),
  v.check(
    ({property, attribute, call, read}) =>
      [property, attribute, call, read].filter(Boolean).length <= 1,
    'Give only one of property, attribute, call and read',
  ),
);

const step = v.strictObject({
  text: words,
  task: words,
  lang: v.picklist(['html', 'css', 'js']),
  code,
  html: v.optional(code),
  showsError: v.optional(v.boolean()),
});

const title = v.pipe(words, v.maxLength(28));

const lesson = v.strictObject({
  id: slug,
  type: v.literal('lesson'),
  title,
  steps: listOf(step, 3, 6),
});

const challenge = v.strictObject({
  id: slug,
  type: v.literal('challenge'),
  title,
  kind: v.picklist(['write', 'complete', 'debug', 'build']),
  prompt: words,
  starterCode: code,
  startLine: v.optional(counting, 1),
  hints: listOf(words, 2, 3),
  solution: code,
  checks: listOf(check, 1),
});

export const itemSchema = v.variant('type', [lesson, challenge]);

export const categoriesSchema = listOf(
  v.strictObject({id: slug, title, order: counting, summary: words}),
  1,
);

export const tagSchema = v.strictObject({
  tag: slug,
  group: v.picklist(TAG_GROUPS),
  definition: words,
  keywords: listOf(words, 1),
  syntax: code,
  attributes: listOf(v.strictObject({name: words, description: words}), 1),
  tips: listOf(words, 1),
  examples: listOf(code, 1),
  blocked: v.optional(words),
});

export type CheckAction = v.InferOutput<typeof action>;
export type Check = v.InferOutput<typeof check>;
export type LessonStep = v.InferOutput<typeof step>;
export type LessonFile = v.InferOutput<typeof lesson>;
export type ChallengeFile = v.InferOutput<typeof challenge>;
export type CategoryFile = v.InferOutput<typeof categoriesSchema>[number];
export type TagEntry = v.InferOutput<typeof tagSchema>;
