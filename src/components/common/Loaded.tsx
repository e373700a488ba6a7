import {useEffect, useState, type ReactNode} from 'react';
import {describeError} from '../../domain/text/wording';
import {Failure} from './Failure';
import {Loading} from './Loading';

type Load<Value> = () => Promise<Value>;

/** Runs `load` whenever it changes, so it must be stable between renders. */
export function useLoaded<Value>(load: Load<Value>) {
  const [outcome, setOutcome] = useState<{
    load: Load<Value>;
    value?: Value;
    error?: string;
  }>();
  const [tries, setTries] = useState(0);

  useEffect(() => {
    let wanted = true;
    load().then(
      value => wanted && setOutcome({load, value}),
      error => wanted && setOutcome({load, error: describeError(error)}),
    );
    return () => {
      wanted = false;
    };
  }, [load, tries]);

  const current = outcome?.load === load ? outcome : undefined;
  return {
    value: current?.value,
    error: current?.error,
    retry: () => setTries(tries + 1),
  };
}

interface LoadedProps<Value> {
  load: Load<Value>;
  /** The title shown if it fails. */
  failure: string;
  children(value: Value): ReactNode;
}

/** Shows something that must be loaded first, with its loading and error states. */
export function Loaded<Value>({load, failure, children}: LoadedProps<Value>) {
  const {value, error, retry} = useLoaded(load);
  if (error !== undefined) {
    return <Failure title={failure} message={error} onRetry={retry} />;
  }
  return value === undefined ? <Loading /> : children(value);
}
