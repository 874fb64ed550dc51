import { formatCount, LONGEST_NOTE, type LocalDate } from '@rung/domain';
import { Card, EmptyState, Intro, Stats, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { isEmptyPlan } from '@/application/import/plan';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import type { ImportPlan } from '@/types/import';
import { counted } from './counted';

function describeDates({ sessions }: ImportPlan, today: LocalDate): string {
  const [first, last] = [sessions[0], sessions.at(-1)].map(
    session => session && formatDate(session.date, today),
  );
  if (!first || !last) return t('importing.preview.onlyRoutines');
  return first === last ? first : t('importing.preview.dates', { first, last });
}

function remarksOn({ totals, routines, alreadyThere, shortenedNotes }: ImportPlan): string[] {
  const names = routines.map(({ name }) => name).join(', ');
  const longest = formatCount(LONGEST_NOTE);
  return [
    totals.warmUps > 0 && t('importing.preview.warmUps', counted(totals.warmUps)),
    totals.withoutReps > 0 && t('importing.preview.withoutReps', counted(totals.withoutReps)),
    routines.length > 0 && t('importing.preview.routines', { ...counted(routines.length), names }),
    alreadyThere > 0 && t('importing.preview.alreadyThere', counted(alreadyThere)),
    shortenedNotes > 0 &&
      t('importing.preview.shortenedNotes', { ...counted(shortenedNotes), longest }),
  ].filter(remark => remark !== false);
}

type PlanSummaryProps = { plan: ImportPlan };

export function PlanSummary({ plan }: PlanSummaryProps): ReactNode {
  const today = useToday();
  const { source, sessions, totals, names, alreadyThere } = plan;

  if (isEmptyPlan(plan)) {
    const text =
      alreadyThere > 0
        ? t('importing.nothingNew.alreadyThere', counted(alreadyThere))
        : t('importing.nothingNew.allLeftOut');
    return <EmptyState icon="equal" title={t('importing.nothingNew.title')} text={text} />;
  }

  const stat = (
    name: 'sessions' | 'sets' | 'lifts',
    count: number,
  ): { value: string; label: string } => ({
    value: formatCount(count),
    label: t(`importing.preview.${name}`, { count }),
  });
  const remarks = remarksOn(plan);
  return (
    <>
      <Intro
        title={t('importing.preview.title', { source: t(`importing.sources.${source}`) })}
        text={t('importing.preview.text')}
      />
      <Card isHero>
        <Text variant="label" tone="accent">
          {describeDates(plan, today)}
        </Text>
        <Stats
          stats={[
            stat('sessions', sessions.length),
            stat('sets', totals.sets),
            stat('lifts', names.length),
          ]}
        />
        {remarks.length > 0 && (
          <Text variant="small" tone="quiet">
            {remarks.join('\n')}
          </Text>
        )}
      </Card>
    </>
  );
}
