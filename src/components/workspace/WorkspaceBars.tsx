import FolderTree from 'lucide-react-native/icons/folder-tree';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {baseNameOf} from '../../domain/project/fileNames';
import {tabsOf} from '../../domain/project/fileTabs';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {space, useTheme} from '../../theme';
import {Bar, IconButton, Text} from '../common';
import {EditActions, KEEP_FOCUS} from '../editor';
import {SaveLabel, useLayout, ViewToggle} from '../layout';
import {FileTabs} from './FileTabs';
import {useRoom} from './useRoom';
import {useSaveFailed} from './useSaveFailed';

interface WorkspaceBarsProps {
  workspace: Workspace;
  onRun(): void;
}

function Parting() {
  const {colors} = useTheme();
  return <View style={[styles.parting, {backgroundColor: colors.line}]} />;
}

function TabRow({workspace}: {workspace: Workspace}) {
  const {tablet} = useLayout();
  const loaded = useWorkspaceState(workspace, state => state.project !== null);
  const files = useWorkspaceState(workspace, state => state.tree.files);
  const hasUnlistedFiles = tabsOf(files, []).length < files.length;
  return (
    <>
      {hasUnlistedFiles && !tablet && (
        <IconButton
          label="Browse project"
          glyph={FolderTree}
          variant="plain"
          style={styles.browse}
          onPress={() => workspace.openSheet('files')}
        />
      )}
      <FileTabs workspace={workspace} />
      <IconButton
        label="Add file"
        glyph={Plus}
        variant="plain"
        disabled={!loaded}
        onPress={() => workspace.openSheet('addFile')}
      />
    </>
  );
}

/**
 * File tabs and tools, in as few rows as fit. While the keyboard hides the
 * title bar, they also hold Run and "Not saved".
 */
export const WorkspaceBars = memo(function ({
  workspace,
  onRun,
}: WorkspaceBarsProps) {
  const {wide, keyboardUp, cramped} = useRoom();
  const failed = useSaveFailed();
  const view = useWorkspaceState(workspace, state => state.view);
  const name = useWorkspaceState(workspace, ({current}) =>
    current && cramped && !failed ? baseNameOf(current.file.name) : '',
  );

  const tabs = <TabRow workspace={workspace} />;
  const inReach = keyboardUp && (
    <>
      {failed && (
        <View style={styles.warning}>
          <SaveLabel />
        </View>
      )}
      <IconButton
        label="Run"
        glyph={Play}
        variant="plain"
        {...KEEP_FOCUS}
        onPress={onRun}
      />
    </>
  );
  const oneRow = wide || cramped;

  return (
    <>
      {!oneRow && (
        <Bar style={styles.tabs}>
          {tabs}
          {inReach}
        </Bar>
      )}
      <Bar style={wide ? styles.tabs : styles.tools}>
        {wide && tabs}
        {wide && <Parting />}
        <EditActions session={workspace.editor} />
        {wide && <Parting />}
        {!wide && (
          <Text
            variant="small"
            tone="inkFaint"
            numberOfLines={1}
            style={styles.gap}
          >
            {name}
          </Text>
        )}
        {(wide || !cramped) && (
          <ViewToggle view={view} onChange={workspace.setView} />
        )}
        {oneRow && inReach}
      </Bar>
    </>
  );
});

const styles = StyleSheet.create({
  tabs: {paddingRight: 6},
  tools: {paddingHorizontal: 6},
  browse: {marginLeft: 6, marginRight: -space.xs},
  parting: {width: 1, height: 20, marginHorizontal: space.xs},
  gap: {flex: 1, textAlign: 'right'},
  warning: {marginHorizontal: space.xs},
});
