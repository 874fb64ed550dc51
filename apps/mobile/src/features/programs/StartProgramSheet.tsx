import { hasSchedule, queuedDay, type Program } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changeProfile, continueAs, startProgram } from '@/application/choices';
import { isUntouched } from '@/application/session/finish';
import { Sheet } from '@/components/Sheet';
import { WeekdayPicker } from '@/features/profile/WeekdayPicker';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type StartProgramSheetProps = { program: Program; onClose: () => void };

export function StartProgramSheet({ program, onClose }: StartProgramSheetProps): ReactNode {
  const {
    family: { title },
    daysPerWeek,
  } = program;
  const navigation = useStackNavigation();
  const run = useRunAction();
  const coach = useCoachState();
  const { enrollment, profile } = coach;
  const [weekdays, setWeekdays] = useState(profile.weekdays);
  const needsNewDays = profile.weekdays.length !== daysPerWeek;
  const active = enrollment && queuedDay(enrollment);

  const open = useTraining(state => state.open);
  const changesDaysOnly = active?.program.family === program.family && active.program !== program;

  const start = (): void =>
    run(context => {
      if (needsNewDays) changeProfile(context, { weekdays });
      if (changesDaysOnly) continueAs(context, program);
      else startProgram(context, program);
      onClose();
      navigation.popTo('Tabs', { screen: 'Home' });
    });

  const text = active
    ? t('programs.replaces', { title: active.program.family.title, week: active.week })
    : t(hasSchedule(coach) ? 'routines.schedule.givesWay' : 'home.carriesOver');

  const words = changesDaysOnly
    ? {
        title: t('profile.frequency.title', { days: daysPerWeek }),
        text: t('programs.keepsWeek', { week: active.week }),
        action: t('profile.frequency.confirm', { days: daysPerWeek }),
      }
    : {
        title: t('programs.confirmTitle', { title }),
        text,
        action: t('programs.confirm', { title }),
      };

  return (
    <Sheet title={words.title} text={words.text} onClose={onClose}>
      {open && !changesDaysOnly && (
        <Text variant="label" tone="caution">
          {isUntouched(open) ? t('programs.emptySession') : t('programs.openSession')}
        </Text>
      )}
      {needsNewDays && (
        <>
          <Text variant="emphasis">{t('programs.pickDays', { days: daysPerWeek })}</Text>
          <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
        </>
      )}
      <Button label={words.action} isDisabled={weekdays.length !== daysPerWeek} onPress={start} />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
