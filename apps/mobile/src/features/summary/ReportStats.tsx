import { formatCount, fromKg, type Report } from '@rung/domain';
import { Stats } from '@rung/ui';
import type { ReactNode } from 'react';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type ReportStatsProps = { report: Report };

/** A session's totals. Those that it has none of are left out. */
export function ReportStats({ report }: ReportStatsProps): ReactNode {
  const { unit } = useProfile();
  const { volumeKg, reps, setCount, durationS, conditioningLoad, cardio } = report;
  const totals = [
    { total: fromKg(volumeKg, unit), label: t('summary.stats.volume', { unit }) },
    { total: reps, label: t('summary.stats.reps', { count: reps }) },
    { total: setCount, label: t('summary.stats.sets', { count: setCount }) },
    { total: Math.round(durationS / 60), label: t('summary.stats.minutes') },
    { total: cardio.length > 0 ? conditioningLoad : 0, label: t('summary.stats.load') },
  ];
  return (
    <Stats
      stats={totals
        .filter(({ total }) => total > 0)
        .map(({ total, label }) => ({ value: formatCount(total), label }))}
    />
  );
}
