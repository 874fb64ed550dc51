import { blankDay, readinessBand, readinessOf, withHealthSamples } from '@rung/domain';
import {
  aCardioLog,
  aCoachState,
  aSession,
  aSessionOf,
  aTarget,
  stateAfter,
} from '@test/support/builders';

const reading = (value, source = 'watch') => ({ value, source });
const day = (signals, date = '2027-01-20') => ({ ...blankDay(date), ...signals });
const at = (dayOfMonth, hour) => new Date(2027, 0, dayOfMonth, hour).getTime();

describe('the score', () => {
  it('is 58 for HRV 66 against 60, resting heart rate 57 against 60 and 8 h of sleep', () => {
    const today = day({ hrv: reading(66), restingHeartRate: reading(57), sleep: reading(8) });
    const yesterday = day({ hrv: reading(60), restingHeartRate: reading(60) }, '2027-01-19');

    expect(readinessOf(today, [yesterday], null)).toMatchObject({
      score: 58,
      hrv: { points: 2 },
      restingHeartRate: { points: 1 },
      sleep: { points: 5 },
    });
  });

  it('is absent with no signal and no rated session', () => {
    expect(readinessOf(day({}), [], null).score).toBeNull();
  });

  it('is absent when the only reading has nothing to be compared with', () => {
    expect(readinessOf(day({ hrv: reading(66) }), [], null).score).toBeNull();
  });

  it.each([
    [7, 50],
    [8.9, 50],
    [9, 40],
  ])('after a session at effort %d, with no health data, is %d', (effort, score) => {
    expect(readinessOf(day({}), [], effort).score).toBe(score);
  });

  it.each([
    [9, null, 60],
    [12, null, 60],
    [5, 9, 30],
    [7.1, null, 51],
  ])('for %d h of sleep and a last effort of %s is %d', (hours, effort, score) => {
    expect(readinessOf(day({ sleep: reading(hours) }), [], effort).score).toBe(score);
  });

  it('gains at most 20 points from variability', () => {
    const yesterday = day({ hrv: reading(40) }, '2027-01-19');

    expect(readinessOf(day({ hrv: reading(200) }), [yesterday], null).score).toBe(70);
  });

  it.each([
    [34, 'run_down'],
    [35, 'low'],
    [39, 'low'],
    [40, 'tired'],
    [45, 'tired'],
    [46, 'normal'],
    [54, 'normal'],
    [55, 'fresh'],
  ])('of %d is %s', (score, band) => {
    expect(readinessBand(score)).toBe(band);
  });
});

describe('a baseline', () => {
  const today = day({ hrv: reading(66) });

  it('is the mean of the 14 days before today', () => {
    const earlier = [
      day({ hrv: reading(10) }, '2027-01-05'),
      day({ hrv: reading(50) }, '2027-01-06'),
      day({ hrv: reading(70) }, '2027-01-19'),
      today,
    ];

    expect(readinessOf(today, earlier, null).hrv.baseline).toBe(60);
  });

  it('leaves out readings from another source', () => {
    expect(
      readinessOf(today, [day({ hrv: reading(30, 'ring') }, '2027-01-19')], 7).hrv,
    ).toMatchObject({ baseline: null, points: 0 });
  });
});

describe('the last effort', () => {
  it('is the mean over each rated set and cardio log', () => {
    const session = aSessionOf(aTarget(), { effort: 6 }, { cardio: [aCardioLog({ effort: 9 })] });

    expect(stateAfter(aCoachState(), session).lastRated.effort).toBe(7);
  });

  it('is 9 for an unrated 10 minutes in zone 4 and 10 in zone 5', () => {
    const session = aSession({
      cardio: [aCardioLog({ durationS: 1200, zoneS: [0, 0, 0, 600, 600] })],
    });

    expect(stateAfter(aCoachState(), session).lastRated.effort).toBe(9);
  });

  it('comes from the latest session that has ratings', () => {
    const coach = stateAfter(
      aCoachState(),
      aSessionOf(aTarget(), { effort: 9 }),
      aSession({ cardio: [aCardioLog()] }),
    );

    expect(coach.lastRated).toMatchObject({ effort: 9, reps: 10, volumeKg: 120 });
  });
});

describe('health data', () => {
  const imported = (samples, stored = {}) =>
    withHealthSamples(day(stored), { asleep: [], hrv: [], restingHeartRate: [], ...samples });

  it('counts overlapping records of sleep once', () => {
    const asleep = [
      { start: at(20, 1), end: at(20, 7) },
      { start: at(19, 23), end: at(20, 5) },
      { start: at(20, 2), end: at(20, 3) },
    ];

    expect(imported({ asleep }).sleep.value).toBe(8);
  });

  it.each([
    ['the night before last', { start: at(18, 23), end: at(19, 7) }],
    ['yesterday’s nap', { start: at(19, 14), end: at(19, 15) }],
  ])('leaves out %s', (_, interval) => {
    expect(imported({ asleep: [interval] }).sleep).toBeNull();
  });

  it('does not overwrite sleep that the user typed', () => {
    const asleep = [{ start: at(19, 23), end: at(20, 7) }];

    expect(imported({ asleep }, { sleep: reading(5, 'typed') }).sleep.value).toBe(5);
  });

  it('keeps a stored reading when the store gives none', () => {
    expect(imported({}, { hrv: reading(60) }).hrv).toEqual(reading(60));
  });

  it('takes the mean of the day’s readings', () => {
    const hrv = [
      { at: at(20, 6), ...reading(70) },
      { at: at(20, 2), ...reading(50) },
    ];

    expect(imported({ hrv }).hrv).toEqual(reading(60));
  });

  it('takes only the source that measured last', () => {
    const hrv = [
      { at: at(20, 6), ...reading(70, 'watch') },
      { at: at(20, 4), ...reading(20, 'ring') },
    ];

    expect(imported({ hrv }).hrv).toEqual(reading(70, 'watch'));
  });

  it('leaves out yesterday’s readings', () => {
    expect(imported({ hrv: [{ at: at(19, 22), ...reading(99) }] }).hrv).toBeNull();
  });
});
