import FolderTree from 'lucide-react-native/icons/folder-tree';
import PanelBottom from 'lucide-react-native/icons/panel-bottom';
import TextSearch from 'lucide-react-native/icons/text-search';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {space} from '../../theme';
import {Bar, chosenProps, IconButton, Text} from '../common';
import {FileTree, ProjectSearch, TreeActions} from '../files';

const PANELS = [
  {panel: 'files', label: 'Browse project', glyph: FolderTree},
  {panel: 'search', label: 'Search files', glyph: TextSearch},
] as const;

const toggleProps = (on: boolean) =>
  ({...chosenProps(on), variant: on ? 'selected' : 'plain'}) as const;

/** A tablet's rail, and the sidebar that it opens. */
export const SidePanel = memo(function ({workspace}: {workspace: Workspace}) {
  const project = useWorkspaceState(workspace, state => state.project);
  const shown = useWorkspaceState(workspace, state => state.sidePanel);
  const lower = useWorkspaceState(workspace, state => state.lowerPanel);
  const Content = shown === 'files' ? FileTree : ProjectSearch;

  return (
    <>
      <Bar style={[styles.column, styles.rail]}>
        {PANELS.map(({panel, ...button}) => (
          <IconButton
            key={panel}
            {...button}
            {...toggleProps(shown === panel)}
            onPress={() =>
              workspace.set({sidePanel: shown === panel ? null : panel})
            }
          />
        ))}
        <View style={styles.fill} />
        <IconButton
          label="Bottom panel"
          glyph={PanelBottom}
          {...toggleProps(lower !== null)}
          onPress={() => workspace.set({lowerPanel: lower ? null : 'console'})}
        />
      </Bar>
      {shown && (
        <Bar style={[styles.column, styles.sidebar]}>
          <Bar style={styles.heading}>
            <Text role="heading" variant="title" style={styles.fill}>
              {shown === 'files' ? 'Files' : 'Search'}
            </Text>
            {project && shown === 'files' && (
              <TreeActions workspace={workspace} project={project} />
            )}
          </Bar>
          {project && <Content workspace={workspace} project={project} />}
        </Bar>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  column: {
    flexDirection: 'column',
    alignItems: 'stretch',
    borderBottomWidth: 0,
    borderRightWidth: 1,
  },
  rail: {width: 48},
  sidebar: {width: 250, gap: space.xs},
  heading: {minHeight: 45, paddingLeft: space.l, paddingRight: space.s},
  fill: {flex: 1},
});
