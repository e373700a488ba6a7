import {create} from 'zustand';
import {newId} from '../domain/ids';
import {describeError} from '../domain/text/wording';

export interface Toast {
  id: string;
  message: string;
  action?: {label: string; onPress(): void};
}

export const useToast = create<{toast: Toast | null}>(() => ({toast: null}));

export function showToast(message: string, action?: Toast['action']) {
  useToast.setState({toast: {id: newId(), message, action}});
}

export function hideToast() {
  useToast.setState({toast: null});
}

/** Runs what the user asked for. If it fails, says so and gives undefined. */
export async function attempt<Result>(
  failure: string,
  work: () => Promise<Result>,
): Promise<Result | undefined> {
  try {
    return await work();
  } catch (error) {
    showToast(`${failure} ${describeError(error)}`);
    return undefined;
  }
}
