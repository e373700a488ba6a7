import {Facet} from '@codemirror/state';
import type {FileType} from '../../../src/domain/project/fileTypes';
import type {
  AssistPart,
  FromAssist,
  ListedProblem,
} from '../../../src/protocol/assist';
import {AppLink} from './AppLink';
import type {suggest} from './completion/suggest';
import type {expand} from './emmet/expand';
import {FORMATTERS, type FormatType} from './format/formatters';
import type {formatText} from './format/formatText';
import {PagePart} from './parts/PagePart';
import {WorkerPart} from './parts/WorkerPart';
import type {checkJobs} from './problems/checkJobs';

export interface AssistHost {
  send(message: FromAssist): void;
  loadPart(name: AssistPart): Promise<string>;
  onProblems(problems: ListedProblem[]): void;
}

export interface AssistedFile {
  name: string;
  type: FileType;
}

export const assistedFile = Facet.define<AssistedFile, AssistedFile>({
  combine: files => files[0] ?? {name: '', type: 'text'},
});

function formatters(loadPart: AssistHost['loadPart']) {
  const started: Partial<
    Record<FormatType, WorkerPart<{formatText: typeof formatText}>>
  > = {};
  async function loadSources(type: FormatType) {
    const sources = [];
    // One at a time, so that no single task handles all of them.
    for (const plugin of FORMATTERS[type].plugins) {
      sources.push(await loadPart(`format-${plugin}`));
    }
    return [...sources, await loadPart('format')];
  }
  return (type: FormatType) =>
    (started[type] ??= new WorkerPart(() => loadSources(type)));
}

/** What all of a page's documents share. Nothing is loaded until it is used. */
export const createServices = ({send, loadPart, onProblems}: AssistHost) => ({
  onProblems,
  app: new AppLink(send),
  checks: new WorkerPart<typeof checkJobs>(async () => [
    await loadPart('checks'),
  ]),
  formatter: formatters(loadPart),
  emmet: new PagePart<{expand: typeof expand}>(() => loadPart('emmet')),
  suggestions: new PagePart<{suggest: typeof suggest}>(() =>
    loadPart('suggestions'),
  ),
});

export type Services = ReturnType<typeof createServices>;
