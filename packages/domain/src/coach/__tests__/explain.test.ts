import { explainSession } from '@rung/domain';
import {
  aCardioLog,
  aCoachState,
  aProfile,
  aSession,
  aSessionOf,
  aTarget,
  reportOf,
  setsFor,
} from '@test/support/builders';

const reasonFor = (...sessions) => explainSession(reportOf(aCoachState(), ...sessions), aProfile());

function sessionWith(...lifts) {
  return aSession({
    targets: lifts.map(([target]) => target),
    sets: lifts.flatMap(([target, how]) => setsFor(target, how)),
  });
}

const [squat, deadlift, row] = ['goblet-squat', 'deadlift', 'two-hand-row'].map(liftId =>
  aTarget({ liftId }),
);

describe('the session’s decision', () => {
  it.each([
    ['back_off', 'one lift backs off', [{}, { reps: [3, 3] }]],
    ['add', 'one lift adds and the other holds', [{ effort: 9 }, {}]],
    ['hold', 'every lift holds', [{ effort: 9 }, { effort: 9 }]],
  ])('is %s when %s', (decision, _, [first, second]) => {
    expect(reportOf(aCoachState(), sessionWith([squat, first], [deadlift, second])).decision).toBe(
      decision,
    );
  });

  it('is hold for cardio alone', () => {
    expect(reportOf(aCoachState(), aSession({ cardio: [aCardioLog()] })).decision).toBe('hold');
  });
});

describe('the reason', () => {
  it('names the lift, the evidence and the change, and counts the lifts that moved up', () => {
    const press = aTarget({ liftId: 'press', rounds: 3 });
    const session = sessionWith([squat], [press, { reps: [5, 4, 4, 3, 3, 3] }], [deadlift], [row]);

    expect(reasonFor(session)).toBe(
      'Press: 22 of 30 reps, so next time is 3 rounds of 4. Three other lifts move up.',
    );
  });

  it('counts the lifts that held when the session adds', () => {
    expect(reasonFor(sessionWith([squat], [deadlift, { effort: 9 }]))).toBe(
      'Goblet squat: all 10 reps at effort 7, so next time is 2 rounds of 6. One other lift holds.',
    );
  });

  it('gives the effort that held a lift', () => {
    expect(reasonFor(aSessionOf(squat, { effort: [8, 9] }))).toBe(
      'Goblet squat: all 10 reps, but at effort 8.5, so next time is 2 rounds of 5 again.',
    );
  });

  it('gives the readiness that held a lift', () => {
    expect(reasonFor(aSessionOf(squat, {}, { readiness: 33 }))).toContain(
      'your readiness was only 33',
    );
  });

  it('names the lighter bell', () => {
    expect(reasonFor(aSessionOf(aTarget({ loadKg: 16 }), { reps: [2, 1] }))).toBe(
      'Goblet squat: 3 of 10 reps, so next time is 2 rounds of 5 with 12 kg.',
    );
  });

  it('names a load that the user chose for themselves', () => {
    expect(reasonFor(aSessionOf(squat, { loadKg: 16 }))).toContain('2 rounds of 6 with 16 kg');
  });

  it('speaks of a hold in seconds', () => {
    const plank = aTarget({ liftId: 'plank', loadKg: 0, reps: 30 });

    expect(reasonFor(aSessionOf(plank, { reps: [30, 25] }))).toBe(
      'Plank: 55 of 60 s, so next time is 2 rounds of 30 s again.',
    );
  });

  it('names effort 7 from the top of the ladder onward', () => {
    expect(reasonFor(aSessionOf(aTarget({ reps: 8, rounds: 4 }), { effort: 8 }))).toBe(
      'Goblet squat: all 32 reps at effort 8, so your rest drops to 75 s. Two sessions in a row of 4 × 8 at effort 7 or less earn 16 kg.',
    );
  });

  it('warns that a lighter week comes next', () => {
    const plan = { programId: 'first-bell-3', dayIndex: 14, enrollmentId: null };

    expect(reasonFor(aSessionOf(squat, {}, { plan }))).toContain(
      'The lighter week takes one round off',
    );
  });

  it('says when one more session earns the bell', () => {
    expect(reasonFor(aSessionOf(aTarget({ reps: 8, rounds: 4 })))).toContain(
      'One more session of 4 × 8 at effort 7 or less earns 16 kg.',
    );
  });
});
