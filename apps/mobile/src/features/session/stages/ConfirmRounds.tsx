import type { ComplexId } from '@rung/domain';
import { Button, Card, List, Row, Screen, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { dropTimedRounds, startRound } from '@/application/session/complexes';
import { freeRounds, nextRound } from '@/application/session/rounds';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeWork } from '@/i18n/describe';
import { ConfirmComplexSheet } from '../ConfirmComplexSheet';
import { DiscardRoundsSheet } from '../DiscardRoundsSheet';
import { SessionHeader } from '../SessionHeader';
import { nextWork, type LiftStageProps } from './liftStage';

type ConfirmRoundsProps = Pick<LiftStageProps, 'open' | 'lift'> & { complexId: ComplexId };

/** Stands between a complex's timed rounds and the rest of the session, until they are logged. */
export function ConfirmRounds({ open, lift, complexId }: ConfirmRoundsProps): ReactNode {
  const nameOf = useLiftName();
  const run = useRunAction();
  const coach = useCoachState();
  const work = describeWork(complexId, nextWork(coach, lift), coach.profile.unit);
  const [sheet, setSheet] = useState<'confirm' | 'drop' | null>('confirm');
  const askForReps = (): void => setSheet('confirm');
  const close = (): void => setSheet(null);
  const rounds = { count: lift.timedRounds };

  return (
    <Screen
      header={<SessionHeader open={open} onPressFinish={askForReps} />}
      footer={
        <>
          <Button
            label={t('session.complex.start', { round: nextRound(open.session, lift) })}
            icon="play"
            variant="secondary"
            onPress={() => run(context => startRound(context, complexId))}
          />
          <Button label={t('session.complex.confirm')} icon="check" onPress={askForReps} />
        </>
      }
    >
      <Card isHero>
        <Text role="heading" variant="title">
          {nameOf(complexId)}
        </Text>
        <Text tone="quiet">{t('session.complex.timed', rounds)}</Text>
      </Card>
      <List>
        {freeRounds(open.session, complexId, lift.sets, lift.timedRounds).map(round => (
          <Row
            key={round}
            icon="timer"
            title={t('lift.round', { round })}
            value={work}
            onPress={askForReps}
          />
        ))}
      </List>
      <Button
        label={t('session.complex.dropTimed.open', rounds)}
        variant="dangerLink"
        onPress={() => setSheet('drop')}
      />
      {sheet === 'confirm' && (
        <ConfirmComplexSheet open={open} lift={lift} complexId={complexId} onClose={close} />
      )}
      {sheet === 'drop' && (
        <DiscardRoundsSheet
          count={lift.timedRounds}
          onConfirm={context => dropTimedRounds(context, complexId)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
