import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {useTheme} from '../../theme';

export function ProgressBar({
  label,
  percent,
}: {
  label: string;
  percent: number;
}) {
  const {colors, radius} = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
    >
      <Bar
        progress={percent / 100}
        animated={false}
        width={null}
        height={5}
        borderWidth={0}
        borderRadius={Math.min(radius.small, 3)}
        color={colors.brand}
        unfilledColor={colors.pressed}
      />
    </View>
  );
}
