import {createQueue} from '../../src/domain/queue';

test('a task waits for the one before it, and runs even if that one fails', async () => {
  const enqueue = createQueue();
  let fail;
  const first = enqueue(() => new Promise((_, reject) => (fail = reject)));
  const task = jest.fn(async () => 'stored');
  const second = enqueue(task);
  await new Promise(resolve => setTimeout(resolve));
  expect(task).not.toHaveBeenCalled();

  fail(new Error('The disk is full.'));
  await expect(first).rejects.toThrow('The disk is full.');
  expect(await second).toBe('stored');
});
