import { aCoachState, aSessionOf, aTarget, stateAfter } from '@test/support/builders';
import { formatScheme } from '../../coach/schemeWording.ts';
import { canDoInFormat, startingPlan, suggestedPlan, targetOfPlan } from '../offPlan.ts';

const experienced = aCoachState({ level: 'intermediate', bellsKg: [16, 24] });

describe('a format off the plan', () => {
  it.each([
    ['on_the_minute', 'two-hand-swing 10 × 10'],
    ['rep_ladder', 'press 3 × 1-2-3'],
    ['intervals', 'two-hand-swing 8 × 10'],
    ['max_reps', 'two-hand-swing Most in 3 min'],
    ['complex', 'footbridge 5 × 2-1-3'],
  ])('comes filled in: %s is %s', (kind, written) => {
    const target = targetOfPlan(suggestedPlan(experienced, kind));

    expect(`${target.liftId} ${formatScheme(target.liftId, target)}`).toBe(written);
  });

  it('does not put a beginner on the clock with a lift that they were never taught', () => {
    expect(suggestedPlan(aCoachState(), 'on_the_minute').liftId).toBe('deadlift');
  });

  it('does not suggest that a beginner presses their only bell of 24 kg', () => {
    expect(suggestedPlan(aCoachState({ bellsKg: [24] }), 'rep_ladder').loadKg).toBe(0);
  });

  it('tests the snatch of someone who trains it', () => {
    const coach = stateAfter(experienced, aSessionOf(aTarget({ liftId: 'snatch', loadKg: 16 })));

    expect(suggestedPlan(coach, 'max_reps')).toMatchObject({ liftId: 'snatch', loadKg: 16 });
  });

  it('keeps to ten minutes with a one-sided lift', () => {
    expect(suggestedPlan(experienced, 'on_the_minute', 'one-arm-swing').rounds).toBe(5);
  });

  it('moves no ladder', () => {
    const target = targetOfPlan(suggestedPlan(experienced, 'on_the_minute'));

    expect(stateAfter(experienced, aSessionOf(target)).lifts).toEqual({});
  });

  it('forgets a set-up whose bell has been given away', () => {
    const last = { ...suggestedPlan(experienced, 'on_the_minute'), loadKg: 32 };

    expect(startingPlan(experienced, 'on_the_minute', last).loadKg).toBe(24);
  });

  it.each(['get-up', 'barbell-press', 'plank', 'double-press'])(
    'offers no race with the %s to someone who has single bells',
    liftId => {
      expect(canDoInFormat(experienced, liftId, 'max_reps')).toBe(false);
    },
  );
});
