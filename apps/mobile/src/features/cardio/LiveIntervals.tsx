import {
  cardioTimeline,
  setsBegunIn,
  zoneOf,
  zoneToAimFor,
  type CardioIntervals,
} from '@rung/domain';
import { Card, StepBar, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePhase } from '@/features/formats/usePhase';
import { Countdown } from '@/features/session/Countdown';
import { LateAlertRow } from '@/features/session/LateAlertRow';
import { useMonitorConnection, useProfile, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameCardioPhase } from '@/i18n/rounds';
import { describeZone } from './describeZone';
import { LiveClock } from './LiveReadouts';

function placeOf(zone: number, aim: number): 'below' | 'within' | 'above' {
  if (zone === aim) return 'within';
  return zone < aim ? 'below' : 'above';
}

function HeartRateAgainst({ aim }: { aim: number }): ReactNode {
  const connection = useMonitorConnection();
  const { maxHeartRate } = useProfile();
  if (connection.status !== 'live') {
    return <Text tone="caution">{t(`monitor.states.${connection.status}`)}</Text>;
  }

  const place = placeOf(zoneOf(connection.bpm, maxHeartRate), aim);
  return (
    <View accessible className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text variant="display" tabular>
        {t('cardio.intervals.bpm', { bpm: connection.bpm })}
      </Text>
      <Text variant="lead" tone={place === 'within' ? 'positive' : 'caution'}>
        {t(`cardio.intervals.against.${place}`)}
      </Text>
    </View>
  );
}

type LiveIntervalsProps = { intervals: CardioIntervals; hasMonitor: boolean };

export function LiveIntervals({ intervals, hasMonitor }: LiveIntervalsProps): ReactNode {
  const { maxHeartRate } = useProfile();
  const bankedMs = useTraining(({ liveCardio }) => liveCardio?.recording.bankedMs ?? 0);
  const runningSince = useTraining(({ liveCardio }) => liveCardio?.recording.runningSince ?? null);
  const { timeline, pausedAt } = cardioTimeline(intervals, { bankedMs, runningSince });
  const phase = usePhase(timeline, pausedAt);
  const zone = zoneToAimFor(intervals, phase);
  const isPaused = pausedAt !== null;

  return (
    <>
      <StepBar steps={intervals.sets} filled={phase ? setsBegunIn(phase) : intervals.sets} />
      <Text role="heading" variant="title" className="text-center">
        {nameCardioPhase(intervals, phase)}
      </Text>
      {phase ? (
        <Countdown
          timer={phase}
          pausedAt={pausedAt}
          caption={isPaused ? t('cardio.paused') : t('cardio.zone', { zone })}
          tone={phase.kind === 'work' && !isPaused ? 'accent' : 'quiet'}
        />
      ) : (
        <View className="grow items-center justify-center">
          <LiveClock isPaused={isPaused} />
          <Text tone="quiet">{t('cardio.intervals.allDone')}</Text>
        </View>
      )}
      <Card>
        <View accessible>
          <Text variant="lead">{t('cardio.intervals.aim', { zone })}</Text>
          <Text variant="small" tone="quiet">
            {describeZone(zone, maxHeartRate)}
          </Text>
        </View>
        {hasMonitor && <HeartRateAgainst aim={zone} />}
      </Card>
      <LateAlertRow />
    </>
  );
}
