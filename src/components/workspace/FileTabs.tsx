import X from 'lucide-react-native/icons/x';
import {memo, useMemo} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {baseNameOf} from '../../domain/project/fileNames';
import {tabsOf, type FileTab} from '../../domain/project/fileTabs';
import {useUnsaved} from '../../stores/drafts';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {FILE_HUES, useTheme} from '../../theme';
import {Icon, Tappable, Text} from '../common';
import {KEEP_FOCUS} from '../editor';
import {TAB_SPACING, useCentredTab} from './useCentredTab';

const CLOSE_WIDTH = 32;

interface TabProps extends FileTab {
  workspace: Workspace;
  title: string;
  selected: boolean;
  onWidth(fileId: string, width: number): void;
}

const Tab = memo(function ({
  workspace,
  file,
  closable,
  title,
  selected,
  onWidth,
}: TabProps) {
  const {colors, radius} = useTheme();
  const unsaved = useUnsaved(states => states[file.id]);
  const hue = {
    backgroundColor: FILE_HUES[file.type],
    borderRadius: Math.min(radius.small, 2),
  };
  const dot = {
    backgroundColor: colors[unsaved === 'failed' ? 'bad' : 'inkSoft'],
  };
  const showsClose = closable && selected;
  return (
    <View onLayout={event => onWidth(file.id, event.nativeEvent.layout.width)}>
      <Tappable
        role="tab"
        aria-label={file.name}
        aria-selected={selected}
        kind={selected ? 'field' : 'chip'}
        radius="small"
        faceStyle={[
          styles.chip,
          !selected && styles.borderless,
          showsClose && styles.closable,
        ]}
        {...KEEP_FOCUS}
        onPress={() =>
          selected ? workspace.edit(file) : workspace.openFile(file)
        }
      >
        <View style={[styles.hue, hue]} />
        <Text
          variant="small"
          tone={selected ? 'ink' : 'inkSoft'}
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={1.5}
          style={styles.title}
        >
          {title}
        </Text>
        {unsaved && <View style={[styles.dot, dot]} />}
      </Tappable>
      {showsClose && (
        // A tab list may hold only tabs, so screen readers close from More.
        <Pressable
          aria-hidden
          aria-label="Close tab"
          tabIndex={-1}
          hitSlop={6}
          style={({pressed}) => [styles.close, pressed && styles.pressed]}
          onPress={() => workspace.closeTab(file.id)}
        >
          <Icon glyph={X} size={14} />
        </Pressable>
      )}
    </View>
  );
});

export const FileTabs = memo(function ({workspace}: {workspace: Workspace}) {
  const files = useWorkspaceState(workspace, state => state.tree.files);
  const openedIds = useWorkspaceState(workspace, state => state.openedIds);
  const shownId = useWorkspaceState(workspace, state => state.current?.file.id);
  const tabs = useMemo(() => tabsOf(files, openedIds), [files, openedIds]);
  const {strip, onStripLayout, onTabWidth} = useCentredTab(tabs, shownId);

  const names = tabs.map(({file}) => baseNameOf(file.name));
  const titleOf = (path: string) =>
    names.filter(name => name === baseNameOf(path)).length > 1
      ? path
      : baseNameOf(path);

  return (
    <ScrollView
      ref={strip}
      role="tablist"
      aria-label="Open files"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.strip}
      contentContainerStyle={styles.tabs}
      onLayout={onStripLayout}
    >
      {tabs.map(tab => (
        <Tab
          key={tab.file.id}
          {...tab}
          workspace={workspace}
          title={titleOf(tab.file.name)}
          selected={tab.file.id === shownId}
          onWidth={onTabWidth}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {flex: 1},
  tabs: TAB_SPACING,
  chip: {
    minHeight: 30,
    paddingLeft: 10,
    paddingRight: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
  },
  // As wide as with a border, so that choosing a tab moves none of the others.
  borderless: {paddingLeft: 11, paddingRight: 12},
  closable: {paddingRight: CLOSE_WIDTH},
  hue: {width: 7, height: 7},
  title: {maxWidth: 170},
  dot: {
    position: 'absolute',
    top: 3,
    right: 3,
    width: 6,
    height: 6,
    borderRadius: 3,
  },
  close: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: CLOSE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {opacity: 0.4},
});
