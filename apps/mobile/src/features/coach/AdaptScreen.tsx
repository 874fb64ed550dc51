import { isAdapted, NO_ADAPTATION, type Adaptation } from '@rung/domain';
import { Chip, Intro, Screen, Section } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { rebuildSession } from '@/application/coachTexts';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { PainPicker } from './PainPicker';
import { RebuiltSession } from './RebuiltSession';

const TIME_LIMITS = [10, 15, 20, 30, 45];

export function AdaptScreen(): ReactNode {
  const context = useUserContext();
  const rebuild = useMutation({
    mutationFn: (asked: Adaptation) => rebuildSession(context, asked),
  });
  const [adaptation, setAdaptation] = useState(NO_ADAPTATION);
  const [hasPain, setHasPain] = useState(false);

  const { isTired, painAreas, minutes } = adaptation;
  const change = (changes: Partial<Adaptation>): void =>
    setAdaptation({ ...adaptation, ...changes });

  function togglePain(): void {
    setHasPain(!hasPain);
    change({ painAreas: [] });
  }

  if (rebuild.data) return <RebuiltSession rebuilt={rebuild.data} onBack={rebuild.reset} />;
  return (
    <Screen
      header={<Header />}
      footer={
        <SubmitButton
          label={t('coach.adapt.rebuild')}
          isBusy={rebuild.isPending}
          isDisabled={!isAdapted(adaptation)}
          onPress={() => rebuild.mutate(adaptation)}
        />
      }
    >
      <Intro title={t('coach.adapt.title')} text={t('coach.adapt.text')} />
      <RequestBanner error={rebuild.error} />
      <View className="flex-row flex-wrap gap-2">
        <Chip
          label={t('coach.adapt.sleep')}
          isSelected={isTired}
          onPress={() => change({ isTired: !isTired })}
        />
        <Chip label={t('coach.adapt.pain')} isSelected={hasPain} onPress={togglePain} />
      </View>
      {hasPain && <PainPicker areas={painAreas} onChange={areas => change({ painAreas: areas })} />}
      <Section title={t('coach.adapt.time')}>
        <View className="flex-row flex-wrap gap-2">
          {TIME_LIMITS.map(limit => (
            <Chip
              key={limit}
              label={t('coach.adapt.minutes', { minutes: limit })}
              isSelected={limit === minutes}
              onPress={() => change({ minutes: limit === minutes ? null : limit })}
            />
          ))}
        </View>
      </Section>
    </Screen>
  );
}
