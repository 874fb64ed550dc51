import {
  bellKgOf,
  choiceToTake,
  compareDoses,
  directionOf,
  easierTarget,
  entriesOf,
  explainNextTarget,
  fullPositionOf,
  INITIAL_COACH_STATE,
  isTooHeavyToStart,
  liftOf,
  nameInSentence,
  ownedLoads,
  positionOf,
  PROGRAMS,
  replay,
  repStepOf,
  spellScheme,
  usesBell,
  variantsOf,
  withChoice,
} from '@rung/domain';
import { dequal } from 'dequal/lite';
import { casesOf, walksThrough, walksThroughRoutines } from './lifters';

const walks = [...walksThrough(PROGRAMS, 2), ...walksThroughRoutines(40)];

const decided = ({ report }, decision) =>
  report.lifts.filter(lift => lift.outcome && (!decision || lift.outcome.decision === decision));

/** The next session's target in a lift's place, unless an offer or a break came between. */
function nextPrescribed({ steps }, index, { liftId, outcome }) {
  for (let later = index + 1; later < steps.length; later += 1) {
    if (steps[later - 1].taken.length > 0 || steps[later].afterBreak) return null;
    const { targets, session } = steps[later];
    const isVariant = planned =>
      outcome.change === 'easier_variant' &&
      planned.programLiftId === outcome.programLiftId &&
      variantsOf(liftId).includes(planned.liftId);
    const onLadder = targets.filter(planned => !planned.skipsLadder);
    // Routines can have one lift on several ladders, and a decision is about the one that was trained.
    const isSame = planned =>
      planned.liftId === liftId &&
      (!session.routine || dequal(planned.ranges, outcome.next.ranges));
    const target = onLadder.find(isSame) ?? onLadder.find(isVariant);
    if (target) return { ...target, inSessions: later - index };
    if (session.sets.some(set => set.liftId === liftId)) return null;
  }
  return null;
}

/** Finds decisions of one kind whose next prescription is wrong. */
function followUps(decision, isWrong) {
  return casesOf(walks, (step, walk, index) =>
    decided(step, decision)
      .map(lift => ({ lift, next: nextPrescribed(walk, index, lift) }))
      .filter(({ lift, next }) => next && isWrong(lift, next, step)),
  );
}

const targetsWhere = isWrong =>
  casesOf(walks, (step, walk) =>
    step.session.targets.filter(target => isWrong(target, step, walk)),
  );

it('simulated lifters meet every kind of change, so that the promises have something to bite on', () => {
  const changes = walks.flatMap(({ steps }) =>
    steps.flatMap(step => decided(step).map(lift => lift.outcome.change)),
  );

  expect(new Set(changes)).toEqual(
    new Set([
      'more_reps',
      'more_rounds',
      'less_rest',
      'none',
      'fewer_reps',
      'fewer_rounds',
      'no_variation',
      'lighter_load',
      'easier_variant',
    ]),
  );
});

describe('safe', () => {
  it('after a back-off, the next bell is no heavier', () => {
    expect(
      followUps(
        'back_off',
        ({ liftId, outcome }, next) =>
          bellKgOf(next.liftId, next.loadKg) > bellKgOf(liftId, outcome.prescribed.loadKg),
      ),
    ).toEqual([]);
  });

  it('after a back-off, the lift is easier if anything easier exists', () => {
    const isEasiest = (liftId, { rounds }) => !liftOf(liftId).easier && rounds === 1;

    expect(
      followUps(
        'back_off',
        ({ liftId, outcome: { prescribed } }, next) =>
          next.liftId === liftId &&
          !isEasiest(liftId, prescribed) &&
          compareDoses(fullPositionOf(next), prescribed) >= 0,
      ),
    ).toEqual([]);
  });

  it('after a hold, the lift is no harder', () => {
    expect(
      followUps(
        'hold',
        ({ liftId, outcome }, next) =>
          next.liftId === liftId && compareDoses(fullPositionOf(next), outcome.prescribed) > 0,
      ),
    ).toEqual([]);
  });

  it('after a load proves too heavy, the lift’s next session is lighter on whichever ladder', () => {
    expect(
      casesOf(walks, (step, { steps }, index) =>
        decided(step).filter(({ liftId, outcome: { change, next: failed } }) => {
          const next = steps[index + 1]?.targets.find(target => target.liftId === liftId);
          const hasFailed = change === 'lighter_load' && step.taken.length === 0;
          return hasFailed && next && next.loadKg >= failed.loadKg;
        }),
      ),
    ).toEqual([]);
  });

  it('a routine’s lift is no harder after a hold or a back-off, whatever other routines came between', () => {
    const sharesLadder = ({ session }, { liftId, outcome }) =>
      session.targets.some(
        target => target.liftId === liftId && dequal(target.ranges, outcome.next.ranges),
      );

    expect(
      casesOf(walks, (step, { steps }, index) => {
        if (!step.session.routine) return [];
        const later = steps.slice(index + 1);
        const turn = later.findIndex(
          ({ session }) => session.routine.id === step.session.routine.id,
        );
        const between = later.slice(0, turn);
        if (turn < 0 || [step, ...between].some(({ taken }) => taken.length > 0)) return [];

        return decided(step).filter(lift => {
          const next = later[turn].targets.find(({ liftId }) => liftId === lift.liftId);
          const isHarder = next && compareDoses(fullPositionOf(next), lift.outcome.prescribed) > 0;
          return (
            lift.outcome.decision !== 'add' &&
            isHarder &&
            !between.some(other => sharesLadder(other, lift))
          );
        });
      }),
    ).toEqual([]);
  });

  it('“Easier today” is never heavier', () => {
    expect(
      targetsWhere((target, { before, day }) => {
        const easier = easierTarget(before, day, target);
        return (
          easier && bellKgOf(easier.liftId, easier.loadKg) > bellKgOf(target.liftId, target.loadKg)
        );
      }),
    ).toEqual([]);
  });

  it('only owned bells are prescribed', () => {
    expect(
      targetsWhere(
        ({ liftId, loadKg }, _step, { profile }) =>
          usesBell(liftId) && !ownedLoads(liftId, profile).includes(loadKg),
      ),
    ).toEqual([]);
  });

  it('no lift starts with a bell too heavy to start with, unless that bell was lifted in its pattern', () => {
    const wasLifted = ({ records }, { liftId, loadKg }) =>
      entriesOf(records).some(
        ([id, { heldAt }]) =>
          liftOf(id).pattern === liftOf(liftId).pattern &&
          Object.keys(heldAt).some(kg => kg >= bellKgOf(liftId, loadKg)),
      );

    expect(
      targetsWhere(
        (target, { before }, { profile }) =>
          !before.records[target.liftId] &&
          isTooHeavyToStart(target.liftId, target.loadKg, profile) &&
          !wasLifted(before, target),
      ),
    ).toEqual([]);
  });

  it('an add raises at most one of reps, rounds and rest, by one step past what was done', () => {
    expect(
      followUps('add', ({ liftId, outcome: { prescribed }, performance }, next) => {
        if (next.liftId !== liftId) return false;
        const { reps, rounds, restS, loadKg } = fullPositionOf(next);
        const steps =
          (reps - prescribed.reps) / repStepOf(liftId) +
          (rounds - prescribed.rounds) +
          (prescribed.restS - restS) / 15;
        return steps > 1 || loadKg > Math.max(prescribed.loadKg, performance.loadKg);
      }),
    ).toEqual([]);
  });

  it('a barbell is never lighter than the bar or heavier than 100 kg', () => {
    expect(
      targetsWhere(
        ({ liftId, loadKg }) =>
          liftOf(liftId).loadClass === 'barbell' && (loadKg < 20 || loadKg > 100),
      ),
    ).toEqual([]);
  });

  it('no target has no reps or no rounds', () => {
    expect(targetsWhere(({ reps, rounds }) => reps < 1 || rounds < 1)).toEqual([]);
  });

  it('no rest is under 30 s', () => {
    expect(targetsWhere(({ restS }) => restS < 30)).toEqual([]);
  });
});

describe('true', () => {
  const saysOfNextSession = isWrong =>
    followUps(
      null,
      (lift, next, { after, report }) =>
        next.inSessions === 1 && isWrong(explainNextTarget(after, lift, report), lift, next),
    );

  it('the reason gives the rounds and reps that the next session prescribes', () => {
    expect(
      saysOfNextSession((reason, { outcome }, next) =>
        reason.includes('Top of the ladder')
          ? compareDoses(fullPositionOf(next), outcome.prescribed) !== 0
          : !new RegExp(`\\b${spellScheme(next.liftId, next)}\\b`).test(reason),
      ),
    ).toEqual([]);
  });

  it('the reason names a variant that takes the lift’s place', () => {
    expect(
      saysOfNextSession(
        (reason, lift, next) =>
          next.liftId !== lift.liftId &&
          !reason.includes(nameInSentence({ ownLifts: {} }, next.liftId)),
      ),
    ).toEqual([]);
  });

  it('the reason names any change of load', () => {
    expect(
      saysOfNextSession(
        (reason, { outcome }, { loadKg }) =>
          loadKg > 0 &&
          loadKg !== outcome.prescribed.loadKg &&
          !/ with (2 × )?[\d.]+ (kg|lb)/.test(reason),
      ),
    ).toEqual([]);
  });

  it('“moving up” is said exactly when the target rose', () => {
    expect(
      followUps(
        null,
        ({ liftId, outcome }, next) =>
          next.liftId === liftId &&
          (directionOf(outcome) === 'moved_up') !==
            compareDoses(fullPositionOf(next), outcome.prescribed) > 0,
      ),
    ).toEqual([]);
  });

  it('an offer, once taken, gives what it said', () => {
    expect(
      casesOf(walks, ({ after, taken }) =>
        taken.filter(offer => {
          const position = positionOf(withChoice(after, choiceToTake(offer)), offer.to.liftId);
          return !position || compareDoses(position, offer.to) !== 0;
        }),
      ),
    ).toEqual([]);
  });

  it('a replay of the history, given in any order, ends where the lifter did', () => {
    for (const { simulation } of walks.filter((_walk, index) => index % 5 === 0)) {
      expect(replay(INITIAL_COACH_STATE, simulation.entries.toReversed()).coach).toEqual(
        simulation.coach(),
      );
    }
  });
});
