import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../domain/appearance';
import {hintFor} from '../../domain/preview/errorHints';
import {groupDigits} from '../../domain/text/wording';
import type {LoggedEntry} from '../../stores/preview';
import {space, useTheme} from '../../theme';
import {Icon, Surface, Tappable, Text, type Glyph} from '../common';
import {PlaceLink} from './PlaceLink';
import type {SessionProps} from './props';

const LEVELS: Record<LoggedEntry['level'], {tone: ColorName; glyph?: Glyph}> = {
  log: {tone: 'ink'},
  info: {tone: 'inkSoft'},
  warn: {tone: 'warn', glyph: TriangleAlert},
  error: {tone: 'bad', glyph: CircleX},
  input: {tone: 'inkSoft', glyph: ChevronsRight},
  result: {tone: 'onTint', glyph: CornerDownRight},
};

interface ConsoleLineProps extends Pick<SessionProps, 'onJump'> {
  entry: LoggedEntry;
  /** Undefined for an entry with no object in it. */
  expanded?: boolean;
  onToggle(key: string): void;
}

export const ConsoleLine = memo(function ({
  entry,
  expanded,
  onToggle,
  onJump,
}: ConsoleLineProps) {
  const {colors} = useTheme();
  const {id, level, text, count, place, uncaught} = entry;
  const {tone} = LEVELS[level];
  const arrow = expanded ? ChevronDown : ChevronRight;
  const glyph = expanded === undefined ? LEVELS[level].glyph : arrow;
  const hint = uncaught ? hintFor(text) : undefined;

  const message = (
    <View style={styles.message}>
      <View style={styles.glyph}>
        {glyph && <Icon glyph={glyph} size={14} tone={tone} />}
      </View>
      <View style={styles.fill}>
        <Text
          selectable={expanded === undefined}
          variant="code"
          tone={tone}
          style={styles.code}
        >
          {text}
        </Text>
        {hint !== undefined && (
          <Text variant="small" tone="inkSoft">
            {hint}
          </Text>
        )}
      </View>
      {count > 1 && (
        <Surface kind="chip" radius="full" style={styles.count}>
          <Text variant="caption" tone="inkSoft">
            ×{groupDigits(count)}
          </Text>
        </Surface>
      )}
    </View>
  );

  return (
    <View role="listitem" style={[styles.line, {borderColor: colors.line}]}>
      {expanded === undefined ? (
        <View style={styles.fill}>{message}</View>
      ) : (
        <Tappable
          aria-expanded={expanded}
          radius="small"
          style={styles.fill}
          onPress={() => onToggle(String(id))}
        >
          {message}
        </Tappable>
      )}
      {place && <PlaceLink place={place} onJump={onJump} />}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  fill: {flex: 1},
  message: {
    paddingVertical: 13,
    paddingLeft: space.m,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.s,
  },
  glyph: {width: 14, marginTop: 2},
  code: {fontSize: 12, lineHeight: 18},
  count: {paddingHorizontal: 6, paddingVertical: 1},
});
