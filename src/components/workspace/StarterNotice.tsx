import {useSyncExternalStore} from 'react';
import type {FileInfo} from '../../domain/project/files';
import {onDraftText, type Draft} from '../../stores/drafts';
import {attempt} from '../../stores/toasts';
import {startPage, type OpenProject} from '../../stores/workspace';
import {Button, Notice} from '../common';

interface StarterNoticeProps {
  project: OpenProject;
  file: FileInfo;
  draft: Draft;
}

/** Saves typing a page's outline with thumbs. */
export function StarterNotice({project, file, draft}: StarterNoticeProps) {
  const empty = useSyncExternalStore(onDraftText, () => draft.text === '');
  const start = () =>
    attempt('The page could not be started.', () => startPage(project, file));
  return (
    empty && (
      <Notice message="This page is empty.">
        <Button
          label="Add starter code"
          variant="tinted"
          compact
          onPress={start}
        />
      </Notice>
    )
  );
}
