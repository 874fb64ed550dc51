import { explainSession } from '@rung/domain';
import {
  aCardioLog,
  aChoice,
  aCoachState,
  aSession,
  aSessionOf,
  aTarget,
  enrolled,
  reportOf,
  setsFor,
  skipTo,
} from '@test/support/builders';
import { directionOf } from '../explain.ts';
import { explainWhatIsNext } from '../explainNext.ts';
import { replay } from '../replay.ts';

function reasonFrom(start, ...entries) {
  const { coach, reports } = replay(start, entries);
  return explainWhatIsNext(coach, reports.at(-1));
}

const reasonFor = (...entries) => reasonFrom(aCoachState(), ...entries);

function sessionWith(...lifts) {
  return aSession({
    targets: lifts.map(([target]) => target),
    sets: lifts.flatMap(([target, how]) => setsFor(target, how)),
  });
}

const [squat, deadlift, row] = ['goblet-squat', 'deadlift', 'two-hand-row'].map(liftId =>
  aTarget({ liftId }),
);

const topStep = aTarget({ reps: 8, rounds: 4, restS: 30 });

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

  it('does not count a lift that held as moving up', () => {
    expect(reasonFor(sessionWith([squat], [deadlift, { effort: 9 }]))).toBe(
      'Goblet squat: all 10 reps at effort 7, so next time is 2 rounds of 6.',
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
      'Goblet squat: all 32 reps at effort 8, so next time is 4 rounds of 8 on 75 s of rest. Twice in a row at effort 7 earns 16 kg.',
    );
  });

  it('gives the smaller target when a lighter week comes next', () => {
    expect(reasonFrom(skipTo(enrolled(), 15), aSessionOf(squat))).toContain(
      'so your target is 2 rounds of 6. Next time it goes light, with 1 round of 6.',
    );
  });

  it('says where the lifter is when no step is left', () => {
    expect(reasonFor(aSessionOf(topStep))).toBe(
      'Goblet squat: all 32 reps at effort 7. Top of the ladder. Once more at effort 7 earns 16 kg.',
    );
  });

  it('follows a bell that is taken afterwards', () => {
    const entries = [
      aSessionOf(topStep),
      aSessionOf(topStep),
      aChoice('move_bell', { liftId: 'goblet-squat', loadKg: 16 }),
    ];

    expect(reasonFor(...entries)).toContain('next time is 2 rounds of 3 with 16 kg');
  });

  it('names the easier variant and the way back', () => {
    expect(reasonFrom(enrolled(), aSessionOf(squat, { reps: [2, 1] }))).toBe(
      'Goblet squat: 3 of 10 reps, so next time is the bodyweight squat, 2 rounds of 8. Two good sessions of it bring the goblet squat back.',
    );
  });
});

it('gives a past session a reason that later changes cannot make untrue', () => {
  expect(explainSession(reportOf(aCoachState(), aSessionOf(squat)), aCoachState())).toBe(
    'Goblet squat: all 10 reps at effort 7, so the target became 2 rounds of 6.',
  );
});

describe('an add', () => {
  it.each([
    ['that raises the target', squat, {}, 'moved_up'],
    ['with no step left', topStep, {}, 'at_top'],
    ['in a reduced session', aTarget({ reducedFrom: { reps: 7, rounds: 2 } }), {}, 'on_plan'],
    ['with a lighter bell', aTarget({ loadKg: 16 }), { loadKg: 12 }, 'on_plan'],
  ])('%s is told as such', (_name, target, how, direction) => {
    expect(directionOf(reportOf(aCoachState(), aSessionOf(target, how)).lifts[0].outcome)).toBe(
      direction,
    );
  });
});
