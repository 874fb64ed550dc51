import { historyOf, LOGINS } from '@dev/samples/logins';
import { blankDay, datesFrom, ownLiftIdOf } from '@rung/domain';
import { logbookFrom, trainingFrom } from '@rung/writer';
import { aCardioLog, aChoice, anId, aSession } from '@test/support/builders';
import { ask, sessionOn, TODAY, trainingOf } from './builders.ts';

const run = (date, durationS) =>
  aSession({ date, cardio: [aCardioLog({ distanceM: 5000, durationS })] });
const night = (date, hours) => ({ ...blankDay(date), sleep: { value: hours, source: 'typed' } });

describe('an answer from the history', () => {
  const training = trainingOf(
    [
      sessionOn('2026-11-02'),
      sessionOn('2026-11-04', { liftId: 'two-hand-swing', reps: 10 }),
      run('2026-11-29', 1800),
      sessionOn('2026-12-02', { reps: 6 }),
      sessionOn('2026-12-21', { reps: 8 }),
      sessionOn('2026-12-23', { liftId: 'two-hand-swing', reps: 10, loadKg: 16 }),
      run('2027-01-03', 1500),
      sessionOn('2027-01-04', { loadKg: 16 }, { effort: 8 }),
    ],
    [night('2027-01-07', 6), night('2027-01-08', 8)],
  );

  it.each([
    ['How much did I lift in my last session?', 'You lifted 160 kg on Monday 4 January.'],
    ['How much did I lift two weeks ago?', 'You lifted 512 kg in the week of 21 December 2026.'],
    ['how many lbs did I lift in November', 'You lifted 794 lb in November 2026.'],
    ['what did I do in December', 'You did 3 sessions in December 2026'],
    ['what did I do in March', 'You logged no session in March 2026.'],
    [
      'how many swings with the 16',
      'You did 20 reps of the two-hand swing with 16 kg since you began.',
    ],
    [
      'Compare November and December',
      'Your volume was 82% higher in December 2026 than in November 2026: 656 kg against 360 kg.',
    ],
    [
      'best squat',
      'Your best goblet squat set since you began was 5 reps with 16 kg, on Monday 4 January.',
    ],
    ['best squat in 2026', 'Your best goblet squat set in 2026 was 8 reps with 12 kg'],
    ['any PRs in December?', 'You set a new best in 2 lifts in December 2026'],
    [
      'when did I first use the 16',
      'Your first session of lifting with 16 kg was on Wednesday 23 December 2026',
    ],
    [
      'when did I last swing',
      'Your last session of the two-hand swing was on Wednesday 23 December 2026, 16 days ago.',
    ],
    [
      'what was my biggest month',
      'Your highest volume for one month since you began was 656 kg in December 2026.',
    ],
    [
      'how did my squat progress since November',
      'Your goblet squat improved since 1 November 2026, from 2 × 5 with 12 kg',
    ],
    [
      'fastest 5k',
      'Your fastest run of 5 km or more since you began was 25 minutes for 5 km, at 5:00 per km',
    ],
    ['how did I sleep this week', 'Your sleep averaged 7 hours this week.'],
    ['how many sessions did I miss in December', 'You missed 10 sessions in December 2026.'],
    [
      'longest break',
      'Your longest break from lifting since you began was 27 days, from 5 November 2026',
    ],
    [
      'compare yesterday with the session before',
      'There is nothing to compare. You logged no session yesterday.',
    ],
    ['whats my streak', 'You have lifted 1 week in a row.'],
  ])('to "%s" opens with what was asked for', async (question, opening) => {
    expect((await ask(training, question)).text.slice(0, opening.length)).toBe(opening);
  });

  it('lists each lift of the last session', async () => {
    expect((await ask(training, 'How was my last session?')).text).toContain(
      '• Goblet squat: 2 × 5 with 16 kg at effort 8',
    );
  });

  it('compares a month that is still going with as many days of the other', async () => {
    expect((await ask(training, 'this month vs last month')).text).toContain(
      'than in the first 8 days of December 2026: 160 kg against 144 kg.',
    );
  });

  it('takes "that day" from the answer before', async () => {
    const { text } = await ask(training, 'best swing', 'what else did I do that day?');

    expect(text).toMatch(/^Your session on Wednesday 23 December 2026/);
  });

  it('answers both of two questions', async () => {
    expect((await ask(training, 'what is my streak and how did I sleep last night?')).text).toMatch(
      /^You have lifted 1 week[^]*Your sleep was 8 hours today/,
    );
  });
});

describe('an answer about coaching', () => {
  const stalled = trainingOf(
    ['2026-12-30', '2027-01-04', '2027-01-06'].map(date =>
      sessionOn(date, { reps: 7 }, { effort: 9 }),
    ),
  );

  it('says why a lift is stuck', async () => {
    expect((await ask(stalled, 'why is my squat stuck')).text).toMatch(
      /^Your goblet squat is not moving up\. 2 × 7 with 12 kg for 3 full sessions.*effort 9/,
    );
  });

  it('has the button that takes the way out of a stall', async () => {
    const { actions } = await ask(stalled, 'is anything stuck?', 'what should I do about it?');

    expect(actions).toEqual([{ kind: 'offer', liftId: 'goblet-squat', offerKind: 'stalled' }]);
  });

  it('does not explain a back-off that never was', async () => {
    expect((await ask(stalled, 'why did you drop my squat')).text).toMatch(
      /^There was no back-off for the goblet squat/,
    );
  });

  it.each([
    ['whats on today', 'Your session today is First Bell: Squat and press'],
    [
      'whats on tmrw',
      'Tomorrow is a rest day. Your session on Monday 11 January is Hinge and row.',
    ],
    ['what does week 3 look like', 'The focus of week 3 of First Bell is “First swings”.'],
    ['when is my next deload', 'Your next lighter week is week 6, and you are in week 1.'],
    [
      'can I swap goblet squats for rack squats',
      'Yes, you can swap the goblet squat for the rack squat.',
    ],
    ['push-ups instead of goblet squats?', 'I would not swap the goblet squat for the push-up'],
    [
      'what is my conditioning target',
      'Your conditioning target this week is 60, and you are at 0.',
    ],
    ['what is 35 lb in kg', '35 lb is 15.88 kg.'],
    ['what is 24 kg in lb', '24 kg is 52.9 lb.'],
    [
      'why is my squat at this weight',
      'Your goblet squat is at 12 kg, as it was when you last did it',
    ],
    ['can I swap my squat just for today', 'For one day only, tap the lift on Home'],
    ['what is my weakest lift', 'Work on the goblet squat. It is not moving up.'],
    ['I’m travelling with no kettlebell', 'Away from your bell, you can do bodyweight sessions'],
  ])('to "%s" opens with what was asked for', async (question, opening) => {
    expect((await ask(stalled, question)).text.slice(0, opening.length)).toBe(opening);
  });

  it('asks which lift, and takes a bare name for the reply', async () => {
    expect((await ask(stalled, 'any technique tips?', 'deadlift')).text).toMatch(
      /^How to do the deadlift/,
    );
  });
});

describe('a lift of the user’s own', () => {
  const liftId = ownLiftIdOf(
    { pattern: 'pull', sides: 1, measure: 'reps', implement: 'bell' },
    anId(),
  );
  const named = name =>
    trainingOf([
      aChoice('save_own_lift', { liftId, name, isArchived: false }),
      sessionOn('2027-01-06', { liftId }),
    ]);

  it.each([
    ['Zottman curl', 'how many zottman curls this week'],
    ['Zottman curl', 'how many zotman curls this week'],
    ['Zottman curl', 'how many curls this week'],
    ['Monday 21s', 'how many Monday 21s this week'],
    ['Тяга (x+y)*', 'how many тяга (x+y)* this week'],
    ['Pain train', 'how many pain trains this week'],
  ])('named "%s" is found in "%s"', async (name, question) => {
    expect((await ask(named(name), question)).text).toContain(
      `10 reps of the ${name} with 12 kg this week`,
    );
  });
});

describe('a question that is not wholly understood', () => {
  const training = trainingOf([sessionOn('2027-01-06')]);

  it('gets a question back that names what was left over', async () => {
    expect((await ask(training, 'how many squats did I do outdoors last week')).text).toMatch(
      /^I did not follow “outdoors”/,
    );
  });

  it('has the rest of it as the first question to tap', async () => {
    const { suggestions } = await ask(training, 'how many squats did I do outdoors last week');

    expect(suggestions[0]).toBe('What was my goblet squat rep count last week?');
  });

  it.each(['💪💪', '???', 'مرحبا', 'constructor __proto__', 'x'.repeat(500)])(
    'has three questions to tap, for %#',
    async text => {
      expect((await ask(training, text)).suggestions).toHaveLength(3);
    },
  );
});

it('names the best set of a lift that was new in the period', async () => {
  const training = trainingOf([sessionOn('2027-01-04')]);

  expect((await ask(training, 'any PRs lately?')).text).toContain('new to you');
});

describe('a name that may mean several lifts', () => {
  const training = trainingOf([
    sessionOn('2026-03-02', { liftId: 'two-hand-swing' }),
    sessionOn('2026-06-01', { liftId: 'one-arm-swing' }),
    ...datesFrom('2026-12-01', '2026-12-12').map(date => sessionOn(date)),
  ]);

  it('was last done when any of them was', async () => {
    expect((await ask(training, 'how many swings this week')).text).toContain(
      'You logged no one-arm swing this week. You last did it on Monday 1 June 2026.',
    );
  });

  it('has its heaviest weight only in the lift that reached it', async () => {
    const presses = trainingOf([
      sessionOn('2026-12-02', { liftId: 'press', loadKg: 12 }),
      sessionOn('2026-12-04', { liftId: 'floor-press', loadKg: 16 }),
      ...datesFrom('2026-12-05', '2026-12-16').map(date => sessionOn(date)),
    ]);

    expect((await ask(presses, 'what bell was I pressing in December')).text).toMatch(
      /^Your heaviest weight was 16 kg in the floor press in December 2026\./,
    );
  });

  it('has questions to tap about the lift that the answer took', async () => {
    expect((await ask(training, 'how is my swing going')).suggestions).toContain(
      'Is my one-arm swing stuck?',
    );
  });
});

it('does not count the running program as completed', async () => {
  const { entries, days } = historyOf(LOGINS.lastDay, TODAY);
  const training = { ...trainingFrom(entries, days, TODAY), logbook: logbookFrom(entries, days) };

  expect((await ask(training, 'how many programs have I finished')).text).toMatch(
    /^You completed 0 programs since you began, of 1 that you trained in\./,
  );
});

it('leaves a run out of the effort of a period that has lifting', async () => {
  const hardRun = aSession({ date: '2027-01-05', cardio: [aCardioLog({ effort: 9 })] });
  const training = trainingOf([sessionOn('2027-01-04'), hardRun]);

  expect((await ask(training, 'how hard was this week')).text).toMatch(/^Your effort averaged 7 /);
});

it('leaves sessions from before a long gap out of the latest trend', async () => {
  const training = trainingOf([
    sessionOn('2026-10-05', { reps: 7 }),
    sessionOn('2026-12-28', { reps: 5 }),
    sessionOn('2026-12-30', { reps: 6 }),
    sessionOn('2027-01-04', { reps: 7 }),
  ]);

  expect((await ask(training, 'is my goblet squat improving')).text).toContain(
    'is improving over its last 3 full sessions',
  );
});

it('lists the work of each session, also where two were alike', async () => {
  const training = trainingOf([sessionOn('2026-12-30'), sessionOn('2027-01-04')]);

  const { text } = await ask(training, 'show my last 2 goblet squat sessions');

  expect(text.match(/• Goblet squat/g)).toHaveLength(2);
});
