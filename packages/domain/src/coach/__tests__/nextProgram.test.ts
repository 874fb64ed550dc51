import {
  aChoice,
  aProfile,
  aSessionOf,
  aTarget,
  enrolled,
  nextTarget,
  startProgram,
  stateAfter,
} from '@test/support/builders';
import { getProgram } from '../../catalogue/programs.ts';
import { applyCheckpoint, replayMonth } from '../checkpoint.ts';
import { adviseNextProgram } from '../nextProgram.ts';
import { choiceToTake, openOffers } from '../openOffers.ts';
import { nextDay } from '../queue.ts';
import { swapChoice, swapOptions } from '../swaps.ts';

describe('after a retest that is no better than the first day', () => {
  function adviceAt(effort) {
    const same = { loadKg: 12, amounts: [10, 10, 10], restS: 30, effort };
    const retest = [{ before: same, after: same }];
    return adviseNextProgram(aProfile(), getProgram('twenty-minutes-3'), retest).program.id;
  }

  it('the advice is the same program again', () => {
    expect(adviceAt(8)).toBe('twenty-minutes-3');
  });

  it('the advice is a new goal if the lifts stood still and were easy', () => {
    expect(adviceAt(5)).toBe('finding-the-snap-3');
  });
});

describe('a swap', () => {
  const choose = (coach, details) => stateAfter(coach, aChoice(details.kind, details));

  function withHarderLiftThan(liftId, start) {
    const top = aTarget({ ...nextTarget(start, liftId), reps: 8, rounds: 4, variation: 'slow' });
    const coach = stateAfter(start, aSessionOf(top), aSessionOf(top));
    return choose(coach, choiceToTake(openOffers(coach, [liftId])[0]));
  }

  function withOwnSwap(fromId, toId) {
    const coach = enrolled({ bellsKg: [12] });
    const options = swapOptions(coach, nextDay(coach), nextTarget(coach, fromId));
    return choose(coach, swapChoice(options.find(({ liftId }) => liftId === toId)));
  }

  describe('that came from an offer', () => {
    const swapped = () => withHarderLiftThan('goblet-squat', enrolled({ bellsKg: [12] }));

    it('ends when another program starts', () => {
      expect(startProgram(swapped(), 'more-breath-3').swaps).toEqual({});
    });

    it('ends when that is in a later stored month', () => {
      const coach = swapped();
      const start = aChoice('start_program', { programId: 'more-breath-3', continuesAtWeek: null });

      expect(applyCheckpoint(coach, replayMonth(coach, [start]).checkpoint).swaps).toEqual({});
    });

    it('stands when the same program starts again', () => {
      expect(startProgram(swapped(), 'first-bell-4').swaps).toEqual({
        'goblet-squat': 'rack-squat',
      });
    });
  });

  describe('that the user made', () => {
    it('holds in another program', () => {
      const coach = withOwnSwap('goblet-squat', 'rack-squat');

      expect(startProgram(coach, 'more-breath-3').swaps).toEqual({ 'goblet-squat': 'rack-squat' });
    });

    it('comes back when an offer that built on it ends', () => {
      const own = withOwnSwap('two-hand-press', 'incline-push-up');
      const coach = withHarderLiftThan('incline-push-up', own);

      expect(startProgram(coach, 'more-breath-3').swaps).toEqual({
        'two-hand-press': 'incline-push-up',
      });
    });
  });
});
