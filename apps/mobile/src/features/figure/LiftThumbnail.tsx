import { movementsOf, type LiftId } from '@rung/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Movement } from './geometry/pose';
import { MOVEMENTS } from './movements';
import { Stills } from './Stills';

type ThumbnailProps = { movement: Movement };

/** The one position that a movement is known by. */
export function Thumbnail({ movement }: ThumbnailProps): ReactNode {
  return (
    <View aria-hidden className="size-16">
      <Stills movement={movement} poses={movement.stills.slice(-1)} />
    </View>
  );
}

type LiftThumbnailProps = { liftId: LiftId };

/** A complex is shown by its first movement. */
export function LiftThumbnail({ liftId }: LiftThumbnailProps): ReactNode {
  return <Thumbnail movement={MOVEMENTS[movementsOf(liftId)[0]]} />;
}
