import { INITIAL_COACH_STATE, intervalsDue, NO_ADAPTATION, planToday, replay } from '@rung/domain';
import { aCardioLog, aChoice, aProfile, aSession, stateAfter } from '@test/support/builders';

function todayIn(programId, situation = {}) {
  const coach = stateAfter(
    INITIAL_COACH_STATE,
    aChoice('change_profile', { changes: aProfile({ level: 'intermediate' }) }),
    aChoice('start_program', { programId, continuesAtWeek: null }),
  );
  return planToday(coach, {
    date: '2027-01-04',
    readiness: 50,
    accepted: null,
    openTargets: null,
    ...situation,
  });
}

it('gives a conditioning program’s intervals', () => {
  expect(intervalsDue(todayIn('long-way-round-3'), [])).toMatchObject({
    sets: 4,
    workS: 120,
    zone: 3,
  });
});

it('gives none in a strength program', () => {
  expect(intervalsDue(todayIn('steady-climb-3'), [])).toBeNull();
});

it('gives none once the week has cardio', () => {
  const { reports } = replay(INITIAL_COACH_STATE, [aSession({ sets: [], cardio: [aCardioLog()] })]);

  expect(intervalsDue(todayIn('long-way-round-3'), reports)).toBeNull();
});

it('gives none to someone who is run down', () => {
  expect(intervalsDue(todayIn('long-way-round-3', { readiness: 30 }), [])).toBeNull();
});

it('gives none to someone in pain', () => {
  const accepted = { ...NO_ADAPTATION, painAreas: ['knee'] };

  expect(intervalsDue(todayIn('long-way-round-3', { accepted }), [])).toBeNull();
});
