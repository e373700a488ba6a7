import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import X from 'lucide-react-native/icons/x';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Check} from '../../../domain/learning/course';
import {useWindowSize} from '../../../native/keyboard';
import type {Verdict} from '../../../protocol/checker';
import {space} from '../../../theme';
import {Button, Icon, IconButton, Surface, Text} from '../../common';

function describe(verdict: Verdict, checks: Check[]) {
  if ('failure' in verdict) {
    const label = 'The page runs without errors';
    return {
      summary: 'Mend this first',
      rows: [{label, passed: false, found: verdict.failure}],
      line: verdict.line,
    };
  }
  const rows = checks.map(({label, otherwise}, index) => ({
    label,
    passed: verdict.results[index]?.passed ?? false,
    found: otherwise ?? verdict.results[index]?.found ?? '',
  }));
  const passes = rows.filter(({passed}) => passed);
  return {
    summary: `${passes.length} of ${rows.length} checks passed`,
    // There is room for only a few, and the failures are the ones to act on.
    rows: [...rows.filter(({passed}) => !passed), ...passes],
  };
}

interface CheckResultsProps {
  checks: Check[];
  verdict: Verdict;
  onShowLine(line: number): void;
  onClose(): void;
}

export function CheckResults({
  checks,
  verdict,
  onShowLine,
  onClose,
}: CheckResultsProps) {
  const {summary, rows, line} = describe(verdict, checks);
  const maxHeight = Math.max(140, useWindowSize().height * 0.24);
  return (
    <Surface style={{maxHeight}}>
      <View style={styles.header}>
        <Text role="alert" variant="title" style={styles.text}>
          {summary}
        </Text>
        {line !== undefined && (
          <Button
            compact
            label={`Go to line ${line}`}
            variant="tinted"
            onPress={() => onShowLine(line)}
          />
        )}
        <IconButton
          label="Hide results"
          glyph={X}
          variant="plain"
          onPress={onClose}
        />
      </View>
      <ScrollView
        role="list"
        aria-label="Checks"
        tabIndex={0}
        persistentScrollbar
        contentContainerStyle={styles.rows}
      >
        {rows.map(({label, passed, found}, index) => (
          <View key={index} role="listitem" style={styles.row}>
            <View
              accessible
              role="img"
              aria-label={passed ? 'Passed' : 'Failed'}
              style={styles.mark}
            >
              <Icon
                glyph={passed ? CircleCheck : CircleX}
                size={16}
                tone={passed ? 'good' : 'bad'}
              />
            </View>
            <View style={styles.text}>
              <Text tone={passed ? 'inkSoft' : 'ink'}>{label}</Text>
              {!passed && (
                <Text variant="small" tone="inkFaint">
                  {found}
                </Text>
              )}
            </View>
          </View>
        ))}
      </ScrollView>
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: {paddingLeft: 14, flexDirection: 'row', alignItems: 'center'},
  rows: {paddingHorizontal: 14, paddingBottom: space.m, gap: space.xs},
  row: {flexDirection: 'row', gap: 10},
  mark: {marginTop: 3},
  text: {flex: 1},
});
