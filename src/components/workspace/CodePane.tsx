import FilePlus from 'lucide-react-native/icons/file-plus';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ENTRY_PAGE} from '../../domain/project/files';
import {isTextFile} from '../../domain/project/fileTabs';
import {attempt} from '../../stores/toasts';
import {createFile} from '../../stores/workspace';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {Button, EmptyState, Failure} from '../common';
import {CodeEditor} from '../editor';
import {SplitPanes} from '../layout';
import {FileNotices} from './FileNotices';

interface CodePaneProps {
  workspace: Workspace;
  onRun(): void;
  onOpenTag(tag: string): void;
}

export const CodePane = memo(function ({
  workspace,
  onRun,
  onOpenTag,
}: CodePaneProps) {
  const project = useWorkspaceState(workspace, state => state.project);
  const failure = useWorkspaceState(workspace, state => state.failure);
  const hasCode = useWorkspaceState(workspace, ({tree}) =>
    tree.files.some(isTextFile),
  );

  const instead = failure ? (
    <Failure {...failure} />
  ) : (
    project &&
    !hasCode && (
      <EmptyState
        glyph={FilePlus}
        title="No code yet"
        message={`A site starts from a page called ${ENTRY_PAGE}.`}
      >
        <Button
          label={`Create ${ENTRY_PAGE}`}
          onPress={() =>
            attempt('The file could not be made.', () =>
              createFile(project, ENTRY_PAGE),
            )
          }
        />
      </EmptyState>
    )
  );

  return (
    <SplitPanes
      show={instead ? 'second' : 'first'}
      second={instead}
      first={
        <View style={styles.fill}>
          <CodeEditor
            session={workspace.editor}
            site={project?.site}
            onRun={onRun}
            onFormat={workspace.format}
            onOpenTag={onOpenTag}
          />
          <FileNotices workspace={workspace} />
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
});
