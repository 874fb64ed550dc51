import {
  choiceToTake,
  compareDoses,
  groupBy,
  openOffers,
  plannedReps,
  variationsOf,
} from '@rung/domain';
import { casesOf } from '../lifters';
import { itKeepsSessionsInBounds } from './bounds';

export function itIsDeep(walks) {
  it('no main lift keeps one target for five full sessions with no offer that would change it', () => {
    const hasWayOut = (coach, liftId) =>
      openOffers(coach, [liftId]).some(offer => choiceToTake(offer) !== null);

    const isHardestToppedOut = ({ liftId, outcome: { decision, effort, prescribed } }) =>
      decision === 'add' &&
      effort <= 7 &&
      prescribed.variation === variationsOf(liftId).at(-1)?.variation;

    function isFifthWithNoWayOut(steps, index, target) {
      const isFull = ({ liftId, outcome }) =>
        liftId === target.liftId && outcome && !outcome.isReduced;
      const latest = steps
        .slice(0, index + 1)
        .filter(({ report }) => report.lifts.some(isFull))
        .slice(-5)
        .map(({ report, before }) => ({ ...report.lifts.find(isFull), before }));
      return (
        latest.length === 5 &&
        latest.every(({ outcome }) => compareDoses(outcome.prescribed, target) === 0) &&
        latest.slice(0, 4).every(({ outcome }) => outcome.change === 'none') &&
        !latest.some(isHardestToppedOut) &&
        !latest.some(({ before }) => hasWayOut(before, target.liftId))
      );
    }

    expect(
      casesOf(walks, ({ targets }, { steps, program }, index) =>
        targets.filter(
          target =>
            target.programLiftId in program.family.ladders &&
            isFifthWithNoWayOut(steps, index, target),
        ),
      ),
    ).toEqual([]);
  });

  it('a beginner’s week never plans over 40% more reps than their biggest so far', () => {
    const jumps = walks
      .filter(({ profile }) => profile.level === 'new')
      .flatMap(({ program, steps }) => {
        const weekOf = ({ day }) => Math.floor(day.index / program.daysPerWeek);
        const weeks = [...groupBy(steps, weekOf).values()].map(week =>
          plannedReps(week.flatMap(({ targets }) => targets)),
        );
        return weeks.flatMap((reps, index) => {
          const biggest = Math.max(...weeks.slice(0, index));
          return index > 0 && reps > 1.4 * biggest
            ? `${program.id}, week ${index + 1}: ${biggest} to ${reps}`
            : [];
        });
      });

    expect(jumps).toEqual([]);
  });

  itKeepsSessionsInBounds(walks.flatMap(({ steps }) => steps));
}
