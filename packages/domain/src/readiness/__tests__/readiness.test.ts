import { blankDay, readinessBand, readinessOf } from '@rung/domain';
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
const tracked = signals => ({ health: { sleep: [], hrv: [], restingHeartRate: [], ...signals } });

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

describe('with several sources', () => {
  const onWatch = bpm => tracked({ restingHeartRate: [reading(bpm)] });
  const seated = bpm => ({ restingHeartRate: reading(bpm, 'monitor') });

  it('a new ring does not displace the watch that has a baseline', () => {
    const today = day(tracked({ hrv: [reading(30, 'ring'), reading(66)] }));
    const yesterday = day(tracked({ hrv: [reading(60)] }), '2027-01-19');

    expect(readinessOf(today, [yesterday], null).hrv).toMatchObject({ value: 66, baseline: 60 });
  });

  it('the ring is compared with the ring on a day without the watch', () => {
    const today = day(tracked({ hrv: [reading(33, 'ring')] }));
    const yesterday = day(tracked({ hrv: [reading(30, 'ring'), reading(60)] }), '2027-01-19');

    expect(readinessOf(today, [yesterday], null).hrv).toMatchObject({ value: 33, baseline: 30 });
  });

  it('a first seated pulse of 86 leaves the 45 that the watch’s 75 against 60 gives', () => {
    const today = day({ ...onWatch(75), ...seated(86) });

    expect(readinessOf(today, [day(onWatch(60), '2027-01-19')], 7).score).toBe(45);
  });

  it('a seated pulse counts once it has a baseline', () => {
    const today = day({ ...onWatch(75), ...seated(86) });
    const yesterday = day({ ...onWatch(60), ...seated(80) }, '2027-01-19');

    expect(readinessOf(today, [yesterday], null).restingHeartRate).toMatchObject({
      value: 86,
      baseline: 80,
    });
  });

  it('typed sleep stands over a tracked night', () => {
    const today = day({
      ...tracked({ sleep: [reading(8, 'health')] }),
      sleep: reading(5, 'typed'),
    });

    expect(readinessOf(today, [], null).sleep.value).toBe(5);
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
