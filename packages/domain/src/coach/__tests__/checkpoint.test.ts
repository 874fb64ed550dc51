import {
  applyCheckpoint,
  isCheckpointCurrent,
  joinCheckpoints,
  replay,
  replayMonth,
} from '@rung/domain';
import { aChoice, aCoachState, aSessionOf, aTarget, MONDAY } from '@test/support/builders';

const { loadKg, reps, rounds, restS, ranges } = aTarget();
const swap = aChoice('change_lift', {
  liftId: 'reverse-lunge',
  inPlaceOf: 'goblet-squat',
  position: { loadKg, reps, rounds, restS, ranges },
  at: MONDAY,
});
const undo = aChoice('undo_lift_change', { liftId: 'reverse-lunge', at: MONDAY + 1 });
const snatches = aSessionOf(aTarget({ liftId: 'snatch' }), {}, { at: MONDAY + 2 });
const start = aCoachState();
const swapped = replay(start, [swap]).coach;

it('stays current when a lift that it did not touch is no longer swapped', () => {
  const { checkpoint } = replayMonth(swapped, [snatches]);

  expect(isCheckpointCurrent(checkpoint, { ...swapped, swaps: {} })).toBe(true);
});

it('keeps the swap of a lift that it did not touch', () => {
  const { checkpoint } = replayMonth(swapped, [snatches]);

  expect(applyCheckpoint(swapped, checkpoint).swaps).toEqual({ 'goblet-squat': 'reverse-lunge' });
});

it('undoes a swap from an earlier month', () => {
  const { checkpoint } = replayMonth(swapped, [undo]);

  expect(applyCheckpoint(swapped, checkpoint).swaps).toEqual({});
});

it('takes the coach through two months at once when they are joined', () => {
  const joined = joinCheckpoints(
    replayMonth(start, [swap]).checkpoint,
    replayMonth(swapped, [undo, snatches]).checkpoint,
  );

  expect(applyCheckpoint(start, joined)).toEqual(replay(start, [swap, undo, snatches]).coach);
});
