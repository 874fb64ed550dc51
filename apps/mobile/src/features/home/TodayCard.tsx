import {
  hasSchedule,
  planOnDueDate,
  type BreakFromTraining,
  type Target,
  type Today,
} from '@rung/domain';
import { Button, Card, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useStartTraining } from '@/features/session/useStartTraining';
import { useLiftName } from '@/hooks/useLiftName';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useProfile, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize, nameDay } from '@/i18n/describe';
import { formatDay, joinWithDots } from '@/i18n/format';
import { nameToday } from '@/i18n/withoutBell';
import { AdaptedNote } from './AdaptedNote';
import { AdviceSheet } from './AdviceSheet';
import { useTodayAction } from './useTodayAction';

type LeadProps = { title: string; text: string; firstLift?: Target };

function Lead({ title, text, firstLift }: LeadProps): ReactNode {
  const { unit } = useProfile();
  return (
    <View className="flex-row items-center gap-3">
      {firstLift && (
        <LoadBell liftId={firstLift.liftId} loadKg={firstLift.loadKg} unit={unit} height={44} />
      )}
      <View className="flex-1">
        <Text variant="emphasis">{title}</Text>
        <Text variant="small" tone="quiet">
          {text}
        </Text>
      </View>
    </View>
  );
}

type TodayCardProps = { plan: Today };

function EaseBack({ daysAway, goLighter }: BreakFromTraining): ReactNode {
  const act = useTodayAction();
  return (
    <>
      <Lead
        title={t('home.easeBack.title')}
        text={
          goLighter
            ? t('home.easeBack.lighter', { daysAway })
            : t('home.easeBack.restart', { daysAway })
        }
      />
      <Button label={t('home.easeBack.accept')} icon="play" onPress={() => act('session')} />
      <Button
        label={t('home.actions.full_session.alternative')}
        variant="secondary"
        onPress={() => act('full_session')}
      />
    </>
  );
}

function NextSession({ plan }: TodayCardProps): ReactNode {
  const start = useStartTraining();
  const today = useToday();
  const next = planOnDueDate(useCoachState(), plan);
  return (
    <>
      <Lead
        firstLift={next.targets[0]}
        title={t('home.next', { day: nameToday(next) })}
        text={joinWithDots(formatDay(plan.dueDate, today), describeSize(next.targets))}
      />
      <Button
        label={plan.isWithoutBell ? t('plan.noBell.startEarly') : t('home.startEarly')}
        variant="secondary"
        onPress={start.session}
      />
    </>
  );
}

function Plan({ plan }: TodayCardProps): ReactNode {
  const { advice, day, dueDate, targets, afterBreak } = plan;
  const nameOf = useLiftName();
  const navigation = useStackNavigation();
  const coach = useCoachState();
  const start = useStartTraining();
  const date = useToday();
  const loggedSets = useTraining(({ open }) => open?.session.sets.length);

  if (loggedSets !== undefined) {
    return (
      <>
        <Lead title={t('home.unfinished')} text={t('home.savedSets', { count: loggedSets })} />
        <Button label={t('home.resume')} icon="play" onPress={start.session} />
      </>
    );
  }
  if (!hasSchedule(coach)) {
    return (
      <>
        <Lead title={t('home.pickProgram')} text={t('home.carriesOver')} />
        <Button
          label={t('home.browse')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Programs' })}
        />
      </>
    );
  }
  if (advice === 'no_bell_suits') {
    return (
      <Lead
        title={t('home.advice.no_bell_suits.title', { day: nameDay(day) })}
        text={t('home.advice.no_bell_suits.reason')}
      />
    );
  }
  if (targets.length === 0) {
    return <Lead title={t('coach.adapt.rest')} text={t('home.adapted.waits')} />;
  }
  if (afterBreak) return <EaseBack {...afterBreak} />;

  if (dueDate === date) {
    const isRetest = day.isRetest && !plan.isWithoutBell;
    const text = isRetest
      ? t('home.retestText')
      : targets.map(({ liftId }) => nameOf(liftId)).join(', ');
    return (
      <>
        <Lead firstLift={targets[0]} title={describeSize(targets)} text={text} />
        <Button
          label={isRetest ? t('home.startRetest') : t('home.start')}
          icon="play"
          onPress={start.session}
        />
      </>
    );
  }
  return <NextSession plan={plan} />;
}

export function TodayCard({ plan }: TodayCardProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card>
      <AdaptedNote plan={plan} />
      <Plan plan={plan} />
      <Button
        label={t('home.ask')}
        variant="link"
        className="-my-2"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <AdviceSheet plan={plan} onClose={() => setIsAsking(false)} />}
    </Card>
  );
}
