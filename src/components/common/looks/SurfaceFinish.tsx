import {memo} from 'react';
import type {Theme} from '../../../domain/appearance';
import {useTheme} from '../../../theme';
import type {SurfaceKind} from '../Surface';
import {Frost, Rim} from './Frost';
import {Glow} from './Glow';
import {Rules} from './Rules';
import {Sketch} from './Sketch';

const GLOWS = {
  card: 'edge',
  selected: 'brand',
  button: 'button',
  floating: 'brand',
} as const;

const glows = (kind: SurfaceKind): kind is keyof typeof GLOWS => kind in GLOWS;

export const hasFinish = ({look}: Theme) => look !== 'dark' && look !== 'light';

interface FinishProps {
  kind: SurfaceKind;
  radius: number;
}

/** What a look draws on a surface beyond its fill and border. */
export const SurfaceFinish = memo(({kind, radius}: FinishProps) => {
  const {look, colors} = useTheme();
  if (look === 'neon' && glows(kind)) {
    return <Glow color={colors[GLOWS[kind]]} radius={radius} />;
  }
  if (look === 'doodle' && kind !== 'bare' && kind !== 'chip') {
    return <Sketch color={colors.edge} radius={radius} />;
  }
  if (look === 'glass' && (kind === 'card' || kind === 'floating')) {
    return <Frost radius={radius} opaque={kind === 'floating'} />;
  }
  if (look === 'glass' && kind === 'selected') {
    return <Rim radius={radius} />;
  }
  if (look === 'terminal' && (kind === 'card' || kind === 'floating')) {
    return <Rules color={colors.ink} spacing={3} opacity={0.05} />;
  }
  if (look === 'terminal' && kind === 'button') {
    return <Rules color={colors.page} spacing={3} opacity={0.14} />;
  }
  return null;
});
