import { countTo, prescribe, programDay, routineLiftsOfDay, type Program } from '@rung/domain';
import { Section, Segments } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { TargetList } from '@/features/lifts/TargetList';
import { SaveAsRoutineButton } from '@/features/routines/SaveAsRoutineButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize } from '@/i18n/describe';

type DaysOfWeekProps = { program: Program; week: number };

/** One day of a program's week at a time, at the user's present targets. */
export function DaysOfWeek({ program, week }: DaysOfWeekProps): ReactNode {
  const navigation = useStackNavigation();
  const coach = useCoachState();
  const [picked, setPicked] = useState(1);
  const number = Math.min(picked, program.daysPerWeek);
  const day = programDay(program, (week - 1) * program.daysPerWeek + number - 1);
  const targets = prescribe(coach, day);

  return (
    <>
      <Section title={t('programs.week', { week })}>
        <Segments
          label={t('programs.week', { week })}
          values={countTo(program.daysPerWeek)}
          selected={number}
          labelOf={each => t('programs.day', { day: each })}
          onSelect={setPicked}
        />
      </Section>
      <Section title={day.name} aside={describeSize(targets)}>
        <TargetList
          targets={targets}
          unit={coach.profile.unit}
          onOpen={liftId => navigation.navigate('LiftGuide', { liftId })}
        />
        <SaveAsRoutineButton lifts={routineLiftsOfDay(day)} name={day.name} />
      </Section>
    </>
  );
}
