import { Button, EmptyState, Intro, Screen, Segments } from '@rung/ui';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { PERIODS, progressOver, type Period } from '@/application/reading/progress';
import { useStartTraining } from '@/features/training/useStartTraining';
import { useStack } from '@/hooks/useStack';
import { useToday, useTraining } from '@/hooks/useUser';
import { t } from '@/i18n';
import { CardioTotalList } from './components/CardioTotalList';
import { ConditioningTarget } from './components/ConditioningTarget';
import { LiftTrendCard } from './components/LiftTrendCard';
import { PersonalBests } from './components/PersonalBests';
import { ReadinessCard } from './components/ReadinessCard';
import { Retests } from './components/Retests';
import { ConditioningCard, VolumeCard } from './components/WeeklyCards';

export function ProgressScreen(): ReactNode {
  const stack = useStack();
  const start = useStartTraining();
  const today = useToday();
  const history = useTraining(state => state.history);
  const hasTrained = useTraining(({ coach }) => coach.lastSessionDate !== null);
  const [period, setPeriod] = useState<Period>('twelveWeeks');
  // The tap shows at once, and years of charts follow.
  const chartedPeriod = useDeferredValue(period);
  const progress = progressOver(history, chartedPeriod, today);

  return (
    <Screen isTab>
      <Intro
        title={t('app.tabs.Progress')}
        action={
          <Button
            label={t('history.title')}
            variant="link"
            onPress={() => stack.navigate('History')}
          />
        }
      />
      {hasTrained ? (
        <>
          <Segments
            label={t('progress.period')}
            values={PERIODS}
            selected={period}
            labelOf={value => t(`progress.periods.${value}`)}
            onSelect={setPeriod}
          />
          <VolumeCard weeks={progress.weeks} />
          <LiftTrendCard reports={progress.reports} />
          <ReadinessCard points={progress.readiness} />
          <ConditioningCard weeks={progress.weeks} />
          <ConditioningTarget />
          <CardioTotalList totals={progress.cardio} />
          <Retests reports={progress.reports} />
          <PersonalBests />
        </>
      ) : (
        <EmptyState
          icon="trending-up"
          title={t('progress.empty.title')}
          text={t('progress.empty.text')}
          action={<Button label={t('home.start')} icon="play" onPress={start.session} />}
        />
      )}
    </Screen>
  );
}
