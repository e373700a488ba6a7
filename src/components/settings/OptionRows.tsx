import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, useTheme} from '../../theme';
import {
  Icon,
  LabelAndDetail,
  namedByTitle,
  Surface,
  Tappable,
  type Glyph,
} from '../common';

interface Wording {
  label: string;
  detail?: string;
}

export function ControlRow({
  children,
  ...wording
}: Wording & {children: ReactNode}) {
  return (
    <View style={[styles.row, styles.wraps]}>
      <LabelAndDetail style={styles.words} {...wording} />
      {children}
    </View>
  );
}

interface SwitchRowProps extends Wording {
  on: boolean;
  onChange(on: boolean): void;
}

/** The whole row is the switch, drawn from surfaces so that each theme shapes it. */
export function SwitchRow({on, onChange, ...wording}: SwitchRowProps) {
  const {colors, radius} = useTheme();
  const thumb = {
    backgroundColor: on ? colors.onButton : colors.inkFaint,
    borderRadius: radius.full,
  };
  return (
    <Tappable
      role="switch"
      aria-checked={on}
      aria-label={wording.label}
      accessibilityHint={wording.detail}
      radius="large"
      faceStyle={styles.row}
      onPress={() => onChange(!on)}
    >
      <LabelAndDetail style={styles.words} {...wording} />
      <Surface
        kind={on ? 'button' : 'field'}
        radius="full"
        style={[styles.track, on && styles.trackOn]}
      >
        <View style={[styles.thumb, thumb]} />
      </Surface>
    </Tappable>
  );
}

interface ActionRowProps extends Wording {
  glyph: Glyph;
  destructive?: boolean;
  onPress(): void;
}

export function ActionRow({glyph, onPress, ...wording}: ActionRowProps) {
  const naming = namedByTitle(wording.label, wording.detail);
  return (
    <Tappable
      {...naming.control}
      radius="large"
      faceStyle={styles.row}
      onPress={() => onPress()}
    >
      <Icon glyph={glyph} tone={wording.destructive ? 'bad' : 'inkSoft'} />
      <LabelAndDetail
        style={styles.words}
        {...wording}
        labelProps={naming.title}
      />
      <Icon glyph={ChevronRight} tone="inkFaint" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.m,
  },
  wraps: {flexWrap: 'wrap'},
  words: {flex: 1, minWidth: 84, paddingVertical: 10},
  track: {
    width: 44,
    height: 26,
    paddingHorizontal: 4,
    flexDirection: 'row',
    alignItems: 'center',
  },
  trackOn: {justifyContent: 'flex-end'},
  thumb: {width: 18, height: 18},
});
