import { countReps, createRepCounter } from '@rung/domain';
import press from '@test/fixtures/traces/press.json';
import row from '@test/fixtures/traces/row.json';
import snatch from '@test/fixtures/traces/snatch.json';
import squat from '@test/fixtures/traces/squat.json';
import swing from '@test/fixtures/traces/swing.json';
import fc from 'fast-check';
import {
  jittered,
  mirrored,
  resampled,
  scaled,
  withHiddenJoints,
  withLostFrames,
  withSidesMixedUp,
} from './distortions';

describe.each([
  ['squat', 5, squat],
  ['press', 2, press],
  ['row', 2, row],
  ['swing', 15, swing],
  ['snatch', 3, snatch],
])('a recorded %s set of %d', (movement, reps, trace) => {
  it('is counted', () => {
    expect(countReps(movement, trace)).toHaveLength(reps);
  });

  it('is counted in a mirror', () => {
    expect(countReps(movement, mirrored(trace))).toHaveLength(reps);
  });

  it.each([
    ['at any size in the picture', scaled, fc.double({ min: 0.2, max: 1, noNaN: true })],
    ['at 10 to 60 frames a second', resampled, fc.integer({ min: 10, max: 60 })],
    ['with jitter', jittered, fc.uuid()],
    ['with hidden joints', withHiddenJoints, fc.uuid()],
    ['with lost frames', withLostFrames, fc.uuid()],
    ['with left and right mixed up', withSidesMixedUp, fc.uuid()],
  ])('is counted %s', (_, distort, settings) => {
    fc.assert(
      fc.property(settings, setting => {
        expect(countReps(movement, distort(trace, setting))).toHaveLength(reps);
      }),
      { seed: 1, numRuns: 10 },
    );
  });
});

describe('a live counter', () => {
  function counterAfter(frames) {
    const counter = createRepCounter('squat', squat);
    for (const frame of frames) counter.push(frame);
    return counter;
  }

  it.each([
    ['still rising', 1600, 0],
    ['just standing', 2200, 1],
  ])('with the lifter %s at %d ms has counted %d', (_, ms, reps) => {
    expect(counterAfter(squat.frames.filter(({ t }) => t <= ms)).reps()).toHaveLength(reps);
  });

  it('times a rep on the clock of its frames', () => {
    const [first] = counterAfter(
      squat.frames.map(frame => ({ ...frame, t: frame.t + 60_000 })),
    ).reps();

    expect(first).toMatchObject({ startMs: 60_333, finishMs: 62_083 });
  });

  it('ignores frames that come late', () => {
    expect(counterAfter([...squat.frames, ...squat.frames]).reps()).toHaveLength(5);
  });

  it('leaves a list that it has handed out as it was', () => {
    const counter = counterAfter([]);
    const before = counter.reps();

    for (const frame of squat.frames) counter.push(frame);

    expect(before).toEqual([]);
  });

  it.each([
    ['nobody', []],
    ['every joint in one place', Array(17).fill([0.5, 0.5, 1])],
    ['no numbers', Array(17).fill([NaN, NaN, 1])],
  ])('counts on after a frame with %s', (_, keypoints) => {
    expect(counterAfter([{ t: -100, keypoints }, ...squat.frames]).reps()).toHaveLength(5);
  });
});
