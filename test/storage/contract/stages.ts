import {
  addSite,
  aDocument,
  aFile,
  aProject,
  aVersion,
  readEverything,
  someProgress,
} from '../samples';

export async function fillStage(repository) {
  const stage = repository.stage();
  const project = aProject();
  const file = aFile(project);
  const versions = [aVersion(file, 'newer', 2), aVersion(file, 'older', 1)];
  const document = aDocument();
  await stage.addProject(project, ['img']);
  await stage.addFiles([file]);
  for (const version of versions) {
    await stage.addVersions([version]);
  }
  await stage.addDocument(document);
  const staged = {
    projects: [{...project, folders: ['img'], files: [{...file, versions}]}],
    documents: [document],
  };
  return {stage, staged, file};
}

export function stages(open) {
  test('nothing shows until it is revealed, and then all of it does', async () => {
    const repository = await open();
    const before = await readEverything(repository);
    const {stage, staged} = await fillStage(repository);
    expect(await readEverything(repository)).toEqual(before);

    const learning = {progress: [someProgress('a')]};
    await stage.reveal({learning});
    await stage.discard();
    expect(await readEverything(repository)).toMatchObject({
      ...staged,
      learning,
    });
  });

  test('discarding removes only its own rows', async () => {
    const repository = await open();
    await addSite(repository);
    const kept = await fillStage(repository);
    const dropped = await fillStage(repository);
    await dropped.stage.discard();
    await kept.stage.reveal();
    expect(await repository.projects.list()).toHaveLength(2);
    expect(await repository.documents.list()).toHaveLength(1);
    expect(await repository.files.read(kept.file.id)).toBe(kept.file.content);
    await expect(repository.files.read(dropped.file.id)).rejects.toThrow(
      'no longer',
    );
  });
}
