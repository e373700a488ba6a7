import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Play from 'lucide-react-native/icons/play';
import {memo} from 'react';
import {baseNameOf} from '../../domain/project/fileNames';
import {useProjects} from '../../stores/projects';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {IconButton} from '../common';
import {SaveLabel, TopBar} from '../layout';
import {useSaveFailed} from './useSaveFailed';

/** A longer name would push "Saved" out of a phone's title bar. */
const LONGEST_NAME = 20;

function shortName(path: string) {
  const letters = [...baseNameOf(path)];
  return letters.length > LONGEST_NAME
    ? `${letters.slice(0, LONGEST_NAME - 2).join('')}…`
    : letters.join('');
}

function FileCaption({workspace}: {workspace: Workspace}) {
  const path = useWorkspaceState(workspace, state => state.current?.file.name);
  const failed = useSaveFailed();
  return (
    <>
      {path !== undefined && !failed && `${shortName(path)} · `}
      <SaveLabel />
    </>
  );
}

interface TitleBarProps {
  workspace: Workspace;
  projectId: string | undefined;
  onBack(): void;
  onRun(): void;
}

export const TitleBar = memo(function ({
  workspace,
  projectId,
  onBack,
  onRun,
}: TitleBarProps) {
  const title = useProjects(
    ({projects}) => projects.find(({id}) => id === projectId)?.name ?? '',
  );
  const loaded = useWorkspaceState(workspace, state => state.project !== null);
  return (
    <TopBar
      title={title}
      detail={<FileCaption workspace={workspace} />}
      onBack={onBack}
    >
      <IconButton label="Run" glyph={Play} onPress={onRun} />
      <IconButton
        label="More"
        glyph={EllipsisVertical}
        disabled={!loaded}
        onPress={() => workspace.openSheet('more')}
      />
    </TopBar>
  );
});
