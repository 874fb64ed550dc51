import { formatLoad, type ExerciseId } from '@rung/domain';
import { useState } from 'react';
import { agendaLift } from '@/application/session/agenda';
import { requireOpen } from '@/application/session/open';
import type { SetToLog } from '@/features/session/LogSetSheet';
import { nextWork } from '@/features/session/stages/liftStage';
import { useLiftName } from '@/hooks/useLiftName';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';

/** The one set that a camera screen was opened for. It stays the same once that set is logged. */
export function useNextSet(exerciseId: ExerciseId): { set: SetToLog; title: string } {
  const nameOf = useLiftName();
  const context = useUserContext();
  const [next] = useState(() => {
    const { coach } = context.training.getState();
    const open = requireOpen(context);
    const lift = agendaLift(open, exerciseId);
    const slots = lift.nextSlots.slice(0, 1);
    const side = slots[0]?.side;
    const initial = nextWork(coach, lift);
    return {
      set: { session: open.session, exerciseId, slots, initial, targetEffort: lift.target?.effort },
      title: joinWithDots(
        nameOf(exerciseId),
        side && t(`sets.sides.${side}`),
        initial.loadKg > 0 && formatLoad(exerciseId, initial.loadKg, coach.profile.unit),
      ),
    };
  });
  return next;
}
