import {judge, withGiven} from '../../../src/domain/learning/checks';
import type {Check, CheckAction} from '../../../src/domain/learning/course';
import {PREVIEW_WIDTHS} from '../../../src/domain/preview/previewRules';
import type {CheckResult, Verdict} from '../../../src/protocol/checker';
import type {HiddenPage, OpenHiddenPage} from '../host/hiddenPage';
import script from './frame?source';
import type {Errand, PageAction} from './messages';

const ANSWER_LIMIT_MS = 15_000;

/** A hidden copy of the page, and what has been done to it. */
interface Visit {
  page: HiddenPage;
  setting: string;
  done: CheckAction[];
}

const settingOf = ({width = PREVIEW_WIDTHS.phone, given}: Check) =>
  JSON.stringify([width, given]);

/** Loading is the slow part, so a check that only adds steps keeps the page. */
function canCarryOn({setting, done}: Visit, check: Check): boolean {
  const {before = []} = check;
  return (
    setting === settingOf(check) &&
    JSON.stringify(before.slice(0, done.length)) === JSON.stringify(done) &&
    !before.some(action => 'wait' in action)
  );
}

async function send(page: HiddenPage, errand: Errand): Promise<CheckResult> {
  if (page.failure()) {
    return {passed: false, found: ''};
  }
  return new Promise(resolve => {
    const {port1, port2} = new MessageChannel();
    const timer = setTimeout(resolve, ANSWER_LIMIT_MS, {
      passed: false,
      found: 'The page stopped answering',
    });
    port1.onmessage = ({data}) => {
      clearTimeout(timer);
      port1.close();
      resolve(data);
    };
    page.window.postMessage({checker: errand}, '*', [port2]);
  });
}

function judgeLogs(check: Check, lines: string[]): CheckResult {
  const said = lines.length
    ? `The console shows ${lines.map(line => `“${line}”`).join(', ')}`
    : 'The console is empty';
  return judge(check, [{value: lines.join('\n'), said}]);
}

type Load = (
  storage?: ReturnType<HiddenPage['storage']>,
) => Promise<HiddenPage>;

async function runCheck(visit: Visit, check: Check, load: Load) {
  const toDo = (check.before ?? []).slice(visit.done.length);
  let actions: PageAction[] = [];
  for (const action of toDo) {
    if (!('reload' in action)) {
      actions.push(action);
      continue;
    }
    const outcome = await send(visit.page, {actions});
    await visit.page.flush();
    if (!outcome.passed || visit.page.failure()) {
      return outcome;
    }
    const storage = visit.page.storage();
    visit.page.close();
    visit.page = await load(storage);
    actions = [];
  }

  const ofLogs = check.read === 'logs';
  const result = await send(visit.page, ofLogs ? {actions} : {actions, check});
  await visit.page.flush();
  return ofLogs && result.passed ? judgeLogs(check, visit.page.logs()) : result;
}

/** Judges the site's page by how it renders and by what it does when used. */
export async function runChecks(
  checks: Check[],
  open: OpenHiddenPage,
): Promise<Verdict> {
  const results: CheckResult[] = [];
  let visit: Visit | undefined;
  try {
    for (const check of checks) {
      const {width = PREVIEW_WIDTHS.phone, given = {}, before = []} = check;
      const rewrite = (html: string) => withGiven(html, given);
      const load: Load = storage => open({width, script, storage, rewrite});
      if (!visit || !canCarryOn(visit, check)) {
        visit?.page.close();
        visit = {page: await load(), setting: settingOf(check), done: []};
      }

      const result = await runCheck(visit, check, load);
      const failure = visit.page.failure();
      if (failure) {
        return {failure: failure.message, line: failure.line};
      }
      results.push(result);
      visit.done = before;
      // A call may change the page, and a failed step leaves later ones undone.
      if (before.length > 0 && (check.call || !result.passed)) {
        visit.page.close();
        visit = undefined;
      }
    }
    return {results};
  } finally {
    visit?.page.close();
  }
}
