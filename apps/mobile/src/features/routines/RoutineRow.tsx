import { breakBefore, type Routine } from '@rung/domain';
import { Icon, Text, Touchable } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { listLifts } from '@/i18n/routines';
import { useStartRoutine } from './useStartRoutine';

type RoutineRowProps = { routine: Routine };

export function RoutineRow({ routine }: RoutineRowProps): ReactNode {
  const navigation = useStackNavigation();
  const coach = useCoachState();
  const start = useStartRoutine(routine);
  // Easing back in is the user's choice, and the routine's own screen asks for it.
  const isAfterBreak = breakBefore(coach, useToday()) !== null;
  const open = (): void => navigation.navigate('Routine', { routineId: routine.id });

  return (
    <View className="flex-row items-center gap-2 pr-4">
      <Touchable
        role="button"
        onPress={open}
        className="min-h-18 flex-1 justify-center py-3 pl-4 active:opacity-70"
      >
        <Text variant="emphasis">{routine.name}</Text>
        <Text variant="small" tone="quiet" numberOfLines={2}>
          {listLifts(coach, routine)}
        </Text>
      </Touchable>
      <Touchable
        role="button"
        aria-label={t('routines.startNamed', { name: routine.name })}
        onPress={isAfterBreak ? open : start}
        className="size-12 items-center justify-center rounded-full bg-tint active:opacity-70"
      >
        <Icon name="play" tone="accent" />
      </Touchable>
    </View>
  );
}
