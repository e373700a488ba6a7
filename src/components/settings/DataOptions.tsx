import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileDown from 'lucide-react-native/icons/file-down';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useState} from 'react';
import type {NamedContent} from '../../domain/project/files';
import type {Project} from '../../domain/project/projects';
import {countOf} from '../../domain/text/wording';
import {resetProgress} from '../../stores/learning';
import {confirmAction} from '../../stores/questions';
import {attempt, showToast} from '../../stores/toasts';
import {backUp, pickContents, restoreBackup} from '../../stores/transfer';
import {addFilesToProject} from '../../stores/workspace';
import {ProjectPicker} from '../projects';
import {OptionGroup} from './OptionGroup';
import {ActionRow} from './OptionRows';

const importInto = (project: Project, files: NamedContent[]) =>
  attempt('Nothing was imported.', async () => {
    const added = await addFilesToProject(project.id, files);
    if (added[0]) {
      const what =
        added.length === 1 ? added[0].name : countOf(added.length, 'file');
      showToast(`Added ${what} to ${project.name}.`);
    }
  });

async function confirmAndReset() {
  const confirmed = await confirmAction({
    title: 'Reset progress?',
    message:
      'This clears your finished lessons and challenges, the code you wrote in them, and your streak. Your projects and documents stay.',
    verb: 'Reset',
    destructive: true,
  });
  if (confirmed) {
    await attempt('Progress could not be reset.', async () => {
      await resetProgress();
      showToast('Progress was reset.');
    });
  }
}

export function DataOptions() {
  const [picked, setPicked] = useState<NamedContent[]>([]);
  return (
    <>
      <OptionGroup title="Your work">
        <ActionRow
          label="Import file"
          detail="Add code or a picture to a project"
          glyph={FileDown}
          onPress={async () => setPicked(await pickContents({multiple: true}))}
        />
        <ActionRow
          label="Back up"
          detail="Save everything in one file"
          glyph={Archive}
          onPress={backUp}
        />
        <ActionRow
          label="Restore backup"
          detail="Adds to what is here"
          glyph={ArchiveRestore}
          onPress={restoreBackup}
        />
        <ActionRow
          label="Reset progress"
          detail="Start the course again"
          glyph={RotateCcw}
          destructive
          onPress={confirmAndReset}
        />
      </OptionGroup>
      {picked.length > 0 && (
        <ProjectPicker
          onPick={project => importInto(project, picked)}
          onClose={() => setPicked([])}
        />
      )}
    </>
  );
}
