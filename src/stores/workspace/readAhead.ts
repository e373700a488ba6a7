import {LIMITS, MB} from '../../domain/limits';
import {openingFile, tabsOf} from '../../domain/project/fileTabs';
import type {Project} from '../../domain/project/projects';
import type {OpenProject} from './OpenProject';
import {withProject} from './openProjects';

const LONGEST_PRESS_MS = 1000;
// Lets the first file appear before any other is read.
const TABS_AFTER_MS = 400;
const MOST_TAB_BYTES = 3 * MB;

/** Nobody asked for these reads. Opening the file tries again, and says what is wrong. */
const ignoreFailure = () => {};

/** For when a finger comes down on a project, so that it is read by the time it lifts. */
export function readProjectAhead({id}: Project) {
  withProject(id, async project => {
    const first = openingFile(project.tree.getState().files);
    // The finger may only be scrolling.
    if (first && first.size <= LIMITS.editableBytes) {
      await project.draftOf(first);
    }
    await new Promise<void>(resolve => setTimeout(resolve, LONGEST_PRESS_MS));
  }).catch(ignoreFailure);
}

/** Reads the files that have tabs, one by one, until the function that it gives is called. */
export function readTabsAhead(project: OpenProject): () => void {
  let room = MOST_TAB_BYTES;
  let stopped = false;
  const timer = setTimeout(async () => {
    for (const {file} of tabsOf(project.tree.getState().files, [])) {
      if (!stopped && file.size <= room && project.file(file.id)) {
        room -= file.size;
        await project.draftOf(file).catch(ignoreFailure);
      }
    }
  }, TABS_AFTER_MS);
  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
