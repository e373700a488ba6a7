import X from 'lucide-react-native/icons/x';
import {memo, useEffect, useMemo, useRef, useState} from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {baseNameOf} from '../../domain/project/fileNames';
import {tabsOf, type FileTab} from '../../domain/project/fileTabs';
import {useUnsaved} from '../../stores/drafts';
import {useWorkspaceState} from '../../stores/workspace/useWorkspace';
import type {Workspace} from '../../stores/workspace/Workspace';
import {FILE_HUES, space, useReducedMotion, useTheme} from '../../theme';
import {Icon, Tappable, Text} from '../common';
import {KEEP_FOCUS} from '../editor';

const CLOSE_WIDTH = 32;

interface TabProps extends FileTab {
  workspace: Workspace;
  title: string;
  selected: boolean;
  onWidth(width: number): void;
}

function Tab({workspace, file, closable, title, selected, onWidth}: TabProps) {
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
    <View onLayout={event => onWidth(event.nativeEvent.layout.width)}>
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
}

export const FileTabs = memo(function ({workspace}: {workspace: Workspace}) {
  const files = useWorkspaceState(workspace, state => state.tree.files);
  const openedIds = useWorkspaceState(workspace, state => state.openedIds);
  const shownId = useWorkspaceState(workspace, state => state.current?.file.id);
  const tabs = useMemo(() => tabsOf(files, openedIds), [files, openedIds]);
  const animated = !useReducedMotion();
  const strip = useRef<ScrollView>(null);
  const [stripWidth, setStripWidth] = useState(0);
  const [widths, setWidths] = useState<Record<string, number>>({});

  useEffect(() => {
    let left: number = space.s;
    for (const {file} of tabs) {
      const width = widths[file.id] ?? 0;
      if (file.id === shownId && stripWidth > 0) {
        const x = Math.max(0, left + (width - stripWidth) / 2);
        strip.current?.scrollTo({x, animated});
      }
      left += width + space.xs;
    }
  }, [tabs, shownId, widths, stripWidth, animated]);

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
      onLayout={event => setStripWidth(event.nativeEvent.layout.width)}
    >
      {tabs.map(tab => (
        <Tab
          key={tab.file.id}
          {...tab}
          workspace={workspace}
          title={titleOf(tab.file.name)}
          selected={tab.file.id === shownId}
          onWidth={width =>
            setWidths(known => ({...known, [tab.file.id]: width}))
          }
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: {flex: 1},
  tabs: {paddingHorizontal: space.s, gap: space.xs},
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
