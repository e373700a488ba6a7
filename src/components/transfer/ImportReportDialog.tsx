import {StyleSheet, View} from 'react-native';
import {countOf, groupDigits} from '../../domain/text/wording';
import type {Remark} from '../../domain/transfer/importPlan';
import {
  closeImportReport,
  useImportReport,
} from '../../stores/transfer/importReport';
import {space} from '../../theme';
import {Button, Dialog, SectionLabel, Surface, Text} from '../common';

const MOST_LISTED = 50;
const GUESSED =
  'The zip does not say how these names are encoded. Rename any that look wrong.';

function namesByReason(remarks: Remark[]) {
  const groups = new Map<string, string[]>();
  for (const {name, reason} of remarks) {
    const names = groups.get(reason) ?? [];
    names.push(name);
    groups.set(reason, names);
  }
  return [...groups];
}

function Remarks({title, remarks}: {title: string; remarks: Remark[]}) {
  const groups = namesByReason(remarks)
    .slice(0, MOST_LISTED)
    .map(([reason, names]) => ({reason, names: names.slice(0, MOST_LISTED)}));
  const unlisted = remarks.length - groups.flatMap(({names}) => names).length;
  return (
    remarks.length > 0 && (
      <View style={styles.section}>
        <SectionLabel>{title}</SectionLabel>
        {groups.map(({reason, names}) => (
          <Surface
            key={reason}
            kind="field"
            radius="medium"
            style={styles.group}
          >
            <Text variant="code">{names.join('\n')}</Text>
            <Text variant="small" tone="inkSoft">
              {reason}
            </Text>
          </Surface>
        ))}
        {unlisted > 0 && (
          <Text variant="small" tone="inkSoft">
            And {groupDigits(unlisted)} more.
          </Text>
        )}
      </View>
    )
  );
}

export function ImportReportDialog() {
  const report = useImportReport(state => state.report);
  return (
    report && (
      <Dialog
        title={report.title}
        onClose={closeImportReport}
        buttons={<Button label="Done" onPress={closeImportReport} />}
      >
        <Remarks title="Not imported" remarks={report.refused} />
        <Remarks title="Left out" remarks={report.leftOut} />
        <Remarks
          title="Names to check"
          remarks={report.guessedNames.map(name => ({name, reason: GUESSED}))}
        />
        {report.junkCount > 0 && (
          <Text variant="small" tone="inkSoft">
            Skipped {countOf(report.junkCount, 'system file')}.
          </Text>
        )}
      </Dialog>
    )
  );
}

const styles = StyleSheet.create({
  section: {gap: space.s},
  group: {padding: space.m, gap: space.xs},
});
