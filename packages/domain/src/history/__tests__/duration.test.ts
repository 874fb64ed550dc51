import { aCardioLog, aSession, aTarget, MONDAY, setsFor } from '@test/support/builders';
import { durationOf, trainedSeconds } from '../duration.ts';

const atMinute = minute => MONDAY + minute * 60_000;

const setsAt = (...minutes) =>
  minutes.map(minute => ({ ...setsFor(aTarget())[0], loggedAt: atMinute(minute) }));

function minutesOf(endMinute, contents) {
  return (
    durationOf(aSession({ startedAt: MONDAY, endedAt: atMinute(endMinute), ...contents })) / 60
  );
}

describe('a session’s minutes', () => {
  it('run from its start to its end', () => {
    expect(minutesOf(20, { sets: setsAt(4, 10, 19) })).toBe(20);
  });

  it('begin eight minutes before the first set of one opened in the morning and done at night', () => {
    expect(minutesOf(611, { sets: setsAt(600, 610) })).toBe(19);
  });

  it('include a gap of 30 minutes', () => {
    expect(minutesOf(35, { sets: setsAt(4, 34) })).toBe(35);
  });

  it('leave out a gap of 31 minutes', () => {
    expect(minutesOf(36, { sets: setsAt(4, 35) })).toBe(5);
  });

  it('leave out a long wait before Finish', () => {
    expect(minutesOf(300, { sets: setsAt(4, 10) })).toBe(10);
  });

  it('include an hour’s run after the lifting', () => {
    const cardio = [aCardioLog({ durationS: 3600, loggedAt: atMinute(75) })];

    expect(minutesOf(75, { sets: setsAt(4, 10), cardio })).toBe(75);
  });

  it('include the rounds of an opening complex, which are logged after the last', () => {
    const target = aTarget({ liftId: 'doorstep', rounds: 8, restS: 75 });
    const sets = setsFor(target).map(set => ({ ...set, loggedAt: atMinute(19) }));

    expect(minutesOf(20, { targets: [target], sets })).toBe(20);
  });

  it('are those of its cardio when that was typed in afterwards', () => {
    expect(minutesOf(0, { cardio: [aCardioLog({ durationS: 1500 })] })).toBe(25);
  });

  it('are none for sets typed in days later', () => {
    expect(minutesOf(0, { sets: setsAt(3000, 3002) })).toBe(0);
  });
});

describe('the clock of a session with nothing logged', () => {
  const session = aSession({ startedAt: MONDAY, endedAt: null });

  it('stops at the end of a warm-up', () => {
    expect(trainedSeconds(session, atMinute(600))).toBe(480);
  });

  it('runs on through rounds that are not confirmed yet', () => {
    expect(trainedSeconds(session, atMinute(12), 480)).toBe(720);
  });
});
