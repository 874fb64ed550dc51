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
import { CardioFields } from '@/features/cardio/CardioFields';
import { useCardioForm, type CardioFacts } from '@/features/cardio/useCardioForm';
import { useAttempt } from '@/hooks/useAttempt';
import { useToday, useTraining } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';

export function CardioScreen({ route, navigation }: ScreenProps<'Cardio'>): ReactNode {
  const { place, minutes } = route.params;
  const attempt = useAttempt();
  const isBackdated = useTraining(
    ({ open }) => place.kind === 'in_session' && open?.activity.isBackdated,
  );
  const [date, setDate] = useState(useToday());
  const form = useCardioForm({ durationS: minutes && minutes * 60 });
  const { value: modality, onChange: setModality } = useController({
    control: form.control,
    name: 'modality',
  }).field;
  const { dirtyFields } = form.formState;

  const save = (facts: CardioFacts): void =>
    attempt(user => {
      const sessionId = logCardio(user, place, date, {
        ...facts,
        zoneS: NO_ZONE_TIME,
        averageHeartRate: null,
      });
      if (sessionId) navigation.replace('Summary', { sessionId });
      else navigation.popTo('Session');
    });

  const goLive = (): void =>
    attempt(user => {
      startLiveCardio(user, modality, place);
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
