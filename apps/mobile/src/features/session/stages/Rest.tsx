import { isComplex, isWorkingSet } from '@rung/domain';
import { Button, List, Row, Screen, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AgendaLift } from '@/application/session/agenda';
import { changeLogs } from '@/application/session/open';
import { clearTimer, extendRest, REST_EXTENSION_S } from '@/application/session/timers';
import { describeNextSet } from '@/features/formats/describeNextSet';
import { LoadBell } from '@/features/lifts/LoadBell';
import { LogRow } from '@/features/sets/LogRow';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { withMovements } from '@/i18n/movements';
import type { OpenSession, Timer } from '@/types/session';
import { Countdown } from '../Countdown';
import { LateAlertRow } from '../LateAlertRow';
import { LiftReminder } from '../LiftReminder';
import { SessionHeader } from '../SessionHeader';
import { SetFeedback } from '../SetFeedback';
import { TodaysCue } from '../TodaysCue';
import { nameNextRound, nextWork } from './liftStage';

type RestProps = { open: OpenSession; timer: Timer; next: AgendaLift };

export function Rest({ open, timer, next }: RestProps): ReactNode {
  const nameOf = useShortLiftName();
  const navigation = useStackNavigation();
  const run = useRunAction();
  const coach = useCoachState();
  const { unit } = coach.profile;
  const { liftId } = next;
  const { feedback } = open.progress;
  const work = nextWork(coach, next);

  const rested = isComplex(timer.liftId)
    ? []
    : open.session.sets.filter(set => set.liftId === timer.liftId && isWorkingSet(set));
  const isFirstRest = open.session.sets
    .filter(isWorkingSet)
    .every(set => set.liftId === timer.liftId && set.round === 1);
  const lastRound = rested.filter(({ round }) => round === rested.at(-1)?.round);

  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            isRepeatable
            label={t('session.extend', { seconds: REST_EXTENSION_S })}
            variant="secondary"
            className="min-w-2/5 grow"
            onPress={() => run(extendRest)}
          />
          <Button
            label={t('session.skipRest')}
            className="min-w-2/5 grow"
            onPress={() => run(clearTimer)}
          />
        </View>
      }
    >
      <Countdown timer={timer} caption={t('session.rest')} />
      {isFirstRest && <LateAlertRow />}
      {feedback && lastRound.at(-1)?.method === 'camera' && <SetFeedback {...feedback} />}
      {lastRound.length > 0 && (
        <Section title={t('session.justLogged')} aside={nameOf(timer.liftId)}>
          <List>
            {lastRound.map(set => (
              <LogRow key={set.id} session={open.session} log={set} onCorrect={changeLogs} />
            ))}
          </List>
        </Section>
      )}
      <Section title={t('session.upNext')}>
        <List>
          <Row
            leading={<LoadBell liftId={liftId} loadKg={work.loadKg} unit={unit} height={40} />}
            title={nameOf(liftId)}
            detail={withMovements(
              liftId,
              joinWithDots(nameNextRound(next), describeNextSet(coach, next)),
            )}
            onPress={() => navigation.navigate('LiftGuide', { liftId })}
          />
        </List>
      </Section>
      {isComplex(liftId) ? (
        <TodaysCue liftId={liftId} />
      ) : (
        <LiftReminder exerciseId={liftId} hasFigure />
      )}
    </Screen>
  );
}
