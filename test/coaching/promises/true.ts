import {
  choiceToTake,
  compareDoses,
  directionOf,
  explainNextTarget,
  fullPositionOf,
  INITIAL_COACH_STATE,
  nameInSentence,
  positionOf,
  replay,
  spellScheme,
  withChoice,
} from '@rung/domain';
import { casesOf, everyNth } from '../lifters';
import { decided, followUps, nextPrescribed } from './followUps';

export function itIsTrue(walks) {
  const reasons = walks.flatMap(walk =>
    walk.steps.flatMap((step, index) =>
      decided(step)
        .map(lift => ({ lift, next: nextPrescribed(walk, index, lift) }))
        .filter(({ next }) => next?.inSessions === 1)
        .map(said => ({ ...said, reason: explainNextTarget(step.after, said.lift, step.report) })),
    ),
  );
  const saysOfNextSession = isWrong =>
    reasons.filter(({ reason, lift, next }) => isWrong(reason, lift, next)).slice(0, 2);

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
        walks,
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
    for (const { simulation } of everyNth(5, walks)) {
      expect(replay(INITIAL_COACH_STATE, simulation.entries.toReversed()).coach).toEqual(
        simulation.coach(),
      );
    }
  });
}
