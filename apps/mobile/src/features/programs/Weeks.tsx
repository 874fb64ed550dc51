import { countTo, focusOf, prescribe, programDay, type Family, type Program } from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { TargetList } from '@/features/lifts/TargetList';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize } from '@/i18n/describe';

type Phase = { first: number; last: number; focus: string };

/** Runs of weeks that share a focus. */
function phasesOf(family: Family): Phase[] {
  const phases: Phase[] = [];
  for (const week of countTo(family.weeks)) {
    const focus = focusOf(family, week);
    const current = phases.at(-1);
    if (current?.focus === focus) current.last = week;
    else phases.push({ first: week, last: week, focus });
  }
  return phases;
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
          {phasesOf(program.family).map(({ first, last, focus }) => (
            <Row
              key={first}
              title={focus}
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
      </Section>
      {countTo(program.daysPerWeek).map(day => {
        const targets = prescribe(
          coach,
          programDay(program, (week - 1) * program.daysPerWeek + day - 1),
        );
        return (
          <Section
            key={day}
            title={t('programs.weekAndDay', { week, day })}
            aside={describeSize(targets)}
          >
            <TargetList
              targets={targets}
              unit={coach.profile.unit}
              onOpen={liftId => navigation.navigate('LiftGuide', { liftId })}
            />
          </Section>
        );
      })}
    </>
  );
}
