import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';

/** "just now", "2 minutes ago", "3 days ago". */
export const describeAge = (time: string, now: number) =>
  differenceInMinutes(now, time) < 1
    ? 'just now'
    : formatDistanceStrict(time, now, {
        addSuffix: true,
        roundingMethod: 'floor',
      });
