import {LIMITS} from '../../domain/limits';
import {withoutExtension} from '../../domain/project/fileNames';
import {nextTask} from '../../domain/slices';
import {exportTree} from '../../domain/tree/exportTree';
import {formatOf} from '../../domain/tree/input';
import {readClipboard} from '../../native/clipboard';
import {attempt, showToast} from '../toasts';
import {exportText, pickText} from '../transfer';
import {attemptJob, withProgress} from '../transfer/jobs';
import {setTreeText, showTree} from './reading';
import {useTreeInput, useTreeView, wholeTree} from './state';

export async function pasteTreeText() {
  const text = await attempt(
    'The clipboard could not be read, so paste into the field.',
    readClipboard,
  );
  if (text) {
    // Reading a long text has already used up this slice.
    await nextTask();
    await setTreeText(text);
  } else if (text === '') {
    showToast('There is no text on the clipboard.');
  }
}

export async function openTreeFile() {
  const file = await pickText(LIMITS.treeBytes);
  if (file?.content.trim()) {
    await setTreeText(file.content, file.name);
  } else if (file) {
    showToast(`${file.name} is empty.`);
  }
}

/** The tree on screen lags behind typing; an export must not. */
async function currentTree() {
  const shown = () => wholeTree(useTreeView.getState());
  const {text, mode} = useTreeInput.getState();
  if (shown()?.source !== text || shown()?.format !== formatOf(text, mode)) {
    await showTree();
  }
  return shown();
}

export async function shareTree() {
  const tree = await currentTree();
  const {fileName = 'tree'} = useTreeInput.getState();
  const json =
    tree &&
    (await attemptJob('The tree could not be exported.', () =>
      withProgress('Exporting JSON', slices => exportTree(tree, slices)),
    ));
  if (json !== undefined) {
    await exportText(`${withoutExtension(fileName)}.json`, json);
  }
}

export function clearTreeText() {
  const {text, fileName} = useTreeInput.getState();
  useTreeInput.setState({query: ''});
  setTreeText('');
  showToast('Text cleared.', {
    label: 'Undo',
    onPress: () => setTreeText(text, fileName),
  });
}
