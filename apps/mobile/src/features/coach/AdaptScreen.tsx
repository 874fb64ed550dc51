import { isAdapted, NO_ADAPTATION, type Adaptation } from '@rung/domain';
import { Chip, FieldError, Intro, Screen, Section } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { rebuildSession, type Rebuilt } from '@/application/adaptation';
import { situationOf } from '@/application/today';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { SubmitButton } from '@/components/SubmitButton';
import { useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { BackToPlanButton } from './BackToPlanButton';
import { PainPicker } from './PainPicker';
import { RebuiltSession } from './RebuiltSession';
import { useLaterWeekday } from './useLaterWeekday';

const TIME_LIMITS = [10, 15, 20, 30, 45];

export function AdaptScreen(): ReactNode {
  const context = useUserContext();
  const weekday = useLaterWeekday();
  const earlier = useTraining(state => situationOf(state).accepted ?? NO_ADAPTATION);
  const [adaptation, setAdaptation] = useState<Adaptation>({
    takesSubstitutes: true,
    ...earlier,
    // Nobody knows yet how they will sleep before a later day.
    isTired: earlier.isTired && !weekday,
  });
  const [hasPain, setHasPain] = useState(earlier.painAreas.length > 0);
  const [isAskingWhere, setIsAskingWhere] = useState(false);
  const [rebuilt, setRebuilt] = useState<Rebuilt | null>(null);
  const rebuild = useMutation({
    mutationFn: (asked: Adaptation) => rebuildSession(context, asked),
    onSuccess(result) {
      setAdaptation(result.adaptation);
      setRebuilt(result);
    },
  });
  const { isTired, painAreas, minutes } = adaptation;

  function change(changes: Partial<Adaptation>): void {
    setAdaptation({ ...adaptation, ...changes });
    setIsAskingWhere(false);
  }

  function togglePain(): void {
    setHasPain(!hasPain);
    change({ painAreas: [] });
  }

  function submit(): void {
    if (hasPain && painAreas.length === 0) setIsAskingWhere(true);
    else rebuild.mutate(adaptation);
  }

  if (rebuilt) {
    return (
      <RebuiltSession
        rebuilt={rebuilt}
        error={rebuild.error}
        isRebuilding={rebuild.isPending}
        onRebuild={rebuild.mutate}
        onBack={() => setRebuilt(null)}
      />
    );
  }

  const hasChosen = hasPain || isAdapted(adaptation);
  return (
    <Screen
      header={<Header />}
      footer={
        !hasChosen && isAdapted(earlier) ? (
          <BackToPlanButton />
        ) : (
          <>
            <FieldError message={isAskingWhere ? t('coach.adapt.pickArea') : undefined} />
            <SubmitButton
              label={t('coach.adapt.rebuild')}
              isBusy={rebuild.isPending}
              isDisabled={!hasChosen}
              onPress={submit}
            />
          </>
        )
      }
    >
      {weekday ? (
        <Intro
          title={t('coach.adapt.later.title', { weekday })}
          text={t('coach.adapt.later.text', { weekday })}
        />
      ) : (
        <Intro title={t('coach.adapt.title')} text={t('coach.adapt.text')} />
      )}
      <RequestBanner error={rebuild.error} />
      <View className="flex-row flex-wrap gap-2">
        {!weekday && (
          <Chip
            label={t('coach.adapt.sleep')}
            isSelected={isTired}
            onPress={() => change({ isTired: !isTired })}
          />
        )}
        <Chip label={t('coach.adapt.pain')} isSelected={hasPain} onPress={togglePain} />
      </View>
      {hasPain && <PainPicker areas={painAreas} onChange={areas => change({ painAreas: areas })} />}
      <Section title={t('coach.adapt.time')} aside={t('coach.adapt.withWarmUp')}>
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
