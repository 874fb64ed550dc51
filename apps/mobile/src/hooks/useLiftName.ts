import { liftName, type LiftId } from '@rung/domain';
import { useTraining } from './useUserContext';

/** Names any lift, the user's own among them. */
export function useLiftName(): (liftId: LiftId) => string {
  const ownLifts = useTraining(({ coach }) => coach.ownLifts);
  return liftId => liftName({ ownLifts }, liftId);
}
