import { isOwnLift, movementsOf, usesBell, usesPlates, type LiftId } from '@rung/domain';
import { Bell, Icon } from '@rung/ui';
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

/** A complex is shown by its first movement, and a user's own lift by what is lifted. */
export function LiftThumbnail({ liftId }: LiftThumbnailProps): ReactNode {
  const [exerciseId] = movementsOf(liftId);
  if (!isOwnLift(exerciseId)) return <Thumbnail movement={MOVEMENTS[exerciseId]} />;
  return (
    <View aria-hidden className="size-16 items-center justify-center">
      {usesBell(liftId) ? (
        <Bell kg={0} label="" height={40} />
      ) : (
        <Icon
          name={usesPlates(liftId) ? 'dumbbell' : 'person-arms-spread'}
          tone="quiet"
          size={32}
        />
      )}
    </View>
  );
}
