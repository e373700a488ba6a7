import {Rect} from 'react-native-svg';
import {OutlineLayer} from './Layer';

// Stacked strokes stand in for a blur filter, which is slow on cheap phones.
const STROKES = [
  {width: 14, opacity: 0.04},
  {width: 10, opacity: 0.06},
  {width: 7, opacity: 0.09},
  {width: 4, opacity: 0.15},
  {width: 1, opacity: 0.8},
];

export function Glow({color, radius}: {color: string; radius: number}) {
  return (
    <OutlineLayer
      renderOutline={({width, height}) =>
        STROKES.map(stroke => (
          <Rect
            key={stroke.width}
            width={width}
            height={height}
            rx={Math.min(radius, height / 2)}
            stroke={color}
            strokeWidth={stroke.width}
            strokeOpacity={stroke.opacity}
          />
        ))
      }
    />
  );
}
