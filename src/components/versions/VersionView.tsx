import Code from 'lucide-react-native/icons/code';
import FileDiff from 'lucide-react-native/icons/file-diff';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {VersionInfo} from '../../domain/project/files';
import {useEditorSession} from '../../stores/editor';
import {readVersion, restoreVersion} from '../../stores/workspace';
import {CONTENT_WIDTH, space} from '../../theme';
import {Bar, Button, Choices, Loaded, Text} from '../common';
import {CodeEditor} from '../editor';
import {SplitPanes} from '../layout';
import {ChangeList} from './ChangeList';

const VIEWS = [
  {value: 'first', label: 'Code', glyph: Code},
  {value: 'second', label: 'Changes', glyph: FileDiff},
] as const;

interface VersionViewProps {
  name: string;
  version: VersionInfo;
  onRestored(): void;
}

export function VersionView({name, version, onRestored}: VersionViewProps) {
  const editor = useEditorSession();
  const [view, setView] = useState<'first' | 'second'>('first');
  const load = useCallback(() => readVersion(version), [version]);

  async function restore() {
    if (await restoreVersion(version)) {
      onRestored();
    }
  }

  return (
    <Loaded load={load} failure="This version could not be read">
      {({text, currentText, type}) => (
        <>
          <Bar style={styles.views}>
            <Choices
              label="Show"
              choices={VIEWS}
              value={view}
              onChange={setView}
            />
            <Text variant="small" tone="inkFaint">
              Read-only
            </Text>
          </Bar>
          <SplitPanes
            show={view}
            first={
              <CodeEditor
                session={editor}
                document={{id: version.id, name, type, text}}
              />
            }
            second={
              view === 'second' && <ChangeList from={currentText} to={text} />
            }
          />
          <Bar line="top" style={styles.foot}>
            <View style={styles.action}>
              <Button label="Restore" glyph={RotateCcw} onPress={restore} />
            </View>
          </Bar>
        </>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  views: {paddingHorizontal: space.m, justifyContent: 'space-between'},
  foot: {padding: space.m, justifyContent: 'center'},
  action: {flex: 1, maxWidth: CONTENT_WIDTH},
});
