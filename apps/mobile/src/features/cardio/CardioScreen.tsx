import { MODALITIES, NO_ZONE_TIME } from '@rung/domain';
import { Button, Chip, Intro, Screen, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { startLiveCardio } from '@/application/cardio/live';
import { logCardio } from '@/application/cardio/log';
import { DayStepper } from '@/components/DayStepper';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { useRunAction } from '@/hooks/useRunAction';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { CardioFields } from './CardioFields';
import { useCardioForm, type CardioFacts } from './useCardioForm';

export function CardioScreen({ route, navigation }: ScreenProps<'Cardio'>): ReactNode {
  const { place, minutes } = route.params;
  const run = useRunAction();
  const isBackdated = useTraining(
    ({ open }) => place.kind === 'in_session' && open?.progress.isBackdated,
  );
  const [date, setDate] = useState(useToday());
  const form = useCardioForm({ durationS: minutes && minutes * 60 });
  const { value: modality, onChange: setModality } = useController({
    control: form.control,
    name: 'modality',
  }).field;
  const { dirtyFields } = form.formState;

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

  const goLive = (): void =>
    run(context => {
      startLiveCardio(context, modality, place);
      navigation.replace('LiveCardio');
    });

  return (
    <Screen
      header={<Header />}
      footer={<Button label={t('common.save')} onPress={() => void form.handleSubmit(save)()} />}
    >
      <Intro title={t('home.cardio')} />
      <View className="flex-row flex-wrap gap-2">
        {MODALITIES.map(option => (
          <Chip
            key={option}
            label={t(`cardio.modalities.${option}`)}
            isSelected={option === modality}
            onPress={() => setModality(option)}
          />
        ))}
      </View>
      {!isBackdated && (
        <Button label={t('cardio.goLive')} icon="play" variant="secondary" onPress={goLive} />
      )}
      <Section title={t('cardio.logIt')} />
      {place.kind === 'alone' && <DayStepper date={date} onChange={setDate} />}
      <CardioFields form={form} />
      <LeaveGuard hasChanges={Boolean(dirtyFields.minutes ?? dirtyFields.distance)} />
    </Screen>
  );
}
