import { COMPLEXES, type ComplexId } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { confirmedRounds, logRound } from '@/application/session/complexes';
import { clearTimer, startCountdown, stopCountdown } from '@/application/session/timers';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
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
  const { timer, complexRounds, isBackdated } = open.progress;
  const unconfirmed = complexRounds[complexId] ?? 0;
  const round = confirmedRounds(lift.sets) + unconfirmed + 1;

  if (isBackdated) return <Button label={t('session.complex.logRounds')} onPress={onConfirm} />;

  if (timer?.kind === 'round') {
    const log = (): void =>
      run(context => {
        logRound(context, complexId);
        if (round === lift.target?.rounds) onConfirm();
      });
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
            onPress={() => run(clearTimer)}
          />
        )}
        <Button
          label={t('session.complex.log', { round })}
          icon="check"
          isDisabled={isTimerRunning}
          onPress={log}
        />
      </>
    );
  }

  const isTargetMet = lift.target !== null && round > lift.target.rounds;
  return (
    <>
      {unconfirmed > 0 && (
        <Button
          label={t('session.complex.confirm')}
          variant={isTargetMet ? 'primary' : 'secondary'}
          onPress={onConfirm}
        />
      )}
      <Button
        label={t('session.complex.start', { round })}
        icon="play"
        variant={isTargetMet ? 'secondary' : 'primary'}
        onPress={() =>
          run(context => startCountdown(context, 'round', complexId, COMPLEXES[complexId].roundS))
        }
      />
    </>
  );
}
