import type {DraftHome} from '../drafts';
import {repository} from '../repository';

/** An exercise starts from `code`, until the learner has changed it. */
export const practiceHome = (
  key: string,
  code: string,
  cursorLine: number,
): DraftHome => ({
  load: async () => ({
    text: (await repository().learning.readDraft(key)) ?? code,
    cursorLine,
  }),
  save: ({text}) =>
    repository().learning.save({drafts: [{key, content: text}]}),
});
