import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import markPath from '../../assets/generated/mark';
import {useTheme} from '../../theme';
import {Surface} from '../common';

export function Mark({size = 38}: {size?: number}) {
  const {colors} = useTheme();
  const wren = Math.round(size * 0.74);
  return (
    <Surface
      aria-hidden
      kind="button"
      radius="medium"
      style={[styles.tile, {width: size, height: size}]}
    >
      <View>
        <Svg width={wren} height={wren} viewBox="0 0 48 48">
          <Path d={markPath} fill={colors.onButton} fillRule="evenodd" />
        </Svg>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  tile: {margin: 3, alignItems: 'center', justifyContent: 'center'},
});
