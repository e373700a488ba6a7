import {MB} from '../../../src/domain/limits';
import {inBatches} from '../../../src/stores/transfer/staging';

const FULL = {content: 'x'.repeat(MB)};

test('rows are gathered while a write runs, and its failure stops the next', async () => {
  let fail;
  const write = jest.fn(
    () => new Promise<void>((_, reject) => (fail = reject)),
  );
  const batch = inBatches(write);
  await batch.add(FULL);
  await batch.add({content: 'small'});
  const adding = batch.add(FULL);
  fail(new Error('Full.'));
  await expect(adding).rejects.toThrow('Full.');
  await expect(batch.flush()).rejects.toThrow('Full.');
  expect(write).toHaveBeenCalledTimes(1);
});
