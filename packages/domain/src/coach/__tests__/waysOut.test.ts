import {
  aSessionOf,
  aTarget,
  enrolled,
  nextTarget,
  nextTargets,
  skipTo,
  stateAfter,
} from '@test/support/builders';
import { countTo } from '../../lists.ts';
import { explainOffer } from '../explainOffer.ts';
import { choiceToTake, openOffers } from '../openOffers.ts';
import { withChoice } from '../replay.ts';

const TOP = { reps: 8, rounds: 4 };

/** The coach after this many sessions of one target, each done the same way. */
function after(count, target, how = {}, coach = enrolled({ bellsKg: [12] })) {
  return stateAfter(coach, ...countTo(count).map(() => aSessionOf(aTarget(target), how)));
}

const offersFor = (coach, liftId = 'goblet-squat') => openOffers(coach, [liftId]);
const kindsOf = offers => offers.map(({ kind }) => kind);
const take = (coach, offer) => withChoice(coach, choiceToTake(offer));

describe('a harder variant', () => {
  it('is offered beside the prompt to add a bell', () => {
    expect(kindsOf(offersFor(after(2, TOP)))).toEqual(['harder_variant', 'add_bell']);
  });

  it('is offered beside an earned bell that is over 5 kg heavier', () => {
    const coach = after(2, TOP, {}, enrolled({ bellsKg: [12, 20] }));

    expect(kindsOf(offersFor(coach))).toEqual(['harder_variant', 'heavier_bell']);
  });

  it('is not offered beside one that is 4 kg heavier', () => {
    const coach = after(2, TOP, {}, enrolled({ bellsKg: [12, 16] }));

    expect(kindsOf(offersFor(coach))).toEqual(['heavier_bell']);
  });

  it('starts the ladder again with the same bell', () => {
    const coach = after(2, TOP);

    expect(nextTarget(take(coach, offersFor(coach)[0]), 'goblet-squat')).toMatchObject({
      variation: 'pause',
      loadKg: 12,
      rounds: 2,
      reps: 5,
    });
  });

  it('is slow lowering once the pause is topped out', () => {
    expect(offersFor(after(2, { ...TOP, variation: 'pause' }))[0].to.variation).toBe('slow');
  });

  it('is a harder lift once slow lowering is topped out', () => {
    const coach = after(2, { ...TOP, variation: 'slow' });

    expect(nextTargets(take(coach, offersFor(coach)[0]))[0]).toMatchObject({
      liftId: 'rack-squat',
      loadKg: 12,
    });
  });

  it('is offered at the barbell’s limit of 100 kg', () => {
    const start = enrolled({ level: 'advanced', bellsKg: [24] }, 'plates-and-handles-3');
    const squat = { ...nextTarget(start, 'barbell-front-squat'), loadKg: 100, rounds: 4, reps: 5 };

    expect(kindsOf(offersFor(after(2, squat, {}, start), squat.liftId))).toEqual([
      'harder_variant',
    ]);
  });

  it('is a pair first, when two lighter bells weigh more than the one', () => {
    const start = enrolled({ level: 'advanced', bellsKg: [24, 24, 32] }, 'two-heavy-seasons-3');
    const squat = { ...nextTarget(start, 'rack-squat'), rounds: 5, reps: 6 };

    expect(offersFor(after(2, squat, {}, start), 'rack-squat')[0].to).toMatchObject({
      liftId: 'double-front-squat',
      loadKg: 48,
    });
  });

  it('is never a lift that the program has already, even just before the retest', () => {
    const press = { liftId: 'two-hand-press', ...TOP, variation: 'slow' };
    const coach = after(2, press, {}, skipTo(enrolled({ bellsKg: [12] }), 36));

    expect(kindsOf(offersFor(coach, 'two-hand-press'))).toEqual(['add_bell']);
  });

  it('of a side plank is to raise the top leg', () => {
    const start = skipTo(enrolled({ level: 'intermediate' }, 'steady-climb-3'), 1);
    const plank = { ...nextTarget(start, 'side-plank'), rounds: 3, reps: 40 };
    const coach = after(2, plank, {}, start);

    expect(explainOffer(offersFor(coach, 'side-plank')[0], coach).title).toBe(
      'Do it with the top leg raised',
    );
  });

  it('of the hardest push-up is a floor press with its usual first bell', () => {
    const start = skipTo(enrolled({ level: 'intermediate' }, 'spare-room-size-3'), 1);
    const pike = { ...nextTarget(start, 'pike-push-up'), rounds: 4, reps: 10, variation: 'slow' };

    expect(offersFor(after(2, pike, {}, start), 'pike-push-up')[0].to).toMatchObject({
      liftId: 'floor-press',
      loadKg: 16,
    });
  });

  it('is no slower tempo where the reps have 30 s', () => {
    const start = skipTo(enrolled({ level: 'intermediate' }, 'long-way-round-3'), 1);
    const squat = { ...nextTarget(start, 'goblet-squat'), rounds: 8, reps: 10 };

    expect(offersFor(after(2, squat, {}, start))[0].to.liftId).toBe('rack-squat');
  });

  it('keeps the rungs when press ladders move to a pair', () => {
    const start = enrolled({ level: 'intermediate', bellsKg: [16, 16] }, 'one-two-three-3');
    const ladders = { ...nextTarget(start, 'clean-and-press'), rounds: 5, reps: 3 };
    const coach = after(2, ladders, { reps: Array(30).fill(3) }, start);

    expect(offersFor(coach, 'clean-and-press')[0].to).toMatchObject({
      liftId: 'double-clean-and-press',
      ranges: { format: { kind: 'rep_ladder' } },
    });
  });

  it('that was trained before goes on from where it stood', () => {
    const start = after(1, { liftId: 'rack-squat', reps: 6 });

    expect(offersFor(after(2, { ...TOP, variation: 'slow' }, {}, start))[0].to.reps).toBe(7);
  });

  it('is dropped first when the lift fails badly', () => {
    const coach = after(1, { variation: 'pause' }, { reps: [1, 1], effort: 10 });

    expect(nextTarget(coach, 'goblet-squat')).not.toHaveProperty('variation');
  });
});

describe('a stalled lift', () => {
  const remedyAfter = (target, how, coach) => offersFor(after(3, target, how, coach))[0];

  it('has no offer after two sessions at one target', () => {
    expect(offersFor(after(2, {}, { effort: 9 }))).toEqual([]);
  });

  it('is offered the next step when its efforts are 8 and 9', () => {
    expect(remedyAfter({}, { effort: [8, 9] }).to).toMatchObject({ rounds: 2, reps: 6 });
  });

  it('is offered fewer reps over more rounds at effort 9', () => {
    expect(remedyAfter({ reps: 6 }, { effort: 9 }).to).toMatchObject({ rounds: 3, reps: 4 });
  });

  it('is offered more rest when that has been cut', () => {
    expect(remedyAfter({ ...TOP, restS: 45 }, { effort: 9 }).to.restS).toBe(75);
  });

  it('is offered nothing easier when it is easy already', () => {
    const bug = {
      ...nextTarget(skipTo(enrolled(), 1), 'dead-bug'),
      reps: 12,
      rounds: 3,
      restS: 30,
    };

    expect(kindsOf(offersFor(after(3, bug, { effort: 4 }), 'dead-bug'))).not.toContain('stalled');
  });

  it('is not offered an easier press when the hardest is easy', () => {
    const start = enrolled({ level: 'advanced', bellsKg: [16] }, 'two-heavy-seasons-3');
    const press = nextTarget(start, 'clean-and-press');
    const end = { ...press, rounds: 5, reps: 8, restS: 60, variation: 'slow' };

    expect(kindsOf(offersFor(after(4, end, {}, start), 'clean-and-press'))).toEqual(['add_bell']);
  });

  it('is offered a way out beside a bell that it earned before it stalled', () => {
    const earned = after(2, TOP, {}, enrolled({ bellsKg: [12, 20] }));
    const coach = after(3, { reps: 6, variation: 'pause' }, { effort: 9 }, earned);

    expect(kindsOf(offersFor(coach))).toEqual(['stalled', 'heavier_bell']);
  });

  it('is never offered a carry of 5 s', () => {
    const carry = { ...nextTarget(enrolled(), 'suitcase-carry'), reps: 10 };

    expect(offersFor(after(3, carry, { effort: 9 }), 'suitcase-carry')[0].to.reps).not.toBe(5);
  });

  it('is not offered its own easier variant as a change of lift', () => {
    const start = enrolled({ level: 'intermediate', bellsKg: [24] }, 'steady-climb-3');
    const swing = { ...nextTarget(start, 'two-hand-swing'), rounds: 5, reps: 10 };
    const coach = after(3, swing, { effort: [8, 9, 8, 9, 8] }, start);

    expect(offersFor(coach, 'two-hand-swing')[0].to.liftId).toBe('one-arm-swing');
  });

  it('is offered a lighter bell when no smaller set is left', () => {
    expect(remedyAfter({ reps: 1 }, { effort: 9 }, enrolled({ bellsKg: [8, 12] })).to.loadKg).toBe(
      8,
    );
  });
});

describe('a lift that is too easy', () => {
  const advanced = enrolled(
    { level: 'advanced', bellsKg: [16, 24, 24, 32] },
    'two-heavy-seasons-3',
  );
  const easyPress = coach =>
    offersFor(
      after(1, nextTarget(coach, 'clean-and-press'), { effort: 3 }, coach),
      'clean-and-press',
    )[0];

  it('is offered the next bell after one session', () => {
    expect(easyPress(advanced)).toMatchObject({ kind: 'too_easy', to: { loadKg: 24 } });
  });

  it('is offered the top reps when the next bell is too heavy to start with', () => {
    const coach = enrolled({ level: 'advanced', bellsKg: [16, 40] }, 'two-heavy-seasons-3');

    expect(easyPress(coach).to).toMatchObject({ loadKg: 16, reps: 6 });
  });

  it('starts a much heavier bell at half the reps', () => {
    expect(easyPress(advanced).to.reps).toBe(2);
  });

  it('is offered nothing more for finding those few reps easy', () => {
    expect(easyPress(take(advanced, easyPress(advanced)))).toBeUndefined();
  });

  it('is not offered again the bell that then proved too heavy', () => {
    const heavier = take(advanced, easyPress(advanced));
    const failed = after(
      1,
      nextTarget(heavier, 'clean-and-press'),
      { reps: 0, effort: 10 },
      heavier,
    );

    expect(easyPress(failed)).toBeUndefined();
  });

  it.each([
    [2, []],
    [3, ['too_easy']],
  ])('after %d sessions, with a get-up bell half as heavy again next, has %j', (count, kinds) => {
    const start = enrolled({ level: 'intermediate', bellsKg: [16, 24] }, 'swing-and-stand-3');
    const coach = after(count, nextTarget(start, 'get-up'), { effort: 4 }, start);

    expect(kindsOf(offersFor(coach, 'get-up'))).toEqual(kinds);
  });

  it.each([
    [20, 25],
    [40, 50],
  ])('on a barbell goes from %d to %d kg', (loadKg, heavierKg) => {
    const start = enrolled({ level: 'intermediate' }, 'bar-beside-bell-3');
    const squat = { ...nextTarget(start, 'barbell-front-squat'), loadKg };

    expect(offersFor(after(1, squat, { effort: 4 }, start), squat.liftId)[0].to.loadKg).toBe(
      heavierKg,
    );
  });

  it('waits three sessions for a beginner', () => {
    expect(offersFor(after(2, {}, { effort: 4 }))).toEqual([]);
  });
});

it('says that there is no hurry when a bell that has just failed is earned again', () => {
  const failed = after(1, { loadKg: 16, reps: 3 }, { effort: 10 }, enrolled());
  const coach = after(2, TOP, {}, failed);

  expect(explainOffer(offersFor(coach)[0], coach).reason).toContain(
    'Your last try with 16 kg was very hard, so there is no hurry.',
  );
});
