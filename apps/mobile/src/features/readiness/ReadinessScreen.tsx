import { isWithin, LIMITS, NEUTRAL_SCORE, roundTo } from '@rung/domain';
import { Button, Card, List, Row, Screen, Section } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { PULSE_SECONDS } from '@/application/cardio/pulse';
import { saveSleep } from '@/application/readiness';
import { NumberForm } from '@/components/forms/NumberForm';
import { typedNumber } from '@/components/forms/typedNumbers';
import { Header } from '@/components/Header';
import { Sheet } from '@/components/Sheet';
import { MonitorSheet } from '@/features/cardio/MonitorSheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { EnteredReadings } from './EnteredReadings';
import { HealthRow } from './HealthRow';
import { PulseSheet } from './PulseSheet';
import { ReadinessScore } from './ReadinessScore';
import { SignalList } from './SignalList';

export function ReadinessScreen(): ReactNode {
  const run = useRunAction();
  const readiness = useTraining(state => state.readiness);
  const hasMonitor = useTraining(({ preferences }) => preferences.monitor !== null);
  const [sheet, setSheet] = useState<'sleep' | 'pulse' | 'monitor' | null>(null);
  const close = (): void => setSheet(null);

  const save = (hours: number): void =>
    run(context => {
      saveSleep(context, hours);
      close();
    });

  return (
    <Screen
      header={<Header />}
      footer={
        <Button label={t('readiness.enterSleep')} icon="moon" onPress={() => setSheet('sleep')} />
      }
    >
      <Card isHero>
        <ReadinessScore score={readiness.score} />
      </Card>
      <Section
        title={t('readiness.signals')}
        aside={t('readiness.startsAt', { score: NEUTRAL_SCORE })}
      >
        <SignalList readiness={readiness} />
      </Section>
      <EnteredReadings />
      <Section title={t('readiness.sources')}>
        <List>
          <HealthRow />
          <Row
            icon="timer"
            title={t('readiness.pulse.title')}
            detail={t('readiness.pulse.detail', { seconds: PULSE_SECONDS })}
            onPress={() => setSheet(hasMonitor ? 'pulse' : 'monitor')}
          />
        </List>
      </Section>

      {sheet === 'sleep' && (
        <Sheet title={t('readiness.sleep.title')} onClose={close}>
          <NumberForm
            label={t('readiness.sleep.label')}
            initial={readiness.sleep && roundTo(readiness.sleep.value, 1)}
            schema={typedNumber(t('readiness.sleep.bad', LIMITS.sleepHours), hours =>
              isWithin(hours, LIMITS.sleepHours),
            )}
            onSubmit={save}
          />
        </Sheet>
      )}
      {sheet === 'pulse' && <PulseSheet onClose={close} />}
      {sheet === 'monitor' && <MonitorSheet onPaired={() => setSheet('pulse')} onClose={close} />}
    </Screen>
  );
}
