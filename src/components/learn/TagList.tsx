import SearchX from 'lucide-react-native/icons/search-x';
import {useMemo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {withoutMarks} from '../../domain/learning/prose';
import {
  searchTags,
  TAG_GROUPS,
  type TagEntry,
} from '../../domain/learning/tags';
import {CONTENT_WIDTH, space} from '../../theme';
import {
  Button,
  CardRow,
  EmptyState,
  SearchField,
  SectionLabel,
  Text,
} from '../common';
import {PAGE_LIST} from '../layout';

interface TagListProps {
  entries: TagEntry[];
  onOpen(tag: string): void;
}

export function TagList({entries, onOpen}: TagListProps) {
  const [search, setSearch] = useState('');
  const wanted = search.replace(/[<>/]/g, ' ').trim();
  const rows = useMemo(
    () =>
      wanted
        ? searchTags(entries, wanted)
        : TAG_GROUPS.flatMap(group => [
            group,
            ...entries.filter(entry => entry.group === group),
          ]),
    [entries, wanted],
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search tags"
          placeholder="Search by name or purpose"
          value={search}
          onChangeText={setSearch}
        />
      </View>
      <FlatList
        {...PAGE_LIST}
        // A new search starts at the top, where its best match is.
        key={wanted}
        contentContainerStyle={[PAGE_LIST.contentContainerStyle, styles.list]}
        data={rows}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyExtractor={row => (typeof row === 'string' ? row : row.tag)}
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <SectionLabel>{item}</SectionLabel>
          ) : (
            <TagRow entry={item} onPress={() => onOpen(item.tag)} />
          )
        }
        ListEmptyComponent={
          <EmptyState
            glyph={SearchX}
            title="No tags found"
            message="Try a tag's name, or what you want to make, such as “picture” or “list”."
          >
            <Button label="Show all tags" onPress={() => setSearch('')} />
          </EmptyState>
        }
      />
    </>
  );
}

function TagRow({entry, onPress}: {entry: TagEntry; onPress(): void}) {
  return (
    <CardRow faceStyle={styles.row} onPress={onPress}>
      <View style={styles.text}>
        <Text variant="code" tone="onTint">{`<${entry.tag}>`}</Text>
        <Text variant="small" tone="inkSoft" numberOfLines={2}>
          {withoutMarks(entry.definition)}
        </Text>
      </View>
    </CardRow>
  );
}

const styles = StyleSheet.create({
  search: {
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
    padding: space.page,
    paddingBottom: space.s,
  },
  list: {paddingTop: 0},
  row: {minHeight: 58, paddingVertical: 10},
  text: {flex: 1},
});
