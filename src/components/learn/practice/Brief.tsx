import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import {useRef, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space, useReducedMotion} from '../../../theme';
import {Icon, Tappable, Text, type Glyph} from '../../common';
import {KEEP_FOCUS} from '../../editor';
import type {Folding} from './useFolding';

interface BriefProps {
  /** When this grows, the brief scrolls down to what was added. */
  additions: number;
  folding?: Folding;
  children: ReactNode;
}

interface CornerButtonProps {
  label: string;
  glyph: Glyph;
  /** Shows its label, at the cost of covering some text. */
  worded?: boolean;
  onPress(): void;
}

const CornerButton = ({label, glyph, worded, onPress}: CornerButtonProps) => (
  <Tappable
    aria-label={label}
    kind="floating"
    radius="full"
    border="brand"
    style={styles.corner}
    faceStyle={styles.cornerFace}
    {...KEEP_FOCUS}
    onPress={onPress}
  >
    {worded && (
      <Text variant="label" tone="onTint" style={styles.cornerLabel}>
        {label}
      </Text>
    )}
    <Icon glyph={glyph} size={14} tone="onTint" />
  </Tappable>
);

/** Text that scrolls in the room it has, and shows when more of it lies below. */
export function Brief({additions, folding, children}: BriefProps) {
  const scroller = useRef<ScrollView>(null);
  const place = useRef({offset: 0, room: 0, content: 0, additions});
  const [moreBelow, setMoreBelow] = useState(false);
  const animated = !useReducedMotion();

  function note(change: Partial<typeof place.current>) {
    const {offset, room, content} = Object.assign(place.current, change);
    setMoreBelow(room > 0 && content - offset - room > space.l);
  }

  function readOn() {
    const {offset, room} = place.current;
    scroller.current?.scrollTo({y: offset + room * 0.7, animated});
  }

  return (
    <View style={styles.brief}>
      <ScrollView
        ref={scroller}
        role="region"
        aria-label="Instructions"
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={100}
        contentContainerStyle={styles.content}
        onLayout={({nativeEvent}) => note({room: nativeEvent.layout.height})}
        onScroll={({nativeEvent}) =>
          note({offset: nativeEvent.contentOffset.y})
        }
        onContentSizeChange={(_, content) => {
          if (additions > place.current.additions) {
            scroller.current?.scrollToEnd({animated});
          }
          note({content, additions});
        }}
      >
        {children}
      </ScrollView>
      {moreBelow ? (
        <CornerButton
          label="Read on"
          glyph={ChevronDown}
          worded={folding?.folded === false}
          onPress={readOn}
        />
      ) : (
        folding && (
          <CornerButton
            label={folding.folded ? 'Show explanation' : 'Hide explanation'}
            glyph={folding.folded ? BookOpenText : ChevronsUp}
            onPress={folding.toggle}
          />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brief: {flexGrow: 1, flexShrink: 1},
  content: {paddingHorizontal: space.l, paddingVertical: 10, gap: space.s},
  corner: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
  },
  cornerFace: {
    alignSelf: 'flex-end',
    margin: space.xs,
    padding: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  cornerLabel: {marginLeft: 6, marginRight: 2},
});
