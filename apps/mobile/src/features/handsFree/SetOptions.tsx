import { amountsDone, type HandsFreeFlow, type SetLog, type SetStep } from '@rung/domain';
import { List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { rateSets, type Rating } from '@/application/handsFree/rating';
import {
  resetHandsFree,
  startHandsFree,
  type HandsFreeContext,
} from '@/application/handsFree/runner';
import { setsOfWork } from '@/application/handsFree/sets';
import { agendaLift } from '@/application/session/agenda';
import { restAfterRound } from '@/application/session/timers';
import { Sheet } from '@/components/Sheet';
import { ChangeLiftSheet } from '@/features/session/ChangeLiftSheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';
import { RatingForm } from './RatingForm';

type SetOptionsProps = {
  context: HandsFreeContext;
  open: OpenSession;
  step: SetStep;
  paused: HandsFreeFlow | null;
};

/** What has been counted, or else what is asked for. A test asks for no number. */
function filledIn(step: SetStep, paused: HandsFreeFlow | null): number[] {
  const asked = step.kind === 'test' ? 0 : step.amount;
  const done = paused ? amountsDone(paused, step) : [];
  return step.slots.map((_, index) => done[index] || asked);
}

/** The other ways to deal with the set at which the session is paused. */
export function SetOptions({ context, open, step, paused }: SetOptionsProps): ReactNode {
  const { liftId } = step.target;
  const run = useRunAction();
  const nameOf = useLiftName();
  const [byHand, setByHand] = useState<SetLog[] | null>(null);
  const [isChanging, setIsChanging] = useState(false);

  const openByHand = (): void =>
    setByHand(setsOfWork(context, { step, amounts: filledIn(step, paused), isByCamera: false }));

  function log(sets: SetLog[], rating: Rating): Promise<void> {
    rateSets(context, sets, rating);
    restAfterRound(context, liftId);
    setByHand(null);
    resetHandsFree(context);
    return startHandsFree(context);
  }

  return (
    <>
      <List>
        <Row icon="pencil" title={t('handsFree.paused.byHand')} onPress={openByHand} />
        <Row
          icon="sliders-horizontal"
          title={t('session.change.open')}
          onPress={() => setIsChanging(true)}
        />
      </List>
      {byHand && (
        <Sheet title={nameOf(liftId)} onClose={() => setByHand(null)}>
          <RatingForm
            session={open.session}
            liftId={liftId}
            sets={byHand}
            onSubmit={rating => run(() => log(byHand, rating))}
          />
        </Sheet>
      )}
      {isChanging && (
        <ChangeLiftSheet
          session={open.session}
          lift={agendaLift(open, liftId)}
          onClose={() => setIsChanging(false)}
        />
      )}
    </>
  );
}
