import {acceptCompletion, nextSnippetField} from '@codemirror/autocomplete';
import type {Extension} from '@codemirror/state';
import type {EditorView} from '@codemirror/view';
import type {ToAssist} from '../../../src/protocol/assist';
import {cards} from './card';
import {completion} from './completion';
import {emmet, expandAbbreviation} from './emmet';
import {formatDocument, type BeforeApply} from './format';
import {hiddenCharacters} from './hiddenCharacters';
import {problems} from './problems';
import {showProblemAtCursor} from './problems/problemCard';
import {
  assistedFile,
  createServices,
  type AssistedFile,
  type AssistHost,
} from './services';
import {swatches} from './swatches';
import {tagCards} from './tagCards';

/** Everything in the editor that helps the writer. */
export function createAssist(host: AssistHost) {
  const services = createServices(host);
  const checked = problems(services);
  const completed = completion(services);
  const styled = [emmet(services), swatches];
  const carded = cards(() => host.send({type: 'cardShown'}));
  const tagged = tagCards(services);
  const byType: Partial<Record<AssistedFile['type'], Extension>> = {
    html: [checked, completed, styled, tagged],
    css: [checked, completed, styled],
    js: [checked, completed],
    json: checked,
    php: tagged,
    md: tagged,
  };

  return {
    extension: ({name, type}: AssistedFile): Extension => [
      assistedFile.of({name, type}),
      hiddenCharacters,
      carded,
      byType[type] ?? [],
    ],
    receive: (message: ToAssist) => services.app.receive(message),
    /** False where Tab should indent. */
    tab: (view: EditorView) =>
      acceptCompletion(view) ||
      expandAbbreviation(services, view) ||
      nextSnippetField(view),
    format: (view: EditorView, beforeApply: BeforeApply) =>
      formatDocument(services, view, beforeApply),
    showProblem: (view: EditorView) => showProblemAtCursor(services.app, view),
  };
}
