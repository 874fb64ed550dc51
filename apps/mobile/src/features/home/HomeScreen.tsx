import { hasSchedule } from '@rung/domain';
import { Card, Icon, List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LightStatusBar } from '@/components/LightStatusBar';
import { UnconfirmedEmailNote } from '@/features/account/UnconfirmedEmailNote';
import { WeeklyIntervalsRow } from '@/features/cardio/WeeklyIntervalsRow';
import { ReadCard } from '@/features/coach/ReadCard';
import { FormatsRow } from '@/features/formats/FormatsRow';
import { OffersRow } from '@/features/offers/OffersRow';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { ReadinessScore } from '@/features/readiness/ReadinessScore';
import { HomeRoutines } from '@/features/routines/HomeRoutines';
import { useStartTraining } from '@/features/session/useStartTraining';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { CoachSection } from './CoachSection';
import { HomeHeader } from './HomeHeader';
import { QueuedLifts } from './QueuedLifts';
import { TodayCard } from './TodayCard';
import { UpdateNote } from './UpdateNote';
import { useTodaysPlan } from './useTodaysPlan';
import { WeekStrip } from './WeekStrip';

export function HomeScreen(): ReactNode {
  const navigation = useStackNavigation();
  const start = useStartTraining();
  const { top } = useSafeAreaInsets();
  const coach = useCoachState();
  const plan = useTodaysPlan();
  const score = useTraining(({ readiness }) => readiness.score);
  const isSubscriber = useIsSubscriber();

  return (
    <View className="flex-1 bg-page">
      <LightStatusBar />
      <ScrollView>
        <HomeHeader plan={plan} />
        <View className="gap-3 px-gutter pt-3 pb-6">
          <UpdateNote />
          <WeekStrip />
          <TodayCard plan={plan} />
          <OffersRow />
          {hasSchedule(coach) && plan.targets.length > 0 && <QueuedLifts plan={plan} />}
          <UnconfirmedEmailNote />
          <WeeklyIntervalsRow plan={plan} />
          <Card onPress={() => navigation.navigate('Readiness')}>
            <ReadinessScore
              score={score}
              trailing={<Icon name="chevron-right" tone="quiet" size={18} />}
            />
          </Card>
          {isSubscriber && <ReadCard kind="brief" title={t('coach.brief')} />}
          <HomeRoutines />
          <List>
            <Row
              icon="footprints"
              iconTone="accent"
              title={t('home.cardio')}
              detail={t('home.cardioDetail')}
              onPress={start.cardio}
            />
            <FormatsRow />
            <Row
              icon="plus"
              iconTone="accent"
              title={t('home.offPlan')}
              detail={t('home.offPlanDetail')}
              onPress={() => navigation.navigate('LiftPicker')}
            />
          </List>
          <CoachSection />
        </View>
      </ScrollView>
      <View className="absolute inset-x-0 top-0 bg-scrim" style={{ height: top }} />
    </View>
  );
}
