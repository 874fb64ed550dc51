import { Button, EmptyState, Intro, Screen, Segments } from '@rung/ui';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { CHART_PERIODS, progressOver, type ChartPeriod } from '@/application/progress/charts';
import { LazySections } from '@/components/LazySections';
import { TimedRecords } from '@/features/formats/TimedRecords';
import { useStartTraining } from '@/features/session/useStartTraining';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { CardioTotalList } from './CardioTotalList';
import { ConditioningTarget } from './ConditioningTarget';
import { LiftTrendCard } from './LiftTrendCard';
import { PersonalBests } from './PersonalBests';
import { ReadinessCard } from './ReadinessCard';
import { Retests } from './Retests';
import { ConditioningCard, VolumeCard } from './WeeklyCards';

export function ProgressScreen(): ReactNode {
  const navigation = useStackNavigation();
  const start = useStartTraining();
  const today = useToday();
  const history = useTraining(state => state.history);
  const hasTrained = useTraining(({ coach }) => coach.lastSessionDate !== null);
  const [period, setPeriod] = useState<ChartPeriod>('twelveWeeks');
  // The tap shows at once, and years of charts follow.
  const chartedPeriod = useDeferredValue(period);
  const progress = progressOver(history, chartedPeriod, today);

  const intro = (
    <Intro
      title={t('app.tabs.Progress')}
      action={
        <Button
          label={t('history.title')}
          variant="link"
          onPress={() => navigation.navigate('History')}
        />
      }
    />
  );

  if (!hasTrained) {
    return (
      <Screen isTab>
        {intro}
        <EmptyState
          icon="trending-up"
          title={t('progress.empty.title')}
          text={t('progress.empty.text')}
          action={<Button label={t('home.start')} icon="play" onPress={start.session} />}
        />
      </Screen>
    );
  }

  return (
    <Screen isTab hasOwnScroll>
      <LazySections>
        <>
          {intro}
          <Segments
            label={t('progress.period')}
            values={CHART_PERIODS}
            selected={period}
            labelOf={value => t(`progress.periods.${value}`)}
            onSelect={setPeriod}
          />
        </>
        <>
          <VolumeCard weeks={progress.weeks} />
          <LiftTrendCard summaries={progress.summaries} />
        </>
        <ReadinessCard progress={progress} />
        <ConditioningCard weeks={progress.weeks} />
        <>
          <ConditioningTarget />
          <CardioTotalList totals={progress.cardio} />
          <Retests reports={progress.retests} />
          <TimedRecords />
        </>
        <PersonalBests />
      </LazySections>
    </Screen>
  );
}
