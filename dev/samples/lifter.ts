import {
  bellKgOf,
  clamp,
  countTo,
  isComplex,
  liftOf,
  loggedRoundsOf,
  movementsOf,
  repsAndSeconds,
  repsAskedFor,
  repStepOf,
  sidesOf,
  type Level,
  type Lift,
  type SetLog,
  type Target,
  type Variation,
} from '@rung/domain';

type PerformedSet = Omit<SetLog, 'id' | 'loggedAt'>;

export type Body = {
  level: Level;
  /** The share of strength that a pattern's first session adds. Later ones add less. */
  growth: number;
  /** How far each pattern's strength may lie from what is usual at the level, as a share. */
  unevenness?: number;
  /** What the lifter answers in turn for the sets that they complete, however those felt. */
  ratings?: number[];
};

/** Does a target as well as it can, and gets stronger for it. On a bad day `form` is under 1. */
export type Lifter = (target: Target, form?: number) => PerformedSet[];

/** The heaviest single rep of a lift of the medium class. */
const USUAL_STRENGTH_KG: Record<Level, number> = { new: 20, intermediate: 31, advanced: 41 };

const LEVERAGE: Record<Lift['loadClass'], number> = {
  lightest: 0.7,
  light: 0.8,
  medium: 1,
  heavy: 1.35,
  barbell: 2.2,
  weight: 1,
  bodyweight: 1,
};

/** Part of every lift is moving the body, so a bell a third heavier is not a third harder. */
const BODY_SHARE_KG = 8;
const BODYWEIGHT_LIFT_KG = 9;
const REPS_LOST_EACH_ROUND = 0.3;

/** How much heavier each variation makes a load feel. */
const VARIATION_COST: Record<Variation, number> = {
  pause: 1.1,
  slow: 1.2,
  dead_stop: 1.2,
  one_leg: 1.2,
};

/** A simulated lifter, with a strength of their own in each pattern. Their reps follow Epley's formula. */
export function createLifter(
  { level, growth, unevenness = 0, ratings }: Body,
  random: () => number,
): Lifter {
  const abilities = new Map<Lift['pattern'], { strengthKg: number; sessions: number }>();

  function freshReps({ liftId, loadKg, variation }: Target, form: number): number {
    const { pattern, loadClass } = liftOf(liftId);
    const { strengthKg, sessions } = abilities.get(pattern) ?? {
      strengthKg: USUAL_STRENGTH_KG[level] * (1 + unevenness * (2 * random() - 1)),
      sessions: 0,
    };
    abilities.set(pattern, {
      strengthKg: strengthKg * (1 + growth / (1 + sessions / 20)),
      sessions: sessions + 1,
    });

    const bestKg = strengthKg * LEVERAGE[loadClass] * form + BODY_SHARE_KG;
    const movedKg =
      (loadClass === 'bodyweight' ? BODYWEIGHT_LIFT_KG : bellKgOf(liftId, loadKg)) + BODY_SHARE_KG;
    const feltKg = movedKg * (variation ? VARIATION_COST[variation] : 1);
    return 30 * (bestKg / feltKg - 1) + (random() - 0.5) * 2;
  }

  return (target, form = 1) => {
    const { liftId, loadKg } = target;
    const step = repStepOf(liftId);
    const fresh = freshReps(target, form);

    return countTo(loggedRoundsOf(target)).flatMap(round => {
      const possible = Math.max(0, fresh - (round - 1) * REPS_LOST_EACH_ROUND);
      return sidesOf(liftId).flatMap(side =>
        movementsOf(liftId).map((exerciseId): PerformedSet => {
          const asked = repsAskedFor(target, round, exerciseId) / step;
          const done = Math.min(asked, Math.floor(possible));
          const felt = clamp(Math.round(10 - (possible - done)), 4, 10);
          const rating = done === asked ? ratings?.[round % ratings.length] : undefined;
          return {
            liftId,
            exerciseId,
            round,
            side,
            method: isComplex(liftId) ? 'complex' : 'manual',
            video: null,
            ...repsAndSeconds(liftId, done * step),
            loadKg,
            effort: rating ?? felt,
          };
        }),
      );
    });
  };
}
