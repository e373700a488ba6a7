import {useEffect, useLayoutEffect, useMemo, useState} from 'react';
import type {ItemRef} from '../../domain/learning/course';
import {SAMPLE_FILES, type Sample} from '../../domain/learning/samples';
import {flushEditors, onDraftText, rewriteDraft, useDraft} from '../drafts';
import {useEditorSession, type EditorDocument} from '../editor';
import type {PanesShown} from '../panes';
import {usePreviewSession} from '../preview';
import {practiceHome} from './practiceHome';
import {noteProgress, PRACTICE_DRAFT_PREFIX} from './record';
import {SampleSite} from './SampleSite';

/** Code to read beside the learner's own: the sample, its markup, a solution. */
export interface Exhibit {
  label: string;
  lang: Sample['lang'];
  code: string;
}

interface Exercise {
  item: ItemRef;
  /** Names the stored draft: one for each challenge and each lesson step. */
  key: string;
  sample: Sample;
  startLine?: number;
  exhibits: Exhibit[];
}

/** What is on show. Each exercise starts with the learner's code and its preview. */
interface Choice {
  id: string;
  view: PanesShown;
  label?: string;
}

/** Joins an exercise's draft to an editor and a preview. `item` and `sample` must be stable. */
export function usePractice(exercise: Exercise) {
  const {item, key, sample, startLine = 1, exhibits} = exercise;
  const id = PRACTICE_DRAFT_PREFIX + key;
  const home = useMemo(
    () => practiceHome(key, sample.code, startLine),
    [key, sample, startLine],
  );
  const {draft, error, retry} = useDraft(id, home);
  const site = useMemo(
    () => (draft ? new SampleSite(id, {...sample, code: draft.text}) : null),
    [id, sample, draft],
  );
  const editor = useEditorSession();
  const preview = usePreviewSession(site);

  const [cramped, setCramped] = useState(false);
  const [latest, setChoice] = useState<Choice>({id, view: 'both'});
  const choice: Choice = latest.id === id ? latest : {id, view: 'both'};
  const choose = (change: Partial<Choice>) => setChoice({...choice, ...change});
  const exhibit = exhibits.find(({label}) => label === choice.label);
  // The preview runs an exhibit that could stand in for the learner's code.
  const standIn = exhibit?.lang === sample.lang ? exhibit.code : undefined;

  useLayoutEffect(() => {
    if (site && draft) {
      site.setCode(standIn ?? draft.text, 'other');
      return onDraftText((_, cause) =>
        site.setCode(
          standIn ?? draft.text,
          cause === 'replaced' ? 'other' : 'typing',
        ),
      );
    }
  }, [site, draft, standIn]);

  useEffect(() => {
    const stop = onDraftText(changedId => {
      if (changedId === id) {
        stop();
        noteProgress(item);
      }
    });
    return stop;
  }, [id, item]);

  const type = (exhibit ?? sample).lang;
  const file = {name: SAMPLE_FILES[type], type};
  const document: EditorDocument | undefined = exhibit
    ? {...file, id: `${id}:${exhibit.label}`, text: exhibit.code}
    : draft && {...file, id, draft};

  /** With no label, goes back to the learner's own code. */
  const showExhibit = (label?: string) =>
    choose({label, view: choice.view === 'second' ? 'both' : choice.view});

  return {
    id,
    sample,
    exhibits,
    exhibit,
    editor,
    preview,
    document: document ?? null,
    error,
    retry,
    view: choice.view,
    /** There is no room for a split, so it shows the editor alone. */
    cramped,
    setCramped,
    setView: (view: PanesShown) => choose({view}),
    showExhibit,
    /** Goes to a line of the code that the preview is running. */
    showLine(line: number) {
      const label = standIn === undefined ? undefined : choice.label;
      showExhibit(label);
      editor.reveal({line}, label ? `${id}:${label}` : id);
    },
    run() {
      if (cramped) {
        editor.run('blur');
        choose({view: 'second'});
      } else if (choice.view === 'first') {
        choose({view: 'both'});
      }
      preview.run();
    },
    /** What the preview is running, up to the last key. */
    async shownSample() {
      await flushEditors();
      return site?.sample ?? sample;
    },
    async reset() {
      showExhibit();
      if (draft) {
        await rewriteDraft(draft, () => sample.code);
      }
    },
  };
}

export type Practice = ReturnType<typeof usePractice>;
