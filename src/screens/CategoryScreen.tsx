import {FlatList, StyleSheet} from 'react-native';
import {SectionLabel} from '../components/common';
import {PAGE_LIST, TopBar} from '../components/layout';
import {
  CategorySummary,
  ContinueButton,
  ITEM_ROUTES,
  ItemRow,
  WithProgress,
} from '../components/learn';
import {findCategory} from '../content/course';
import type {ItemRef} from '../domain/learning/course';
import type {ItemType} from '../domain/learning/record';
import {countOf} from '../domain/text/wording';
import {space} from '../theme';
import type {StackProps} from './routes';

export default function CategoryScreen({
  navigation,
  route,
}: StackProps<'Category'>) {
  const category = findCategory(route.params.categoryId);
  const {title, items} = category;
  const count = (type: ItemType) =>
    countOf(items.filter(item => item.type === type).length, type);
  const open = ({type, id}: ItemRef) =>
    navigation.navigate(ITEM_ROUTES[type], {itemId: id});

  return (
    <>
      <TopBar
        title={title}
        detail={`${count('lesson')} · ${count('challenge')}`}
        onBack={navigation.goBack}
      />
      <WithProgress>
        <FlatList
          {...PAGE_LIST}
          data={items}
          ListHeaderComponentStyle={styles.header}
          ListHeaderComponent={
            <>
              <CategorySummary category={category} />
              <ContinueButton
                items={items}
                allDone={`**You have finished ${title}.** Repeat anything here to keep your streak going.`}
                onOpen={open}
              />
              <SectionLabel>Lessons and challenges</SectionLabel>
            </>
          }
          renderItem={({item}) => <ItemRow item={item} onOpen={open} />}
        />
      </WithProgress>
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: space.s},
});
