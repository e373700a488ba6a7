import {describeError} from '../../domain/text/wording';
import type {EditorPart} from '../../protocol/editor';
import {ASSIST_PARTS} from '../assist/parts';
import {showToast} from '../toasts';

type Source = () => Promise<{default: string}>;

const PARTS: Record<EditorPart, Source> = {
  web: () => import('../../assets/generated/pages/editor-web'),
  php: () => import('../../assets/generated/pages/editor-php'),
  md: () => import('../../assets/generated/pages/editor-md'),
  ...ASSIST_PARTS,
};

export const loadEditorPage = async () =>
  (await import('../../assets/generated/pages/editor')).default;

export async function loadPart(name: EditorPart): Promise<string> {
  try {
    return (await PARTS[name]()).default;
  } catch (error) {
    showToast(
      `Part of the editor could not be loaded. ${describeError(error)}`,
    );
    throw error;
  }
}
