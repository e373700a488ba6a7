import Play from 'lucide-react-native/icons/play';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import type {Practice} from '../../../stores/learning/usePractice';
import {space} from '../../../theme';
import {Bar, Choices, IconButton} from '../../common';
import {EditActions, KEEP_FOCUS} from '../../editor';
import {useLayout} from '../../layout';

interface ToolbarProps {
  practice: Practice;
  /** Goes last. */
  children: ReactNode;
}

const RunButton = ({practice}: Pick<ToolbarProps, 'practice'>) => (
  <IconButton
    label="Run"
    glyph={Play}
    variant="plain"
    {...KEEP_FOCUS}
    onPress={practice.run}
  />
);

export function PracticeToolbar({practice, children}: ToolbarProps) {
  const {tablet} = useLayout();
  const tabs = [
    {value: undefined, label: 'Try it'},
    ...practice.exhibits.map(({label}) => ({value: label, label})),
  ];
  return (
    <Bar style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {tabs.length > 1 && (
          <View style={styles.tabs}>
            <Choices
              label="Code shown"
              choices={tabs}
              value={practice.exhibit?.label}
              onChange={practice.showExhibit}
            />
          </View>
        )}
        {(tablet || tabs.length === 1) && (
          <EditActions session={practice.editor} />
        )}
      </ScrollView>
      <RunButton practice={practice} />
      {children}
    </Bar>
  );
}

/** Takes the place of the other bars while the keyboard is up. */
export function TypingToolbar({practice, children}: ToolbarProps) {
  return (
    <Bar line="top" style={styles.bar}>
      <EditActions session={practice.editor} />
      <View style={styles.spacer} />
      <RunButton practice={practice} />
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: 6},
  tabs: {marginHorizontal: space.xs},
  spacer: {flex: 1},
});
