import { compareDoses, fullPositionOf } from '@rung/domain';
import { isDeepStrictEqual } from 'node:util';
import { casesOf } from '../lifters';
import { decided } from './followUps';

export function itKeepsLaddersApart(walks) {
  it('a routine’s lift is no harder after a hold or a back-off, whatever other routines came between', () => {
    const sharesLadder = ({ session }, { liftId, outcome }) =>
      session.targets.some(
        target => target.liftId === liftId && isDeepStrictEqual(target.ranges, outcome.next.ranges),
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
}
