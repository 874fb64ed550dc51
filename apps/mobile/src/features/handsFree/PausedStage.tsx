import { formatClock, isSetStep, type HandsFreeFlow, type HandsFreeStep } from '@rung/domain';
import { Button, Card, List, Row, Screen, Text, Toggle } from '@rung/ui';
import type { ReactNode } from 'react';
import {
  resetHandsFree,
  startHandsFree,
  type HandsFreeContext,
} from '@/application/handsFree/runner';
import { changePreferences } from '@/application/preferences';
import { agendaOf } from '@/application/session/agenda';
import { secondsLeft } from '@/application/session/clock';
import { clearTimer } from '@/application/session/timers';
import { endWarmUp } from '@/application/session/warmUp';
import { MovementsLine } from '@/features/lifts/MovementsLine';
import { Agenda } from '@/features/session/Agenda';
import { SessionHeader } from '@/features/session/SessionHeader';
import { useClock } from '@/hooks/useClock';
import { useRunAction, type Action } from '@/hooks/useRunAction';
import { useCoachState, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';
import { describeStep } from './readout';
import { SetOptions } from './SetOptions';
import { UnratedOptions } from './UnratedOptions';

type PausedStageProps = {
  context: HandsFreeContext;
  open: OpenSession;
  step: HandsFreeStep;
  /** The flow, if it was paused in the middle of this step. */
  paused: HandsFreeFlow | null;
};

export function PausedStage({ context, open, step, paused }: PausedStageProps): ReactNode {
  const run = useRunAction();
  const { title, detail } = describeStep(useCoachState(), open.session, step);
  const hasCamera = useTraining(({ preferences }) => preferences.handsFree === 'camera');
  const restLeftS = useClock(now => secondsLeft(open.progress, now));
  const liftId = isSetStep(step) ? step.target.liftId : null;
  const liftsLeft = agendaOf(open).filter(
    lift => lift.liftId !== liftId && (lift.openSlots.length > 0 || !lift.target),
  );

  const resumeAfter = (change: Action): void =>
    run(() => {
      change(context);
      return startHandsFree(context);
    });

  const chooseCamera = (isOn: boolean): void =>
    run(() => {
      resetHandsFree(context);
      changePreferences(context, { handsFree: isOn ? 'camera' : 'clock' });
    });

  return (
    <Screen
      header={<SessionHeader open={open} />}
      footer={
        <Button
          label={t('formats.resume')}
          icon="play"
          onPress={() => run(() => startHandsFree(context))}
        />
      }
    >
      <Card isHero>
        <Text variant="label" tone="accent">
          {t('formats.phases.paused')}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {liftId && <MovementsLine liftId={liftId} />}
        <Text tone="quiet">{detail}</Text>
      </Card>
      {isSetStep(step) && <SetOptions context={context} open={open} step={step} paused={paused} />}
      <UnratedOptions context={context} session={open.session} />
      <List>
        {!isSetStep(step) && (
          <Row
            icon="skip-forward"
            title={t('warmUp.skip')}
            onPress={() => resumeAfter(endWarmUp)}
          />
        )}
        {restLeftS > 0 && (
          <Row
            icon="skip-forward"
            title={t('session.skipRest')}
            value={formatClock(restLeftS)}
            onPress={() => resumeAfter(clearTimer)}
          />
        )}
        <Row
          icon="scan"
          title={t('handsFree.paused.camera')}
          detail={t('camera.private')}
          trailing={
            <Toggle label={t('handsFree.paused.camera')} isOn={hasCamera} onChange={chooseCamera} />
          }
        />
        <Row
          icon="x"
          title={t('handsFree.paused.turnOff')}
          onPress={() => run(() => changePreferences(context, { handsFree: 'off' }))}
        />
      </List>
      {liftId && <Agenda open={open} lifts={liftsLeft} />}
    </Screen>
  );
}
