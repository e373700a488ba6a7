import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {Bar, IconButton, Text} from '../common';
import {Mark} from './Mark';

interface TopBarProps {
  title: string;
  /** A string, or nested Text. */
  detail: ReactNode;
  /** Without it, the bar shows the app's mark. */
  onBack?(): void;
  backLabel?: string;
  /** IconButtons. */
  children?: ReactNode;
}

export function TopBar({
  title,
  detail,
  onBack,
  backLabel = 'Back',
  children,
}: TopBarProps) {
  return (
    <Bar style={styles.bar}>
      {onBack ? (
        <IconButton
          label={backLabel}
          glyph={ArrowLeft}
          onPress={() => onBack()}
        />
      ) : (
        <Mark />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" tone="inkFaint" numberOfLines={1}>
          {detail}
        </Text>
      </View>
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {minHeight: 60, paddingHorizontal: space.m},
  text: {flex: 1, marginHorizontal: space.s},
});
