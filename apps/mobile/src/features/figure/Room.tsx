import { useColor } from '@rung/ui';
import type { ReactNode } from 'react';
import { G, Rect } from 'react-native-svg';
import { FLOOR_DEPTH } from './geometry/framing';
import type { Box } from './geometry/pose';

function Block({ left, right, top }: Box): ReactNode {
  const fill = useColor('outline');
  return (
    <Rect
      x={left}
      y={-top}
      width={right - left}
      height={top + FLOOR_DEPTH}
      rx={FLOOR_DEPTH / 2}
      fill={fill}
    />
  );
}

type RoomProps = { floor: Box; furniture?: Box };

export function Room({ floor, furniture }: RoomProps): ReactNode {
  return (
    <G opacity={0.35}>
      <Block {...floor} top={0} />
      {furniture && <Block {...furniture} />}
    </G>
  );
}
