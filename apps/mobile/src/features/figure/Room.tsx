import { useColor } from '@rung/ui';
import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { FLOOR_DEPTH } from './geometry/framing';
import type { Block, Box } from './geometry/pose';
import { roundedBlock } from './geometry/shapes';

type RoomProps = { floor: Box; furniture?: Block[] };

export function Room({ floor, furniture = [] }: RoomProps): ReactNode {
  const outlines = [{ ...floor, top: 0 }, ...furniture].map(block =>
    roundedBlock({ bottom: -FLOOR_DEPTH, ...block }, FLOOR_DEPTH / 2),
  );
  return <Path d={outlines.join('')} fill={useColor('outline')} fillOpacity={0.35} />;
}
