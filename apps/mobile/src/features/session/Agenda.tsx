import {
  isEmptySession,
  isWorkingSet,
  nameWithVariation,
  performanceOf,
  type LiftId,
  type LocalDate,
  type Unit,
} from '@rung/domain';
import { Button, List, Row, Section, type IconName } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { isToDo, type AgendaLift } from '@/application/session/agenda';
import { discardSession } from '@/application/session/finish';
import { pickLift } from '@/application/session/lifts';
import { changeLogs } from '@/application/session/open';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { HandsFreeOffer } from '@/features/handsFree/HandsFreeOffer';
import { SessionNote } from '@/features/notes/SessionNote';
import { LogRow } from '@/features/sets/LogRow';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose, describePerformance } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { withMovements } from '@/i18n/movements';
import { describePair } from '@/i18n/routines';
import type { OpenSession } from '@/types/session';

function statusOf(
  lift: AgendaLift,
  date: LocalDate,
  unit: Unit,
): { icon: IconName; detail: string } {
  if (lift.target && isToDo(lift)) {
    return { icon: 'circle', detail: describeDose(lift.liftId, lift.target, unit) };
  }
  if (lift.openSlots.length > 0) return { icon: 'skip-forward', detail: t('session.skipped') };

  const working = lift.sets.filter(isWorkingSet);
  if (working.length === 0) {
    return { icon: 'circle', detail: t('session.setCount', { count: lift.sets.length }) };
  }
  const done = performanceOf(working, date, lift.target);
  return { icon: 'circle-check', detail: describePerformance(lift.liftId, done, unit) };
}

/** "2 sets, 1 cardio log" */
function countLogs({ session: { sets, cardio } }: OpenSession): string {
  return [
    t('session.setCount', { count: sets.length }),
    cardio.length > 0 && t('session.discard.cardio', { count: cardio.length }),
  ]
    .filter(Boolean)
    .join(', ');
}

type AgendaRowProps = { liftId: LiftId; icon: IconName; title: string; detail: string };

function AgendaRow({ liftId, icon, title, detail }: AgendaRowProps): ReactNode {
  const run = useRunAction();
  const pick = (): void => run(context => pickLift(context, liftId));
  return <Row icon={icon} iconTone="quiet" title={title} detail={detail} onPress={pick} />;
}

type AgendaProps = { open: OpenSession; lifts: AgendaLift[] };

/** The rest of the session: lifts to turn to, cardio, and the ways to add to it or drop it. */
export function Agenda({ open, lifts }: AgendaProps): ReactNode {
  const { session } = open;
  const navigation = useStackNavigation();
  const coach = useCoachState();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const unskipped = session.targets.filter(
    ({ liftId }) => !open.progress.skippedLiftIds.includes(liftId),
  );

  return (
    <Section title={t('session.agenda')}>
      <List>
        {lifts.map(lift => {
          const { icon, detail } = statusOf(lift, session.date, coach.profile.unit);
          const pair = lift.target && isToDo(lift) && describePair(coach, unskipped, lift.target);
          return (
            <AgendaRow
              key={lift.liftId}
              liftId={lift.liftId}
              icon={icon}
              title={nameWithVariation(coach, lift.liftId, lift.target?.variation)}
              detail={withMovements(lift.liftId, joinWithDots(detail, pair))}
            />
          );
        })}
        {session.cardio.map(log => (
          <LogRow key={log.id} session={session} log={log} onCorrect={changeLogs} />
        ))}
        <Row
          icon="plus"
          tone="accent"
          title={t('session.addLift')}
          onPress={() => navigation.navigate('LiftPicker')}
        />
        <Row
          icon="plus"
          tone="accent"
          title={t('session.addCardio')}
          onPress={() =>
            navigation.navigate('Cardio', { place: { kind: 'in_session', replaces: null } })
          }
        />
      </List>
      {/* A session with nothing logged is not kept, and its note would go with it. */}
      {!isEmptySession(session) && <SessionNote session={session} />}
      <HandsFreeOffer mode="camera" />
      <Button
        label={t('session.discard.open')}
        variant="dangerLink"
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('session.discard.title')}
          text={t('session.discard.text', {
            logs: countLogs(open),
          })}
          confirmLabel={t('session.discard.confirm')}
          cancelLabel={t('session.keepTraining')}
          onConfirm={context => {
            discardSession(context);
            navigation.goBack();
          }}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Section>
  );
}
