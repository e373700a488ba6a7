import FolderDown from 'lucide-react-native/icons/folder-down';
import {memo, useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {nameKey} from '../../domain/names';
import {TEMPLATE_TITLES, type Project} from '../../domain/project/projects';
import {describeAge} from '../../domain/text/times';
import {space} from '../../theme';
import {MenuRow, SearchField, SectionLabel, Text, useMinute} from '../common';
import {PAGE_LIST} from '../layout';
import {TEMPLATE_GLYPHS} from './templateGlyphs';

interface ProjectListProps {
  projects: Project[];
  onOpen(project: Project): void;
  /** A finger has come down on it, and may open it. */
  onTouch?(project: Project): void;
  onMenu?(project: Project): void;
}

interface ProjectRowProps extends Omit<ProjectListProps, 'projects'> {
  project: Project;
  now: number;
}

/** Every autosave changes the list, which stays mounted under the Editor. */
const ProjectRow = memo(function ({
  project,
  now,
  onOpen,
  onTouch,
  onMenu,
}: ProjectRowProps) {
  const {name, template, imported, updatedAt} = project;
  const origin = imported ? 'Imported' : TEMPLATE_TITLES[template];
  return (
    <MenuRow
      glyph={imported ? FolderDown : TEMPLATE_GLYPHS[template]}
      title={name}
      detail={`${origin} · ${describeAge(updatedAt, now)}`}
      onPress={() => onOpen(project)}
      onPressIn={onTouch && (() => onTouch(project))}
      onMenu={onMenu && (() => onMenu(project))}
    />
  );
});

export function ProjectList({projects, ...handlers}: ProjectListProps) {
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
      renderItem={({item}) => (
        <ProjectRow project={item} now={now} {...handlers} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  header: {gap: space.xs},
});
