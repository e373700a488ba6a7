import {useNavigation} from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {findCategory} from '../../../content/course';
import type {Lesson, LessonStep} from '../../../domain/learning/course';
import {
  completeItem,
  noteProgress,
  useLearning,
} from '../../../stores/learning';
import {usePractice, type Exhibit} from '../../../stores/learning/usePractice';
import {space} from '../../../theme';
import {Button, ProgressBar} from '../../common';
import {Callout} from '../Callout';
import {Prose} from '../Prose';
import {Celebration} from './Celebration';
import {PracticeLayout} from './PracticeLayout';

const exhibitsOf = ({lang, code, html}: LessonStep): Exhibit[] => [
  ...(html ? [{label: 'HTML', lang: 'html', code: html} as const] : []),
  {label: 'Sample', lang, code},
];

export function LessonView({lesson}: {lesson: Lesson}) {
  const navigation = useNavigation();
  const {id, steps} = lesson;
  const [index, setIndex] = useState(() => {
    const left = useLearning.getState().progress[id]?.step ?? 0;
    return steps[left] ? left : 0;
  });
  const [finished, setFinished] = useState(false);
  const step = steps[index] as LessonStep;
  const isLast = index === steps.length - 1;
  const practice = usePractice({
    item: lesson,
    key: `${id}/${index}`,
    sample: step,
    exhibits: exhibitsOf(step),
  });

  function goTo(next: number) {
    practice.editor.run('blur');
    setIndex(next);
    noteProgress(lesson, {step: next});
  }

  async function finish() {
    await completeItem(lesson, 'done');
    setFinished(true);
  }

  return (
    <>
      <PracticeLayout
        practice={practice}
        title={lesson.title}
        detail={`Step ${index + 1} of ${steps.length} · ${findCategory(lesson.categoryId).title}`}
        backLabel="Leave lesson"
        explanation={<Prose text={step.text} />}
        task={<Callout glyph={PencilLine} tone="brand" text={step.task} />}
        buttons={
          <>
            <Button
              label="Back"
              variant="secondary"
              style={styles.button}
              onPress={() =>
                index > 0 ? goTo(index - 1) : navigation.goBack()
              }
            />
            <View style={styles.progress}>
              <ProgressBar
                label="Steps"
                percent={(100 * (index + 1)) / steps.length}
              />
            </View>
            <Button
              label={isLast ? 'Finish' : 'Next'}
              style={styles.button}
              onPress={() => (isLast ? finish() : goTo(index + 1))}
            />
          </>
        }
      />
      {finished && (
        <Celebration
          item={lesson}
          title="Lesson complete"
          onClose={() => {
            setFinished(false);
            navigation.goBack();
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {minWidth: 96},
  progress: {flex: 1, marginHorizontal: space.s},
});
