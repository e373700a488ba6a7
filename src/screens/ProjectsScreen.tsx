import Download from 'lucide-react-native/icons/download';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Plus from 'lucide-react-native/icons/plus';
import {useCallback, useState} from 'react';
import {Button, EmptyState, IconButton} from '../components/common';
import {TopBar} from '../components/layout';
import {
  NewProjectSheet,
  ProjectList,
  ProjectMenu,
} from '../components/projects';
import type {Project} from '../domain/project/projects';
import {useListedProjects} from '../stores/projects';
import {importProjects} from '../stores/transfer';
import {readProjectAhead} from '../stores/workspace/readAhead';
import type {TabProps} from './routes';

export default function ProjectsScreen({navigation}: TabProps<'Projects'>) {
  const projects = useListedProjects();
  const [creating, setCreating] = useState(false);
  const [menuFor, setMenuFor] = useState<Project | null>(null);
  const create = () => setCreating(true);
  const open = useCallback(
    ({id}: Project) => navigation.navigate('Editor', {projectId: id}),
    [navigation],
  );

  async function importAndOpen() {
    const [first, ...others] = await importProjects();
    if (first && others.length === 0) {
      open(first);
    }
  }

  return (
    <>
      <TopBar title="Tagwren" detail="Projects">
        <IconButton
          label="Import project"
          glyph={Download}
          onPress={importAndOpen}
        />
        <IconButton
          label="New project"
          glyph={Plus}
          variant="primary"
          onPress={create}
        />
      </TopBar>
      {projects.length > 0 ? (
        <ProjectList
          projects={projects}
          onOpen={open}
          onTouch={readProjectAhead}
          onMenu={setMenuFor}
        />
      ) : (
        <EmptyState
          glyph={FolderPlus}
          title="No projects yet"
          message="Start from a template and watch your page change as you type."
        >
          <Button label="Create" glyph={Plus} onPress={create} />
        </EmptyState>
      )}
      {creating && (
        <NewProjectSheet onCreated={open} onClose={() => setCreating(false)} />
      )}
      <ProjectMenu project={menuFor} onClose={() => setMenuFor(null)} />
    </>
  );
}
