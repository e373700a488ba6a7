import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useMemo} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {countOf, shorten} from '../../domain/text/wording';
import {lineChanges, type ChangeRow} from '../../domain/versions/lineChanges';
import {CLEAR, space, useTheme} from '../../theme';
import {EmptyState, Text} from '../common';

/** A minified file's one line would stall the layout of native text. */
const LONGEST_SHOWN = 400;

const LOOKS = {
  same: {sign: '', tone: 'inkFaint'},
  added: {sign: '+', tone: 'good'},
  removed: {sign: '−', tone: 'bad'},
} as const;

const EFFECTS = {added: 'brings back', removed: 'takes out'};

function Row({row}: {row: ChangeRow}) {
  const {colors} = useTheme();
  if (row.kind === 'skipped') {
    return (
      <Text variant="caption" tone="inkFaint" style={styles.skipped}>
        {countOf(row.count, 'unchanged line')}
      </Text>
    );
  }
  const {sign, tone} = LOOKS[row.kind];
  const same = row.kind === 'same';
  const backgroundColor = same ? CLEAR : `${colors[tone]}1f`;
  const ink = same ? 'inkSoft' : 'ink';
  return (
    <View accessible style={[styles.row, {backgroundColor}]}>
      <Text variant="code" tone="inkSoft" style={styles.number}>
        {row.line}
      </Text>
      <Text variant="code" tone={tone} style={styles.sign}>
        {sign}
      </Text>
      <Text variant="code" tone={ink} style={styles.text}>
        {shorten(row.text, LONGEST_SHOWN)}
      </Text>
    </View>
  );
}

/** What Restore would do to the file, line by line. */
export function ChangeList({from, to}: {from: string; to: string}) {
  const rows = useMemo(() => lineChanges(from, to), [from, to]);
  const effects = (['added', 'removed'] as const).flatMap(kind => {
    const {length} = rows.filter(row => row.kind === kind);
    return length > 0 ? `${EFFECTS[kind]} ${countOf(length, 'line')}` : [];
  });

  if (rows.length === 0) {
    return (
      <EmptyState
        glyph={CircleCheck}
        title="No differences"
        message="This version is the same as the file is now."
      />
    );
  }
  return (
    <FlatList
      tabIndex={0}
      data={rows}
      initialNumToRender={40}
      windowSize={7}
      ListHeaderComponent={
        <Text variant="small" tone="inkSoft" style={styles.summary}>
          Restoring {effects.join(' and ')}.
        </Text>
      }
      renderItem={({item}) => <Row row={item} />}
    />
  );
}

const styles = StyleSheet.create({
  summary: {padding: space.m},
  skipped: {padding: space.s, textAlign: 'center'},
  row: {flexDirection: 'row', paddingRight: space.s, paddingVertical: 1},
  number: {minWidth: 36, textAlign: 'right'},
  sign: {width: space.xl, textAlign: 'center'},
  text: {flex: 1},
});
