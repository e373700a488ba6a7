import Eye from 'lucide-react-native/icons/eye';
import Play from 'lucide-react-native/icons/play';
import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useWindowSize} from '../../../native/keyboard';
import type {Practice} from '../../../stores/learning/usePractice';
import {space} from '../../../theme';
import {Bar, Choices, chosenProps, IconButton} from '../../common';
import {EditActions, KEEP_FOCUS} from '../../editor';
import {useLayout, ViewToggle} from '../../layout';

/** Three tabs, Run and all three views. */
const FULLEST_BAR_WIDTH = 386;

interface ToolbarProps {
  practice: Practice;
}

const RunButton = ({practice}: ToolbarProps) => (
  <IconButton
    label="Run"
    glyph={Play}
    variant="plain"
    {...KEEP_FOCUS}
    onPress={practice.run}
  />
);

function PreviewToggle({practice}: ToolbarProps) {
  const alone = practice.view === 'second';
  return (
    <IconButton
      label="Preview view"
      glyph={Eye}
      {...chosenProps(alone)}
      variant={alone ? 'selected' : 'plain'}
      onPress={() => practice.setView(alone ? 'both' : 'second')}
    />
  );
}

export function PracticeToolbar({practice}: ToolbarProps) {
  const {tablet} = useLayout();
  const narrow = useWindowSize().width < FULLEST_BAR_WIDTH;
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
      {narrow && tabs.length > 2 ? (
        <PreviewToggle practice={practice} />
      ) : (
        <ViewToggle view={practice.view} onChange={practice.setView} />
      )}
    </Bar>
  );
}

/** Takes the place of the other bars while the keyboard is up. */
export function TypingToolbar({
  practice,
  children,
}: PropsWithChildren<ToolbarProps>) {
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
