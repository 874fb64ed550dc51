import { NO_ZONE_TIME } from '@rung/domain';
import { Button, Intro, Screen, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { startLiveCardio } from '@/application/cardio/live';
import { logCardio, type CardioFacts } from '@/application/cardio/log';
import { DayStepper } from '@/components/DayStepper';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { LeaveSheet } from '@/components/LeaveSheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { CardioFields } from './CardioFields';
import { SportPicker } from './SportPicker';
import { useCardioForm } from './useCardioForm';

type LiveKind = 'clock' | 'intervals';

export function CardioScreen({ route, navigation }: ScreenProps<'Cardio'>): ReactNode {
  const { place, minutes } = route.params;
  const run = useRunAction();
  const isBackdated = useTraining(
    ({ open }) => place.kind === 'in_session' && open?.progress.isBackdated,
  );
  const [date, setDate] = useState(useToday());
  const form = useCardioForm({ durationS: minutes && minutes * 60 });
  const { dirtyFields: edited } = useFormState({ control: form.control });
  // The sport is left out: it is one tap, and the clock takes it along.
  const hasChanges = Boolean(edited.minutes || edited.seconds || edited.distance || edited.effort);
  const [askingFor, setAskingFor] = useState<LiveKind | null>(null);

  const save = (facts: CardioFacts): void =>
    run(context => {
      const sessionId = logCardio(context, place, date, {
        ...facts,
        zoneS: NO_ZONE_TIME,
        averageHeartRate: null,
      });
      if (sessionId) navigation.replace('Summary', { sessionId });
      else navigation.popTo('Session');
    });

  const goLive = (kind: LiveKind): void =>
    run(context => {
      const modality = form.getValues('modality');
      if (kind === 'intervals') return navigation.replace('CardioIntervals', { place, modality });
      startLiveCardio(context, modality, place);
      navigation.replace('LiveCardio');
    });
  const pressLive = hasChanges ? setAskingFor : goLive;

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('common.save')} onPress={() => void form.handleSubmit(save)()} />}
    >
      <Intro title={t('home.cardio')} />
      <SportPicker form={form} />
      {!isBackdated && (
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('cardio.goLive')}
            icon="play"
            variant="secondary"
            className="grow"
            onPress={() => pressLive('clock')}
          />
          <Button
            label={t('cardio.intervals.open')}
            icon="timer"
            variant="secondary"
            className="grow"
            onPress={() => pressLive('intervals')}
          />
        </View>
      )}
      <Section title={t('cardio.logIt')} />
      {place.kind === 'alone' && <DayStepper date={date} onChange={setDate} />}
      <CardioFields form={form} />
      <LeaveGuard hasChanges={hasChanges} />
      {askingFor && (
        <LeaveSheet onLeave={() => goLive(askingFor)} onStay={() => setAskingFor(null)} />
      )}
    </Screen>
  );
}
