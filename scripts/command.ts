import {describeError} from '../src/domain/text/wording';

/** Runs a script's work. A failure shows its message alone, and exits with 1. */
export function runCommand(work: () => Promise<void>) {
  work().catch(error => {
    console.error(describeError(error));
    process.exitCode = 1;
  });
}
