import { mean, weeklyReadiness, type ReadinessPoint } from '@rung/domain';
import { Text, Timeline } from '@rung/ui';
import type { ReactNode } from 'react';
import { readinessOver, type Progress } from '@/application/progress/charts';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ChartCard } from './ChartCard';
import { axisDates, describeDayPoint, describeWeekPoint } from './chartLabels';
import { toTimeline } from './timeline';

const MOST_DAYS_CHARTED = 28;

const BY_DAY = { longestGapDays: 4, describePoint: describeDayPoint };
const BY_WEEK = { longestGapDays: 7, describePoint: describeWeekPoint };

type LineProps = { points: ReadinessPoint[] } & typeof BY_DAY;

function Line({ points, longestGapDays, describePoint }: LineProps): ReactNode {
  const readings = points.map(({ date, score }) => ({ date, value: score }));
  return (
    <Timeline
      points={toTimeline(readings, longestGapDays)}
      formatDate={axisDates(points.map(({ date }) => date))}
      describe={(date, score) => describePoint(date, String(score))}
    />
  );
}

type ReadinessCardProps = { progress: Progress };

export function ReadinessCard({ progress }: ReadinessCardProps): ReactNode {
  const history = useTraining(state => state.history);
  const points = readinessOver(history, progress);
  const name = t('progress.readiness');
  const scores = points.map(({ score }) => score);
  const average = mean(scores);
  if (average === null) return <ChartCard name={name} sentence={t('progress.noReadiness')} />;

  const sentence = t('progress.readinessSentence', {
    count: scores.length,
    low: Math.min(...scores),
    high: Math.max(...scores),
  });
  return (
    <ChartCard name={name} headline={String(Math.round(average))} sentence={sentence}>
      {points.length <= MOST_DAYS_CHARTED ? (
        <Line points={points} {...BY_DAY} />
      ) : (
        <>
          <Line points={weeklyReadiness(points)} {...BY_WEEK} />
          <Text variant="caption" tone="quiet">
            {t('progress.weeklyMeans')}
          </Text>
        </>
      )}
    </ChartCard>
  );
}
