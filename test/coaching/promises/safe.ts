import {
  amountOf,
  bellKgOf,
  compareDoses,
  easierTarget,
  entriesOf,
  fullPositionOf,
  isTooHeavyToStart,
  liftedKgOf,
  liftOf,
  ownedLoads,
  repStepOf,
  swapOptions,
  usesBell,
} from '@rung/domain';
import { casesOf } from '../lifters';
import { decided, followUps } from './followUps';

const wasDoneIn = (steps, { liftId, loadKg }) =>
  steps.some(({ session }) =>
    session.sets.some(set => set.liftId === liftId && set.loadKg >= loadKg && amountOf(set) > 0),
  );

export function itIsSafe(walks) {
  const targetsWhere = isWrong =>
    casesOf(walks, (step, walk) =>
      step.session.targets.filter(target => isWrong(target, step, walk)),
    );

  it('after a back-off, the lift is no heavier', () => {
    expect(
      followUps(
        walks,
        'back_off',
        ({ liftId, outcome }, next) =>
          next.liftId === liftId && next.loadKg > outcome.prescribed.loadKg,
      ),
    ).toEqual([]);
  });

  it('a variant has no heavier bell than the lift that failed, unless it was done with it since', () => {
    expect(
      followUps(
        walks,
        'back_off',
        ({ liftId, outcome }, next, between) =>
          bellKgOf(next.liftId, next.loadKg) > bellKgOf(liftId, outcome.prescribed.loadKg) &&
          !wasDoneIn(between, next),
      ),
    ).toEqual([]);
  });

  it('after a back-off, the lift is easier if anything easier exists', () => {
    const isEasiest = (liftId, { rounds }) => !liftOf(liftId).easier && rounds === 1;

    expect(
      followUps(
        walks,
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
        walks,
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

  it('a swap is no heavier, unless that lift was done with that load', () => {
    expect(
      casesOf(walks, ({ before, day, targets }, { steps }, index) =>
        (index % 10 === 0 ? targets : []).filter(target =>
          swapOptions(before, day, target).some(
            option =>
              option.loadKg > liftedKgOf(target) && !wasDoneIn(steps.slice(0, index), option),
          ),
        ),
      ),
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
      followUps(walks, 'add', ({ liftId, outcome: { prescribed }, performance }, next) => {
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
}
