import type { ExerciseId } from '@rung/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MOVEMENTS } from './movements';
import { Stills } from './Stills';

type LiftThumbnailProps = { exerciseId: ExerciseId };

export function LiftThumbnail({ exerciseId }: LiftThumbnailProps): ReactNode {
  const movement = MOVEMENTS[exerciseId];
  return (
    <View aria-hidden className="size-16">
      <Stills movement={movement} poses={movement.stills.slice(-1)} />
    </View>
  );
}
