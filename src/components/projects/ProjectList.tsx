import FolderDown from 'lucide-react-native/icons/folder-down';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {nameKey} from '../../domain/names';
import {TEMPLATE_TITLES, type Project} from '../../domain/projects';
import {describeAge} from '../../domain/times';
import {space} from '../../theme';
import {MenuRow, SearchField, SectionLabel, Text, useMinute} from '../common';
import {PAGE_LIST} from '../layout';
import {TEMPLATE_GLYPHS} from './templateGlyphs';

interface ProjectListProps {
  projects: Project[];
  onOpen(project: Project): void;
  onMenu?(project: Project): void;
}

export function ProjectList({projects, onOpen, onMenu}: ProjectListProps) {
  const [search, setSearch] = useState('');
  const now = useMinute();
  const wanted = nameKey(search.trim());
  const shown = wanted
    ? projects.filter(({name}) => nameKey(name).includes(wanted))
    : projects;

  return (
    <FlatList
      {...PAGE_LIST}
      data={shown}
      windowSize={5}
      ListHeaderComponent={
        <View style={styles.header}>
          <SearchField
            label="Search projects"
            value={search}
            onChangeText={setSearch}
          />
          <SectionLabel>{wanted ? 'Matches' : 'Recent'}</SectionLabel>
        </View>
      }
      ListEmptyComponent={
        <Text tone="inkSoft">
          No project has “{search.trim()}” in its name.
        </Text>
      }
      renderItem={({item}) => {
        const origin = item.imported
          ? 'Imported'
          : TEMPLATE_TITLES[item.template];
        return (
          <MenuRow
            glyph={item.imported ? FolderDown : TEMPLATE_GLYPHS[item.template]}
            title={item.name}
            detail={`${origin} · ${describeAge(item.updatedAt, now)}`}
            onPress={() => onOpen(item)}
            onMenu={onMenu && (() => onMenu(item))}
          />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: space.xs},
});
