import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {ENTRY_PAGE} from '../../../domain/files';
import type {TagEntry} from '../../../domain/learning/tags';
import type {Site} from '../../../domain/site';
import {useEditorSession} from '../../../stores/editor';
import {SampleSite} from '../../../stores/learning/SampleSite';
import {usePreviewSession} from '../../../stores/preview';
import {useSettings} from '../../../stores/settings';
import {Button, Choices, Surface} from '../../common';
import {CodeEditor} from '../../editor';
import {ConsoleStrip, PreviewPane} from '../../preview';
import {Callout} from '../Callout';
import {useOpenAsProject} from './useOpenAsProject';

const LINE_HEIGHT = 1.55;
const MOST_LINES_SHOWN = 14;

export function TagExamples({entry}: {entry: TagEntry}) {
  const {tag, examples, blocked} = entry;
  const navigation = useNavigation();
  const editor = useEditorSession();
  const fontSize = useSettings(settings => settings.fontSize);
  const [index, setIndex] = useState(0);
  const id = `tag:${tag}/${index}`;
  const code = examples[index] ?? '';
  const site = useMemo(
    () => new SampleSite(id, {lang: 'html', code}),
    [id, code],
  );
  const openAsProject = useOpenAsProject(`Scratch: ${tag}`, () => site.sample);
  const lines = Math.min(code.split('\n').length + 2, MOST_LINES_SHOWN);

  return (
    <>
      {examples.length > 1 && (
        <Choices
          label="Examples"
          choices={examples.map((_, value) => ({
            value,
            label: `Example ${value + 1}`,
          }))}
          value={index}
          onChange={setIndex}
        />
      )}
      <Surface style={styles.card}>
        <View style={{height: lines * fontSize * LINE_HEIGHT}}>
          <CodeEditor
            session={editor}
            document={{id, name: ENTRY_PAGE, type: 'html', text: code}}
            onOpenTag={other => {
              if (other !== tag) {
                navigation.dispatch(StackActions.push('Tag', {tag: other}));
              }
            }}
          />
        </View>
        {!blocked && <Rendered site={site} logs={code.includes('console.')} />}
      </Surface>
      {blocked && <Callout glyph={EyeOff} tone="warn" text={blocked} />}
      <Button
        label="Open in a scratch project"
        glyph={FolderPlus}
        variant="tinted"
        {...openAsProject}
      />
    </>
  );
}

function Rendered({site, logs}: {site: Site; logs: boolean}) {
  const preview = usePreviewSession(site);
  return (
    <View style={styles.preview}>
      <PreviewPane session={preview} visible={useIsFocused()} bar={false} />
      {logs && <ConsoleStrip session={preview} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
  preview: {height: 220},
});
