import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../../theme';

interface BarProps extends ViewProps {
  /** The side that has the parting line. */
  line?: 'top' | 'bottom';
}

/** A row of panel across the screen: top bar, tabs, toolbar, status strip. */
export function Bar({line = 'bottom', style, ...rest}: BarProps) {
  const {colors} = useTheme();
  const paint = {backgroundColor: colors.panel, borderColor: colors.line};
  return <View {...rest} style={[styles.bar, styles[line], paint, style]} />;
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', alignItems: 'center'},
  top: {borderTopWidth: 1},
  bottom: {borderBottomWidth: 1},
});
