import {
  aChoice,
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  nextTarget,
  nextTargets,
  skipTo,
  stateAfter,
} from '@test/support/builders';
import { lighterBellAdvice } from '../lighterBell.ts';
import { choiceToTake, openOffers } from '../openOffers.ts';
import { nextDay } from '../queue.ts';
import { easierTarget } from '../targets.ts';

const ONE_REP_ALL_OUT = { reps: 1, effort: 10 };

/** Does the program's first day again and again, each time in the way given. */
function repeatFirstDay(start, ...hows) {
  return hows.reduce(
    (coach, how) => stateAfter(coach, nextSession(coach, how, { plan: null })),
    start,
  );
}

const inPlaceOf = (liftId, coach) =>
  nextTargets(coach).find(target => target.programLiftId === liftId);
const harderLifts = coach => openOffers(coach).filter(({ kind }) => kind === 'harder_lift');
const takeAll = coach =>
  stateAfter(
    coach,
    ...harderLifts(coach).map(offer => aChoice('take_up_lift', choiceToTake(offer))),
  );
const good = count => Array(count).fill({});

describe('an easier variant', () => {
  const advanced = () => enrolled({ level: 'advanced', bellsKg: [16, 24] }, 'two-heavy-seasons-3');

  it('is no heavier than the load that failed', () => {
    expect(inPlaceOf('clean-and-press', repeatFirstDay(advanced(), ONE_REP_ALL_OUT))).toMatchObject(
      { liftId: 'push-press', loadKg: 16 },
    );
  });

  it('is no heavier when asked for today', () => {
    const coach = advanced();

    expect(easierTarget(coach, nextDay(coach), nextTarget(coach, 'clean-and-press'))).toMatchObject(
      { liftId: 'push-press', loadKg: 16 },
    );
  });

  it('does not bring back 16 kg after 16 and then 12 kg have failed', () => {
    const start = enrolled({ level: 'intermediate' }, 'steady-climb-3');

    const loads = nextTargets(repeatFirstDay(start, ONE_REP_ALL_OUT, ONE_REP_ALL_OUT)).map(
      ({ loadKg }) => loadKg,
    );

    expect(Math.max(...loads)).toBe(12);
  });
});

describe('the way back after one bad day', () => {
  const squatOffers = coach => harderLifts(coach).filter(({ to }) => to.liftId === 'goblet-squat');

  it('is not open after one good session', () => {
    expect(squatOffers(repeatFirstDay(enrolled(), ONE_REP_ALL_OUT, ...good(1)))).toEqual([]);
  });

  it('opens after two, at half the start reps', () => {
    expect(squatOffers(repeatFirstDay(enrolled(), ONE_REP_ALL_OUT, ...good(2)))).toMatchObject([
      { to: { loadKg: 12, reps: 3 } },
    ]);
  });

  it('brings the lift back when taken', () => {
    const coach = takeAll(repeatFirstDay(enrolled(), ONE_REP_ALL_OUT, ...good(2)));

    expect(inPlaceOf('goblet-squat', coach).liftId).toBe('goblet-squat');
  });

  it('is longer when the lift fails again at once', () => {
    const retried = takeAll(repeatFirstDay(enrolled(), ONE_REP_ALL_OUT, ...good(2)));

    expect(squatOffers(repeatFirstDay(retried, ONE_REP_ALL_OUT, ...good(2)))).toEqual([]);
  });
});

describe('a beginner whose only bell is 24 kg', () => {
  const beginner = () => enrolled({ bellsKg: [24] });

  it('earns no overhead press with push-ups', () => {
    const offered = openOffers(repeatFirstDay(beginner(), ...good(12)), ['incline-push-up']);

    expect(offered.filter(({ to }) => to.loadKg > 0)).toEqual([]);
  });

  it('meets the dead-stop swing before the swing', () => {
    expect(inPlaceOf('two-hand-swing', skipTo(beginner(), 7)).liftId).toBe('dead-stop-swing');
  });

  it('starts the goblet squat at half the reps', () => {
    expect(inPlaceOf('goblet-squat', beginner())).toMatchObject({ loadKg: 24, reps: 3 });
  });

  it('swings no bell that is still hard to deadlift', () => {
    const deadlift = aTarget({ liftId: 'deadlift', loadKg: 24 });
    const coach = stateAfter(beginner(), aSessionOf(deadlift, { effort: 9 }));

    expect(inPlaceOf('two-hand-swing', skipTo(coach, 7)).liftId).toBe('deadlift');
  });

  it.each([
    [6, 'deadlift'],
    [9, 'dead-stop-swing'],
  ])('after deadlifts of %d has the %s in the swing’s place', (reps, liftId) => {
    const deadlift = { ...nextTarget(beginner(), 'deadlift'), reps };
    const coach = stateAfter(beginner(), aSessionOf(deadlift));

    expect(inPlaceOf('two-hand-swing', skipTo(coach, 7)).liftId).toBe(liftId);
  });

  it('earns the swing at the top of the dead-stop swing’s ladder', () => {
    const [offer] = openOffers(repeatFirstDay(skipTo(beginner(), 7), ...good(10)), [
      'dead-stop-swing',
    ]);

    expect(offer.to).toMatchObject({ liftId: 'two-hand-swing', loadKg: 24 });
  });

  it('is told that 12 kg would open the rest of the program', () => {
    expect(lighterBellAdvice(beginner()).bellKg).toBe(12);
  });
});

describe('a beginner with 12 kg', () => {
  it('is told of no lighter bell', () => {
    expect(lighterBellAdvice(enrolled())).toBeNull();
  });

  it('is told of none after one bad day', () => {
    expect(lighterBellAdvice(repeatFirstDay(enrolled(), ONE_REP_ALL_OUT))).toBeNull();
  });

  it('is told of 8 kg once a lift has failed its second try', () => {
    const retried = takeAll(repeatFirstDay(enrolled(), ONE_REP_ALL_OUT, ...good(2)));

    expect(lighterBellAdvice(repeatFirstDay(retried, ONE_REP_ALL_OUT)).bellKg).toBe(8);
  });
});
