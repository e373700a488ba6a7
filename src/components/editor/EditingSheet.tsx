import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import Hash from 'lucide-react-native/icons/hash';
import TextWrap from 'lucide-react-native/icons/text-wrap';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import {useEditorState, type EditorSession} from '../../stores/editor';
import {useSettings} from '../../stores/settings';
import {ActionSheet} from '../common';
import {lineCommands, type CommandKey} from './keys';

interface EditingSheetProps {
  session: EditorSession;
  onClose(): void;
}

/** What a hardware keyboard has shortcuts for. */
export function EditingSheet({session, onClose}: EditingSheetProps) {
  const wordWrap = useSettings(settings => settings.wordWrap);
  const readOnly = useEditorState(session, state => state.readOnly);
  const language = useEditorState(session, state => state.language);
  const commands: CommandKey[] = [
    {label: 'Go to line', glyph: Hash, command: 'goToLine'},
    ...(readOnly ? [] : lineCommands(language)),
    {label: 'Fold all', glyph: FoldVertical, command: 'foldAll'},
    {label: 'Unfold all', glyph: UnfoldVertical, command: 'unfoldAll'},
    {
      label: `Turn word wrap ${wordWrap ? 'off' : 'on'}`,
      glyph: TextWrap,
      command: 'switchWrap',
    },
  ];
  return (
    <ActionSheet
      title="Editing"
      actions={commands.map(({command, ...action}) => ({
        ...action,
        onPress: () => session.run(command),
      }))}
      onClose={onClose}
    />
  );
}
