import type { Tone } from '@rung/ui';
import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { draw, LAYERS } from './geometry/drawing';
import { layOutStills } from './geometry/framing';
import type { FullPose, Load, Movement } from './geometry/pose';
import { Room } from './Room';
import { usePaints } from './usePaints';

type StillProps = { pose: FullPose; load: Load; loadTone?: Tone };

export function Still({ pose, load, loadTone }: StillProps): ReactNode {
  const paints = usePaints(loadTone);
  const drawing = draw(pose, load);
  return LAYERS.map(
    layer => drawing[layer] && <Path key={layer} d={drawing[layer]} {...paints[layer]} />,
  );
}

type StillsProps = { movement: Movement; poses: FullPose[] };

export function Stills({ movement, poses }: StillsProps): ReactNode {
  const { panels, width, height } = layOutStills(poses, movement);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
      {panels.map(({ pose, box, x, y }, index) => (
        <G key={index} testID="still" transform={`translate(${x} ${y})`}>
          <Room floor={box} furniture={movement.furniture} />
          <Still pose={pose} load={movement.load} />
        </G>
      ))}
    </Svg>
  );
}
