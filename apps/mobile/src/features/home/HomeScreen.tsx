import { adapt, NO_ADAPTATION, prescribe, todayIn } from '@rung/domain';
import { Card, Icon, List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useShallow } from 'zustand/react/shallow';
import { todaysAdaptation } from '@/application/adaptation';
import { LightStatusBar } from '@/components/LightStatusBar';
import { ReadCard } from '@/features/coach/ReadCard';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { ReadinessScore } from '@/features/readiness/ReadinessScore';
import { useStartTraining } from '@/features/session/useStartTraining';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { CoachSection } from './CoachSection';
import { EaseBackCard } from './EaseBackCard';
import { HomeHeader } from './HomeHeader';
import { QueuedLifts } from './QueuedLifts';
import { TodayCard } from './TodayCard';
import { WeekStrip } from './WeekStrip';

export function HomeScreen(): ReactNode {
  const navigation = useStackNavigation();
  const start = useStartTraining();
  const { top } = useSafeAreaInsets();
  const coach = useCoachState();
  const today = todayIn(coach, useToday());
  const score = useTraining(({ readiness }) => readiness.score);
  const isSubscriber = useIsSubscriber();
  const inForce = useTraining(useShallow(todaysAdaptation));
  // Once today's session is done, the one on show is for another day.
  const adaptation = today.kind === 'done' ? NO_ADAPTATION : inForce;
  const targets = today.kind === 'no_program' ? [] : adapt(prescribe(coach, today.day), adaptation);

  return (
    <View className="flex-1 bg-page">
      <LightStatusBar />
      <ScrollView>
        <HomeHeader today={today} />
        <View className="gap-3 px-gutter pt-3 pb-6">
          <WeekStrip />
          <EaseBackCard />
          <TodayCard today={today} targets={targets} adaptation={adaptation} />
          <Card onPress={() => navigation.navigate('Readiness')}>
            <ReadinessScore
              score={score}
              trailing={<Icon name="chevron-right" tone="quiet" size={18} />}
            />
          </Card>
          {isSubscriber && <ReadCard kind="brief" title={t('coach.brief')} />}
          <List>
            <Row
              icon="footprints"
              iconTone="accent"
              title={t('home.cardio')}
              detail={t('home.cardioDetail')}
              onPress={start.cardio}
            />
            <Row
              icon="plus"
              iconTone="accent"
              title={t('home.offPlan')}
              detail={t('home.offPlanDetail')}
              onPress={() => navigation.navigate('LiftPicker')}
            />
          </List>
          {today.kind !== 'no_program' && (
            <QueuedLifts day={today.day} targets={targets} isToday={today.kind === 'program_day'} />
          )}
          <CoachSection />
        </View>
      </ScrollView>
      <View className="absolute inset-x-0 top-0 bg-scrim" style={{ height: top }} />
    </View>
  );
}
