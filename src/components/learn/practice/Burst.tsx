import Check from 'lucide-react-native/icons/check';
import Trophy from 'lucide-react-native/icons/trophy';
import {useEffect, useState} from 'react';
import {Animated, Easing, Platform, StyleSheet} from 'react-native';
import {useReducedMotion, useTheme} from '../../../theme';
import {IconTile} from '../../common';

const TONES = ['brand', 'warn', 'good', 'keyword'] as const;

const SPARKS = Array.from({length: 18}, (_, index) => {
  const angle = (index / 18) * 2 * Math.PI + 0.2;
  const reach = index % 2 === 0 ? 1 : 0.78;
  return {
    x: Math.cos(angle) * reach * 120,
    y: Math.sin(angle) * reach * 52,
    turn: `${index * 67}deg`,
    tone: TONES[index % TONES.length] ?? 'brand',
  };
});

/** Confetti that flies out once. With reduced motion it is drawn where it lands. */
export function Burst({trophy}: {trophy: boolean}) {
  const {colors} = useTheme();
  const still = useReducedMotion();
  const [flight] = useState(() => new Animated.Value(still ? 1 : 0));
  const between = <End extends number | string>(...outputRange: End[]) =>
    flight.interpolate({
      inputRange: [0, 1],
      outputRange: outputRange as number[] | string[],
    });
  const opacity = flight.interpolate({
    inputRange: [0, 0.3],
    outputRange: [0, 1],
    extrapolate: 'clamp',
  });

  useEffect(() => {
    const flying = Animated.timing(flight, {
      toValue: 1,
      // Until the sheet has risen, or the best of it would be missed.
      delay: 180,
      duration: 800,
      easing: Easing.out(Easing.back(1.6)),
      useNativeDriver: Platform.OS !== 'web',
    });
    flying.start();
    return flying.stop;
  }, [flight]);

  return (
    <Animated.View aria-hidden style={[styles.stage, {opacity}]}>
      {SPARKS.map(({x, y, turn, tone}) => (
        <Animated.View
          key={turn}
          style={[
            styles.spark,
            {
              backgroundColor: colors[tone],
              transform: [
                {translateX: between(0, x)},
                {translateY: between(0, y)},
                {rotate: between('0deg', turn)},
              ],
            },
          ]}
        />
      ))}
      <Animated.View style={{transform: [{scale: between(0.4, 1)}]}}>
        <IconTile
          glyph={trophy ? Trophy : Check}
          tone={trophy ? 'warn' : 'good'}
          size={60}
        />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  stage: {height: 124, alignItems: 'center', justifyContent: 'center'},
  spark: {position: 'absolute', width: 9, height: 4, borderRadius: 2},
});
