import { Button, IconButton, Screen } from '@rung/ui';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { pauseLiveCardio, resumeLiveCardio } from '@/application/cardio/live';
import { Header } from '@/components/Header';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { FinishCardioSheet } from './FinishCardioSheet';
import { LiveIntervals } from './LiveIntervals';
import { LiveClock, LiveHeartRate, LiveZones } from './LiveReadouts';
import { MonitorSheet } from './MonitorSheet';

export function LiveCardioScreen(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const run = useRunAction();
  const modality = useTraining(({ liveCardio }) => liveCardio?.modality ?? 'other');
  const intervals = useTraining(({ liveCardio }) => liveCardio?.intervals);
  const isPaused = useTraining(({ liveCardio }) => liveCardio?.recording.runningSince === null);
  const hasMonitor = useTraining(({ preferences }) => preferences.monitor !== null);
  const [sheet, setSheet] = useState<'monitor' | 'finish' | null>(null);
  const close = (): void => setSheet(null);

  const connect = !hasMonitor && (
    <Button label={t('cardio.connect')} variant="link" onPress={() => setSheet('monitor')} />
  );

  function finish(): void {
    run(pauseLiveCardio);
    setSheet('finish');
  }

  return (
    <Screen
      header={
        <Header
          minimizes
          action={
            <IconButton
              icon="bluetooth"
              label={t('monitor.title')}
              onPress={() => setSheet('monitor')}
            />
          }
          title={t(`cardio.modalities.${modality}`)}
        />
      }
      footer={
        <View className="flex-row flex-wrap gap-2">
          {isPaused ? (
            <Button
              label={t('cardio.resume')}
              icon="play"
              variant="secondary"
              className="min-w-2/5 grow"
              onPress={() => run(resumeLiveCardio)}
            />
          ) : (
            <Button
              label={t('cardio.pause')}
              icon="pause"
              variant="secondary"
              className="min-w-2/5 grow"
              onPress={() => run(pauseLiveCardio)}
            />
          )}
          <Button label={t('session.finish.short')} className="min-w-2/5 grow" onPress={finish} />
        </View>
      }
    >
      {intervals ? (
        <>
          <LiveIntervals intervals={intervals} hasMonitor={hasMonitor} />
          {connect}
        </>
      ) : (
        <View className="grow items-center justify-center">
          <LiveClock isPaused={isPaused} />
          {hasMonitor && <LiveHeartRate />}
          {connect}
        </View>
      )}
      <LiveZones />
      {sheet === 'monitor' && <MonitorSheet onClose={close} />}
      {sheet === 'finish' && <FinishCardioSheet onClose={close} />}
    </Screen>
  );
}
