import { formatClock } from '@rung/domain';
import { Meter, Text, type Hue } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

const ZONE_HUES: Hue[] = ['steel', 'blue', 'green', 'orange', 'red'];

type ZoneBarsProps = { zoneS: number[] };

export function ZoneBars({ zoneS }: ZoneBarsProps): ReactNode {
  const longest = Math.max(1, ...zoneS);
  return (
    <View className="flex-col-reverse gap-3">
      {zoneS.map((seconds, index) => (
        <View key={index} accessible className="flex-row items-center gap-3">
          <Text variant="small" tone="quiet" className="min-w-13">
            {t('cardio.zone', { zone: index + 1 })}
          </Text>
          <View className="flex-1">
            <Meter share={seconds / longest} hue={ZONE_HUES[index]} />
          </View>
          <Text variant="label" tabular className="min-w-12 text-right">
            {formatClock(seconds)}
          </Text>
        </View>
      ))}
    </View>
  );
}
