import {loadMedia, MEDIA_NAMES} from '../../content/media';
import {projectFiles, type Sample} from '../../domain/learning/samples';
import {freeName} from '../../domain/names';
import {createProject, projectNames} from '../projects';

/** Makes a project of the code, with its own copy of the media that it names. */
export async function createSampleProject(name: string, sample: Sample) {
  const files = projectFiles(sample, name);
  const media = await Promise.all(
    MEDIA_NAMES.filter(file =>
      files.some(({content}) => content.includes(file)),
    ).map(async file => ({name: file, content: await loadMedia(file)})),
  );
  return createProject(freeName(name, projectNames()), 'blank', [
    ...files,
    ...media,
  ]);
}
