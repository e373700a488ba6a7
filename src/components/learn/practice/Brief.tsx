import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useRef, useState, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {space, useReducedMotion} from '../../../theme';
import {Icon, Tappable} from '../../common';

interface BriefProps {
  /** When this grows, the brief scrolls down to what was added. */
  additions: number;
  children: ReactNode;
}

/** Text that scrolls in the room it has, and shows when more of it lies below. */
export function Brief({additions, children}: BriefProps) {
  const scroller = useRef<ScrollView>(null);
  const place = useRef({offset: 0, room: 0, content: 0, additions});
  const [moreBelow, setMoreBelow] = useState(false);
  const animated = !useReducedMotion();

  function note(change: Partial<typeof place.current>) {
    const {offset, room, content} = Object.assign(place.current, change);
    setMoreBelow(room > 0 && content - offset - room > space.l);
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
      {moreBelow && (
        <Tappable
          aria-label="Read on"
          kind="floating"
          radius="full"
          style={styles.more}
          faceStyle={styles.moreFace}
          onPress={() => {
            const {offset, room} = place.current;
            scroller.current?.scrollTo({y: offset + room * 0.7, animated});
          }}
        >
          <Icon glyph={ChevronDown} size={14} tone="ink" />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  brief: {flexGrow: 1, flexShrink: 1},
  content: {paddingHorizontal: space.l, paddingVertical: 10, gap: space.s},
  more: {position: 'absolute', right: 0, bottom: 0, justifyContent: 'flex-end'},
  moreFace: {alignSelf: 'flex-end', margin: space.xs, padding: space.xs},
});
