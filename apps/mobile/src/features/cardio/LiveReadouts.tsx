import { formatClock, recordedMs, recordingTotals, zoneOf } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClock } from '@/hooks/useClock';
import { useMonitorConnection, useProfile, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ZoneCard } from './ZoneCard';

// Each of these subscribes by itself, so that a tick or a reading redraws only what shows it.

const ZONE_NAMES = ['below', 'one', 'two', 'three', 'four', 'five'] as const;

type LiveClockProps = { isPaused: boolean };

export function LiveClock({ isPaused }: LiveClockProps): ReactNode {
  const bankedMs = useTraining(({ liveCardio }) => liveCardio?.recording.bankedMs ?? 0);
  const runningSince = useTraining(({ liveCardio }) => liveCardio?.recording.runningSince ?? null);
  const seconds = useClock(now => Math.floor(recordedMs({ bankedMs, runningSince }, now) / 1000));
  return (
    <View accessible role="timer" className="items-center">
      <Text variant="timer" tone={isPaused ? 'quiet' : 'strong'} tabular>
        {formatClock(seconds)}
      </Text>
      {isPaused && (
        <Text variant="lead" tone="quiet">
          {t('cardio.paused')}
        </Text>
      )}
    </View>
  );
}

export function LiveHeartRate(): ReactNode {
  const connection = useMonitorConnection();
  const { maxHeartRate } = useProfile();
  const isLive = connection.status === 'live';
  return (
    <View accessible className="items-center">
      <Text
        variant="giant"
        tone={isLive ? 'strong' : 'quiet'}
        tabular
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {isLive ? connection.bpm : '—'}
      </Text>
      <Text variant="lead" tone={isLive ? 'accent' : 'caution'} className="text-center">
        {isLive
          ? t(`cardio.zones.${ZONE_NAMES[zoneOf(connection.bpm, maxHeartRate)] ?? 'below'}`)
          : t(`monitor.states.${connection.status}`)}
      </Text>
    </View>
  );
}

export function LiveZones(): ReactNode {
  const recording = useTraining(({ liveCardio }) => liveCardio?.recording);
  return recording && <ZoneCard {...recordingTotals(recording, recording.latest?.at ?? 0)} />;
}
