import {format} from 'prettier/standalone';
import type {Splice} from '../../../../src/domain/references/splice';
import {describeError} from '../../../../src/domain/text/wording';
import {difference} from '../../difference';
import {followCursor} from './followCursor';
import {FORMATTERS, type FormatType} from './formatters';
import {loadedPlugins} from './loadedPlugins';

interface FormatInput {
  type: FormatType;
  text: string;
  cursor: number;
  tabSize: number;
}

/** Null if there is nothing to change. */
export type FormatOutcome =
  {edit: Splice; cursor: number} | {error: string} | null;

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
  const {parser, plugins} = FORMATTERS[type];
  try {
    const result = await format(text, {
      parser,
      plugins: plugins.map(name => loadedPlugins[name]!),
      tabWidth: tabSize,
    });
    return result === text
      ? null
      : {
          // Many small edits would freeze the page.
          edit: difference(text, result),
          cursor: followCursor(text, result, cursor),
        };
  } catch (error) {
    return {error: describeFailure(error)};
  }
}
