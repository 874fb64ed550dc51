import { queuedDay, type Program } from '@rung/domain';
import { Button, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changeProfile, startProgram } from '@/application/choices';
import { WeekdayPicker } from '@/components/profile/WeekdayPicker';
import { Sheet } from '@/components/Sheet';
import { useAttempt } from '@/hooks/useAttempt';
import { useStack } from '@/hooks/useStack';
import { useCoach } from '@/hooks/useUser';
import { t } from '@/i18n';

type StartProgramSheetProps = { program: Program; onClose: () => void };

export function StartProgramSheet({ program, onClose }: StartProgramSheetProps): ReactNode {
  const {
    family: { title },
    daysPerWeek,
  } = program;
  const stack = useStack();
  const attempt = useAttempt();
  const { enrollment, profile } = useCoach();
  const [weekdays, setWeekdays] = useState(profile.weekdays);
  const needsNewDays = profile.weekdays.length !== daysPerWeek;
  const active = enrollment && queuedDay(enrollment);

  const start = (): void =>
    attempt(user => {
      if (needsNewDays) changeProfile(user, { weekdays });
      startProgram(user, program);
      onClose();
      stack.popTo('Tabs', { screen: 'Home' });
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
