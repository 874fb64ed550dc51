import {
  aCardioLog,
  aChoice,
  aCoachState,
  aSession,
  enrolled,
  nextSession,
  nextTarget,
  skipTo,
  stateAfter,
} from '@test/support/builders';
import { nextDay } from '../queue.ts';

const MON = '2027-01-04';
const trainedOn = (date, coach = enrolled()) => stateAfter(coach, nextSession(coach, {}, { date }));

describe('the queue', () => {
  it('does not go back when another phone sends an earlier day', () => {
    const start = enrolled();
    const onDayFive = skipTo(start, 4);

    expect(stateAfter(onDayFive, nextSession(start)).enrollment.nextDayIndex).toBe(4);
  });

  it('is left alone by cardio', () => {
    expect(nextDay(stateAfter(enrolled(), aSession({ cardio: [aCardioLog()] }))).index).toBe(0);
  });

  it('holds the retest after the last day', () => {
    const coach = trainedOn(MON, skipTo(enrolled(), 35));

    expect(nextDay(coach)).toMatchObject({ isRetest: true, week: 12, name: 'Retest' });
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

  it('keeps a retest that is due when the number of days changes', () => {
    const coach = stateAfter(
      skipTo(enrolled(), 36),
      aChoice('start_program', { programId: 'first-bell-4', continuesAtWeek: 12 }),
    );

    expect(nextDay(coach).isRetest).toBe(true);
  });

  it('goes on from day 1 of the same week at another number of days', () => {
    const coach = stateAfter(
      skipTo(enrolled(), 7),
      aChoice('start_program', { programId: 'first-bell-4', continuesAtWeek: 3 }),
    );

    expect(nextDay(coach)).toMatchObject({ program: { daysPerWeek: 4 }, week: 3, day: 1 });
  });
});

it('moves positions after a one-off day', () => {
  expect(nextTarget(trainedOn(MON, aCoachState()), 'goblet-squat').reps).toBe(6);
});
