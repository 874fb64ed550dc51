import { blankDay, readingsOf } from '../day.ts';
import { sortIntoDays, withHealthChanges } from '../health.ts';

const DATE = '2027-01-20';
const reading = (value, source = 'watch') => ({ value, source });
/** The tests run in Los Angeles. */
const at = (dayOfMonth, hour) => new Date(2027, 0, dayOfMonth, hour).getTime();
const span = (start, end) => ({ start, end });
const samplesOf = samples => ({ asleep: [], hrv: [], restingHeartRate: [], ...samples });
const sorted = samples => sortIntoDays(samplesOf(samples), [blankDay(DATE)], 0)[DATE];
const healthDay = signals => ({ sleep: [], hrv: [], restingHeartRate: [], ...signals });

describe('the night', () => {
  it.each([
    ['sleep from 09:00 to 17:00', 8, [span(at(20, 9), at(20, 17))]],
    ['sleep from 16:00 yesterday to 01:00', 9, [span(at(19, 16), at(20, 1))]],
    ['5 h and a nap at noon', 5, [span(at(20, 1), at(20, 6)), span(at(20, 12), at(20, 13))]],
    ['an evening nap and then 6 h', 6, [span(at(19, 19), at(19, 20)), span(at(20, 0), at(20, 6))]],
    ['8 h with one of them awake', 7, [span(at(19, 23), at(20, 3)), span(at(20, 4), at(20, 7))]],
    [
      'records that overlap',
      8,
      [span(at(20, 1), at(20, 7)), span(at(19, 23), at(20, 5)), span(at(20, 2), at(20, 3))],
    ],
    ['a tracker that was left running for two days', 24, [span(at(18, 7), at(20, 7))]],
  ])('of %s is %d h', (_, hours, asleep) => {
    expect(sorted({ asleep }).sleep).toEqual([reading(hours, 'health')]);
  });

  it('is not sleep that ended yesterday', () => {
    expect(sorted({ asleep: [span(at(19, 14), at(19, 22))] }).sleep).toEqual([]);
  });
});

describe('a day’s readings', () => {
  it('are the mean of each source’s own samples', () => {
    const hrv = [
      { at: at(20, 2), ...reading(50) },
      { at: at(20, 4), ...reading(20, 'ring') },
      { at: at(20, 6), ...reading(70) },
    ];

    expect(sorted({ hrv }).hrv).toEqual([reading(60), reading(20, 'ring')]);
  });

  it('leave out yesterday’s samples', () => {
    expect(sorted({ hrv: [{ at: at(19, 22), ...reading(99) }] }).hrv).toEqual([]);
  });
});

describe('after a flight to Los Angeles', () => {
  /** The hours slept on the 19th to the 21st. The 20th was read at 23:50, where the user was. */
  function nightsAfterFlightFrom(zone, ...asleep) {
    const there = time => Date.parse(`2027-01-${time}${zone}`);
    const period = span(there('20T00:00'), there('21T00:00'));
    const days = [
      blankDay('2027-01-19'),
      { ...blankDay(DATE), health: healthDay({ period }) },
      blankDay('2027-01-21'),
    ];
    const samples = samplesOf({ asleep: asleep.map(times => span(...times.map(there))) });
    return Object.values(sortIntoDays(samples, days, there('20T23:50'))).map(
      ({ sleep }) => sleep[0]?.value ?? null,
    );
  }

  it('from Tokyo, a night stays on the day on which it ended there', () => {
    expect(nightsAfterFlightFrom('+09:00', ['19T23:00', '20T07:00'])).toEqual([null, 8, null]);
  });

  it('from Hawaii, sleep that ended late stays on its day', () => {
    expect(nightsAfterFlightFrom('-10:00', ['20T15:00', '20T23:00'])).toEqual([null, 8, null]);
  });

  it('longer sleep on the way does not replace the night before', () => {
    expect(
      nightsAfterFlightFrom('+09:00', ['20T02:00', '20T07:00'], ['21T09:00', '21T18:00'])[1],
    ).toBe(5);
  });
});

describe('reading the health store again', () => {
  const night = hours => ({ sleep: [reading(hours, 'health')] });
  const snapshot = signals => ({ at: 0, days: { [DATE]: healthDay(signals) } });
  const sleepAfter = (stored, before, after) =>
    readingsOf(
      withHealthChanges({ ...blankDay(DATE), ...stored }, snapshot(before), snapshot(after)),
      'sleep',
    );

  it('follows a night that was corrected there', () => {
    expect(sleepAfter({ health: healthDay(night(8)) }, night(8), night(6))).toEqual([
      reading(6, 'health'),
    ]);
  });

  it('drops a night that was deleted there', () => {
    expect(sleepAfter({ health: healthDay(night(8)) }, night(8), {})).toEqual([]);
  });

  it('drops a deleted night that the first release stored', () => {
    expect(sleepAfter({ sleep: reading(8, 'health') }, night(8), {})).toEqual([]);
  });

  it('keeps a night that came from another phone’s store', () => {
    expect(sleepAfter({ health: healthDay(night(8)) }, {}, {})).toEqual([reading(8, 'health')]);
  });

  it('keeps another phone’s correction while its own store has not changed', () => {
    expect(sleepAfter({ health: healthDay(night(6)) }, night(8), night(8))).toEqual([
      reading(6, 'health'),
    ]);
  });

  it('keeps typed sleep ahead of the tracked night', () => {
    expect(sleepAfter({ sleep: reading(5, 'typed') }, {}, night(8))).toEqual([
      reading(5, 'typed'),
      reading(8, 'health'),
    ]);
  });
});
