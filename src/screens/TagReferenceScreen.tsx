import {Loaded} from '../components/common';
import {TopBar} from '../components/layout';
import {TagList} from '../components/learn';
import {loadTags} from '../content/tags';
import type {StackProps} from './routes';

export default function TagReferenceScreen({
  navigation,
}: StackProps<'TagReference'>) {
  return (
    <>
      <TopBar
        title="Tag Reference"
        detail="Every HTML element"
        onBack={navigation.goBack}
      />
      <Loaded load={loadTags} failure="The tags could not be loaded">
        {entries => (
          <TagList
            entries={entries}
            onOpen={tag => navigation.navigate('Tag', {tag})}
          />
        )}
      </Loaded>
    </>
  );
}
