import { blankDay } from '@rung/domain';
import { writeRead } from '@rung/writer';
import { sessionOn, trainingOf } from './builders.ts';

const readOf = (kind, ...history) => writeRead(kind, trainingOf(...history)).content.text;

describe('a session read', () => {
  it('compares with the last time', () => {
    expect(
      readOf('session', [sessionOn('2027-01-04', {}), sessionOn('2027-01-06', { reps: 6 })]),
    ).toContain(
      'That was 144 kg at effort 7, against 120 kg at effort 7 for the same lifts on 4 January.',
    );
  });

  it('notices a stall', () => {
    const stuck = ['2027-01-02', '2027-01-04', '2027-01-06'].map(date =>
      sessionOn(date, {}, { effort: 9 }),
    );

    expect(readOf('session', stuck)).toContain('has not moved up in 3 sessions');
  });

  const weakOnLeft = [sessionOn('2027-01-06', { liftId: 'press' }, { reps: [4, 5, 4, 5] })];

  it('notices a weaker side', () => {
    expect(readOf('session', weakOnLeft)).toContain('8 reps on the left and 10 reps on the right.');
  });

  it('advises starting on the weaker side', () => {
    expect(readOf('session', weakOnLeft)).toContain(
      'One thing to do: start the press on your left',
    );
  });
});

describe('a review', () => {
  it('compares the week with the one before', () => {
    expect(
      readOf('weekly', [sessionOn('2026-12-30', {}), sessionOn('2027-01-06', { reps: 6 })]),
    ).toContain('20% more volume');
  });

  it('notices that short nights make sessions harder', () => {
    const dates = [1, 2, 3, 4, 5, 6].map(day => `2027-01-0${day}`);
    const sessions = dates.map((date, index) => sessionOn(date, {}, { effort: index % 2 ? 8 : 6 }));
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

describe('the one thing to do', () => {
  it('is, after a week with missed days, to get every day in', () => {
    expect(readOf('weekly', [sessionOn('2026-12-28', {}), sessionOn('2027-01-06', {})])).toContain(
      'get all 3 days in next week, even if one is a short session. You were 2 days short.',
    );
  });

  it('blames nobody for the days before their first session', () => {
    expect(readOf('weekly', [sessionOn('2027-01-06', {})])).toContain(
      'keep to your 3 days a week.',
    );
  });

  it('is, in the brief, about the least practised of today’s lifts', () => {
    expect(readOf('brief', [sessionOn('2027-01-06', {})])).toContain(
      'One thing to do: take care over the deadlift.',
    );
  });
});
