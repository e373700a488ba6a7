import Lightbulb from 'lucide-react-native/icons/lightbulb';
import SearchX from 'lucide-react-native/icons/search-x';
import {useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  EmptyState,
  Loaded,
  SectionLabel,
  Surface,
  Text,
} from '../components/common';
import {ScrollPage, TopBar} from '../components/layout';
import {AttributeTable, Callout, Prose} from '../components/learn';
import {TagExamples} from '../components/learn/practice';
import {loadTag} from '../content/tags';
import type {TagEntry} from '../domain/learning/tags';
import type {StackProps} from './routes';

export default function TagScreen({navigation, route}: StackProps<'Tag'>) {
  const {tag} = route.params;
  const load = useCallback(() => loadTag(tag), [tag]);
  return (
    <>
      <TopBar
        title={`<${tag}>`}
        detail="Tag Reference"
        onBack={navigation.goBack}
      />
      <Loaded load={load} failure="This tag could not be loaded">
        {entry =>
          entry ? (
            <Entry entry={entry} />
          ) : (
            <EmptyState
              glyph={SearchX}
              title="No such tag"
              message={`<${tag}> is not a current HTML element.`}
            >
              <Button
                label="Search tags"
                onPress={() => navigation.replace('TagReference')}
              />
            </EmptyState>
          )
        }
      </Loaded>
    </>
  );
}

function Entry({entry}: {entry: TagEntry}) {
  return (
    <ScrollPage>
      <Prose text={entry.definition} tone="ink" />
      <SectionLabel>Syntax</SectionLabel>
      <Surface style={styles.syntax}>
        <Text selectable variant="code">
          {entry.syntax}
        </Text>
      </Surface>
      <SectionLabel>Examples</SectionLabel>
      <TagExamples entry={entry} />
      <SectionLabel>Attributes</SectionLabel>
      <AttributeTable attributes={entry.attributes} />
      <Prose text="Every tag also takes `id`, `class`, `style`, `title`, `lang` and `hidden`." />
      <SectionLabel>Tips</SectionLabel>
      {entry.tips.map(tip => (
        <Callout key={tip} glyph={Lightbulb} tone="warn" text={tip} />
      ))}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  syntax: {padding: 14},
});
