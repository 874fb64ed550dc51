import {
  bellCountOf,
  isWithin,
  LIMITS,
  nextEntryAt,
  ownedLoads,
  usesBell,
  type LiftId,
  type Profile,
  type Session,
} from '@rung/domain';
import { saveChoice } from '@/data/local/rows';
import type { UserContext } from '../context';
import { refreshAndSync } from '../refresh';

/** A load that the user's bells do not make, and that they have not logged in this session yet. */
export function isUnknownBell(
  profile: Profile,
  session: Session,
  liftId: LiftId,
  loadKg: number,
): boolean {
  if (!usesBell(liftId) || ownedLoads(liftId, profile).includes(loadKg)) return false;
  return !session.sets.some(
    set =>
      set.loadKg === loadKg &&
      usesBell(set.liftId) &&
      bellCountOf(set.liftId) === bellCountOf(liftId),
  );
}

/** The user's bells, with the one or the pair that makes this load. Null if that cannot be stored. */
export function bellsWith({ bellsKg }: Profile, liftId: LiftId, loadKg: number): number[] | null {
  const count = bellCountOf(liftId);
  const bellKg = loadKg / count;
  const bells = [...bellsKg.filter(kg => kg !== bellKg), ...Array<number>(count).fill(bellKg)];
  const isAllowed = isWithin(bellKg, LIMITS.bellKg) && isWithin(bells.length, LIMITS.bells);
  return isAllowed ? bells.sort((a, b) => a - b) : null;
}

/** Dates the change just before the session, so that the coach judges that with the new bell. */
export function saveBellsBefore(context: UserContext, session: Session, bellsKg: number[]): void {
  const { services, storage, training } = context;
  const at = nextEntryAt(training.getState().coach, session.at - 1000);
  saveChoice(storage, { kind: 'change_profile', changes: { bellsKg }, id: services.newId(), at });
  refreshAndSync(context);
}
