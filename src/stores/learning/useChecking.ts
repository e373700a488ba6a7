import {useState} from 'react';
import * as v from 'valibot';
import type {Challenge} from '../../domain/learning/course';
import {describeError} from '../../domain/text/wording';
import {verdictSchema, type Verdict} from '../../protocol/checker';
import {flushEditors} from '../drafts';
import {completeItem} from './record';
import type {Practice} from './usePractice';

export function useChecking(challenge: Challenge, {preview}: Practice) {
  const [verdict, setVerdict] = useState<Verdict>();
  const [checking, setChecking] = useState(false);

  async function reachVerdict(): Promise<Verdict> {
    try {
      await flushEditors();
      return v.parse(verdictSchema, await preview.check(challenge.checks));
    } catch (error) {
      return {failure: describeError(error)};
    }
  }

  /** Completes the challenge, and gives true, if every check passes. */
  async function check(): Promise<boolean> {
    setChecking(true);
    const reached = await reachVerdict();
    const passed =
      'results' in reached &&
      challenge.checks.every((_, index) => reached.results[index]?.passed);
    if (passed) {
      await completeItem(challenge, 'done');
    }
    setVerdict(reached);
    setChecking(false);
    return passed;
  }

  return {verdict, checking, check, dismiss: () => setVerdict(undefined)};
}
