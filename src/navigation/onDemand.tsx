import {useState, type ComponentType} from 'react';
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

  function FirstOpening(props: Props) {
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
  }

  return function OnDemand(props: Props) {
    // Chosen once, so that an open screen keeps its state.
    const [Shown] = useState(() => Imported ?? FirstOpening);
    return <Shown {...props} />;
  };
}
