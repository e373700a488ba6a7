// Runs inside the hidden copy of the learner's page, before their own scripts.
import {judge} from '../../../src/domain/learning/checks';
import {describeError} from '../../../src/domain/wording';
import type {CheckResult} from '../../../src/protocol/checker';
import {finishAnimations, perform} from './actions';
import {readCall} from './call';
import {findingsFor} from './findings';
import {trackFocus} from './focus';
import type {Errand} from './messages';

const host = window.parent;

async function run({actions, check}: Errand): Promise<CheckResult> {
  try {
    await perform(actions);
    if (!check) {
      return {passed: true, found: ''};
    }
    finishAnimations();
    return judge(
      check,
      check.call ? [await readCall(check.call)] : findingsFor(check),
    );
  } catch (error) {
    return {passed: false, found: describeError(error)};
  }
}

trackFocus();

window.addEventListener('message', async event => {
  const errand: Errand | undefined = event.data?.checker;
  if (event.source === host && errand) {
    event.stopImmediatePropagation();
    host.postMessage({checker: await run(errand)}, '*');
  }
});
