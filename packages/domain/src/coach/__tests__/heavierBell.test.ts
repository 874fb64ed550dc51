import { choiceToTake } from '@rung/domain';
import {
  aChoice,
  aCoachState,
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  nextTarget,
  stateAfter,
} from '@test/support/builders';
import { countTo } from '../../lists.ts';
import { openOffers } from '../openOffers.ts';

const plan = { programId: 'first-bell-3', dayIndex: 0, enrollmentId: null };
const atTop = (target, how) =>
  aSessionOf(aTarget({ reps: 8, rounds: 4, ...target }), how, { plan });

function offersFrom(start, ...sessions) {
  return openOffers(stateAfter(start, ...sessions), [sessions[0].targets[0].liftId]);
}

function earnedWith(profile, target) {
  return offersFrom(aCoachState(profile), atTop(target), atTop(target));
}

describe('earning it', () => {
  it('takes two sessions in a row at the top, at effort 7', () => {
    expect(offersFrom(aCoachState(), atTop(), atTop())).toMatchObject([
      { kind: 'heavier_bell', to: { loadKg: 16 } },
    ]);
  });

  it('takes more than one such session', () => {
    expect(offersFrom(aCoachState(), atTop())).toEqual([]);
  });

  it('never happens at effort 8', () => {
    expect(offersFrom(aCoachState(), atTop({}, { effort: 8 }), atTop({}, { effort: 8 }))).toEqual(
      [],
    );
  });

  it('starts over after a full session that does not qualify', () => {
    expect(offersFrom(aCoachState(), atTop(), atTop({}, { effort: 8 }), atTop())).toEqual([]);
  });

  it('starts over at another load', () => {
    expect(
      offersFrom(
        aCoachState({ bellsKg: [8, 12, 16] }),
        atTop({ loadKg: 8 }),
        atTop({ loadKg: 12 }),
      ),
    ).toEqual([]);
  });

  it('is not set back by a lighter week', () => {
    const lighter = { rounds: 3, reducedFrom: { reps: 8, rounds: 4 } };

    expect(offersFrom(aCoachState(), atTop(), atTop(lighter), atTop())).toHaveLength(1);
  });

  it('starts over after a back-off, even in a lighter week', () => {
    const lighter = { rounds: 3, reducedFrom: { reps: 8, rounds: 4 } };

    expect(offersFrom(aCoachState(), atTop(), atTop(lighter, { effort: 10 }), atTop())).toEqual([]);
  });

  it('does not count a round done with a lighter bell', () => {
    const lastRoundLighter = atTop({}, { loadKg: [12, 12, 12, 8] });

    expect(offersFrom(aCoachState(), lastRoundLighter, atTop())).toEqual([]);
  });

  it('counts top reps for top rounds even when less was prescribed', () => {
    const eager = () => atTop({ reps: 5, rounds: 2 }, { reps: [8, 8, 8, 8] });

    expect(offersFrom(aCoachState(), eager(), eager())).toHaveLength(1);
  });

  it('takes ten sessions, light days among them, for someone who follows the plan', () => {
    const streaks = [];
    let coach = enrolled();
    while (streaks.length < 10) {
      coach = stateAfter(coach, nextSession(coach));
      streaks.push(coach.lifts['goblet-squat'].streak);
    }

    expect(streaks).toEqual([0, 0, 0, 0, 0, 0, 0, 1, 1, 2]);
  });

  it('does not apply to a bodyweight lift', () => {
    expect(earnedWith({}, { liftId: 'push-up', loadKg: 0 })).toEqual([]);
  });
});

const moveTo16 = () => aChoice('move_bell', { liftId: 'goblet-squat', loadKg: 16 });
const undo = () => aChoice('undo_lift_change', { liftId: 'goblet-squat' });
const with16 = () => aSessionOf(aTarget({ loadKg: 16, reps: 3 }));
const squatKgAfter = (...entries) =>
  nextTarget(stateAfter(enrolled(), ...entries), 'goblet-squat').loadKg;

describe('a move to it', () => {
  it('can be undone', () => {
    expect(squatKgAfter(atTop(), atTop(), moveTo16(), undo())).toBe(12);
  });

  it('is offered again once undone', () => {
    expect(openOffers(stateAfter(enrolled(), atTop(), atTop(), moveTo16(), undo()))).toHaveLength(
      1,
    );
  });

  it('cannot be undone once the lift has been trained', () => {
    expect(squatKgAfter(atTop(), atTop(), moveTo16(), with16(), undo())).toBe(16);
  });

  it('is taken back when a session that earned it turns out to have failed', () => {
    expect(squatKgAfter(atTop(), atTop({}, { effort: 10 }), moveTo16())).toBe(12);
  });

  it('is taken back when the sessions that earned it are gone', () => {
    expect(squatKgAfter(moveTo16())).toBe(12);
  });

  it('stands without them once the user has trained with the bell', () => {
    expect(squatKgAfter(moveTo16(), with16())).toBe(16);
  });
});

describe('the offer', () => {
  it('stays open through a session that only holds', () => {
    expect(offersFrom(aCoachState(), atTop(), atTop(), atTop({}, { effort: 9 }))[0].kind).toBe(
      'heavier_bell',
    );
  });

  it('closes when the lift backs off', () => {
    expect(offersFrom(aCoachState(), atTop(), atTop(), atTop({}, { effort: 10 }))).toEqual([]);
  });
  it('changes nothing until it is taken', () => {
    expect(nextTarget(stateAfter(enrolled(), atTop(), atTop()), 'goblet-squat').loadKg).toBe(12);
  });

  it('returns after each further qualifying session', () => {
    expect(offersFrom(aCoachState(), atTop(), atTop(), atTop())).toHaveLength(1);
  });

  it('still stands when the extra reps given meanwhile feel hard', () => {
    expect(
      offersFrom(aCoachState(), atTop(), atTop(), atTop({ reps: 12 }, { effort: 9 })),
    ).toHaveLength(1);
  });

  it('once taken, restarts the ladder with the new bell', () => {
    const coach = stateAfter(enrolled(), atTop(), atTop());
    const [offer] = earnedWith({});

    const moved = stateAfter(coach, {
      ...choiceToTake(offer),
      id: 'move',
      at: coach.lastEntryAt + 1,
    });

    expect(nextTarget(moved, 'goblet-squat')).toMatchObject({
      loadKg: 16,
      reps: 3,
      rounds: 2,
      restS: 90,
    });
  });

  it.each([
    [16, 20, 5],
    [12, 16, 3],
  ])('from %d to %d kg restarts at %d reps', (loadKg, heavierKg, reps) => {
    expect(earnedWith({ bellsKg: [loadKg, heavierKg] }, { loadKg })).toMatchObject([
      { to: { reps }, betweenKg: null },
    ]);
  });

  it.each([
    [8, 16, 12],
    [16, 24, 20],
  ])('from %d to %d kg names %d kg as a bell between', (loadKg, heavierKg, betweenKg) => {
    expect(earnedWith({ bellsKg: [loadKg, heavierKg] }, { loadKg })).toMatchObject([{ betweenKg }]);
  });

  it('asks for a bell 4 kg heavier when the user has none', () => {
    expect(earnedWith({ bellsKg: [12] })).toMatchObject([{ kind: 'add_bell', to: { loadKg: 16 } }]);
  });

  it('asks for 45 lb after 35 lb', () => {
    expect(earnedWith({ bellsKg: [15.88], unit: 'lb' }, { loadKg: 15.88 })).toMatchObject([
      { kind: 'add_bell', to: { loadKg: 20.41 } },
    ]);
  });

  it('moves a two-bell lift only to the next pair', () => {
    const offers = earnedWith(
      { bellsKg: [16, 16, 20, 24, 24] },
      { liftId: 'double-press', loadKg: 32 },
    );

    expect(offers).toMatchObject([{ to: { loadKg: 48 } }]);
  });

  it.each([
    ['barbell-front-squat', 'kg', 60, 65],
    ['barbell-press', 'kg', 40, 42.5],
    ['barbell-front-squat', 'lb', 61.23, 65.77],
    ['barbell-row', 'lb', 43.09, 45.36],
    ['barbell-press', 'lb', 40, 43.09],
    ['barbell-front-squat', 'lb', 40, 45.36],
  ])('takes the %s, counted in %s, from %d to %d kg', (liftId, unit, loadKg, heavierKg) => {
    expect(earnedWith({ unit }, { liftId, loadKg })).toMatchObject([{ to: { loadKg: heavierKg } }]);
  });

  it('never goes above 100 kg', () => {
    expect(earnedWith({}, { liftId: 'barbell-front-squat', loadKg: 97.5 })).toEqual([]);
  });
});

it('stops counting qualifying sessions once the bell is earned', () => {
  const sessions = countTo(5).map(() => aSessionOf(aTarget({ reps: 8, rounds: 4 })));

  expect(stateAfter(aCoachState(), ...sessions).lifts['goblet-squat'].streak).toBe(2);
});

it.each([
  ['35 lb after a 12 kg bell', 'lb', 12, 15.88],
  ['80 lb after a 32 kg bell', 'lb', 32, 36.29],
  ['14 kg after a 25 lb bell', 'kg', 11.34, 14],
  ['20 kg after a 35 lb bell', 'kg', 15.88, 20],
])('names a bell to add that shops sell: %s', (_, unit, loadKg, nextKg) => {
  expect(earnedWith({ unit, bellsKg: [loadKg] }, { loadKg })).toContainEqual(
    expect.objectContaining({ kind: 'add_bell', to: expect.objectContaining({ loadKg: nextKg }) }),
  );
});
