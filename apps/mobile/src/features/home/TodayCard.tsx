import { isAdapted, LIFTS, type Adaptation, type Target, type Today } from '@rung/domain';
import { Button, Card, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useStartTraining } from '@/features/session/useStartTraining';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useProfile, useToday, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeSize, nameDay } from '@/i18n/describe';
import { formatDay, joinWithDots } from '@/i18n/format';
import { AdaptedNote } from './AdaptedNote';
import { AdviceSheet } from './AdviceSheet';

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

type TodayCardProps = { today: Today; targets: Target[]; adaptation: Adaptation };

function Plan({ today, targets }: TodayCardProps): ReactNode {
  const navigation = useStackNavigation();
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
  if (today.kind === 'no_program') {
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
  if (targets.length === 0) {
    return <Lead title={t('coach.adapt.rest')} text={t('home.adapted.waits')} />;
  }
  if (today.kind === 'program_day') {
    const { isRetest } = today.day;
    const text = isRetest
      ? t('home.retestText')
      : targets.map(({ liftId }) => LIFTS[liftId].name).join(', ');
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
  return (
    <>
      <Lead
        firstLift={targets[0]}
        title={t('home.next', { day: nameDay(today.day) })}
        text={joinWithDots(formatDay(today.nextDate, date), describeSize(targets))}
      />
      <Button label={t('home.startEarly')} variant="secondary" onPress={start.session} />
    </>
  );
}

export function TodayCard(props: TodayCardProps): ReactNode {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Card>
      {isAdapted(props.adaptation) && <AdaptedNote {...props.adaptation} />}
      <Plan {...props} />
      <Button
        label={t('home.ask')}
        variant="link"
        className="-my-2"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <AdviceSheet onClose={() => setIsAsking(false)} />}
    </Card>
  );
}
