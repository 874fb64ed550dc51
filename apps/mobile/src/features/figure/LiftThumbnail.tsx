import { implementOf, isOwnLift, movementsOf, type Implement, type LiftId } from '@rung/domain';
import { Icon, type IconName } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { boxAround, viewBoxOf } from './geometry/framing';
import type { Movement } from './geometry/pose';
import { MOVEMENTS } from './movements';
import { Room } from './Room';
import { Still } from './Stills';

type ThumbnailProps = { movement: Movement };

/** The one position that a movement is known by. */
export function Thumbnail({ movement }: ThumbnailProps): ReactNode {
  const pose = movement.stills.at(-1);
  if (!pose) return null;

  const box = boxAround([pose], movement);
  return (
    <Svg aria-hidden width={64} height={64} viewBox={viewBoxOf(box)}>
      <Room floor={box} furniture={movement.furniture} />
      <Still pose={pose} load={movement.load} />
    </Svg>
  );
}

const IMPLEMENT_ICONS: Record<Implement, IconName> = {
  bell: 'weight',
  pair: 'weight',
  bodyweight: 'person-arms-spread',
  barbell: 'dumbbell',
  weight: 'dumbbell',
};

type LiftThumbnailProps = { liftId: LiftId };

/** A complex is shown by its first movement, and a user's own lift by what is lifted. */
export function LiftThumbnail({ liftId }: LiftThumbnailProps): ReactNode {
  const [exerciseId] = movementsOf(liftId);
  if (!isOwnLift(exerciseId)) return <Thumbnail movement={MOVEMENTS[exerciseId]} />;
  return (
    <View aria-hidden className="size-16 items-center justify-center">
      <View className="size-12 items-center justify-center rounded-full bg-tint">
        <Icon name={IMPLEMENT_ICONS[implementOf(liftId)]} tone="accent" size={24} />
      </View>
    </View>
  );
}
