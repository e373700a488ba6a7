import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../domain/appearance';
import type {Box} from '../../protocol/previewReports';
import {useTheme} from '../../theme';
import {Surface, Text} from '../common';

const rounded = (pixels: number) => String(Math.round(pixels * 10) / 10);

export const describeArea = (width: number, height: number) =>
  `${rounded(Math.max(0, width))} × ${rounded(Math.max(0, height))}`;

interface RingProps {
  name: 'margin' | 'border' | 'padding';
  tone: ColorName;
  box: Box;
  children: ReactNode;
}

function Ring({name, tone, box, children}: RingProps) {
  const {colors} = useTheme();
  const [top, right, bottom, left] = box[name].map((side, index) => (
    <Text
      key={index}
      variant="caption"
      tone={side ? 'ink' : 'inkFaint'}
      style={styles.side}
    >
      {rounded(side)}
    </Text>
  ));
  return (
    <View style={[styles.ring, {borderColor: colors[tone]}]}>
      <Text variant="caption" tone={tone} style={styles.name}>
        {name}
      </Text>
      {top}
      <View style={styles.middle}>
        {left}
        <View style={styles.inside}>{children}</View>
        {right}
      </View>
      {bottom}
    </View>
  );
}

export function BoxModel({box}: {box: Box}) {
  const inset = (side: 0 | 1 | 2 | 3) => box.border[side] + box.padding[side];
  const content = describeArea(
    box.width - inset(1) - inset(3),
    box.height - inset(0) - inset(2),
  );
  const rings = (['padding', 'border', 'margin'] as const).map(
    name => `${name} ${box[name].map(rounded).join(' ')}`,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Box model: content ${content}, ${rings.join(', ')}`}
      style={styles.model}
    >
      <Ring name="margin" tone="string" box={box}>
        <Ring name="border" tone="warn" box={box}>
          <Ring name="padding" tone="good" box={box}>
            <Surface kind="selected" radius="small" style={styles.content}>
              <Text variant="caption" tone="onTint" style={styles.side}>
                {content}
              </Text>
            </Surface>
          </Ring>
        </Ring>
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  model: {flexGrow: 1, flexBasis: 260},
  ring: {borderWidth: 1, borderStyle: 'dashed'},
  name: {position: 'absolute', left: 4},
  middle: {flexDirection: 'row', alignItems: 'center'},
  inside: {flex: 1},
  side: {minWidth: 28, textAlign: 'center'},
  content: {paddingVertical: 2},
});
