import {describeError} from '../text/wording';

const MESSAGES = {
  full: 'There is no storage space left. Free some space on this device.',
  damaged: 'The file that holds your work is damaged.',
  newer:
    'A newer version of Tagwren saved your work. Update the app to open it.',
  unsupported:
    'This browser gives Tagwren no place to store work. Use an up-to-date browser, outside private browsing, at an https or localhost address.',
  missing: 'It no longer exists.',
  unavailable: 'This device’s storage could not be used.',
};

export type StorageFault = keyof typeof MESSAGES;

/** Its message is for the user; SQLite's own words are in `detail`. */
export class StorageError extends Error {
  constructor(
    readonly fault: StorageFault,
    readonly detail = '',
  ) {
    super(MESSAGES[fault]);
  }
}

// The phone library passes on SQLite's messages, but not its codes.
const SYMPTOMS: [RegExp, StorageFault][] = [
  [/disk is full|no space left/i, 'full'],
  [/malformed|not a database/i, 'damaged'],
  [/owner is missing/, 'missing'],
];

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) {
    return error;
  }
  const detail = describeError(error);
  const known = SYMPTOMS.find(([symptom]) => symptom.test(detail));
  return new StorageError(known?.[1] ?? 'unavailable', detail);
}
