import Link from 'lucide-react-native/icons/link';
import {useCallback, useState} from 'react';
import {baseNameOf} from '../../domain/project/fileNames';
import type {FileInfo} from '../../domain/project/files';
import type {Slices} from '../../domain/slices';
import {attempt, showToast} from '../../stores/toasts';
import {linkFile, pageToLink, type OpenProject} from '../../stores/workspace';
import {useSiteQuery} from '../../stores/workspace/useSiteQuery';
import {Button, Notice} from '../common';
import {useRoom} from './useRoom';

// Lets the file appear before any page is read on its behalf.
const PAUSES = {first: 200, other: 200};

/** Offers to link a style sheet or script that nothing refers to. */
export function LinkNotice({
  project,
  file,
}: {
  project: OpenProject;
  file: FileInfo;
}) {
  const [linked, setLinked] = useState(false);
  const {cramped} = useRoom();

  const look = useCallback(
    (slices: Slices) => pageToLink(project, file, slices),
    [project, file],
  );
  // With a page unread the file is not known to be unlinked, so nothing is said.
  const page = useSiteQuery(project.site, look, PAUSES)?.value;

  if (!page || linked || cramped) {
    return null;
  }
  const link = async () => {
    setLinked(true);
    const done = await attempt('The file could not be linked.', async () => {
      await linkFile(project, file, page);
      showToast(`Linked from ${page.name}.`);
      return true;
    });
    setLinked(done === true);
  };
  return (
    <Notice message={`No page uses ${baseNameOf(file.name)} yet.`}>
      <Button
        label="Link it"
        glyph={Link}
        variant="tinted"
        compact
        onPress={link}
      />
    </Notice>
  );
}
