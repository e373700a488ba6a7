import {
  View,
  type StyleProp,
  type TextProps,
  type ViewStyle,
} from 'react-native';
import {Text} from './Text';

interface LabelAndDetailProps {
  label: string;
  detail?: string;
  destructive?: boolean;
  labelProps?: TextProps;
  style: StyleProp<ViewStyle>;
}

/** The words of a row in a menu or in Settings. */
export function LabelAndDetail({
  label,
  detail,
  destructive,
  labelProps,
  style,
}: LabelAndDetailProps) {
  return (
    <View style={style}>
      <Text tone={destructive ? 'bad' : 'ink'} {...labelProps}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="small" tone="inkFaint">
          {detail}
        </Text>
      )}
    </View>
  );
}
