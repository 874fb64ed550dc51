import type { LiftId } from '@rung/domain';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import { notify } from '@/application/notices';
import { agendaOf, isPartway, isToDo, type AgendaLift } from '@/application/session/agenda';
import { finishSession, isUntouched, stopUnloggedWork } from '@/application/session/finish';
import { requireOpen } from '@/application/session/open';
import { hasUnloggedWork, isLoggedAndRated } from '@/application/session/unlogged';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { RateLiftsSheet } from '@/features/handsFree/RateLiftsSheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction, type Action } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';
import { BeginFinishContext } from './FinishButton';
import { StaleSessionSheet } from './StaleSessionSheet';

/** What the user should know before finishing now. Empty when there is nothing. */
function warningsFor(open: OpenSession, nameOf: (liftId: LiftId) => string): string[] {
  if (isUntouched(open)) return [];
  const agenda = agendaOf(open);
  const partway = agenda.filter(isPartway);
  const warn = (kind: 'partway' | 'partwayOffPlan' | 'untouched', lifts: AgendaLift[]): string[] =>
    lifts.length === 0
      ? []
      : [
          t(`session.finish.${kind}`, {
            lifts: lifts.map(({ liftId }) => nameOf(liftId)).join(', '),
          }),
        ];
  return [
    ...warn(
      'partway',
      partway.filter(({ target }) => !target?.skipsLadder),
    ),
    ...warn(
      'partwayOffPlan',
      partway.filter(({ target }) => target?.skipsLadder),
    ),
    ...warn(
      'untouched',
      agenda.filter(lift => isToDo(lift) && !isPartway(lift)),
    ),
  ];
}

type FinishFlowProps = PropsWithChildren<{ open: OpenSession }>;

/**
 * Finishing: first every set is logged and rated, and then the user hears what is left undone.
 * It stands above the stages, because logging changes the stage.
 */
export function FinishFlow({ open, children }: FinishFlowProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const nameOf = useLiftName();
  const [isFinishing, setIsFinishing] = useState(false);
  const isAllLogged = isLoggedAndRated(open);

  // Someone who starts another round has changed their mind.
  if (isFinishing && open.progress.block) setIsFinishing(false);

  function finish(context: UserContext): void {
    const sessionId = finishSession(context);
    if (sessionId) return navigation.replace('Summary', { sessionId });
    notify(context, t('session.finish.empty'));
    navigation.goBack();
  }

  function begin(context: UserContext): void {
    stopUnloggedWork(context);
    const stopped = requireOpen(context);
    if (!isLoggedAndRated(stopped) || warningsFor(stopped, nameOf).length > 0) setIsFinishing(true);
    else finish(context);
  }

  return (
    <BeginFinishContext value={() => run(begin)}>
      {children}
      {isFinishing && !hasUnloggedWork(open) && (
        <RateLiftsSheet session={open.session} onClose={() => setIsFinishing(false)} />
      )}
      {isFinishing && isAllLogged && (
        <FinishSheet
          warnings={warningsFor(open, nameOf)}
          onFinish={finish}
          onClose={() => setIsFinishing(false)}
        />
      )}
      <StaleSessionSheet
        open={open}
        warnings={isAllLogged ? warningsFor(open, nameOf) : []}
        onFinish={isAllLogged ? finish : begin}
      />
    </BeginFinishContext>
  );
}

type FinishSheetProps = { warnings: string[]; onFinish: Action; onClose: () => void };

function FinishSheet({ warnings, onFinish, onClose }: FinishSheetProps): ReactNode {
  const words =
    warnings.length > 0
      ? { title: t('session.finish.title'), text: warnings.join('\n\n') }
      : { title: t('session.allDone.title'), text: t('session.finish.ready') };
  return (
    <ConfirmSheet
      {...words}
      confirmLabel={t('session.finish.confirm')}
      cancelLabel={t('session.keepTraining')}
      onConfirm={onFinish}
      onClose={onClose}
    />
  );
}
