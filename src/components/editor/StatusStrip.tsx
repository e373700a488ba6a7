import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {TYPE_TITLES} from '../../domain/project/fileTypes';
import {countOf} from '../../domain/text/wording';
import {useKeyboardUp} from '../../native/keyboard';
import {
  useEditorState,
  useShownCursor,
  type EditorSession,
  type EditorSessionState,
} from '../../stores/editor';
import {space, TOUCH_TARGET} from '../../theme';
import {
  Bar,
  Icon,
  Reach,
  Sheet,
  Tappable,
  Text,
  type TappableProps,
} from '../common';
import {EditingSheet} from './EditingSheet';
import {ProblemList, SEVERITY_ICONS} from './ProblemList';

interface StatusStripProps {
  session: EditorSession;
  /** For a screen that lists the problems itself. */
  onProblems?(): void;
  /** Goes in the middle. */
  children?: ReactNode;
}

/** "No problems" would mislead where nothing is looked for. */
const isChecked = ({document}: EditorSessionState) =>
  document !== null &&
  !document.tooLarge &&
  ['html', 'css', 'js', 'json'].includes(document.type);

function worstSeverity({problems}: EditorSessionState) {
  const worst = problems.find(({severity}) => severity === 'error');
  return (worst ?? problems[0])?.severity ?? 'none';
}

export function StatusStrip({session, onProblems, children}: StatusStripProps) {
  const type = useEditorState(session, state => state.document?.type);
  const ready = useEditorState(session, state => state.phase === 'ready');
  const checked = useEditorState(session, isChecked);
  const count = useEditorState(session, state => state.problems.length);
  const severity = useEditorState(session, worstSeverity);
  const [sheet, setSheet] = useState<'problems' | 'editing'>();
  const close = () => setSheet(undefined);
  const open = (name: typeof sheet) => {
    session.run('blur');
    setSheet(name);
  };
  const icon = SEVERITY_ICONS[severity];

  return (
    <Bar line="top" style={styles.strip}>
      {checked && ready && (
        <StripButton
          onPress={() => (onProblems ? onProblems() : open('problems'))}
        >
          <Icon {...icon} size={12} />
          <Text variant="caption" tone={count > 0 ? icon.tone : 'inkFaint'}>
            {count > 0 ? countOf(count, 'problem') : 'No problems'}
          </Text>
        </StripButton>
      )}
      <View style={styles.middle}>{children}</View>
      {type && ready && (
        <StripButton
          accessibilityHint="Opens the editing commands"
          onPress={() => open('editing')}
        >
          <CursorLabel session={session} />
          <Text variant="caption" tone="inkFaint">
            {TYPE_TITLES[type]}
          </Text>
          <Icon glyph={ChevronUp} size={12} tone="inkFaint" />
        </StripButton>
      )}
      {sheet === 'editing' && (
        <EditingSheet session={session} onClose={close} />
      )}
      {sheet === 'problems' && (
        <Sheet title="Problems" holdsList snug onClose={close}>
          <ProblemList session={session} onJump={close} />
        </Sheet>
      )}
    </Bar>
  );
}

/** On its own, since it is all that a key press renders. */
function CursorLabel({session}: {session: EditorSession}) {
  const {line, column} = useShownCursor(session);
  return (
    <Text variant="caption" tone="inkFaint" style={styles.figures}>
      {`Ln ${line}, Col ${column}`}
    </Text>
  );
}

const HEIGHT = 26;
const REACH_ABOVE = 10;

/** While typing, the line above and the keys below need the room more. */
function StripButton({children, ...rest}: TappableProps) {
  const minHeight = useKeyboardUp() ? HEIGHT : TOUCH_TARGET - REACH_ABOVE;
  return (
    <Tappable
      {...rest}
      radius="small"
      style={{minHeight}}
      faceStyle={[styles.face, {minHeight}]}
    >
      <Reach top={REACH_ABOVE} />
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  strip: {minHeight: HEIGHT},
  middle: {flex: 1, flexDirection: 'row', justifyContent: 'center'},
  face: {
    paddingHorizontal: space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  figures: {fontVariant: ['tabular-nums'], marginRight: 2},
});
