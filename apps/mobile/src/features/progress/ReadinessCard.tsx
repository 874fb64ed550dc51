import { mean, type ReadinessPoint } from '@rung/domain';
import { Timeline } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { axisDates, ChartCard } from './ChartCard';
import { toTimeline } from './timeline';

const LONGEST_GAP_DAYS = 4;

type ReadinessCardProps = { points: ReadinessPoint[] };

export function ReadinessCard({ points }: ReadinessCardProps): ReactNode {
  const name = t('progress.readiness');
  const scores = points.map(({ score }) => score);
  const average = mean(scores);
  if (average === null) {
    return <ChartCard name={name} headline="—" sentence={t('progress.noReadiness')} />;
  }

  const sentence = t('progress.readinessSentence', {
    count: scores.length,
    low: Math.min(...scores),
    high: Math.max(...scores),
  });
  const readings = points.map(({ date, score }) => ({ date, value: score }));
  return (
    <ChartCard name={name} headline={String(Math.round(average))} sentence={sentence}>
      <Timeline
        points={toTimeline(readings, LONGEST_GAP_DAYS)}
        formatDate={axisDates(points.map(({ date }) => date))}
      />
    </ChartCard>
  );
}
