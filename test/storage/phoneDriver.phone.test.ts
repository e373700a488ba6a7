import {openDatabase} from '../../src/native/database';
import {phoneFaults, resetPhoneDatabase} from '../support/phoneDatabase';
import {phoneEngines} from '../support/phoneEngines';
import {driverContract} from './contract';

driverContract(async bytes => {
  await resetPhoneDatabase(bytes);
  return openDatabase();
});

test('an open that is never answered fails in the end', async () => {
  jest.useFakeTimers();
  phoneFaults.silent = true;
  const opening = openDatabase();
  jest.runAllTimers();
  jest.useRealTimers();
  await expect(opening).rejects.toMatchObject({fault: 'unavailable'});
});

test('the stand-ins have the limits that the contract is meant to meet', async () => {
  const android = await phoneEngines.android();
  expect(
    android.run('SELECT sqlite_version() AS version, ? AS bound', [null]).rows,
  ).toEqual([{version: '3.22.0', bound: ''}]);
  expect(() => android.run('SELECT hex(zeroblob(1100000))', [])).toThrow(
    'too big',
  );
  const ios = await phoneEngines.ios();
  expect(ios.run('SELECT ? AS bound', ['a\0b']).rows[0].bound).toBe('a');
});
