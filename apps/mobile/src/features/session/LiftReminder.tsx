import { EXERCISES, type ExerciseId } from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MOVEMENTS } from '@/features/figure/movements';
import { Stills } from '@/features/figure/Stills';

type LiftReminderProps = { exerciseId: ExerciseId };

/** A lift's key positions and cues. It holds still, so that a long session spares the battery. */
export function LiftReminder({ exerciseId }: LiftReminderProps): ReactNode {
  const movement = MOVEMENTS[exerciseId];

  return (
    <Card>
      <View aria-hidden className="h-32">
        <Stills movement={movement} poses={movement.stills} />
      </View>
      <Text variant="small" tone="quiet">
        {EXERCISES[exerciseId].cues.join(' ')}
      </Text>
    </Card>
  );
}
