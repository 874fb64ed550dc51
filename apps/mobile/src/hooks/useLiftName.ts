import { liftName, shortLiftName, type LiftId } from '@rung/domain';
import { useTraining } from './useUserContext';

/** Names any lift, the user's own among them. A complex comes with its movements. */
export function useLiftName(): (liftId: LiftId) => string {
  const ownLifts = useTraining(({ coach }) => coach.ownLifts);
  return liftId => liftName({ ownLifts }, liftId);
}

/** For a title that has a complex's movements under it. */
export function useShortLiftName(): (liftId: LiftId) => string {
  const ownLifts = useTraining(({ coach }) => coach.ownLifts);
  return liftId => shortLiftName({ ownLifts }, liftId);
}
