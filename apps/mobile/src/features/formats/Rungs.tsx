import { countTo, rungOf } from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AgendaLift } from '@/application/session/agenda';
import { nameNextRound, nextRound } from '@/features/session/stages/liftStage';
import { describeAmounts } from '@/i18n/rounds';

type RungsProps = { lift: AgendaLift };

/** The rung that a ladder has come to, large enough to read from the floor. Nothing for other lifts. */
export function Rungs({ lift }: RungsProps): ReactNode {
  const { liftId, target, openSlots } = lift;
  const next = target && rungOf(target, nextRound(lift));
  if (!next || openSlots.length === 0) return null;

  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="small" tone="quiet">
            {nameNextRound(lift)}
          </Text>
          <Text variant="display">{describeAmounts(liftId, [next.rung])}</Text>
        </View>
        <View className="h-14 w-20 flex-row items-end gap-1">
          {countTo(target.reps).map(rung => (
            <View
              key={rung}
              className={`flex-1 rounded-full ${rung <= next.rung ? 'bg-accent' : 'bg-wash'}`}
              style={{ height: `${(100 * rung) / target.reps}%` }}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
