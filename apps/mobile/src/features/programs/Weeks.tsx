import {
  countTo,
  phaseOf,
  prescribe,
  programDay,
  routineLiftsOfDay,
  type Family,
  type Phase,
  type Program,
} from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { TargetList } from '@/features/lifts/TargetList';
import { SaveAsRoutineButton } from '@/features/routines/SaveAsRoutineButton';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize } from '@/i18n/describe';
import { PhaseChanges } from './PhaseChanges';

type WeekSpan = { first: number; last: number; phase: Phase };

/** Runs of weeks that share a focus. A lighter week splits the phase around it. */
function spansOf(family: Family): WeekSpan[] {
  const spans: WeekSpan[] = [];
  for (const week of countTo(family.weeks)) {
    const phase = phaseOf(family, week);
    const current = spans.at(-1);
    if (current?.phase.focus === phase.focus) current.last = week;
    else spans.push({ first: week, last: week, phase });
  }
  return spans;
}

type WeeksProps = { program: Program; firstShown: number };

export function Weeks({ program, firstShown }: WeeksProps): ReactNode {
  const navigation = useStackNavigation();
  const coach = useCoachState();
  const [week, setWeek] = useState(firstShown);

  return (
    <>
      <Section title={t('programs.theWeeks')} aside={t('programs.thenRetest')}>
        <List>
          {spansOf(program.family).map(({ first, last, phase }) => (
            <Row
              key={first}
              title={phase.focus}
              detail={week >= first && week <= last ? phase.purpose : undefined}
              value={
                first === last
                  ? t('programs.week', { week: first })
                  : t('programs.weekSpan', { first, last })
              }
              isHighlighted={week >= first && week <= last}
              onPress={() => setWeek(first)}
            />
          ))}
        </List>
        <PhaseChanges phase={phaseOf(program.family, week)} />
      </Section>
      {countTo(program.daysPerWeek).map(number => {
        const day = programDay(program, (week - 1) * program.daysPerWeek + number - 1);
        const targets = prescribe(coach, day);
        return (
          <Section
            key={number}
            title={t('programs.namedDay', { day: number, name: day.name })}
            aside={describeSize(targets)}
          >
            <TargetList
              targets={targets}
              unit={coach.profile.unit}
              onOpen={liftId => navigation.navigate('LiftGuide', { liftId })}
            />
            <SaveAsRoutineButton lifts={routineLiftsOfDay(day)} name={day.name} />
          </Section>
        );
      })}
    </>
  );
}
