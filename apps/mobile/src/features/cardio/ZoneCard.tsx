import { zoneSecondsOf, type CardioLog } from '@rung/domain';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';
import { ZoneBars } from './ZoneBars';

/** Draws nothing for cardio done without a monitor. */
export function ZoneCard({
  zoneS,
  durationS,
  averageHeartRate,
}: Pick<CardioLog, 'zoneS' | 'durationS' | 'averageHeartRate'>): ReactNode {
  if (averageHeartRate === null) return null;
  return (
    <Card>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="emphasis">{t('cardio.timeInZones')}</Text>
        <Text variant="label" tone="quiet" tabular>
          {t('cardio.average', { bpm: averageHeartRate })}
        </Text>
      </View>
      <ZoneBars zoneS={zoneSecondsOf({ zoneS, durationS })} />
    </Card>
  );
}
