import { blankDay } from '@rung/domain';
import { answer, trainingFrom, writeRead } from '@rung/writer';
import {
  aCardioLog,
  aChoice,
  aProfile,
  aSession,
  aSessionOf,
  aTarget,
} from '@test/support/builders';

const TODAY = '2027-01-07';
const START = [
  aChoice('change_profile', { changes: aProfile() }),
  aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null }),
];

const on = (date, target, how = {}) => aSessionOf(aTarget(target), how, { date });
const trainingOf = (sessions, days = []) => trainingFrom([...START, ...sessions], days, TODAY);
const readOf = (kind, ...history) => writeRead(kind, trainingOf(...history)).text;

describe('a session read', () => {
  it('compares with the last time', () => {
    expect(readOf('session', [on('2027-01-04', {}), on('2027-01-06', { reps: 6 })])).toContain(
      'That was 144 kg at effort 7, against 120 kg at effort 7 for the same lifts on 4 January.',
    );
  });

  it('notices a stall', () => {
    const stuck = ['2027-01-02', '2027-01-04', '2027-01-06'].map(date =>
      on(date, {}, { effort: 9 }),
    );

    expect(readOf('session', stuck)).toContain('has not moved up in 3 sessions');
  });

  it('notices a weaker side, and ends on what to do about it', () => {
    expect(
      readOf('session', [on('2027-01-06', { liftId: 'press' }, { reps: [4, 5, 4, 5] })]),
    ).toMatch(
      /8 reps on the left and 10 reps on the right.\s+One thing to do: start the press on your left/,
    );
  });
});

describe('a review', () => {
  it('compares the week with the one before', () => {
    expect(readOf('weekly', [on('2026-12-30', {}), on('2027-01-06', { reps: 6 })])).toContain(
      '20% more volume',
    );
  });

  it('notices that short nights make sessions harder', () => {
    const dates = [1, 2, 3, 4, 5, 6].map(day => `2027-01-0${day}`);
    const sessions = dates.map((date, index) => on(date, {}, { effort: index % 2 ? 8 : 6 }));
    const days = dates.map((date, index) => ({
      ...blankDay(date),
      sleep: { value: index % 2 ? 5.5 : 8, source: 'typed' },
    }));

    expect(readOf('monthly', sessions, days)).toContain(
      'averaged effort 8, against 6 after longer nights',
    );
  });

  it.each(['weekly', 'monthly', 'last30'])(
    'of kind %s says so when there is nothing to read',
    kind => {
      expect(readOf(kind, [])).toContain('nothing to read');
    },
  );
});

describe('chat', () => {
  const training = trainingOf([
    on('2026-12-10', { liftId: 'two-hand-swing', reps: 10 }),
    on('2026-12-28', {}),
    on('2026-12-30', { reps: 6 }),
    aSession({ date: '2027-01-03', cardio: [aCardioLog({ distanceM: 5000 })] }),
    on('2027-01-04', { reps: 7 }),
    on('2027-01-06', { liftId: 'press' }, { reps: [3, 3, 3, 3] }),
  ]);

  it.each([
    ['hows my squat', 'Your goblet squat is improving.'],
    ['SQAUT progress?', 'Your goblet squat is improving.'],
    ['swings last month?', 'You did 20 reps of the two-hand swing last month'],
    ['how many squats in the past 2 weeks', '36 reps of the goblet squat in the last 14 days'],
    ['compare this week to last week', 'You did 3 sessions last week'],
    [
      'whats the most ive ever squatted',
      'Your best goblet squat set is 7 reps with 12 kg, on 4 January.',
    ],
    ['why’d you drop my reps', 'Press: 12 of 20 reps, so next time is 2 rounds of 4.'],
    ['why did the press not go up', 'Press: 12 of 20 reps'],
    ['when can i squat a heavier bell', 'Your goblet squat is 4 good sessions from 16 kg'],
    ['am i close to the 16 on squats', 'Your goblet squat is 4 good sessions from 16 kg'],
    ['how much rest between sets of squats', 'with 90 s of rest'],
    ['how many days in a row have i trained', 'You lifted on 4 days'],
    ['whats on for tmrw', 'First Bell, week 1, day 1'],
    ['what week am i in', 'You are in week 1 of 12'],
    ['am I good to train today', 'Your readiness is 50.'],
    [
      'have i been slacking',
      'You lifted on 4 days in the last 28 days, which is 1 a week against the 3 you planned.',
    ],
    ['how far did i run in january', '30 minutes for 5 km, at 6:00 per km'],
    ['how do i do a tgu', 'Get-up: Start as for a half get-up'],
    ['knees cave in when i squat', 'Knees falling inward'],
    ['who won the game', 'I cannot answer that from your training.'],
  ])('answers "%s"', (question, expected) => {
    expect(answer(question, training).text).toContain(expected);
  });

  it('gives the heart rate variability when asked for it', () => {
    const night = { ...blankDay(TODAY), hrv: { value: 62, source: 'watch' } };

    expect(answer('what is my hrv', trainingOf([], [night])).text).toContain('averaged 62 ms');
  });

  it('gives no diagnosis for pain, and leads to Adapt today', () => {
    expect(answer('my lower back is killing me after swings', training)).toMatchObject({
      text: expect.stringContaining('I cannot tell what is causing that.'),
      leadsToAdapting: true,
    });
  });
});
