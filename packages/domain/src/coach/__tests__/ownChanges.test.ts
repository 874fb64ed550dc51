import {
  aSession,
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  nextTarget,
  nextTargets,
  reportOf,
  setsFor,
  skipTo,
  stateAfter,
} from '@test/support/builders';
import { routineDay } from '../../routines/day.ts';
import { isBigLeap, loadOptions } from '../loadOptions.ts';
import { changedLifts } from '../openOffers.ts';
import { canFillIn, earliestDateToLog } from '../pastDay.ts';
import { prescribe } from '../prescribe.ts';
import { nextDay } from '../queue.ts';
import { liftsToRepeat } from '../repeat.ts';
import { withChoice } from '../replay.ts';
import { canSwapForGood, swapBackChoice, swapChoice, swapOptions } from '../swaps.ts';

const written = ({ rounds, reps, loadKg }) => `${rounds} × ${reps} with ${loadKg}`;

describe('picking a lift’s bell', () => {
  it('offers each bell owned, and a much heavier one at half the reps', () => {
    const coach = stateAfter(enrolled({ bellsKg: [8, 12, 20] }), aSessionOf(aTarget({ reps: 6 })));

    expect(loadOptions(coach, 'goblet-squat').map(written)).toEqual([
      '2 × 5 with 8',
      '2 × 7 with 12',
      '2 × 3 with 20',
    ]);
  });

  it('brings back a lift that an easier variant stands in for', () => {
    const coach = enrolled({ bellsKg: [24] });
    const [position] = loadOptions(coach, 'two-hand-press');

    const changed = withChoice(coach, { kind: 'change_lift', liftId: 'two-hand-press', position });

    expect(written(nextTarget(changed, 'two-hand-press'))).toBe('2 × 3 with 24');
  });

  it.each([
    [16, false],
    [24, true],
  ])('from 12 to %d kg in a beginner’s press needs a warning: %s', (loadKg, isWarned) => {
    expect(isBigLeap(enrolled({ bellsKg: [12, 16, 24] }), 'two-hand-press', loadKg)).toBe(isWarned);
  });

  it('offers a barbell the next plates, and nothing under the empty bar', () => {
    const coach = enrolled({ level: 'intermediate' }, 'bar-beside-bell-3');

    const loads = loadOptions(coach, 'barbell-front-squat').map(({ loadKg }) => loadKg);

    expect(loads).toEqual([20, 25, 30]);
  });
});

describe('a swap for good', () => {
  const optionFor = (coach, place, liftId) =>
    swapOptions(coach, nextDay(coach), nextTargets(coach)[place]).find(
      option => option.liftId === liftId,
    );
  const swapSquatFor = (coach, liftId) =>
    withChoice(coach, swapChoice(optionFor(coach, 0, liftId)));
  const swapBack = coach => withChoice(coach, swapBackChoice(coach, 'goblet-squat'));

  it('can be ended after it was trained', () => {
    const swapped = swapSquatFor(enrolled(), 'rack-squat');
    const trained = stateAfter(swapped, aSessionOf(nextTarget(swapped, 'rack-squat')));

    expect(nextTargets(swapBack(trained))[0].liftId).toBe('goblet-squat');
  });

  it('leaves no trace when it is ended before that', () => {
    expect(swapBack(swapSquatFor(enrolled(), 'rack-squat')).lifts).toEqual({});
  });

  it('is no longer listed as a change once another has replaced it', () => {
    const twice = swapSquatFor(swapSquatFor(enrolled(), 'rack-squat'), 'single-leg-squat');

    expect(changedLifts(twice)).toEqual(['single-leg-squat']);
  });

  it('is not to a lift that shares a day with the one it replaces', () => {
    const coach = skipTo(enrolled({ level: 'intermediate', bellsKg: [16] }, 'quick-hips-3'), 3);

    expect(canSwapForGood(coach, optionFor(coach, 0, 'clean'))).toBe(false);
  });
});

describe('logging the queued day afterwards', () => {
  const lastTrainedOn = date => {
    const coach = enrolled();
    return stateAfter(coach, nextSession(coach, {}, { date }));
  };

  it.each([
    ['2027-01-04', '2027-01-05'],
    ['2026-12-01', '2027-01-01'],
    ['2027-01-07', null],
  ])('on 8 January, after a session on %s, reaches back to %s', (date, earliest) => {
    expect(earliestDateToLog(lastTrainedOn(date), '2027-01-08')).toBe(earliest);
  });

  it('does not guess the result of a test', () => {
    const coach = skipTo(enrolled({ level: 'advanced' }, 'five-long-minutes-3'), 1);

    expect(canFillIn(coach, nextTarget(coach, 'snatch'))).toBe(false);
  });

  it('does not guess the first weight on a bar', () => {
    const coach = enrolled({ level: 'intermediate' }, 'bar-beside-bell-3');

    expect(canFillIn(coach, nextTarget(coach, 'barbell-front-squat'))).toBe(false);
  });
});

describe('doing a session again', () => {
  function repeated(session, later = [], start = enrolled({ bellsKg: [12, 16] })) {
    const coach = stateAfter(start, session, ...later);
    const lifts = liftsToRepeat(coach, { session, report: reportOf(start, session) }, '2027-01-08');
    return prescribe(coach, routineDay({ id: 'again', name: 'Again', lifts }, coach.profile)).map(
      written,
    );
  }
  const offPlanSwings = date =>
    aSession({
      date,
      sets: setsFor(aTarget({ liftId: 'two-hand-swing', rounds: 5, reps: 20, loadKg: 16 })),
    });

  it('has today’s target, where the lift has climbed since', () => {
    expect(repeated(aSessionOf(aTarget()), [aSessionOf(aTarget({ reps: 7 }))])).toEqual([
      '2 × 8 with 12',
    ]);
  });

  it('does not return to a bell that has proved too heavy since', () => {
    const heavy = aTarget({ loadKg: 16 });

    expect(repeated(aSessionOf(heavy), [aSessionOf(heavy, { reps: 1, effort: 10 })])).toEqual([
      '2 × 5 with 12',
    ]);
  });

  it('restarts the ladder of a lift that has gone undone for months', () => {
    const inJune = { date: '2026-06-01', at: Date.UTC(2026, 5, 1) };
    const squats = aSessionOf(aTarget({ reps: 8, rounds: 4 }), {}, inJune);

    expect(repeated(squats, [aSessionOf(aTarget({ liftId: 'deadlift' }))])).toEqual([
      '2 × 5 with 12',
    ]);
  });

  it('repeats work off the plan from this week as it was', () => {
    expect(repeated(offPlanSwings('2027-01-04'))).toEqual(['5 × 20 with 16']);
  });

  it('starts afresh with work off the plan from years ago', () => {
    expect(repeated(offPlanSwings('2021-01-04'), [aSessionOf(aTarget())])).toEqual([
      '2 × 10 with 12',
    ]);
  });
});
