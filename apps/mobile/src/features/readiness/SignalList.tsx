import {
  BASELINE_DAYS,
  formatEffort,
  formatVolume,
  roundTo,
  type HeartSignal,
  type Readiness,
  type Signal,
} from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

function formatPoints(signal: Signal | null): string {
  const points = roundTo(signal?.points ?? 0, 1);
  if (points === 0) return '0';
  return points > 0 ? `+${points}` : `−${-points}`;
}

function describeHeart(signal: HeartSignal | null, unit: 'ms' | 'bpm'): string {
  if (!signal) return t('readiness.noReading');
  const value = Math.round(signal.value);
  return signal.baseline === null
    ? t('readiness.noBaseline', { value, unit })
    : t('readiness.againstUsual', { value, unit, usual: Math.round(signal.baseline) });
}

type SignalListProps = { readiness: Readiness };

export function SignalList({
  readiness: { sleep, hrv, restingHeartRate, lastEffort },
}: SignalListProps): ReactNode {
  const { lastRated, profile } = useCoachState();
  const lastSession =
    lastRated && lastEffort
      ? t(lastRated.reps > 0 ? 'readiness.lastSessionDetail' : 'readiness.lastSessionEffort', {
          reps: lastRated.reps,
          volume: formatVolume(lastRated.volumeKg, profile.unit),
          effort: formatEffort(lastRated.effort),
        })
      : t('readiness.noSession', { days: BASELINE_DAYS });

  return (
    <List>
      <Row
        icon="moon"
        title={t('readiness.sleep.name')}
        value={formatPoints(sleep)}
        detail={
          sleep
            ? t('readiness.sleep.hours', { hours: roundTo(sleep.value, 1) })
            : t('readiness.noReading')
        }
      />
      <Row
        icon="activity"
        title={t('readiness.hrv')}
        value={formatPoints(hrv)}
        detail={describeHeart(hrv, 'ms')}
      />
      <Row
        icon="heart-pulse"
        title={t('readiness.resting')}
        value={formatPoints(restingHeartRate)}
        detail={describeHeart(restingHeartRate, 'bpm')}
      />
      <Row
        icon="weight"
        title={t('readiness.lastSession')}
        value={formatPoints(lastEffort)}
        detail={lastSession}
      />
    </List>
  );
}
