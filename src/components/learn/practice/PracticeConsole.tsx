import Terminal from 'lucide-react-native/icons/terminal';
import {StyleSheet} from 'react-native';
import {isOnlyScript, SAMPLE_FILES} from '../../../domain/learning/samples';
import type {Practice} from '../../../stores/learning/usePractice';
import {usePreview} from '../../../stores/preview';
import {space} from '../../../theme';
import {Bar, Icon, Text} from '../../common';
import {ConsolePanel, ConsoleStrip} from '../../preview';
import {useShortWindow} from './useShortWindow';

interface PracticeConsoleProps {
  practice: Practice;
  typing: boolean;
  /** It shares the screen with the editor. */
  split: boolean;
}

/** A lone script's whole result, or a strip under a page. In little room, only what matters. */
export function PracticeConsole({
  practice,
  typing,
  split,
}: PracticeConsoleProps) {
  const {preview, sample} = practice;
  const tight = (useShortWindow() || typing) && split;
  const silent = usePreview(
    preview,
    ({notes, entries}) => notes.length + entries.length === 0,
  );

  function jump({path, line}: {path: string; line: number}) {
    if (path === SAMPLE_FILES[sample.lang]) {
      practice.showLine(line);
    }
  }

  if (isOnlyScript(sample)) {
    return (
      <>
        <Bar style={styles.title}>
          <Icon glyph={Terminal} size={14} tone="inkFaint" />
          <Text variant="small" tone="inkSoft">
            Console
          </Text>
        </Bar>
        <ConsolePanel session={preview} input={!tight} onJump={jump} />
      </>
    );
  }
  const scripted = sample.lang === 'js' || sample.code.includes('<script');
  const givesWay = !scripted && (typing || (tight && silent));
  return !givesWay && <ConsoleStrip session={preview} onJump={jump} />;
}

const styles = StyleSheet.create({
  title: {paddingHorizontal: space.m, paddingVertical: 3, gap: space.s},
});
