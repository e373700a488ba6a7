import {describeError} from '../../domain/wording';
import {showToast} from '../toasts';

type Source = () => Promise<{default: string}>;

const PARTS: Record<string, Source> = {
  php: () => import('../../assets/generated/pages/editor-php'),
  md: () => import('../../assets/generated/pages/editor-md'),
};

export const loadEditorPage = async () =>
  (await import('../../assets/generated/pages/editor')).default;

/** The source of a script that the page leaves out until it needs it. */
export async function loadPart(name: string): Promise<string> {
  try {
    const load = PARTS[name];
    if (!load) {
      throw new Error(`There is no part named ${name}.`);
    }
    return (await load()).default;
  } catch (error) {
    showToast(
      `Part of the editor could not be loaded. ${describeError(error)}`,
    );
    throw error;
  }
}
