import {insertNewlineAndIndent} from '@codemirror/commands';
import {syntaxTree} from '@codemirror/language';
import {parseToCursor} from '../../../pages/editor/indenting';
import {languageOf} from '../../../pages/editor/languages';
import {editorWith, loadBuiltLanguage} from '../../support/editorState';

test('Enter indents rightly though the parser ran out of time', async () => {
  await loadBuiltLanguage('html');
  let time = 0;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (time += 25));
  const view = editorWith('<style>\n  p {‸}\n</style>', languageOf('html'));
  clock.mockRestore();
  expect(syntaxTree(view.state).length).toBeLessThan(10);

  parseToCursor(view);
  insertNewlineAndIndent(view);
  expect(view.marked()).toBe('<style>\n  p {\n    ‸\n  }\n</style>');
});
