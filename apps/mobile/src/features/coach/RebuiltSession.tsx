import { estimatedSeconds, isSubstitute, type Adaptation } from '@rung/domain';
import { Button, Card, Intro, List, Row, Screen, Stats, Text, Toggle } from '@rung/ui';
import type { ReactNode } from 'react';
import { acceptAdaptation, type Rebuilt } from '@/application/adaptation';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';
import { RebuiltLifts } from './RebuiltLifts';
import { useLaterWeekday } from './useLaterWeekday';

function wordsFor(isRestDay: boolean, weekday: string | null): { title: string; action: string } {
  if (isRestDay) {
    const action = weekday ? t('coach.adapt.later.rest', { weekday }) : t('coach.adapt.rest');
    return { title: t('home.titles.rest_day'), action };
  }
  const title = weekday ? t('coach.adapt.later.rebuilt', { weekday }) : t('coach.adapt.rebuilt');
  return { title, action: t('coach.adapt.accept') };
}

type RebuiltSessionProps = {
  rebuilt: Rebuilt;
  error: unknown;
  isRebuilding: boolean;
  onRebuild: (adaptation: Adaptation) => void;
  onBack: () => void;
};

export function RebuiltSession({
  rebuilt: { adaptation, before, after, text },
  error,
  isRebuilding,
  onRebuild,
  onBack,
}: RebuiltSessionProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const isRestDay = after.length === 0;
  const { title, action } = wordsFor(isRestDay, useLaterWeekday());
  const { painAreas, takesSubstitutes = false } = adaptation;
  const hasDeclined = painAreas.length > 0 && !takesSubstitutes;

  const accept = (): void =>
    run(context => {
      acceptAdaptation(context, adaptation);
      navigation.popTo('Tabs', { screen: 'Home' });
    });

  return (
    <Screen
      header={<Header onBack={onBack} />}
      footer={<Button label={action} isBusy={isRebuilding} onPress={accept} />}
    >
      <Intro title={title} />
      <Card isHero>
        <Stats
          stats={[
            { value: formatDuration(estimatedSeconds(before)), label: t('coach.adapt.before') },
            {
              value: isRestDay ? '—' : formatDuration(estimatedSeconds(after)),
              label: t('coach.adapt.after'),
            },
          ]}
        />
        <Text variant="small">{text}</Text>
      </Card>
      {(after.some(isSubstitute) || hasDeclined) && (
        <List>
          <Row
            title={t('coach.adapt.substitutes')}
            trailing={
              <Toggle
                label={t('coach.adapt.substitutes')}
                isOn={takesSubstitutes}
                onChange={isOn => onRebuild({ ...adaptation, takesSubstitutes: isOn })}
              />
            }
          />
        </List>
      )}
      {error !== null && <RequestBanner error={error} />}
      <RebuiltLifts before={before} after={after} />
    </Screen>
  );
}
