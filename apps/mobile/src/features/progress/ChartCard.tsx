import { daysBetween, type LocalDate } from '@rung/domain';
import { Card, Text } from '@rung/ui';
import dayjs from 'dayjs';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type ChartCardProps = PropsWithChildren<{
  name: string;
  headline: string;
  /** What the chart shows, in words. It is all that a screen reader gets. */
  sentence: string;
  action?: ReactNode;
}>;

/** Axis labels name the day, or over more than a year, the month. */
export function axisDates(dates: LocalDate[]): (date: Date | string) => string {
  const [first] = dates;
  const last = dates.at(-1);
  const format = first && last && daysBetween(first, last) > 366 ? 'MMM YYYY' : 'D MMM';
  return date => dayjs(date).format(format);
}

export function ChartCard({
  name,
  headline,
  sentence,
  action,
  children,
}: ChartCardProps): ReactNode {
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-start justify-between gap-x-3">
          <View className="shrink">
            <Text role="heading" variant="label" tone="quiet">
              {name}
            </Text>
            <Text variant="title">{headline}</Text>
          </View>
          {action}
        </View>
        <Text variant="small" tone="quiet">
          {sentence}
        </Text>
      </View>
      {children}
    </Card>
  );
}
