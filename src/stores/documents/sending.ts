import type {Project} from '../../domain/project/projects';
import {saveDrafts, type Draft} from '../drafts';
import {attempt, showToast} from '../toasts';
import {exportText} from '../transfer';
import {addFilesToProject} from '../workspace';
import type {MarkdownSession} from './MarkdownSession';

const stemOf = (title: string) => title.replace(/(.)\.md$/i, '$1');

/** A failed save stops nothing: an export is then the way to rescue the text. */
async function latestText(draft: Draft): Promise<string> {
  await saveDrafts();
  return draft.text;
}

export async function exportMarkdown(draft: Draft, title: string) {
  await exportText(`${stemOf(title)}.md`, await latestText(draft));
}

export const exportHtml = (
  draft: Draft,
  title: string,
  preview: MarkdownSession,
) =>
  attempt('The page could not be exported.', async () => {
    const html = await preview.exportPage(title, await latestText(draft));
    await exportText(`${stemOf(title)}.html`, html);
  });

export const saveToProject = (draft: Draft, project: Project, name: string) =>
  attempt('The file could not be saved.', async () => {
    const content = await latestText(draft);
    const [file] = await addFilesToProject(project.id, [{name, content}]);
    if (file) {
      showToast(`Saved ${file.name} to ${project.name}.`);
    }
  });
