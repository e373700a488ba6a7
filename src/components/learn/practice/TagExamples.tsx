import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import type {TagEntry} from '../../../domain/learning/tags';
import {ENTRY_PAGE} from '../../../domain/project/files';
import type {Site} from '../../../domain/site';
import {useWindowSize} from '../../../native/keyboard';
import {useEditorSession} from '../../../stores/editor';
import {SampleSite} from '../../../stores/learning/SampleSite';
import {usePreviewSession} from '../../../stores/preview';
import {useSettings} from '../../../stores/settings';
import {CONTENT_WIDTH, space} from '../../../theme';
import {Button, Choices, Surface} from '../../common';
import {CodeEditor} from '../../editor';
import {ConsoleStrip, PreviewPane} from '../../preview';
import {Callout} from '../Callout';
import {useOpenAsProject} from './useOpenAsProject';

const LINE_HEIGHT = 1.55;
const LETTER_WIDTH = 0.6;
const GUTTER_AND_MARGINS = 96;

/** Room for all the code, as on Android a web view cannot scroll inside a page that does. */
function useCodeHeight(code: string) {
  const fontSize = useSettings(settings => settings.fontSize);
  const width = Math.min(useWindowSize().width, CONTENT_WIDTH);
  const columns = (width - GUTTER_AND_MARGINS) / (fontSize * LETTER_WIDTH);
  const rows = code
    .split('\n')
    .reduce((sum, line) => sum + (Math.ceil(line.length / columns) || 1), 0);
  return (rows + 2) * fontSize * LINE_HEIGHT;
}

export function TagExamples({entry}: {entry: TagEntry}) {
  const {tag, examples, blocked} = entry;
  const navigation = useNavigation();
  const editor = useEditorSession();
  const [index, setIndex] = useState(0);
  const id = `tag:${tag}/${index}`;
  const code = examples[index] ?? '';
  const site = useMemo(
    () => new SampleSite(id, {lang: 'html', code}),
    [id, code],
  );
  const openAsProject = useOpenAsProject(`Scratch: ${tag}`, () => site.sample);
  const height = useCodeHeight(code);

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
        <View style={{height}}>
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
  const [tall, setTall] = useState(false);
  return (
    <>
      <View style={tall ? styles.tall : styles.short}>
        <PreviewPane session={preview} visible={useIsFocused()} bar={false} />
        {logs && <ConsoleStrip session={preview} />}
      </View>
      <Button
        compact
        label={tall ? 'Shorter preview' : 'Taller preview'}
        glyph={tall ? ChevronUp : ChevronDown}
        variant="quiet"
        onPress={() => setTall(!tall)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: {padding: space.xs},
  short: {height: 200},
  tall: {height: 640},
});
