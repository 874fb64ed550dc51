import { phaseAt } from '../../formats/timeline.ts';
import { cardioTimeline, zoneToAimFor } from '../intervals.ts';
import { pauseRecording, resumeRecording, startRecording } from '../recording.ts';
import { zoneRange } from '../zones.ts';

const intervals = { workS: 60, restS: 30, sets: 2, warmUpMinutes: 5, zone: 4 };

function phaseOf(recording, seconds) {
  const { timeline, pausedAt } = cardioTimeline(intervals, recording);
  return phaseAt(timeline, pausedAt ?? seconds * 1000);
}

describe('cardio intervals', () => {
  it.each([
    ['warm-up', 2, 299],
    ['work', 4, 300],
    ['rest', 2, 360],
    ['cool-down', 2, 450],
  ])('aim the %s at zone %d', (_, zone, seconds) => {
    expect(zoneToAimFor(intervals, phaseOf(startRecording(0), seconds))).toBe(zone);
  });

  const paused = pauseRecording(startRecording(0), 320_000);

  it('stand still during a pause', () => {
    expect(phaseOf(paused, 1000)).toMatchObject({ kind: 'work', set: 1 });
  });

  it('go on after a pause with the seconds that were left', () => {
    expect(phaseOf(resumeRecording(paused, 1_000_000), 1000).endsAt).toBe(1_040_000);
  });
});

it.each([
  [4, { min: 160, max: 179 }],
  [5, { min: 180, max: 200 }],
])('gives zone %d in beats a minute', (zone, range) => {
  expect(zoneRange(zone, 200)).toEqual(range);
});
