import {
  clamp,
  countTo,
  isComplex,
  movementsOf,
  repsAndSeconds,
  repStepOf,
  sidesOf,
  type LiftId,
  type SetLog,
  type Target,
} from '@rung/domain';

type PerformedSet = Omit<SetLog, 'id' | 'loggedAt'>;

/** Does a target as well as it can, and gets stronger for it. */
export type Lifter = (target: Target) => PerformedSet[];

/** Part of every lift is moving the body, so a bell a third heavier is not a third harder. */
const BODY_SHARE_KG = 8;
const REPS_LOST_EACH_ROUND = 0.3;
const SPARE_REPS_AT_FIRST = 2;

/**
 * A simulated lifter, whose reps follow Epley's formula.
 * `growth` is the share of strength that their first session adds; later ones add less.
 */
export function createLifter(growth: number, random: () => number): Lifter {
  const abilities = new Map<LiftId, { strength: number; sessions: number }>();

  return ({ liftId, loadKg, reps, rounds, ranges }) => {
    const step = repStepOf(liftId);
    const movedKg = loadKg + BODY_SHARE_KG;
    const { strength, sessions } = abilities.get(liftId) ?? {
      strength: movedKg * (1 + (ranges.reps.top / step + SPARE_REPS_AT_FIRST) / 30),
      sessions: 0,
    };
    abilities.set(liftId, {
      strength: strength * (1 + growth / (1 + sessions / 20)),
      sessions: sessions + 1,
    });

    const freshReps = 30 * (strength / movedKg - 1) + (random() - 0.5) * 2;
    return countTo(rounds).flatMap(round => {
      const possible = Math.max(0, freshReps - (round - 1) * REPS_LOST_EACH_ROUND);
      const done = Math.min(reps / step, Math.floor(possible));
      return sidesOf(liftId).flatMap(side =>
        movementsOf(liftId).map((exerciseId): PerformedSet => ({
          liftId,
          exerciseId,
          round,
          side,
          method: isComplex(liftId) ? 'complex' : 'manual',
          video: null,
          ...repsAndSeconds(liftId, done * step),
          loadKg,
          effort: clamp(Math.round(10 - (possible - done)), 5, 10),
        })),
      );
    });
  };
}
