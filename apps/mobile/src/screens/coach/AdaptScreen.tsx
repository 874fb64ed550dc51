import { isAdapted, NO_ADAPTATION, type Adaptation } from '@rung/domain';
import { Chip, Intro, Screen, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { rebuildSession, type Rebuilt } from '@/application/coachTexts';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useRequest } from '@/hooks/useRequest';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import { PainPicker } from './components/PainPicker';
import { RebuiltSession } from './components/RebuiltSession';

const TIME_LIMITS = [10, 15, 20, 30, 45];

export function AdaptScreen(): ReactNode {
  const user = useUser();
  const request = useRequest();
  const [adaptation, setAdaptation] = useState(NO_ADAPTATION);
  const [hasPain, setHasPain] = useState(false);
  const [rebuilt, setRebuilt] = useState<Rebuilt | null>(null);
  const { isTired, painAreas, minutes } = adaptation;
  const change = (changes: Partial<Adaptation>): void =>
    setAdaptation({ ...adaptation, ...changes });

  function togglePain(): void {
    setHasPain(!hasPain);
    change({ painAreas: [] });
  }

  if (rebuilt) return <RebuiltSession rebuilt={rebuilt} onBack={() => setRebuilt(null)} />;
  return (
    <Screen
      header={<Header />}
      footer={
        <SubmitButton
          label={t('coach.adapt.rebuild')}
          request={request}
          isDisabled={!isAdapted(adaptation)}
          onPress={() =>
            request.send(async () => setRebuilt(await rebuildSession(user, adaptation)))
          }
        />
      }
    >
      <Intro title={t('coach.adapt.title')} text={t('coach.adapt.text')} />
      <RequestBanner problem={request.problem} />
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
