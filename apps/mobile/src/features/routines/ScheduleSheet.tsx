import { queuedDay, scheduledRoutines } from '@rung/domain';
import { Button, OptionFrame, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { scheduleRoutines } from '@/application/routines/manage';
import { Sheet } from '@/components/Sheet';
import { describeWeekdays } from '@/features/profile/WeekdayPicker';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { TurnMark } from './TurnMark';

type ScheduleSheetProps = { initialIds: string[]; onClose: () => void };

export function ScheduleSheet({ initialIds, onClose }: ScheduleSheetProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const coach = useCoachState();
  const [ids, setIds] = useState(initialIds);
  const programDay = coach.enrollment && queuedDay(coach.enrollment);
  const isClearing = ids.length === 0 && scheduledRoutines(coach).length > 0;

  function toggle(id: string): void {
    setIds(ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]);
  }

  const confirm = (): void =>
    run(context => {
      scheduleRoutines(context, ids);
      onClose();
      navigation.popTo('Tabs', { screen: 'Home' });
    });

  return (
    <Sheet
      title={t('routines.schedule.title')}
      text={t('routines.schedule.text', { days: describeWeekdays(coach.profile.weekdays) })}
      onClose={onClose}
    >
      {coach.routines.map(({ id, name }) => {
        const turn = ids.indexOf(id) + 1;
        return (
          <OptionFrame
            key={id}
            role="checkbox"
            label={turn > 0 ? t('routines.schedule.turn', { name, number: turn }) : name}
            isSelected={turn > 0}
            onPress={() => toggle(id)}
            className="flex-row items-center gap-4 px-4 py-3"
          >
            <Text variant="emphasis" className="flex-1">
              {name}
            </Text>
            <TurnMark turn={turn} />
          </OptionFrame>
        );
      })}
      {programDay && (
        <Text variant="label" tone="caution">
          {t('routines.schedule.endsProgram', {
            title: programDay.program.family.title,
            week: programDay.week,
          })}
        </Text>
      )}
      <Button
        label={isClearing ? t('routines.schedule.clear') : t('routines.schedule.confirm')}
        isDisabled={ids.length === 0 && !isClearing}
        onPress={confirm}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
