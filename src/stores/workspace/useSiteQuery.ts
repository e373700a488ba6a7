import {useEffect, useState} from 'react';
import type {Site, SiteChange} from '../../domain/site';
import {Cancelled, startSlices, type Slices} from '../../domain/slices';
import {describeError} from '../../domain/text/wording';
import {catchUpDrafts} from '../drafts';

type Query<Value> = (slices: Slices) => Promise<Value>;

/** How long to wait before the first run, and after each kind of change that matters. */
type Pauses = {first: number} & Partial<Record<SiteChange, number>>;

/**
 * Asks something of a site's files, and again when they have changed. Gives
 * undefined until this `query` has answered; it and `pauses` must be stable.
 */
export function useSiteQuery<Value>(
  site: Site,
  query: Query<Value>,
  pauses: Pauses,
) {
  const [answer, setAnswer] = useState<{
    query: Query<Value>;
    value?: Value;
    error?: string;
  }>();

  useEffect(() => {
    function startAfter(pause: number) {
      const slices = startSlices();
      const timer = setTimeout(async () => {
        try {
          catchUpDrafts();
          const value = await query(slices);
          await slices.breathe();
          setAnswer({query, value});
        } catch (error) {
          if (!(error instanceof Cancelled)) {
            setAnswer({query, error: describeError(error)});
          }
        }
      }, pause);
      return () => {
        clearTimeout(timer);
        slices.cancel();
      };
    }

    let stop = startAfter(pauses.first);
    const unsubscribe = site.subscribe(change => {
      const pause = pauses[change];
      if (pause !== undefined) {
        stop();
        stop = startAfter(pause);
      }
    });
    return () => {
      unsubscribe();
      stop();
    };
  }, [site, query, pauses]);

  return answer?.query === query ? answer : undefined;
}
