import {
  bellKgOf,
  BODY_AREAS,
  estimatedSeconds,
  exerciseOf,
  hasTrims,
  isSubstitute,
  isTooHeavyToStart,
  liftingSeconds,
  movementsOf,
  ownedLoads,
  planToday,
  planWarmUp,
  usesBell,
} from '@rung/domain';
import fc from 'fast-check';

const adaptations = fc.record({
  painAreas: fc.subarray([...BODY_AREAS], { maxLength: 2 }),
  isTired: fc.boolean(),
  minutes: fc.constantFrom(null, null, 10, 15, 20, 30, 45),
  takesSubstitutes: fc.constantFrom(true, true, false),
});

export function itAdaptsSafely(walks) {
  const steps = walks.flatMap(walk => walk.steps);

  /** Every session of these lifters, as it would have been with a seeded adaptation. */
  const days = fc
    .sample(adaptations, { seed: 1, numRuns: steps.length, unbiased: true })
    .map((accepted, index) => {
      const { before: coach, session, targets: planned } = steps[index];
      const situation = { date: session.date, readiness: null, accepted, openTargets: null };
      const { targets, adaptation, trims } = planToday(coach, situation);
      const warmUp = planWarmUp(targets, coach, adaptation);
      return { coach, planned, accepted, targets, trims, warmUp };
    });

  function firstDayWhere(isWrong) {
    const day = days.find(isWrong);
    return day && { accepted: day.accepted, planned: day.planned, targets: day.targets };
  }

  const firstSubstituteWhere = isWrong =>
    firstDayWhere(day => day.targets.filter(isSubstitute).some(target => isWrong(target, day)));

  it('the seeded days include loaded substitutes, so that the promises have something to bite on', () => {
    expect(firstSubstituteWhere(({ loadKg }) => loadKg > 0)).toBeDefined();
  });

  describe('an adapted session', () => {
    it('has no lift or ramp-up set that loads a sore area', () => {
      const areasOf = ({ liftId }) => movementsOf(liftId).flatMap(id => exerciseOf(id).areas);

      expect(
        firstDayWhere(({ targets, warmUp, accepted }) =>
          [...targets, ...warmUp.rampUps]
            .flatMap(areasOf)
            .some(area => accepted.painAreas.includes(area)),
        ),
      ).toBeUndefined();
    });

    it('has no lift twice', () => {
      expect(
        firstDayWhere(
          ({ targets }) => new Set(targets.map(({ liftId }) => liftId)).size < targets.length,
        ),
      ).toBeUndefined();
    });

    it('has an estimate within the time limit', () => {
      expect(
        firstDayWhere(
          ({ targets, accepted: { minutes } }) =>
            minutes && estimatedSeconds(targets) > minutes * 60,
        ),
      ).toBeUndefined();
    });

    it('meets the time limit together with the warm-up that it really gets', () => {
      expect(
        firstDayWhere(
          ({ targets, warmUp, accepted: { minutes } }) =>
            minutes && liftingSeconds(targets) + warmUp.seconds > minutes * 60,
        ),
      ).toBeUndefined();
    });

    it('always has a warm-up', () => {
      expect(
        firstDayWhere(({ targets, warmUp }) => targets.length > 0 && warmUp.drills.length === 0),
      ).toBeUndefined();
    });

    it('has something to do with any one sore area, for someone who takes substitutes', () => {
      expect(
        firstDayWhere(
          ({ targets, accepted: { painAreas, takesSubstitutes } }) =>
            takesSubstitutes && painAreas.length <= 1 && targets.length === 0,
        ),
      ).toBeUndefined();
    });

    it('claims a trim exactly when it differs from the plan', () => {
      const workOf = targets =>
        targets.map(({ liftId, rounds, reps }) => `${liftId} ${rounds} × ${reps}`).join();

      expect(
        firstDayWhere(
          ({ planned, targets, trims }) =>
            hasTrims(trims) !== (workOf(targets) !== workOf(planned)),
        ),
      ).toBeUndefined();
    });
  });

  describe('a substitute', () => {
    it('is never heavier than the lift that it replaces', () => {
      expect(
        firstSubstituteWhere(({ loadKg, programLiftId }, { planned }) => {
          const replaced = planned.find(target => target.programLiftId === programLiftId);
          return loadKg > bellKgOf(replaced.liftId, replaced.loadKg);
        }),
      ).toBeUndefined();
    });

    it('uses a bell that the user owns', () => {
      expect(
        firstSubstituteWhere(
          ({ liftId, loadKg }, { coach }) =>
            usesBell(liftId) && !ownedLoads(liftId, coach.profile).includes(loadKg),
        ),
      ).toBeUndefined();
    });

    it('never starts with a bell that is too heavy to start with', () => {
      expect(
        firstSubstituteWhere(
          ({ liftId, loadKg }, { coach }) =>
            !coach.lifts[liftId] && isTooHeavyToStart(liftId, loadKg, coach.profile),
        ),
      ).toBeUndefined();
    });
  });
}
