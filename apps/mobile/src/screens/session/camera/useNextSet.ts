import { EXERCISES, formatLoad, type ExerciseId } from '@rung/domain';
import { useState } from 'react';
import { agendaLift } from '@/application/session/agenda';
import { requireOpen } from '@/application/session/open';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import { dotted } from '@/i18n/format';
import type { SetToLog } from '../components/LogSetSheet';
import { nextWork } from '../stages/liftStage';

/** The one set that a camera screen was opened for. It stays the same once that set is logged. */
export function useNextSet(exerciseId: ExerciseId): { set: SetToLog; title: string } {
  const user = useUser();
  const [next] = useState(() => {
    const { coach } = user.training.getState();
    const lift = agendaLift(requireOpen(user), exerciseId);
    const slots = lift.nextSlots.slice(0, 1);
    const side = slots[0]?.side;
    const initial = nextWork(coach, lift);
    return {
      set: { exerciseId, slots, initial, targetEffort: lift.target?.effort },
      title: dotted(
        EXERCISES[exerciseId].name,
        side && t(`sets.sides.${side}`),
        initial.loadKg > 0 && formatLoad(exerciseId, initial.loadKg, coach.profile.unit),
      ),
    };
  });
  return next;
}
