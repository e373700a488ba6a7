import {loadTag} from '../../content/tags';
import type {TagSummary} from '../../protocol/assist';

/** The lines of an example that hold the element itself, without their indent. */
function excerpt(tag: string, example: string): string {
  const lines = example.split('\n');
  const opens = new RegExp(`<${tag}(?![\\w-])`, 'i');
  const first = lines.findIndex(line => opens.test(line));
  if (first < 0) {
    return example;
  }
  const rest = lines.slice(first);
  const ending = example.includes(`</${tag}>`) ? `</${tag}>` : '>';
  const own = rest.slice(0, rest.findIndex(line => line.includes(ending)) + 1);
  const indent = Math.min(
    ...own.map(line => line.search(/\S/)).filter(column => column >= 0),
  );
  return own.map(line => line.slice(indent)).join('\n');
}

export async function summariseTag(name: string): Promise<TagSummary | null> {
  const entry = await loadTag(name);
  return (
    entry && {
      definition: entry.definition,
      example: excerpt(entry.tag, entry.examples[0] ?? entry.syntax),
    }
  );
}
