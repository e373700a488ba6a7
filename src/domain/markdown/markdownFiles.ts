import {filePathProblem, tidyPath, withExtension} from '../project/fileNames';
import {extensionOf} from '../project/fileTypes';

/** "Trip: day 1" gives `Trip-day-1.md`, which needs no escaping in a link. */
export function suggestedFileName(title: string): string {
  const stem = title
    .replace(/\.md$/i, '')
    .replace(/[^\w\u00c0-\uffff]+/g, '-')
    .replace(/^-|-$/g, '');
  return `${stem || 'document'}.md`;
}

export const markdownFileName = (typed: string) =>
  withExtension(tidyPath(typed), 'md');

/** Why a document cannot be saved to a project under this name, or null. */
export function markdownFileProblem(typed: string): string | null {
  const name = markdownFileName(typed);
  return ['md', ''].includes(extensionOf(name))
    ? filePathProblem(name)
    : 'The name must end in .md.';
}
