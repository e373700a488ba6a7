import * as babel from 'prettier/plugins/babel';
import * as estree from 'prettier/plugins/estree';
import * as html from 'prettier/plugins/html';
import * as markdown from 'prettier/plugins/markdown';
import * as postcss from 'prettier/plugins/postcss';
import {format} from 'prettier/standalone';
import type {TextEdit} from '../../../../src/domain/checks';
import {describeError} from '../../../../src/domain/wording';
import {followCursor} from './followCursor';

const PARSERS = {
  html: 'html',
  css: 'css',
  js: 'babel',
  json: 'json',
  md: 'markdown',
};

export type FormatType = keyof typeof PARSERS;

interface FormatInput {
  type: FormatType;
  text: string;
  cursor: number;
  tabSize: number;
}

/** Null if there is nothing to change. */
export type FormatOutcome =
  {edit: TextEdit; cursor: number} | {error: string} | null;

/** From the first line that differs to the last: many small edits would freeze the page. */
function changedLines(before: string, after: string): TextEdit {
  const shorter = Math.min(before.length, after.length);
  let from = 0;
  for (let at = 0; at < shorter && before[at] === after[at]; at++) {
    from = before[at] === '\n' ? at + 1 : from;
  }
  let kept = 0;
  for (let back = 1; back <= shorter - from; back++) {
    if (before.at(-back) !== after.at(-back)) {
      break;
    }
    kept = before.at(-back) === '\n' ? back : kept;
  }
  const insert = after.slice(from, after.length - kept);
  return {from, to: before.length - kept, insert};
}

/** Prettier adds a position, a link and a picture of the code to its first sentence. */
function describeFailure(error: unknown): string {
  const [sentence] = describeError(error).split(/\n|\. | \(\d+:\d+\)/);
  const line = (error as {loc?: {start?: {line: number}}}).loc?.start?.line;
  const reason = sentence!.replace(/^\w+Error: /, '').slice(0, 200);
  return `${reason.replace(/\.$/, '')}${line ? ` on line ${line}` : ''}.`;
}

export async function formatText({
  type,
  text,
  cursor,
  tabSize,
}: FormatInput): Promise<FormatOutcome> {
  try {
    const result = await format(text, {
      parser: PARSERS[type],
      plugins: [babel, estree, html, markdown, postcss],
      tabWidth: tabSize,
    });
    return result === text
      ? null
      : {
          edit: changedLines(text, result),
          cursor: followCursor(text, result, cursor),
        };
  } catch (error) {
    return {error: describeFailure(error)};
  }
}
