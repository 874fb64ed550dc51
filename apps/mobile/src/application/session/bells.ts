import {
  bellCountOf,
  isWithin,
  LIMITS,
  ownedLoads,
  usesBell,
  type LiftId,
  type Profile,
  type Session,
} from '@rung/domain';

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
