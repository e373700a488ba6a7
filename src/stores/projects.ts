import {useRef} from 'react';
import {create} from 'zustand';
import {loadTemplate} from '../content/templates';
import {timestamp} from '../domain/ids';
import {freeName} from '../domain/names';
import {newFile, type NamedContent} from '../domain/project/files';
import {
  newProject,
  type Project,
  type TemplateId,
} from '../domain/project/projects';
import {requireSaved} from './drafts';
import {repository} from './repository';

export const useProjects = create<{projects: Project[]}>(() => ({
  projects: [],
}));

const minuteOf = ({updatedAt}: Project) => updatedAt.slice(0, 16);

const looksSame = (one: Project, other?: Project) =>
  one === other ||
  (one.id === other?.id &&
    one.name === other.name &&
    minuteOf(one) === minuteOf(other));

/** For the list, which stays mounted under the Editor and need not follow every save. */
export function useListedProjects() {
  const listed = useRef<Project[]>([]);
  return useProjects(({projects}) => {
    const same =
      projects.length === listed.current.length &&
      projects.every((project, at) => looksSame(project, listed.current[at]));
    return same ? listed.current : (listed.current = projects);
  });
}

export const projectNames = (exceptId?: string) =>
  useProjects
    .getState()
    .projects.filter(({id}) => id !== exceptId)
    .map(({name}) => name);

export async function loadProjects() {
  useProjects.setState({projects: await repository().projects.list()});
}

export function listFirst(project: Project) {
  useProjects.setState(({projects}) => ({
    projects: [project, ...projects.filter(({id}) => id !== project.id)],
  }));
}

/** Starts from the template's files unless given others. */
export async function createProject(
  name: string,
  template: TemplateId,
  files?: NamedContent[],
): Promise<Project> {
  const project = newProject(name, template);
  const contents = files ?? (await loadTemplate(template));
  await repository().projects.add(
    project,
    contents.map(content => newFile(project.id, content)),
  );
  listFirst(project);
  return project;
}

export async function renameProject(project: Project, name: string) {
  const updatedAt = timestamp();
  await repository().projects.rename(project.id, name, updatedAt);
  listFirst({...project, name, updatedAt});
}

export async function duplicateProject(source: Project) {
  await requireSaved();
  const name = freeName(source.name, projectNames(), ' copy');
  const copy = {
    ...newProject(name, source.template),
    imported: source.imported,
  };
  await repository().projects.duplicate(source.id, copy);
  listFirst(copy);
}

export async function deleteProject(project: Project) {
  await repository().projects.remove(project.id);
  useProjects.setState(({projects}) => ({
    projects: projects.filter(({id}) => id !== project.id),
  }));
}

/** Mirrors a write to one of the project's files, which moved its `updatedAt`. */
export function noteProjectChanged(projectId: string, updatedAt: string) {
  const project = useProjects
    .getState()
    .projects.find(({id}) => id === projectId);
  if (project) {
    listFirst({...project, updatedAt});
  }
}
