import {
  completeItem,
  noteProgress,
  reloadLearning,
  resetProgress,
  useLearning,
} from '../../../src/stores/learning';
import {createProject} from '../../../src/stores/projects';
import {useToast} from '../../../src/stores/toasts';
import {connectTestRepository} from '../../support/repository';

const lesson = {id: 'html-lists', type: 'lesson'};
const challenge = {id: 'html-say-hello', type: 'challenge'};

let repository;

beforeEach(async () => {
  repository = await connectTestRepository();
  await reloadLearning();
  jest.useFakeTimers({now: new Date(2027, 2, 13, 9)});
});

afterEach(() => jest.useRealTimers());

test('steps, hints, completions and the streak are stored', async () => {
  noteProgress(lesson, {step: 2});
  noteProgress(challenge, {hintsUsed: 2});
  await completeItem(challenge, 'done');

  const {progress, ...days} = await repository.learning.load();
  expect(
    Object.fromEntries(progress.map(each => [each.itemId, each])),
  ).toMatchObject({
    [lesson.id]: {status: 'in_progress', step: 2, completedAt: null},
    [challenge.id]: {status: 'done', hintsUsed: 2},
  });
  expect(days).toEqual({
    streak: {current: 1, best: 1, lastActiveDate: '2027-03-13'},
    activeDates: ['2027-03-13'],
  });
});

test('repeating an item counts for the day', async () => {
  await completeItem(lesson, 'done');
  jest.setSystemTime(new Date(2027, 2, 14, 9));
  await completeItem(lesson, 'done');
  expect((await repository.learning.load()).streak.current).toBe(2);
});

test('a failed write is told, and made good without another change', async () => {
  jest
    .spyOn(repository.learning, 'save')
    .mockRejectedValueOnce(new Error('The disk is full.'));
  await completeItem(lesson, 'done');
  expect(useToast.getState().toast.message).toContain('The disk is full.');
  expect((await repository.learning.load()).progress).toEqual([]);

  await jest.advanceTimersByTimeAsync(5000);
  expect(await repository.learning.load()).toMatchObject({
    progress: [{status: 'done'}],
    streak: {current: 1},
  });
});

test('a reset clears progress, drafts and streak, and keeps projects', async () => {
  await createProject('Mine', 'blank');
  await repository.learning.save({drafts: [{key: challenge.id, content: 'x'}]});
  completeItem(lesson, 'done');
  await resetProgress();

  const empty = {
    streak: {current: 0, best: 0, lastActiveDate: null},
    activeDates: [],
  };
  expect(useLearning.getState()).toEqual({...empty, progress: {}});
  expect(await repository.learning.load()).toEqual({...empty, progress: []});
  expect(await repository.learning.listDraftKeys()).toEqual([]);
  expect(await repository.projects.list()).toHaveLength(1);
});
