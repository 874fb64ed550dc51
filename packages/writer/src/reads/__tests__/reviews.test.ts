import { blankDay, datesFrom, NO_ADAPTATION, ownLiftIdOf, weekdayOf } from '@rung/domain';
import { aChoice, anId, aSession, aTarget, setsFor } from '@test/support/builders';
import {
  draftOf,
  FRIDAY,
  lighterSessionOn,
  reviewOf,
  sessionOn,
  stalledOn,
  textOf,
} from './builders.ts';

const LAST_WEEK = ['2026-12-25', '2026-12-28', '2026-12-30'];
const THIS_WEEK = ['2027-01-01', '2027-01-04', '2027-01-06'];

const sessionsOn = (dates, ...how) => dates.map(date => sessionOn(date, ...how));
const trainingDaysSince = from =>
  datesFrom(from, '2027-01-06').filter(date => [1, 3, 5].includes(weekdayOf(date)));

describe('the week', () => {
  const twoWeeks = () => [...sessionsOn(LAST_WEEK), ...sessionsOn(THIS_WEEK, { reps: 6 })];

  it('has its figures beside those of the week before', () => {
    expect(reviewOf('weekly', twoWeeks()).figures).toContainEqual({
      label: 'Volume',
      value: '432 kg',
      before: { value: '360 kg', change: 'up' },
    });
  });

  it('is in pounds for someone who lifts in pounds', () => {
    const entries = [...twoWeeks(), aChoice('change_profile', { changes: { unit: 'lb' } })];

    expect(textOf('weekly', entries)).toContain('Volume: 952 lb, against 794 lb.');
  });

  it('lists what rose since the week before', () => {
    expect(reviewOf('weekly', twoWeeks()).rose).toEqual([
      { liftId: 'goblet-squat', name: 'Goblet squat', text: 'From 2 × 5 to 2 × 6 with 12 kg' },
    ]);
  });

  it('says the same in plain text, for the first release', () => {
    expect(textOf('weekly', twoWeeks())).toContain('Volume: 432 kg, against 360 kg.');
  });

  it('ends yesterday while today’s session is still to come', () => {
    expect(reviewOf('weekly', twoWeeks(), { today: FRIDAY }).dates).toBe('1 Jan to 7 Jan');
  });

  it('is not compared with a week in which the user only began', () => {
    expect(reviewOf('weekly', sessionsOn(['2026-12-30', ...THIS_WEEK])).datesBefore).toBeNull();
  });

  it('welcomes the user back from a break', () => {
    expect(reviewOf('weekly', sessionsOn(['2026-12-07', '2027-01-06'])).headline).toBe(
      'Back after 30 days',
    );
  });
});

describe('a change in volume', () => {
  const summaryAfter = thisWeek =>
    reviewOf('weekly', [...sessionsOn(LAST_WEEK), ...thisWeek()]).summary;

  it('is put down to a lighter week', () => {
    expect(summaryAfter(() => THIS_WEEK.map(lighterSessionOn))).toContain(
      'You lifted 50% less than in the week before. Three sessions were in a lighter week that Rung planned.',
    );
  });

  it('is put down to a lighter week just before', () => {
    const sessions = [...LAST_WEEK.map(lighterSessionOn), ...sessionsOn(THIS_WEEK)];

    expect(reviewOf('weekly', sessions).summary).toContain(
      'Three earlier sessions were in a lighter week',
    );
  });

  it('is put down to a missed day', () => {
    expect(summaryAfter(() => sessionsOn(THIS_WEEK.slice(1)))).toContain(
      'You had one fewer lifting day.',
    );
  });

  it('is put down to a heavier bell', () => {
    expect(summaryAfter(() => sessionsOn(THIS_WEEK, { loadKg: 16, reps: 3 }))).toContain(
      'The goblet squat moved on to harder work, which starts with fewer reps.',
    );
  });

  it('is put down to a back-off', () => {
    expect(summaryAfter(() => sessionsOn(THIS_WEEK, {}, { reps: 3 }))).toContain(
      'The goblet squat backed off.',
    );
  });

  it('is put down to days without a bell', () => {
    const withoutBell = { liftId: 'bodyweight-squat', loadKg: 0, skipsLadder: true };

    expect(summaryAfter(() => sessionsOn(THIS_WEEK, withoutBell))).toContain(
      'Three sessions were bodyweight work, which adds no volume.',
    );
  });

  it('is put down to sessions that were adapted', () => {
    const target = { reps: 4, reducedFrom: { reps: 5, rounds: 2 } };
    const adaptation = { ...NO_ADAPTATION, isTired: true };

    expect(summaryAfter(() => sessionsOn(THIS_WEEK, target, {}, { adaptation }))).toContain(
      'Three sessions were adapted to poor recovery.',
    );
  });
});

describe('what rose', () => {
  const roseIn = sessions => reviewOf('weekly', sessions).rose.map(({ text }) => text);

  it('leaves out a lift that has backed off since', () => {
    const sessions = [
      sessionOn('2027-01-01'),
      sessionOn('2027-01-04', { reps: 6 }),
      sessionOn('2027-01-06', { reps: 7 }, { reps: 4 }),
    ];

    expect(roseIn(sessions)).toEqual([]);
  });

  it('leaves out the return to a full target after a lighter week', () => {
    expect(
      roseIn([sessionOn('2026-12-23'), lighterSessionOn('2026-12-30'), sessionOn('2027-01-06')]),
    ).toEqual([]);
  });

  it('leaves out one routine’s heavy day after another’s light day', () => {
    const inRoutine = name => ({ routine: { id: name, name, lifts: [] } });
    const sessions = [
      sessionOn('2027-01-04', {}, {}, inRoutine('Light')),
      sessionOn('2027-01-06', { loadKg: 16 }, {}, inRoutine('Heavy')),
    ];

    expect(roseIn(sessions)).toEqual([]);
  });

  it('has the user’s own lift under the name that they gave it', () => {
    const kind = { pattern: 'squat', sides: 1, measure: 'reps', implement: 'bell' };
    const liftId = ownLiftIdOf(kind, anId());
    const entries = [
      aChoice('save_own_lift', { liftId, name: 'Zercher Squat', isArchived: false }),
      sessionOn('2027-01-04', { liftId }),
      sessionOn('2027-01-06', { liftId, reps: 6 }),
    ];

    expect(reviewOf('weekly', entries).rose[0].name).toBe('Zercher Squat');
  });

  it('has lifts that were imported with no effort', () => {
    const importedOn = (date, loadKg) =>
      aSession({ date, sets: setsFor(aTarget({ loadKg }), { effort: 'unrated' }) });

    expect(roseIn([importedOn('2027-01-04', 12), importedOn('2027-01-06', 16)])).toEqual([
      'From 2 × 5 with 12 kg to 2 × 5 with 16 kg',
    ]);
  });
});

describe('what is stuck', () => {
  const stuckIn = sessions => reviewOf('weekly', sessions).stuck.map(({ text }) => text);

  it('has a lift that has stalled, with the reason', () => {
    expect(stuckIn(stalledOn(THIS_WEEK))).toEqual([
      '2 × 5 with 12 kg for 3 full sessions. The latest: all 10 reps, but at effort 9.',
    ]);
  });

  it('stops counting a long stall at six sessions', () => {
    expect(stuckIn(stalledOn(trainingDaysSince('2026-12-01')))[0]).toContain(
      'for 6 or more full sessions',
    );
  });

  it('has no lift that has held only twice', () => {
    expect(stuckIn(stalledOn(THIS_WEEK.slice(1)))).toEqual([]);
  });

  it('has a lift that has just backed off', () => {
    expect(stuckIn([sessionOn('2027-01-06', {}, { reps: 3 })])).toEqual([
      'Backed off on 6 January. 6 of 10 reps, so the target became 2 rounds of 4.',
    ]);
  });
});

describe('the month', () => {
  it('compares four weeks with the four before, a week into January', () => {
    expect(reviewOf('monthly', sessionsOn(trainingDaysSince('2026-11-02')))).toMatchObject({
      dates: '11 Dec 2026 to 7 Jan',
      datesBefore: '13 Nov to 10 Dec 2026',
    });
  });

  it('is eight days long for someone who began eight days ago', () => {
    expect(reviewOf('monthly', sessionsOn(['2026-12-31', ...THIS_WEEK])).headline).toBe(
      'Your first 8 days',
    );
  });

  it('never compares four weeks with the eight days before them', () => {
    expect(reviewOf('monthly', sessionsOn(trainingDaysSince('2026-12-03'))).summary).not.toContain(
      '%',
    );
  });

  it('charts only whole weeks', () => {
    const { bars } = reviewOf('monthly', sessionsOn(trainingDaysSince('2026-12-16'))).chart;

    expect(bars.map(({ value }) => value)).toEqual([360, 360, 360]);
  });
});

describe('the one thing to do', () => {
  const twoStalls = () => [
    ...stalledOn(THIS_WEEK),
    ...stalledOn(THIS_WEEK, { liftId: 'two-hand-press' }),
  ];

  it('is the coach’s offer for a stalled lift', () => {
    expect(draftOf('weekly', twoStalls()).content.offer).toEqual({
      liftId: 'goblet-squat',
      kind: 'stalled',
    });
  });

  it('is another offer in the month than in the week', () => {
    expect(draftOf('monthly', twoStalls()).content.offer.liftId).toBe('two-hand-press');
  });

  it('is to get every day in, after a week with missed days', () => {
    expect(reviewOf('weekly', sessionsOn(['2026-12-28', '2027-01-06'])).oneThing.title).toBe(
      'Get all 3 days in next week',
    );
  });

  it('blames nobody for the days before their first session', () => {
    expect(reviewOf('weekly', [sessionOn('2027-01-06')]).oneThing.title).toBe('Keep to the plan');
  });

  it('is to ease back in after a break, whatever offers are open', () => {
    const { oneThing } = reviewOf('monthly', twoStalls(), { today: '2027-01-28' });

    expect(oneThing.title).toBe('Ease back in');
  });

  it('is to sleep more, in the long read, when short nights make sessions harder', () => {
    const dates = datesFrom('2027-01-01', '2027-01-06');
    const sessions = dates.map((date, index) => sessionOn(date, {}, { effort: index % 2 ? 8 : 6 }));
    const days = dates.map((date, index) => ({
      ...blankDay(date),
      sleep: { value: index % 2 ? 5.5 : 8, source: 'typed' },
    }));

    expect(reviewOf('last30', sessions, { days }).oneThing.text).toContain(
      'averaged effort 8, against 6 after longer nights',
    );
  });
});

it('cites sessions in date order', () => {
  const sessions = [
    sessionOn('2027-01-01', { liftId: 'deadlift' }, { reps: 3 }),
    sessionOn('2027-01-04'),
    sessionOn('2027-01-06', { reps: 6 }),
  ];

  const { citations } = draftOf('weekly', sessions).content;

  expect(citations.map(({ date }) => date)).toEqual(['2027-01-01', '2027-01-06']);
});

it.each(['weekly', 'monthly', 'last30'])(
  'a %s review says so when there is nothing to read',
  kind => {
    expect(textOf(kind, [])).toContain('nothing to read');
  },
);
