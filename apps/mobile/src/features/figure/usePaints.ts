import { useColor, type Tone } from '@rung/ui';
import type { PathProps } from 'react-native-svg';
import { GAP, type Layer } from './geometry/drawing';

export type Paint = Pick<PathProps, 'fill' | 'stroke' | 'strokeWidth'>;

/** For a figure on a card, whose colour fills the gaps. */
export function usePaints(loadTone: Tone = 'accent'): Record<Layer, Paint> {
  const body = { fill: useColor('strong') };
  const farLimbs = { fill: useColor('outline') };
  const gap = { fill: useColor('card') };
  const load = { fill: useColor(loadTone), stroke: gap.fill, strokeWidth: GAP };
  return {
    farLimbs,
    farLoad: load,
    loadBehind: load,
    body,
    armGaps: gap,
    headAndArms: body,
    handleGaps: gap,
    loadInFront: load,
    fists: body,
  };
}
