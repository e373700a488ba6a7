import CircleX from 'lucide-react-native/icons/circle-x';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../../theme';
import {Bar} from './Bar';
import {Icon} from './Icon';
import {Text} from './Text';

const GLYPHS = {brand: Info, warn: TriangleAlert, bad: CircleX};

interface NoticeProps {
  message: string;
  tone?: keyof typeof GLYPHS;
  /** Compact buttons. */
  children?: ReactNode;
}

/** A line of news across a pane, which stays until its cause goes. */
export function Notice({message, tone = 'brand', children}: NoticeProps) {
  return (
    <Bar style={styles.notice}>
      <Icon glyph={GLYPHS[tone]} size={16} tone={tone} />
      <Text
        role="alert"
        variant="small"
        tone="inkSoft"
        numberOfLines={4}
        style={styles.message}
      >
        {message}
      </Text>
      {children}
    </Bar>
  );
}

const styles = StyleSheet.create({
  notice: {paddingLeft: space.m, paddingRight: space.s, gap: space.s},
  message: {flex: 1, marginVertical: space.s},
});
