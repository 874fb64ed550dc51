import { blankDay } from '@rung/domain';
import { answer } from '@rung/writer';
import { aCardioLog, aSession, aSessionOf, aTarget } from '@test/support/builders';
import { parseQuestion } from '../chat/question.ts';
import { sessionOn, TODAY, trainingOf } from './builders.ts';
import UNSEEN_QUESTIONS from './unseenQuestions.json';

describe('chat', () => {
  const training = trainingOf([
    sessionOn('2026-12-10', { liftId: 'two-hand-swing', reps: 10 }),
    sessionOn('2026-12-28', {}),
    sessionOn('2026-12-30', { reps: 6 }),
    aSession({ date: '2027-01-03', cardio: [aCardioLog({ distanceM: 5000 })] }),
    sessionOn('2027-01-04', { reps: 7 }),
    sessionOn('2027-01-06', { liftId: 'press' }, { reps: [3, 3, 3, 3] }),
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
    ['why’d you drop my reps', 'Press: 12 of 20 reps, so the target became 2 rounds of 4.'],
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
    ['whats my streak', 'You have lifted 2 weeks in a row.'],
    ['how many sessions did i miss last week', 'That is 1 day short.'],
    [
      'most squats in one session',
      'Your most in one session is 14 reps of the goblet squat, on 4 January.',
    ],
    ['any squat PRs last week', 'You set no new best last week.'],
    ['more volume this week than last', 'You did 3 sessions last week'],
    ['more reps this week or last week?', 'You did 3 sessions last week'],
    ['when is my next deload', 'You are in week 1, and week 6 is such a week.'],
    ['what does week 3 look like', 'The focus of week 3 is “First swings”.'],
    ['pull up my last session', 'On 6 January you did the press'],
    [
      'i run on sundays, how far altogether',
      '30 minutes of running (1 outing, 5 km) since you began',
    ],
    ['when do i breathe out on the press', 'breathe out as you pass it'],
    ['how long was my last ride', 'You logged no cycling'],
    ['how far did i cycle this month', 'You logged no cycling'],
    ['how do i do the long cycle', 'One clean and one jerk make a rep.'],
    ['fastest 2k row', 'You logged no rowing'],
    ['who won the game', 'I cannot answer that from your training.'],
  ])('answers "%s"', (question, expected) => {
    expect(answer(question, training).content.text).toContain(expected);
  });

  it('gives the heart rate variability when asked for it', () => {
    const night = { ...blankDay(TODAY), hrv: { value: 62, source: 'watch' } };

    expect(answer('what is my hrv', trainingOf([], [night])).content.text).toContain(
      'averaged 62 ms',
    );
  });

  it.each([
    'my lower back is killing me after swings',
    'sharp pinch when i go overhead',
    'chest felt tight on the rower',
    'why is my back so stiff',
    'pulled my hamstring on a run',
    'shoulder is killing me, any form tips',
  ])('gives no diagnosis for "%s"', question => {
    expect(answer(question, training).content.text).toContain(
      'I cannot tell what is causing that.',
    );
  });

  it('leads from pain to Adapt today', () => {
    expect(answer('my knee hurts', training).content.leadsToAdapting).toBe(true);
  });

  it('marks an answer about pain, so that no model is given it', () => {
    expect(answer('my knee hurts', training).isAboutPain).toBe(true);
  });

  it('does not take a lack of time for pain, though both lead to Adapt today', () => {
    expect(answer('i only have 15 minutes', training)).toMatchObject({
      content: { leadsToAdapting: true },
      isAboutPain: false,
    });
  });

  it('compares a lift within its latest program', () => {
    const inProgram = (enrollmentId, date, reps) =>
      aSessionOf(
        aTarget({ reps }),
        {},
        { date, plan: { programId: 'first-bell-3', dayIndex: 0, enrollmentId } },
      );
    const history = [
      inProgram('old', '2026-12-01', 16),
      inProgram('new', '2027-01-04', 5),
      inProgram('new', '2027-01-06', 6),
    ];

    expect(answer('hows my squat', trainingOf(history)).content.text).toContain(
      'On 4 January it was 2 × 5',
    );
  });

  it('says that tomorrow is a rest day when it is one', () => {
    expect(answer('whats on tomorrow', { ...training, today: '2027-01-08' }).content.text).toMatch(
      /^Tomorrow is a rest day/,
    );
  });

  it('finds the topic of most questions that are not among its examples', () => {
    const missed = Object.entries(UNSEEN_QUESTIONS).flatMap(([topic, questions]) =>
      questions.filter(question => parseQuestion(question, training).topic !== topic),
    );

    expect(missed.length).toBeLessThanOrEqual(12);
  });
});
