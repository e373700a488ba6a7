import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import type {VersionReason} from '../project/files';

export const REASON_TITLES: Record<VersionReason, string> = {
  autosave: 'Autosave',
  format: 'Before format',
  restore: 'Before restore or replace',
};

/** "Today, 14:05:09", "3 March 2027, 09:30:00". */
export function describeMoment(time: string, now: number): string {
  const day =
    ['Today', 'Yesterday'][differenceInCalendarDays(now, time)] ??
    format(time, 'd MMMM yyyy');
  return `${day}, ${format(time, 'HH:mm:ss')}`;
}
