import { adviseToday, easeBackOffer, todayIn } from '@rung/domain';
import {
  aCardioLog,
  aChoice,
  aCoachState,
  aSession,
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  nextTarget,
  skipTo,
  stateAfter,
} from '@test/support/builders';

const [MON, TUE, WED, THU] = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
const trainedOn = (date, coach = enrolled()) => stateAfter(coach, nextSession(coach, {}, { date }));

describe('today, for someone who trains on Monday, Wednesday and Friday', () => {
  it('is a program day on any weekday until the first session is done', () => {
    expect(todayIn(enrolled(), TUE)).toMatchObject({
      kind: 'program_day',
      day: { week: 1, day: 1, focus: 'Learn the hinge' },
    });
  });

  it('is done after the session', () => {
    expect(todayIn(trainedOn(MON), MON)).toMatchObject({ kind: 'done', nextDate: WED });
  });

  it('is a rest day on Tuesday', () => {
    expect(todayIn(trainedOn(MON), TUE)).toMatchObject({
      kind: 'rest_day',
      nextDate: WED,
      day: { day: 2 },
    });
  });

  it('offers Monday’s missed session on Wednesday', () => {
    const afterWeekOne = trainedOn('2027-01-01', skipTo(enrolled(), 2));

    expect(todayIn(afterWeekOne, WED)).toMatchObject({
      kind: 'program_day',
      day: { week: 2, day: 1 },
    });
  });
});

describe('the queue', () => {
  it('does not go back when another phone sends an earlier day', () => {
    const start = enrolled();
    const onDayFive = skipTo(start, 4);

    expect(stateAfter(onDayFive, nextSession(start)).enrollment.nextDayIndex).toBe(4);
  });

  it('is left alone by cardio', () => {
    expect(
      todayIn(stateAfter(enrolled(), aSession({ cardio: [aCardioLog()] })), MON),
    ).toMatchObject({
      kind: 'program_day',
      day: { index: 0 },
    });
  });

  it('holds the retest after the last day', () => {
    const coach = trainedOn(MON, skipTo(enrolled(), 35));

    expect(todayIn(coach, WED).day).toMatchObject({ isRetest: true, week: 12, focus: 'Retest' });
  });

  it('ends the enrollment when the retest is done', () => {
    expect(trainedOn(MON, skipTo(enrolled(), 36))).toMatchObject({
      enrollment: null,
      completedProgramId: 'first-bell-3',
    });
  });

  it('ends the enrollment when the retest is skipped', () => {
    expect(skipTo(enrolled(), 37).enrollment).toBeNull();
  });

  it('goes on from day 1 of the same week at another number of days', () => {
    const coach = stateAfter(
      skipTo(enrolled(), 7),
      aChoice('start_program', { programId: 'first-bell-4', continuesAtWeek: 3 }),
    );

    expect(todayIn(coach, MON).day).toMatchObject({ program: { daysPerWeek: 4 }, week: 3, day: 1 });
  });
});

describe('easing back in', () => {
  const liftedOnMonday = (target = { loadKg: 16, reps: 8, rounds: 3 }) =>
    stateAfter(enrolled(), aSessionOf(aTarget(target), { effort: 9 }));
  const eased = (coach, goLighter) =>
    stateAfter(coach, aChoice('ease_back', { date: '2027-03-01', goLighter }));

  it.each([
    ['2027-01-17', null],
    ['2027-01-18', { daysAway: 14, goLighter: false }],
    ['2027-02-14', { daysAway: 41, goLighter: false }],
    ['2027-02-15', { daysAway: 42, goLighter: true }],
  ])('on %s is offered as %j', (today, offer) => {
    expect(easeBackOffer(liftedOnMonday(), today)).toEqual(offer);
  });

  it('resets each ladder to its start', () => {
    expect(nextTarget(eased(liftedOnMonday(), false), 'goblet-squat')).toMatchObject({
      loadKg: 16,
      reps: 5,
      rounds: 2,
    });
  });

  it('goes one bell lighter after a long break', () => {
    expect(nextTarget(eased(liftedOnMonday(), true), 'goblet-squat').loadKg).toBe(12);
  });

  it('never raises the reps', () => {
    expect(nextTarget(eased(liftedOnMonday({ reps: 3 }), false), 'goblet-squat').reps).toBe(3);
  });

  it('is offered only once for a break', () => {
    expect(easeBackOffer(eased(liftedOnMonday(), false), '2027-03-02')).toBeNull();
  });
});

describe('asking what to train today', () => {
  const ask = (coach, today, more) =>
    adviseToday(coach, { today, readiness: 50, hasUnfinishedSession: false, ...more });

  it('puts an unfinished session first', () => {
    expect(ask(enrolled(), MON, { hasUnfinishedSession: true })).toBe('resume');
  });

  it('says rest once today’s training is done', () => {
    expect(ask(trainedOn(MON), MON)).toBe('rest_done');
  });

  it('gives the queued session on a program day, even at low readiness', () => {
    expect(ask(trainedOn(MON), WED, { readiness: 30 })).toBe('program_day');
  });

  it('says rest on another day when readiness is under 40', () => {
    expect(ask(trainedOn(MON), THU, { readiness: 39 })).toBe('rest_tired');
  });

  it('gives the queued session on another day if the user did not lift yesterday', () => {
    expect(ask(trainedOn(MON), THU)).toBe('train_early');
  });

  it('gives easy cardio on the day after lifting', () => {
    expect(ask(trainedOn(MON), TUE)).toBe('easy_cardio');
  });

  it('offers a one-off day when there is no program', () => {
    expect(ask(aCoachState(), MON)).toBe('one_off');
  });
});

it('moves positions after a one-off day', () => {
  expect(nextTarget(trainedOn(MON, aCoachState()), 'goblet-squat').reps).toBe(6);
});
