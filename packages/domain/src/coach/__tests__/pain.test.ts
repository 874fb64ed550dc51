import { adaptSession, easierTarget, nextDay, NO_ADAPTATION } from '@rung/domain';
import {
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  nextTargets,
  reportOf,
  skipTo,
  stateAfter,
} from '@test/support/builders';

function sparing(painAreas, { coach = enrolled(), planned = nextTargets(coach), ...more } = {}) {
  const adaptation = { ...NO_ADAPTATION, painAreas, takesSubstitutes: true, ...more };
  return adaptSession(coach, planned, adaptation);
}

const liftsOf = targets => targets.map(({ liftId }) => liftId);

it('gives a beginner with a sore wrist a whole session that needs no grip', () => {
  expect(liftsOf(sparing(['wrist']))).toEqual([
    'bodyweight-squat',
    'glute-bridge',
    'bodyweight-lunge',
    'prone-y-raise',
    'side-plank',
  ]);
});

it('only leaves lifts out for someone who declines the substitutes', () => {
  expect(liftsOf(sparing(['knee'], { takesSubstitutes: false }))).toEqual([
    'two-hand-press',
    'one-arm-row',
  ]);
});

it('leaves nothing when no lift spares every sore area', () => {
  expect(sparing(['shoulder', 'lower-back', 'knee'])).toEqual([]);
});

describe('the substitute for a swing that hurts the shoulder', () => {
  const substituteFor = (swing, coach = enrolled()) =>
    sparing(['shoulder'], { coach, planned: [aTarget({ liftId: 'two-hand-swing', ...swing })] })[0];

  it('is the deadlift', () => {
    expect(substituteFor({}).liftId).toBe('deadlift');
  });

  it('keeps to the swing’s 12 kg, though the user deadlifts 16 kg', () => {
    const coach = stateAfter(enrolled(), aSessionOf(aTarget({ liftId: 'deadlift', loadKg: 16 })));

    expect(substituteFor({ loadKg: 12 }, coach).loadKg).toBe(12);
  });

  it('has one round when the swing had one', () => {
    expect(substituteFor({ rounds: 1 }).rounds).toBe(1);
  });

  it('moves no ladder', () => {
    expect(stateAfter(enrolled(), aSessionOf(substituteFor({}))).lifts).toEqual({});
  });
});

it('offers no easier variant of a substitute, which would take the program lift’s place', () => {
  const coach = enrolled();

  expect(easierTarget(coach, nextDay(coach), sparing(['wrist']).at(-1))).toBeNull();
});

it('keeps substitutes out of a retest’s before and after', () => {
  const coach = skipTo(enrolled(), 36);
  const session = nextSession(coach, {}, { targets: sparing(['knee'], { coach }) });

  expect(liftsOf(reportOf(coach, session).retest)).toEqual(['two-hand-press', 'one-arm-row']);
});
