// Runs inside the hidden copy of the learner's page, before their own scripts.
import {judge} from '../../../src/domain/learning/checks';
import {describeError} from '../../../src/domain/text/wording';
import type {CheckResult} from '../../../src/protocol/checker';
import {finishAnimations, perform} from './actions';
import {readCall} from './call';
import {findingsFor} from './findings';
import {trackFocus} from './focus';
import type {Errand} from './messages';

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

window.addEventListener('message', async ({data, ports: [host]}) => {
  const errand: Errand | undefined = data?.checker;
  if (host && errand) {
    host.postMessage(await run(errand));
  }
});
