import { nextEntryAt } from '@rung/domain';
import {
  aCoachState,
  aSession,
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  nextTarget,
  reportOf,
  setsFor,
  stateAfter,
} from '@test/support/builders';

function twoSessions() {
  const coach = enrolled();
  const first = nextSession(coach);
  return { coach, first, second: nextSession(stateAfter(coach, first)) };
}

it('counts a day as skipped when an older session is deleted', () => {
  const { coach, second } = twoSessions();

  expect(stateAfter(coach, second).enrollment.nextDayIndex).toBe(2);
});

describe('the same day completed on two phones', () => {
  const merged = () => {
    const coach = enrolled();
    return stateAfter(coach, nextSession(coach), nextSession(coach));
  };

  it('moves the queue once', () => {
    expect(merged().enrollment.nextDayIndex).toBe(1);
  });

  it('moves each lift one step', () => {
    expect(nextTarget(merged(), 'goblet-squat').reps).toBe(6);
  });
});

it('leaves an unfinished session out', () => {
  const coach = enrolled();

  expect(stateAfter(coach, nextSession(coach, {}, { endedAt: null })).lifts).toEqual({});
});

it('puts a new entry last even when the clock has been set back', () => {
  const coach = enrolled();

  expect(nextEntryAt(coach, 1000)).toBeGreaterThan(coach.lastEntryAt);
});

describe('volume', () => {
  it('of a 3 × 5 press with 16 kg is 480 kg over 6 sets', () => {
    const session = aSessionOf(aTarget({ liftId: 'press', rounds: 3, loadKg: 16 }));

    expect(reportOf(aCoachState(), session)).toMatchObject({
      volumeKg: 480,
      setCount: 6,
      reps: 30,
    });
  });

  it('leaves out holds and carries', () => {
    expect(
      reportOf(aCoachState(), aSessionOf(aTarget({ liftId: 'suitcase-carry', reps: 30 }))).volumeKg,
    ).toBe(0);
  });

  it('includes warm-up sets', () => {
    expect(
      reportOf(aCoachState(), aSession({ sets: setsFor(aTarget(), { reps: [5], effort: null }) }))
        .volumeKg,
    ).toBe(60);
  });
});
