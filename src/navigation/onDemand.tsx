import type {ComponentType} from 'react';
import {Failure, Loading, useLoaded} from '../components/common';

/**
 * A screen whose code is first evaluated when it opens. React.lazy would hold
 * it back for 300 ms after showing a fallback, however quickly it loads.
 */
export function onDemand<Props extends object>(
  importScreen: () => Promise<{default: ComponentType<Props>}>,
) {
  let Imported: ComponentType<Props> | undefined;
  const load = async () => {
    Imported = (await importScreen()).default;
  };

  return function OnDemand(props: Props) {
    const {error, retry} = useLoaded(load);
    if (Imported) {
      return <Imported {...props} />;
    }
    return error === undefined ? (
      <Loading />
    ) : (
      <Failure
        title="This screen could not be loaded"
        message={error}
        onRetry={retry}
      />
    );
  };
}
