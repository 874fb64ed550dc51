import { useColor } from '@rung/ui';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { FLOOR_DEPTH } from './geometry/framing';
import type { Block, Box } from './geometry/pose';

function Shape({ left, right, top, bottom = -FLOOR_DEPTH }: Block): ReactNode {
  const fill = useColor('outline');
  return (
    <Rect
      x={left}
      y={-top}
      width={right - left}
      height={top - bottom}
      rx={FLOOR_DEPTH / 2}
      fill={fill}
    />
  );
}

type RoomProps = { floor: Box; furniture?: Block[] };

export function Room({ floor, furniture }: RoomProps): ReactNode {
  return (
    <G opacity={0.35}>
      <Shape {...floor} top={0} />
      {furniture?.map((block, index) => (
        <Shape key={index} {...block} />
      ))}
    </G>
  );
}
