import {DEFAULT_SETTINGS} from '../../../src/domain/settings';
import {
  addSite,
  aDocument,
  at,
  infoOf,
  readEverything,
  someProgress,
} from '../samples';

const streak = {current: 3, best: 5, lastActiveDate: '2027-01-02'};

export function records(open) {
  test('documents are added, saved, renamed and removed', async () => {
    const {documents} = await open();
    const first = aDocument('First', '# One', 1);
    const second = aDocument('Second', '', 2);
    await documents.add(first);
    await documents.add(second);
    expect(await documents.list()).toEqual([second, first].map(infoOf));

    await documents.rename(second.id, 'Plan', at(3));
    await documents.save(first.id, '# Two', at(4));
    expect(await documents.read(first.id)).toBe('# Two');
    expect(await documents.list()).toEqual([
      {id: first.id, title: 'First', updatedAt: at(4)},
      {id: second.id, title: 'Plan', updatedAt: at(3)},
    ]);

    await documents.remove(first.id);
    await documents.save(first.id, 'late', at(5));
    expect(await documents.list()).toHaveLength(1);
    await expect(documents.read(first.id)).rejects.toThrow('no longer');
  });

  test('learning changes add to what is stored', async () => {
    const {learning} = await open();
    await learning.save({
      progress: [someProgress('a'), someProgress('b')],
      streak,
      activeDates: ['2027-01-02'],
      drafts: [
        {key: 'a:0', content: 'long first try'},
        {key: 'b:0', content: ''},
      ],
    });
    await learning.save({});
    await learning.save({
      progress: [someProgress('a', 'done')],
      activeDates: ['2027-01-02', '2027-01-01'],
      drafts: [{key: 'a:0', content: 'second'}],
    });
    expect(await learning.load()).toEqual({
      progress: [someProgress('a', 'done'), someProgress('b')],
      streak,
      activeDates: ['2027-01-01', '2027-01-02'],
    });
    expect(await learning.listDraftKeys()).toEqual(['a:0', 'b:0']);
    expect(await learning.readDraft('a:0')).toBe('second');
    expect(await learning.readDraft('b:0')).toBe('');
    expect(await learning.readDraft('c:0')).toBeNull();
  });

  test('resetting progress clears learning alone', async () => {
    const repository = await open();
    await addSite(repository);
    await repository.documents.add(aDocument());
    const before = await readEverything(repository);
    await repository.learning.save({
      progress: [someProgress('a')],
      streak,
      activeDates: ['2027-01-02'],
      drafts: [{key: 'a:0', content: 'try'}],
    });
    await repository.learning.reset();
    expect(await readEverything(repository)).toEqual(before);
    expect(before.learning.streak).toEqual({
      current: 0,
      best: 0,
      lastActiveDate: null,
    });
  });

  test('settings start as the defaults, and the last save counts', async () => {
    const {settings} = await open();
    expect(await settings.load()).toEqual(DEFAULT_SETTINGS);
    const chosen = {...DEFAULT_SETTINGS, theme: 'neon', autoClose: false};
    await settings.save({...DEFAULT_SETTINGS, fontSize: 20});
    await settings.save(chosen);
    expect(await settings.load()).toEqual(chosen);
  });

  test('each site has one preview mark, which can be cleared', async () => {
    const {previewMarks} = await open();
    await previewMarks.write('a', 'first');
    await previewMarks.write('a', 'second');
    await previewMarks.write('b', 'other');
    await previewMarks.write('b', null);
    expect(await previewMarks.read('a')).toBe('second');
    expect(await previewMarks.read('b')).toBeNull();
  });
}
