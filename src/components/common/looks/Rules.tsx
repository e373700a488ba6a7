import {Defs, Pattern, Rect} from 'react-native-svg';
import {Layer, usePaintId} from './Layer';

interface RulesProps {
  color: string;
  spacing: number;
  opacity: number;
}

const TILE_WIDTH = 64;

/** Evenly spaced lines: Terminal's scan lines and Doodle's ruled paper. */
export function Rules({color, spacing, opacity}: RulesProps) {
  const id = usePaintId();
  return (
    <Layer>
      <Defs>
        <Pattern
          id={id}
          width={TILE_WIDTH}
          height={spacing}
          patternUnits="userSpaceOnUse"
        >
          <Rect
            y={spacing - 1}
            width={TILE_WIDTH}
            height={1}
            fill={color}
            fillOpacity={opacity}
          />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Layer>
  );
}
