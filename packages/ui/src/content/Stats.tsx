import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortScreen } from '../layout/useIsShortScreen';
import { Text } from './Text';

type Stat = { value: string | number; label: string };

type StatsProps = { stats: Stat[] };

/** Large numbers with small labels, in a row that wraps. */
export function Stats({ stats }: StatsProps): ReactNode {
  const size = useIsShortScreen() ? 'heading' : 'title';
  return (
    <View
      className={`flex-row flex-wrap gap-y-2 ${stats.length > 2 ? 'justify-between gap-x-4' : 'gap-x-10'}`}
    >
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} className="max-w-full">
          <Text variant={size}>{value}</Text>
          <Text variant="small" tone="quiet">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}
