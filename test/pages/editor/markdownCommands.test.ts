import {leaveList} from '../../../pages/editor/languages/leaveList';
import {languages} from '../../../pages/editor/languages/md';
import {MARKDOWN_COMMANDS} from '../../../pages/editor/markdownCommands';
import {editorWith} from '../../support/editorState';

test.each([
  ['bold', 'a ‸', 'a **‸**'],
  ['bold', 'a te‸a', 'a **te‸a**'],
  ['bold', '‸green tea‸', '**‸green tea‸**'],
  ['bold', '**te‸a**', 'te‸a'],
  ['bold', '*te‸a*', '***te‸a***'],
  ['italic', '**te‸a**', '***te‸a***'],
  ['italic', '***te‸a***', '**te‸a**'],
  ['link', '‸', '[‸](https://)'],
  ['link', '‸menu‸', '[menu](https://‸)'],
  ['task', '‸', '- [ ] ‸'],
  ['task', '  * Bake‸', '  - [ ] Bake‸'],
  ['task', '- [ ] Bake‸', '- [x] Bake‸'],
  ['task', '- [x] Bake‸', '- [ ] Bake‸'],
])('%s turns %j into %j', (command, before, after) => {
  const view = editorWith(before);
  MARKDOWN_COMMANDS[command](view);
  expect(view.marked()).toBe(after);
});

test.each([
  ['- Tea\n- ‸', '- Tea\n\n‸'],
  ['- [ ] Tea\n- [ ] ‸', '- [ ] Tea\n\n‸'],
  ['1. Tea\n\n2. ‸', '1. Tea\n\n‸'],
  ['- Tea\n- Jam‸', null],
  ['- Tea\n  - ‸', null],
  ['```\n- ‸\n```', null],
])('Enter in %j ends the list as %j', (before, after) => {
  const view = editorWith(before, languages.md);
  expect(leaveList(view)).toBe(after !== null);
  expect(view.marked()).toBe(after ?? before);
});
