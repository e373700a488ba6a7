import {Path} from 'react-native-svg';
import rough from 'roughjs';
import {OutlineLayer, type Size} from './Layer';

function sketchPath({width, height}: Size, radius: number): string {
  // Seeded by size, so that an outline holds still between renders.
  const seed = Math.round(width) * 31 + Math.round(height);
  const small = Math.min(width, height) < 48;
  const pen = rough.generator({
    options: {seed, roughness: small ? 0.7 : 1.3, bowing: 0.7},
  });
  const end = height / 2;
  const turn = `A${end} ${end} 0 0 1`;
  const round = () =>
    width - height < 1
      ? pen.ellipse(width / 2, end, width, height)
      : pen.path(
          `M${end} 0H${width - end}${turn} ${width - end} ${height}H${end}${turn} ${end} 0`,
        );
  const shape =
    radius >= width / 2 ? round() : pen.rectangle(0, 0, width, height);
  return pen
    .toPaths(shape)
    .map(({d}) => d)
    .join(' ');
}

export function Sketch({color, radius}: {color: string; radius: number}) {
  return (
    <OutlineLayer
      renderOutline={size => (
        <Path
          d={sketchPath(size, radius)}
          stroke={color}
          strokeWidth={1.2}
          strokeLinecap="round"
        />
      )}
    />
  );
}
