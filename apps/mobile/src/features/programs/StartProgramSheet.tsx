import { queuedDay, type Program } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changeProfile, startProgram } from '@/application/choices';
import { Sheet } from '@/components/Sheet';
import { WeekdayPicker } from '@/features/profile/WeekdayPicker';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type StartProgramSheetProps = { program: Program; onClose: () => void };

export function StartProgramSheet({ program, onClose }: StartProgramSheetProps): ReactNode {
  const {
    family: { title },
    daysPerWeek,
  } = program;
  const navigation = useStackNavigation();
  const run = useRunAction();
  const { enrollment, profile } = useCoachState();
  const [weekdays, setWeekdays] = useState(profile.weekdays);
  const needsNewDays = profile.weekdays.length !== daysPerWeek;
  const active = enrollment && queuedDay(enrollment);

  const start = (): void =>
    run(context => {
      if (needsNewDays) changeProfile(context, { weekdays });
      startProgram(context, program);
      onClose();
      navigation.popTo('Tabs', { screen: 'Home' });
    });

  const text = active
    ? t('programs.replaces', { title: active.program.family.title, week: active.week })
    : t('home.carriesOver');

  return (
    <Sheet title={t('programs.confirmTitle', { title })} text={text} onClose={onClose}>
      {needsNewDays && (
        <>
          <Text variant="emphasis">{t('programs.pickDays', { days: daysPerWeek })}</Text>
          <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
        </>
      )}
      <Button
        label={t('programs.confirm', { title })}
        isDisabled={weekdays.length !== daysPerWeek}
        onPress={start}
      />
      <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
