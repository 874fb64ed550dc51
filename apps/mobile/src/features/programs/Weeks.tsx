import { countTo, phaseOf, type Family, type Phase, type Program } from '@rung/domain';
import { List, Row, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { DaysOfWeek } from './DaysOfWeek';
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
      <DaysOfWeek program={program} week={week} />
    </>
  );
}
