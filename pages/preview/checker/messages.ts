import type {Check, CheckAction} from '../../../src/domain/learning/course';

/** A reload is not one of them: the host does that, by opening another frame. */
export type PageAction = Exclude<CheckAction, {reload: true}>;

/** Do these, then judge the check if there is one. Answered with a CheckResult. */
export interface Errand {
  actions: PageAction[];
  check?: Check;
}
