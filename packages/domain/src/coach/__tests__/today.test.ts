import {
  aCardioLog,
  aChoice,
  aCoachState,
  aSession,
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  setsFor,
  skipTo,
  startProgram,
  stateAfter,
} from '@test/support/builders';
import { estimatedSeconds } from '../../history/rounds.ts';
import { NO_ADAPTATION } from '../adapt.ts';
import { previousEffortOn } from '../state.ts';
import { dayToAdapt, planToday } from '../today.ts';

const [MON, TUE, WED, THU] = ['2027-01-04', '2027-01-05', '2027-01-06', '2027-01-07'];
const AFTER_52_DAYS = '2027-02-25';

const trainedOn = (date, coach = enrolled()) => stateAfter(coach, nextSession(coach, {}, { date }));
const plan = (coach, date, more) =>
  planToday(coach, { date, readiness: 50, accepted: null, openTargets: null, ...more });
const adaptedBy = changes => ({ accepted: { ...NO_ADAPTATION, ...changes } });

describe('today, for someone who trains on Monday, Wednesday and Friday', () => {
  it('is an unfinished session before anything else', () => {
    expect(plan(trainedOn(MON), MON, { openTargets: [aTarget()] })).toMatchObject({
      advice: 'resume',
      targets: [aTarget()],
    });
  });

  it('is done after the session, with the next on Wednesday', () => {
    expect(plan(trainedOn(MON), MON)).toMatchObject({ advice: 'done', dueDate: WED });
  });

  it('is still done after a change of program', () => {
    expect(plan(startProgram(trainedOn(MON), 'more-breath-3'), MON).advice).toBe('done');
  });

  it('is done after lifting off the plan', () => {
    expect(plan(stateAfter(enrolled(), aSession({ sets: setsFor(aTarget()) })), MON).advice).toBe(
      'done',
    );
  });

  it('is not used up by a run', () => {
    expect(plan(stateAfter(enrolled(), aSession({ cardio: [aCardioLog()] })), MON).advice).toBe(
      'training_day',
    );
  });

  it('puts rest first at readiness 28', () => {
    expect(plan(trainedOn(MON), WED, { readiness: 28 }).advice).toBe('run_down');
  });

  it('lets a program begin on a Tuesday, without calling it a training day', () => {
    expect(plan(enrolled(), TUE)).toMatchObject({ advice: 'first_session', dueDate: TUE });
  });

  it('is for easy cardio on the day after lifting', () => {
    expect(plan(trainedOn(MON), TUE)).toMatchObject({ advice: 'recovery_day', dueDate: WED });
  });

  it('is a rest day on Thursday', () => {
    expect(plan(trainedOn(MON), THU).advice).toBe('rest_day');
  });

  it('has Monday’s missed session on Wednesday', () => {
    expect(plan(trainedOn('2027-01-01', skipTo(enrolled(), 2)), WED)).toMatchObject({
      dueDate: WED,
      day: { week: 2, day: 1 },
    });
  });
});

describe('adapting today', () => {
  it('does not rebuild a free user’s session at readiness 28', () => {
    expect(plan(enrolled(), MON, { readiness: 28 }).targets[0].reps).toBe(5);
  });

  it('rebuilds a subscriber’s session at readiness 28', () => {
    expect(plan(enrolled(), MON, { readiness: 28, ...adaptedBy({}) }).targets[0].reps).toBe(4);
  });

  it('still applies when a break makes the headline', () => {
    const { targets } = plan(trainedOn(MON), AFTER_52_DAYS, adaptedBy({ minutes: 10 }));

    expect(estimatedSeconds(targets)).toBeLessThanOrEqual(600);
  });

  it('claims no trim when the session fits the limit as it is', () => {
    expect(plan(enrolled(), MON, adaptedBy({ minutes: 45 })).trims.isCutToTime).toBe(false);
  });

  it('keeps a time limit that trims nothing, for the warm-up', () => {
    expect(plan(enrolled(), MON, adaptedBy({ minutes: 45 })).adaptation.minutes).toBe(45);
  });

  it('claims no trim for a session that was opened before readiness fell', () => {
    const openTargets = plan(enrolled(), MON).targets;

    const { trims } = plan(enrolled(), MON, { readiness: 28, openTargets, ...adaptedBy({}) });

    expect(trims.hasFewerReps).toBe(false);
  });

  it('is for Wednesday once Monday’s session is done', () => {
    expect(dayToAdapt(trainedOn(MON), { date: MON })).toBe(WED);
  });

  it('changes the next session when it was accepted for Wednesday', () => {
    const forWednesday = { ...adaptedBy({ minutes: 10 }), acceptedFor: WED };

    expect(plan(trainedOn(MON), MON, forWednesday).trims.isCutToTime).toBe(true);
  });

  it('leaves Tuesday a day off when it was accepted for Wednesday', () => {
    const forWednesday = { ...adaptedBy({ minutes: 10 }), acceptedFor: WED };

    expect(plan(trainedOn(MON), TUE, forWednesday)).toMatchObject({
      advice: 'recovery_day',
      dueDate: WED,
    });
  });

  it('leaves the next session alone once today’s is done', () => {
    expect(
      plan(trainedOn(MON), MON, adaptedBy({ isTired: true })).targets[0].reducedFrom,
    ).toBeNull();
  });
});

describe('back after a break', () => {
  const liftedOnMonday = (target = { loadKg: 16, reps: 8, rounds: 3 }) =>
    stateAfter(enrolled(), aSessionOf(aTarget(target), { effort: 9 }));
  const easedOn = date =>
    stateAfter(liftedOnMonday(), aChoice('ease_back', { date, goLighter: false }));

  it.each([
    ['2027-01-17', null],
    ['2027-01-18', { daysAway: 14, goLighter: false }],
    ['2027-02-14', { daysAway: 41, goLighter: false }],
    ['2027-02-15', { daysAway: 42, goLighter: true }],
  ])('on %s is %j', (date, afterBreak) => {
    expect(plan(liftedOnMonday(), date).afterBreak).toEqual(afterBreak);
  });

  it('restarts each ladder after two weeks', () => {
    expect(plan(liftedOnMonday(), '2027-01-18').targets[0]).toMatchObject({
      loadKg: 16,
      reps: 5,
      rounds: 2,
    });
  });

  it('goes one bell lighter after 52 days', () => {
    expect(plan(liftedOnMonday(), AFTER_52_DAYS).targets[0]).toMatchObject({
      loadKg: 12,
      reps: 5,
      rounds: 2,
    });
  });

  it('never raises the reps', () => {
    expect(plan(liftedOnMonday({ reps: 3 }), '2027-01-18').targets[0].reps).toBe(3);
  });

  it('is offered only once', () => {
    expect(plan(easedOn('2027-01-20'), '2027-01-21').afterBreak).toBeNull();
  });

  it('is offered again when the break goes on to six weeks', () => {
    expect(plan(easedOn('2027-01-20'), AFTER_52_DAYS).afterBreak.goLighter).toBe(true);
  });
});

describe('the previous session’s effort', () => {
  const hardThenJog = () =>
    stateAfter(
      aCoachState(),
      aSessionOf(aTarget(), { effort: 9 }),
      aSession({ cardio: [aCardioLog({ durationS: 60, effort: 2 })] }),
    );

  it('is that of the day’s hardest session', () => {
    expect(previousEffortOn(hardThenJog(), TUE)).toBe(9);
  });

  it('is missing 48 days later', () => {
    expect(previousEffortOn(hardThenJog(), '2027-02-21')).toBeNull();
  });
});
