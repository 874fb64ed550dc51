import { addDays, type LiftId, type LocalDate } from '@rung/domain';
import { Chip, FieldError } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { openPastDay, planPastDay } from '@/application/session/pastDay';
import { DayStepper } from '@/components/DayStepper';
import { Sheet } from '@/components/Sheet';
import { EffortPicker } from '@/features/sets/EffortPicker';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameToday } from '@/i18n/withoutBell';

type PastDaySheetProps = { earliest: LocalDate; onClose: () => void };

/** Asks when the queued session was done, which of its lifts, and how it felt. */
export function PastDaySheet({ earliest, onClose }: PastDaySheetProps): ReactNode {
  const navigation = useStackNavigation();
  const nameOf = useLiftName();
  const run = useRunAction();
  const today = useToday();

  const yesterday = addDays(today, -1);
  const [date, setDate] = useState(yesterday);
  const plan = planPastDay(useCoachState(), date);
  const [leftOutIds, setLeftOutIds] = useState<LiftId[]>([]);
  const isDone = (liftId: LiftId): boolean => !leftOutIds.includes(liftId);
  const firstDone = plan.targets.find(({ liftId }) => isDone(liftId));

  const toggle = (liftId: LiftId): void =>
    setLeftOutIds(
      isDone(liftId) ? [...leftOutIds, liftId] : leftOutIds.filter(id => id !== liftId),
    );

  const log = (effort: number): void =>
    run(context => {
      openPastDay(context, { date, effort, leftOutIds });
      onClose();
      navigation.navigate('Session');
    });

  return (
    <Sheet title={nameToday(plan)} text={t('plan.pastDay.text')} onClose={onClose}>
      <DayStepper date={date} earliest={earliest} latest={yesterday} onChange={setDate} />
      <View className="flex-row flex-wrap gap-2">
        {plan.targets.map(({ liftId }) => (
          <Chip
            key={liftId}
            label={nameOf(liftId)}
            isSelected={isDone(liftId)}
            trailingIcon={isDone(liftId) ? 'check' : 'x'}
            onPress={() => toggle(liftId)}
          />
        ))}
      </View>
      {firstDone ? (
        <EffortPicker liftId={firstDone.liftId} onPick={log} />
      ) : (
        <FieldError message={t('plan.pastDay.noLift')} />
      )}
    </Sheet>
  );
}
