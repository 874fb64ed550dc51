import { estimatedSeconds, formatScheme, LIFTS } from '@rung/domain';
import { Button, Card, Intro, List, Row, Screen, Stats } from '@rung/ui';
import type { ReactNode } from 'react';
import type { Rebuilt } from '@/application/coachTexts';
import { acceptAdaptation } from '@/application/today';
import { Header } from '@/components/Header';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { formatDuration } from '@/i18n/format';

type RebuiltSessionProps = { rebuilt: Rebuilt; onBack: () => void };

export function RebuiltSession({
  rebuilt: { adaptation, before, after, text },
  onBack,
}: RebuiltSessionProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const isRestDay = after.length === 0;

  const accept = (): void =>
    run(context => {
      acceptAdaptation(context, adaptation);
      navigation.popTo('Tabs', { screen: 'Home' });
    });

  return (
    <Screen
      header={<Header onBack={onBack} />}
      footer={
        <Button
          label={isRestDay ? t('coach.adapt.rest') : t('coach.adapt.accept')}
          onPress={accept}
        />
      }
    >
      <Intro title={isRestDay ? t('home.titles.rest_day') : t('coach.adapt.rebuilt')} text={text} />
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
      </Card>
      <List>
        {before.map(was => {
          const now = after.find(({ liftId }) => liftId === was.liftId);
          const [from, to] = [was, now].map(dose =>
            dose ? formatScheme(was.liftId, dose) : t('coach.adapt.leftOut'),
          );
          return (
            <Row
              key={was.liftId}
              title={LIFTS[was.liftId].name}
              tone={now ? 'strong' : 'quiet'}
              value={from === to ? to : `${from} → ${to}`}
            />
          );
        })}
      </List>
    </Screen>
  );
}
