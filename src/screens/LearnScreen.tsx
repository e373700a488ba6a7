import BookOpen from 'lucide-react-native/icons/book-open';
import {IconButton, ListRow, SectionLabel} from '../components/common';
import {ScrollPage, TopBar} from '../components/layout';
import {
  CategoryCard,
  ContinueButton,
  ITEM_ROUTES,
  StreakCard,
  WithProgress,
} from '../components/learn';
import {ALL_ITEMS, CATEGORIES} from '../content/course';
import type {TabProps} from './routes';

export default function LearnScreen({navigation}: TabProps<'Learn'>) {
  const openReference = () => navigation.navigate('TagReference');
  return (
    <>
      <TopBar title="Tagwren" detail="Learn">
        <IconButton
          label="Tag Reference"
          glyph={BookOpen}
          onPress={openReference}
        />
      </TopBar>
      <WithProgress>
        <ScrollPage>
          <StreakCard />
          <ContinueButton
            items={ALL_ITEMS}
            allDone="**You have finished the course.** Start a project and build something of your own."
            onOpen={({type, id}) =>
              navigation.navigate(ITEM_ROUTES[type], {itemId: id})
            }
          />
          <SectionLabel>Categories</SectionLabel>
          {CATEGORIES.map(category => (
            <CategoryCard
              key={category.id}
              category={category}
              onPress={() =>
                navigation.navigate('Category', {categoryId: category.id})
              }
            />
          ))}
          <SectionLabel>Reference</SectionLabel>
          <ListRow
            glyph={BookOpen}
            title="Look up a tag"
            detail="Every element, with examples to try"
            onPress={openReference}
          />
        </ScrollPage>
      </WithProgress>
    </>
  );
}
