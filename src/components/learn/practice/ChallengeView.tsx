import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {findCategory} from '../../../content/course';
import type {Challenge} from '../../../domain/learning/course';
import {
  completeItem,
  noteProgress,
  useLearning,
} from '../../../stores/learning';
import {useChecking} from '../../../stores/learning/useChecking';
import {usePractice} from '../../../stores/learning/usePractice';
import {confirmAction} from '../../../stores/questions';
import {Button} from '../../common';
import {KEEP_FOCUS} from '../../editor';
import {Callout} from '../Callout';
import {Prose} from '../Prose';
import {Celebration} from './Celebration';
import {CheckResults} from './CheckResults';
import {PracticeLayout} from './PracticeLayout';
import {useOnward} from './useOnward';

const SOLUTION = 'Solution';

function placeOf({id, categoryId}: Challenge) {
  const {title, items} = findCategory(categoryId);
  const challenges = items.filter(({type}) => type === 'challenge');
  const number = challenges.findIndex(each => each.id === id) + 1;
  return `Challenge ${number} of ${challenges.length} · ${title}`;
}

export function ChallengeView({challenge}: {challenge: Challenge}) {
  const {id, hints, starterCode, solution} = challenge;
  const status = useLearning(({progress}) => progress[id]?.status);
  const hintsUsed = useLearning(({progress}) => progress[id]?.hintsUsed ?? 0);
  const [askedForSolution, setAskedForSolution] = useState(false);
  const [celebrating, setCelebrating] = useState(false);
  const helped = status === 'done_with_help';
  const solutionSeen = helped || askedForSolution;

  const practice = usePractice({
    item: challenge,
    key: id,
    sample: useMemo(() => ({lang: 'html', code: starterCode}), [starterCode]),
    startLine: challenge.startLine,
    exhibits: solutionSeen
      ? [{label: SOLUTION, lang: 'html', code: solution}]
      : [],
  });
  const {verdict, checking, check, dismiss} = useChecking(challenge, practice);
  const onward = useOnward(challenge);

  function showHint() {
    dismiss();
    noteProgress(challenge, {hintsUsed: hintsUsed + 1});
  }

  async function showSolution() {
    if (!solutionSeen) {
      const outcome =
        status === 'done'
          ? 'The challenge stays marked as done.'
          : 'The challenge will be marked as solved with help.';
      const confirmed = await confirmAction({
        title: 'Show the solution?',
        message: `${outcome} Your own code is kept.`,
        verb: 'Show',
      });
      if (!confirmed) {
        return;
      }
      await completeItem(challenge, 'done_with_help');
    }
    dismiss();
    setAskedForSolution(true);
    practice.showExhibit(SOLUTION);
  }

  const checkButton = {
    label: 'Check',
    disabled: checking || practice.document === null,
    'aria-busy': checking,
    ...KEEP_FOCUS,
    async onPress() {
      practice.editor.run('blur');
      setCelebrating(await check());
    },
  };

  return (
    <>
      <PracticeLayout
        practice={practice}
        title={challenge.title}
        detail={placeOf(challenge)}
        additions={hintsUsed + Number(helped)}
        task={
          <>
            <Prose text={challenge.prompt} />
            {hints.slice(0, hintsUsed).map((hint, index) => (
              <Callout
                key={hint}
                glyph={Lightbulb}
                tone="warn"
                text={`**Hint ${index + 1} of ${hints.length}.** ${hint}`}
              />
            ))}
            {helped && (
              <>
                <Callout
                  glyph={CircleCheck}
                  tone="warn"
                  text="**Solved with help.** Read the solution, then see if you can write it yourself."
                />
                <Button {...onward} variant="tinted" />
              </>
            )}
          </>
        }
        results={
          verdict && (
            <CheckResults
              checks={challenge.checks}
              verdict={verdict}
              onShowLine={practice.showLine}
              onClose={dismiss}
            />
          )
        }
        buttons={
          <>
            <Button
              label="Hint"
              glyph={Lightbulb}
              variant="secondary"
              disabled={hintsUsed >= hints.length}
              onPress={showHint}
            />
            <Button
              label="Show Solution"
              variant="secondary"
              style={styles.solution}
              onPress={showSolution}
            />
            <Button {...checkButton} style={styles.check} />
          </>
        }
        typingButton={<Button compact {...checkButton} />}
      />
      {celebrating && (
        <Celebration
          item={challenge}
          title={helped ? 'Solved with help' : 'Challenge solved'}
          onClose={() => setCelebrating(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  solution: {flexShrink: 1},
  check: {flexGrow: 1},
});
