import {useIsFocused} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {SplitPanes} from '../components/layout';
import {
  CodePane,
  LowerPanel,
  PagePane,
  SidePanel,
  TitleBar,
  useBackToCode,
  useBusierPane,
  useRoom,
  WorkspaceBars,
  WorkspaceSheets,
  WorkspaceStrips,
} from '../components/workspace';
import {hideKeyboard} from '../native/keyboard';
import {saveDrafts} from '../stores/drafts';
import {usePreviewSession} from '../stores/preview';
import {
  useWorkspace,
  useWorkspaceState,
} from '../stores/workspace/useWorkspace';
import type {StackProps} from './routes';

/** Every layout keeps the panes at one place in this tree, so no web view remounts. */
export default function EditorScreen({
  navigation,
  route,
}: StackProps<'Editor'>) {
  const {projectId} = route.params;
  const {tablet, keyboardUp} = useRoom();
  const inFront = useIsFocused();
  const workspace = useWorkspace(projectId, tablet ? 'both' : 'first');
  const project = useWorkspaceState(workspace, state => state.project);
  const view = useWorkspaceState(workspace, state => state.view);
  const preview = usePreviewSession(project?.site ?? null);
  const busierPane = useBusierPane(workspace, preview);

  useBackToCode(workspace, preview, inFront);
  useEffect(() => navigation.addListener('blur', saveDrafts), [navigation]);

  const run = useCallback(() => {
    if (workspace.state.view === 'first') {
      hideKeyboard();
      workspace.setView('second');
    }
    preview.run();
  }, [workspace, preview]);
  const openTag = useCallback(
    (tag: string) => navigation.navigate('Tag', {tag}),
    [navigation],
  );

  return (
    <>
      {!keyboardUp && (
        <TitleBar
          workspace={workspace}
          projectId={projectId}
          onBack={navigation.goBack}
          onRun={run}
        />
      )}
      <View style={styles.row}>
        {tablet && <SidePanel workspace={workspace} />}
        <View style={styles.fill}>
          <WorkspaceBars workspace={workspace} onRun={run} />
          <SplitPanes
            show={view}
            favour={busierPane}
            first={
              <CodePane workspace={workspace} onRun={run} onOpenTag={openTag} />
            }
            second={
              <PagePane
                workspace={workspace}
                preview={preview}
                visible={inFront && view !== 'first'}
              />
            }
          />
          {tablet && <LowerPanel workspace={workspace} preview={preview} />}
        </View>
      </View>
      <WorkspaceStrips workspace={workspace} />
      {project && (
        <WorkspaceSheets
          workspace={workspace}
          project={project}
          onVersions={fileId => navigation.navigate('Versions', {fileId})}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  fill: {flex: 1},
});
