import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Play from 'lucide-react-native/icons/play';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {DocumentInfo} from '../../../domain/markdown/documents';
import {useKeyboardUp} from '../../../native/keyboard';
import {useUnsaved, type Draft} from '../../../stores/drafts';
import {useEditorSession} from '../../../stores/editor';
import type {PanesShown} from '../../../stores/panes';
import {space} from '../../../theme';
import {Bar, Button, IconButton, Notice} from '../../common';
import {
  CodeEditor,
  EditActions,
  KEEP_FOCUS,
  KeyRow,
  StatusStrip,
} from '../../editor';
import {
  SaveLabel,
  SplitPanes,
  TopBar,
  useLayout,
  ViewToggle,
} from '../../layout';
import {DocumentActions} from './DocumentActions';
import {MarkdownPane} from './MarkdownPane';
import {useLiveMarkdown} from './useLiveMarkdown';

interface DocumentEditorProps {
  document: DocumentInfo;
  draft: Draft;
  onBack(): void;
}

export function DocumentEditor({document, draft, onBack}: DocumentEditorProps) {
  const {id, title} = document;
  const editor = useEditorSession();
  const [view, setView] = useState<PanesShown>('both');
  const [menuOpen, setMenuOpen] = useState(false);
  const {session, live, refresh} = useLiveMarkdown(draft, view);
  const notSaved = useUnsaved(unsaved => unsaved[id] === 'failed');
  const {tablet, landscape} = useLayout();
  const cramped = useKeyboardUp() && !tablet;

  function changeView(chosen: PanesShown) {
    if (chosen === 'second') {
      editor.run('blur');
    }
    setView(chosen);
  }

  return (
    <>
      {!cramped && (
        <TopBar
          title={title}
          detail={
            <>
              Markdown · <SaveLabel />
            </>
          }
          onBack={onBack}
        >
          <IconButton
            label="More"
            glyph={EllipsisVertical}
            onPress={() => {
              editor.run('blur');
              setMenuOpen(true);
            }}
          />
        </TopBar>
      )}
      {!(cramped && landscape) && (
        <Bar style={styles.toolbar}>
          {view !== 'second' && <EditActions session={editor} />}
          <View style={styles.gap} />
          <ViewToggle view={view} onChange={changeView} />
        </Bar>
      )}
      <SplitPanes
        show={view}
        first={
          <CodeEditor
            session={editor}
            document={{id, name: title, type: 'md', draft}}
            onRun={refresh}
          />
        }
        second={
          <>
            {!live && view === 'both' && (
              <Notice message="Live preview is off.">
                <Button
                  label="Run"
                  glyph={Play}
                  variant="tinted"
                  compact
                  {...KEEP_FOCUS}
                  onPress={refresh}
                />
              </Notice>
            )}
            <MarkdownPane session={session} />
          </>
        }
      />
      {view !== 'second' && (!cramped || notSaved) && (
        <StatusStrip session={editor}>{cramped && <SaveLabel />}</StatusStrip>
      )}
      <KeyRow session={editor} />
      <DocumentActions
        document={document}
        draft={draft}
        preview={session}
        open={menuOpen}
        onDeleted={onBack}
        onClose={() => setMenuOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {paddingHorizontal: space.xs},
  gap: {flex: 1},
});
