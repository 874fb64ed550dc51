import { isComplex, LIFTS } from '@rung/domain';
import { Button, List, Row, Screen, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { AgendaLift } from '@/application/session/agenda';
import { changeLogs } from '@/application/session/open';
import { clearTimer, extendRest, REST_EXTENSION_S } from '@/application/session/timers';
import { LoadBell } from '@/components/lifts/LoadBell';
import type { Timer } from '@/data/local/schema';
import { LogRow } from '@/features/sets/LogRow';
import { useAttempt } from '@/hooks/useAttempt';
import { useStack } from '@/hooks/useStack';
import { useCoach } from '@/hooks/useUser';
import { t } from '@/i18n';
import { describeWork } from '@/i18n/describe';
import { dotted } from '@/i18n/format';
import type { OpenSession } from '@/stores/training';
import { Countdown } from '../components/Countdown';
import { LiftReminder } from '../components/LiftReminder';
import { SessionHeader } from '../components/SessionHeader';
import { SetFeedback } from '../components/SetFeedback';
import { nameNextRound, nextWork } from './liftStage';

type RestProps = { open: OpenSession; timer: Timer; next: AgendaLift };

export function Rest({ open, timer, next }: RestProps): ReactNode {
  const stack = useStack();
  const attempt = useAttempt();
  const coach = useCoach();
  const { unit } = coach.profile;
  const { liftId } = next;
  const { feedback } = open.activity;
  const work = nextWork(coach, next);

  const rested = isComplex(timer.liftId)
    ? []
    : open.session.sets.filter(set => set.liftId === timer.liftId);
  const lastRound = rested.filter(({ round }) => round === rested.at(-1)?.round);

  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button
            label={t('session.extend', { seconds: REST_EXTENSION_S })}
            variant="secondary"
            className="min-w-2/5 grow"
            onPress={() => attempt(extendRest)}
          />
          <Button
            label={t('session.skipRest')}
            className="min-w-2/5 grow"
            onPress={() => attempt(clearTimer)}
          />
        </View>
      }
    >
      <Countdown timer={timer} caption={t('session.rest')} />
      {feedback && lastRound.at(-1)?.method === 'camera' && <SetFeedback {...feedback} />}
      {lastRound.length > 0 && (
        <Section title={t('session.justLogged')} aside={LIFTS[timer.liftId].name}>
          <List>
            {lastRound.map(set => (
              <LogRow key={set.id} log={set} onCorrect={changeLogs} />
            ))}
          </List>
        </Section>
      )}
      <Section title={t('session.upNext')}>
        <List>
          <Row
            leading={<LoadBell liftId={liftId} loadKg={work.loadKg} unit={unit} height={40} />}
            title={LIFTS[liftId].name}
            detail={dotted(nameNextRound(open, next), describeWork(liftId, work, unit))}
            onPress={() => stack.navigate('LiftGuide', { liftId })}
          />
        </List>
      </Section>
      {!isComplex(liftId) && <LiftReminder exerciseId={liftId} />}
    </Screen>
  );
}
