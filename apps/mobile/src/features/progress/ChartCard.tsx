import { Card, Text } from '@rung/ui';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type ChartCardProps = PropsWithChildren<{
  name: string;
  headline?: string;
  /** What the chart shows, in words. It is all that a screen reader gets. */
  sentence: string;
  action?: ReactNode;
}>;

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
            {headline !== undefined && <Text variant="title">{headline}</Text>}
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
