import { BONES } from '@rung/domain';
import { useColor } from '@rung/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore, type StoreApi } from 'zustand';
import type { SeenPose } from '@/ports/pose';

const LEAST_SCORE = 0.3;

type PoseOverlayProps = {
  store: Omit<StoreApi<{ pose: SeenPose | null }>, 'setState'>;
  isMirrored: boolean;
};

export function PoseOverlay({ store, isMirrored }: PoseOverlayProps): ReactNode {
  const pose = useStore(store, state => state.pose);
  const boneColor = useColor('accent');
  const jointColor = useColor('strong');
  if (!pose) return null;

  const { width, height } = pose.picture;
  const points = pose.frame.keypoints.map(
    ([x, y, score]) => score >= LEAST_SCORE && `${(isMirrored ? 1 - x : x) * width} ${y * height}`,
  );
  const bones = BONES.map(([from, to]) => [points[from], points[to]]).filter(ends =>
    ends.every(Boolean),
  );
  const unit = Math.max(width, height) / 160;

  // A view box is centred and shown whole, just as the camera's picture is.
  return (
    <Svg
      viewBox={`0 0 ${width} ${height}`}
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={bones.map(([from, to]) => `M${from}L${to}`).join('')}
        stroke={boneColor}
        strokeWidth={unit}
        strokeLinecap="round"
      />
      <Path
        d={bones
          .flat()
          .map(joint => `M${joint}h0.1`)
          .join('')}
        stroke={jointColor}
        strokeWidth={2.4 * unit}
        strokeLinecap="round"
      />
    </Svg>
  );
}
