import {
  easierTarget,
  heavierLoad,
  lighterLoad,
  nextDay,
  type CoachState,
  type Target,
} from '@rung/domain';
import type { Lifter } from './lifter';

type Performed = { targets: Target[]; sets: ReturnType<Lifter> };

type Mishap = (target: Target, lifter: Lifter, coach: CoachState) => ReturnType<Lifter>;

const BAD_DAY_FORM = 0.55;

const MISHAPS: Record<string, Mishap> = {
  badDay: (target, lifter) => lifter(target, BAD_DAY_FORM),
  skipped: () => [],
  outOfTime: (target, lifter) => lifter({ ...target, rounds: 1 }),
  mistypedLoad: (target, lifter) =>
    lifter(target).map(set => ({ ...set, loadKg: set.loadKg && 71.7 })),
  heavierBell: (target, lifter, { profile }) =>
    lifter({
      ...target,
      loadKg: heavierLoad(target.liftId, target.loadKg, profile) ?? target.loadKg,
    }),
  lighterBell: (target, lifter, { profile }) =>
    lifter({
      ...target,
      loadKg: lighterLoad(target.liftId, target.loadKg, profile) ?? target.loadKg,
    }),
  extraRounds: (target, lifter) => lifter({ ...target, rounds: target.rounds + 2 }),
};

type Doing = { coach: CoachState; lifter: Lifter; random: () => number; mishapChance: number };

/** Does a session's targets. Each may go wrong in one of the ways that real ones do. */
export function performWithMishaps(
  planned: Target[],
  { coach, lifter, random, mishapChance }: Doing,
): Performed {
  const performed: Performed = { targets: [...planned], sets: [] };
  const mishaps = Object.values(MISHAPS);

  for (const target of planned) {
    const mishap =
      random() < mishapChance ? mishaps[Math.floor(random() * mishaps.length)] : undefined;
    performed.sets.push(...(mishap ? mishap(target, lifter, coach) : lifter(target)));

    const easier = mishap && random() < 0.25 ? easierTarget(coach, nextDay(coach), target) : null;
    if (easier && !performed.targets.some(({ liftId }) => liftId === easier.liftId)) {
      performed.targets.push(easier);
      performed.sets.push(...lifter(easier));
    }
  }
  return performed;
}
