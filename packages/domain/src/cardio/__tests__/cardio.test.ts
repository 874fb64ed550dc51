import {
  conditioningLoadOf,
  loadOfCardio,
  maxHeartRateAtAge,
  paceOf,
  pauseRecording,
  recordHeartRate,
  recordingTotals,
  resumeRecording,
  startRecording,
  weeklyConditioningTarget,
  zoneOf,
  zoneStarts,
} from '@rung/domain';
import { aCardioLog, aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { sum } from '../../numbers.ts';
import { roadUnitOf } from '../../profile.ts';
import { zoneSecondsOf } from '../zones.ts';

describe('zones', () => {
  it('begin at 90, 108, 126, 144 and 162 at age 40', () => {
    expect(zoneStarts(maxHeartRateAtAge(40))).toEqual([90, 108, 126, 144, 162]);
  });

  it('assume a maximum of 190 when none is known', () => {
    expect(zoneStarts(null)).toEqual([95, 114, 133, 152, 171]);
  });

  it.each([
    [89, 0],
    [90, 1],
    [161, 4],
    [162, 5],
    [200, 5],
  ])('put %d bpm of 180 in zone %d', (bpm, zone) => {
    expect(zoneOf(bpm, 180)).toBe(zone);
  });
});

describe('time in zones', () => {
  const run = { durationS: 5400, zoneS: [0, 900, 3600, 0, 0] };

  it('shrinks to a third when 90 minutes are cut to 30', () => {
    expect(zoneSecondsOf(run, 1800)).toEqual([0, 300, 1200, 0, 0]);
  });

  it('stays as it was measured when the log is made longer', () => {
    expect(zoneSecondsOf(run, 7200)).toEqual([0, 900, 3600, 0, 0]);
  });

  it('is read as no more than the log’s own time', () => {
    expect(zoneSecondsOf({ ...run, durationS: 900 })).toEqual([0, 180, 720, 0, 0]);
  });
});

describe('conditioning load', () => {
  it('is 80 for 10 minutes in zone 2 and 20 in zone 3', () => {
    expect(loadOfCardio(aCardioLog({ zoneS: [0, 600, 1200, 0, 0], effort: 10 }))).toBe(80);
  });

  it.each([
    [5, 90],
    [null, 60],
  ])('for 30 minutes at effort %s is %d', (effort, load) => {
    expect(loadOfCardio(aCardioLog({ effort }))).toBe(load);
  });

  it('is 180 for an hour at effort 6 whose strap died after 31 minutes in zone 3', () => {
    expect(
      loadOfCardio(aCardioLog({ durationS: 3600, zoneS: [0, 0, 1860, 0, 0], effort: 6 })),
    ).toBe(180);
  });

  it('counts ten minutes in zone 5 as such, however long the rest was', () => {
    expect(loadOfCardio(aCardioLog({ durationS: 3600, zoneS: [0, 0, 0, 0, 600], effort: 2 }))).toBe(
      100,
    );
  });

  it('counts 30 minutes of a 30-minute log that was stored with 90 in zones', () => {
    expect(loadOfCardio(aCardioLog({ durationS: 1800, zoneS: [0, 0, 5400, 0, 0] }))).toBe(90);
  });

  it('is 24 for 8 sets of swings at effort 7', () => {
    expect(conditioningLoadOf(aSessionOf(aTarget({ liftId: 'two-hand-swing', rounds: 8 })))).toBe(
      24,
    );
  });

  it('counts each pass through a complex once', () => {
    expect(conditioningLoadOf(aSessionOf(aTarget({ liftId: 'ridge-line', rounds: 4 })))).toBe(24);
  });

  it('leaves out slow lifts', () => {
    expect(conditioningLoadOf(aSessionOf(aTarget()))).toBe(0);
  });
});

describe('the weekly conditioning target', () => {
  it('is 5% over the mean of the last four weeks', () => {
    expect(weeklyConditioningTarget([180, 200, 220, 200], 46)).toBe(210);
  });

  it('takes no account of the weeks before those', () => {
    expect(weeklyConditioningTarget([900, 180, 200, 220, 200], 46)).toBe(210);
  });

  it('does not grow after a tired week', () => {
    expect(weeklyConditioningTarget([180, 200, 220, 200], 45)).toBe(200);
  });

  it('is 60 for someone new', () => {
    expect(weeklyConditioningTarget([], null)).toBe(60);
  });
});

describe('runs and rides are measured', () => {
  it.each([
    ['km', 'kg'],
    ['mi', 'lb'],
  ])('in %s for someone who lifts in %s and has not chosen', (road, unit) => {
    expect(roadUnitOf(aProfile({ unit }))).toBe(road);
  });

  it('in km for someone who chose that and lifts in pounds', () => {
    expect(roadUnitOf(aProfile({ unit: 'lb', distanceUnit: 'km' }))).toBe('km');
  });
});

describe('pace', () => {
  it.each([
    ['run', 'km', 5000, 1500, { seconds: 300, per: 'km' }],
    ['run', 'mi', 5000, 1500, { seconds: 483, per: 'mi' }],
    ['row', 'km', 2000, 480, { seconds: 120, per: '500 m' }],
    ['ski', 'mi', 1000, 250, { seconds: 125, per: '500 m' }],
    ['swim', 'km', 1000, 1200, { seconds: 120, per: '100 m' }],
    ['bike', 'km', 15_000, 1800, { value: 30, unit: 'km/h' }],
  ])('of a %s for someone who runs in %s', (modality, unit, distanceM, durationS, pace) => {
    expect(paceOf({ modality, distanceM, durationS }, unit)).toMatchObject(pace);
  });

  it('is absent without a distance', () => {
    expect(paceOf(aCardioLog(), 'km')).toBeNull();
  });
});

describe('a live recording', () => {
  function withReadings(bpmBySecond, start = startRecording(0)) {
    let recording = start;
    for (const [second, bpm] of Object.entries(bpmBySecond)) {
      recording = recordHeartRate(recording, bpm, Number(second) * 1000, 180);
    }
    return recording;
  }

  it('leaves paused time off the clock', () => {
    const resumed = resumeRecording(pauseRecording(startRecording(0), 60_000), 300_000);

    expect(recordingTotals(resumed, 330_000).durationS).toBe(90);
  });

  it('gives each reading’s time to its zone', () => {
    const recording = withReadings({ 0: 110, 2: 130, 5: 170 });

    expect(recordingTotals(recording, 6000).zoneS).toEqual([0, 2, 3, 0, 1]);
  });

  it('gives no zone to time more than 5 s after the last reading', () => {
    const recording = withReadings({ 0: 130, 60: 130 });

    expect(recordingTotals(recording, 120_000).zoneS).toEqual([0, 0, 10, 0, 0]);
  });

  it('gives no zone to time under half the maximum', () => {
    expect(recordingTotals(withReadings({ 0: 80 }), 4000).zoneS).toEqual([0, 0, 0, 0, 0]);
  });

  it('does not round its zones up past the clock', () => {
    const { durationS, zoneS } = recordingTotals(withReadings({ 0: 110, 1.5: 130 }), 3000);

    expect(sum(zoneS)).toBeLessThanOrEqual(durationS);
  });

  it('ignores readings while paused', () => {
    const paused = pauseRecording(startRecording(0), 1000);

    expect(recordingTotals(withReadings({ 2: 150 }, paused), 5000).averageHeartRate).toBeNull();
  });

  it('weighs the average by how long each reading held', () => {
    const recording = withReadings({ 0: 100, 3: 140 });

    expect(recordingTotals(recording, 4000).averageHeartRate).toBe(110);
  });

  it('stops at ten hours when it was left running', () => {
    expect(recordingTotals(startRecording(0), 86_400_000).durationS).toBe(36_000);
  });
});
