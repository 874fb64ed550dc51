import type { ComplexId } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { logRound, startRound } from '@/application/session/complexes';
import { pickLift } from '@/application/session/lifts';
import { nextRound } from '@/application/session/rounds';
import { clearTimer, stopCountdown } from '@/application/session/timers';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import { DiscardRoundsSheet } from './DiscardRoundsSheet';
import type { LiftStageProps } from './stages/liftStage';

type ComplexActionsProps = LiftStageProps & { complexId: ComplexId; onConfirm: () => void };

export function ComplexActions({
  open,
  lift,
  isTimerRunning,
  complexId,
  onConfirm,
}: ComplexActionsProps): ReactNode {
  const run = useRunAction();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { timer, isBackdated } = open.progress;
  const round = nextRound(open.session, lift);

  if (timer?.kind === 'round') {
    return (
      <>
        {isTimerRunning ? (
          <Button
            label={t('session.complex.stop')}
            icon="square"
            variant="secondary"
            onPress={() => run(stopCountdown)}
          />
        ) : (
          <Button
            label={t('session.complex.drop')}
            variant="secondary"
            onPress={() => setIsDiscarding(true)}
          />
        )}
        <Button
          label={t('session.complex.log', { round })}
          icon="check"
          isDisabled={isTimerRunning}
          onPress={() => run(logRound)}
        />
        {isDiscarding && (
          <DiscardRoundsSheet
            count={1}
            onConfirm={clearTimer}
            onClose={() => setIsDiscarding(false)}
          />
        )}
      </>
    );
  }

  const isDone = lift.target !== null && lift.openSlots.length === 0;
  const variant = isDone ? 'secondary' : 'primary';
  return (
    <>
      {lift.timedRounds > 0 && (
        <Button label={t('session.complex.confirm')} variant="secondary" onPress={onConfirm} />
      )}
      {isBackdated ? (
        <Button label={t('session.complex.logRounds')} variant={variant} onPress={onConfirm} />
      ) : (
        <Button
          label={t('session.complex.start', { round })}
          icon="play"
          variant={variant}
          onPress={() => run(context => startRound(context, complexId))}
        />
      )}
      {isDone && (
        <Button label={t('session.goOn')} onPress={() => run(context => pickLift(context, null))} />
      )}
    </>
  );
}
