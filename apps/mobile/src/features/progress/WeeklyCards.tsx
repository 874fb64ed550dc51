import { formatCount, fromKg, mean, type WeekTotals } from '@rung/domain';
import { Bars, Text, Timeline } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ChartCard } from './ChartCard';
import { axisDates, describeWeekPoint, shortNumber } from './chartLabels';
import { toTimeline } from './timeline';

/** More would be too thin to touch, and slow to draw. */
const MOST_BARS = 16;

type WeeksProps = { weeks: WeekTotals[] };

type WeeklyChartProps = WeeksProps & {
  measure: (week: WeekTotals) => number;
  format: (value: number) => string;
};

type WeeklyCardProps = PropsWithChildren<
  WeeklyChartProps & { name: string; emptySentence: string }
>;

function WeeklyChart({ weeks, measure, format }: WeeklyChartProps): ReactNode {
  const formatDate = axisDates(weeks.map(({ monday }) => monday));
  const describe = (monday: Date | string, value: number): string =>
    describeWeekPoint(monday, format(value));

  if (weeks.length <= MOST_BARS) {
    const bars = weeks.map(week => ({ key: week.monday, value: measure(week) }));
    return (
      <Bars bars={bars} formatKey={formatDate} formatValue={shortNumber} describe={describe} />
    );
  }
  const readings = weeks.map(week => ({ date: week.monday, value: measure(week) }));
  return (
    <Timeline
      isFilled
      points={toTimeline(readings, 7)}
      formatDate={formatDate}
      formatValue={shortNumber}
      describe={describe}
    />
  );
}

function WeeklyCard({
  weeks,
  name,
  emptySentence,
  measure,
  format,
  children,
}: WeeklyCardProps): ReactNode {
  const values = weeks.map(measure);
  const firstTrained = values.findIndex(value => value > 0);
  if (firstTrained === -1) {
    return (
      <ChartCard name={name} sentence={emptySentence}>
        {children}
      </ChartCard>
    );
  }

  // Weeks before the user began, and this unfinished one, would drag the average down.
  const usual = mean(values.slice(firstTrained, -1));
  const sentence =
    usual === null
      ? t('progress.firstWeek')
      : t('progress.weeklySentence', { usual: format(usual), best: format(Math.max(...values)) });

  return (
    <ChartCard name={name} headline={format(values.at(-1) ?? 0)} sentence={sentence}>
      <WeeklyChart weeks={weeks} measure={measure} format={format} />
      {children}
    </ChartCard>
  );
}

export function VolumeCard({ weeks }: WeeksProps): ReactNode {
  const { unit } = useProfile();
  return (
    <WeeklyCard
      weeks={weeks}
      name={t('progress.volume')}
      emptySentence={t('progress.noVolume')}
      measure={({ volumeKg }) => fromKg(volumeKg, unit)}
      format={value => `${formatCount(value)} ${unit}`}
    />
  );
}

export function ConditioningCard({ weeks }: WeeksProps): ReactNode {
  return (
    <WeeklyCard
      weeks={weeks}
      name={t('progress.conditioning')}
      emptySentence={t('progress.noConditioning')}
      measure={({ conditioningLoad }) => conditioningLoad}
      format={formatCount}
    >
      <Text variant="caption" tone="quiet">
        {t('progress.loadMeaning')}
      </Text>
    </WeeklyCard>
  );
}
