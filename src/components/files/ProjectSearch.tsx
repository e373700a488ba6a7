import {useCallback, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import type {Slices} from '../../domain/slices';
import {countOf} from '../../domain/text/wording';
import {searchProject, type SearchOutcome} from '../../stores/workspace';
import {useSiteQuery} from '../../stores/workspace/useSiteQuery';
import {space} from '../../theme';
import {Loading, SearchField, Tappable, Text} from '../common';
import {FileIcon} from './FileIcon';
import type {ProjectProps} from './projectProps';

const PAUSES = {first: 150, other: 150, typing: 1500};

function summaryOf(query: string, {matches, cut}: SearchOutcome) {
  if (matches.length === 0) {
    return query === ''
      ? 'Looks through the text of every file.'
      : `No file has “${query}” in it.`;
  }
  const found = countOf(matches.length, 'match', 'matches');
  const files = new Set(matches.map(({file}) => file.id));
  return cut
    ? `The first ${found}. Type more to narrow them down.`
    : `${found} in ${countOf(files.size, 'file')}`;
}

export function ProjectSearch({workspace, project}: ProjectProps) {
  const [query, setQuery] = useState(workspace.state.query);
  const find = useCallback(
    (slices: Slices) =>
      searchProject(project.tree.getState().files, query, slices),
    [project, query],
  );
  const search = useSiteQuery(project.site, find, PAUSES);
  const matches = search?.value?.matches ?? [];
  const summary = search?.value
    ? summaryOf(query, search.value)
    : search && `The search failed. ${search.error}`;

  return (
    <>
      <View style={styles.header}>
        <SearchField
          label="Search project"
          autoFocus
          selectTextOnFocus
          value={query}
          onChangeText={text => {
            setQuery(text);
            workspace.set({query: text});
          }}
        />
        <Text role="status" variant="small" tone="inkFaint" numberOfLines={2}>
          {summary ?? (query === '' ? ' ' : 'Searching…')}
        </Text>
      </View>
      <FlatList
        data={matches}
        keyExtractor={({file, line, column}) => `${file.id}:${line}:${column}`}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={search ? null : <Loading />}
        renderItem={({item: {file, line, column, ...match}, index}) => (
          <>
            {file !== matches[index - 1]?.file && (
              <View style={styles.file}>
                <FileIcon type={file.type} />
                <Text variant="label" numberOfLines={1} style={styles.fill}>
                  {file.name}
                </Text>
              </View>
            )}
            <Tappable
              aria-label={`${file.name}, line ${line}: ${match.before}${match.found}${match.after}`}
              radius="small"
              faceStyle={styles.match}
              onPress={() =>
                workspace.jumpTo({
                  path: file.name,
                  line,
                  column,
                  length: match.found.length,
                })
              }
            >
              <Text variant="caption" tone="inkFaint" style={styles.line}>
                {line}
              </Text>
              <Text
                variant="code"
                tone="inkSoft"
                numberOfLines={1}
                style={styles.fill}
              >
                {match.before}
                <Text variant="code" tone="onTint" style={styles.found}>
                  {match.found}
                </Text>
                {match.after}
              </Text>
            </Tappable>
          </>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: space.l, paddingTop: space.xs, gap: space.s},
  list: {paddingHorizontal: space.s, paddingBottom: space.m},
  file: {
    marginTop: space.m,
    paddingHorizontal: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  match: {
    minHeight: 40,
    paddingHorizontal: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
  line: {minWidth: space.xl, textAlign: 'right'},
  found: {textDecorationLine: 'underline'},
  fill: {flex: 1},
});
