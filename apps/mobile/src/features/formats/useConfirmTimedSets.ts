import type { Session } from '@rung/domain';
import type { AgendaLift } from '@/application/session/agenda';
import { confirmTimedSets, type TimedSetsEntry } from '@/application/session/blocks';
import { useBellCheck } from '@/features/sets/useBellCheck';
import { useRunAction } from '@/hooks/useRunAction';

export type ConfirmingProps = { session: Session; lift: AgendaLift; onClose: () => void };

/** Logs what a sheet holds and closes it, after a question if the bell is not one of the user's. */
export function useConfirmTimedSets({
  session,
  lift: { liftId },
  onClose,
}: ConfirmingProps): ReturnType<typeof useBellCheck<TimedSetsEntry>> {
  const run = useRunAction();
  return useBellCheck(session, liftId, (entry: TimedSetsEntry) =>
    run(context => {
      confirmTimedSets(context, liftId, entry);
      onClose();
      return context.services.cues.confirm();
    }),
  );
}
