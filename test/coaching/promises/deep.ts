import {
  choiceToTake,
  compareDoses,
  cuesFor,
  groupBy,
  HARDER_LIFTS,
  isAtTop,
  liftOf,
  lighterBellAdvice,
  openOffers,
  plannedReps,
  positionOn,
  rangesIn,
  suitsUser,
  upcomingTargets,
  variationsInFormat,
} from '@rung/domain';
import { casesOf } from '../lifters';
import { itKeepsSessionsInBounds } from './bounds';
import { decided } from './followUps';

/** The steps of the lift's last five full sessions, if all of them had this target. */
function fiveSessionsAt(target, steps) {
  const outcomeIn = step =>
    decided(step).find(lift => lift.liftId === target.liftId && !lift.outcome.isReduced)?.outcome;
  if (!outcomeIn(steps.at(-1))) return null;

  const run = [];
  for (const step of steps.toReversed()) {
    const outcome = outcomeIn(step);
    if (!outcome) continue;
    const hasStayed = run.length === 0 || outcome.change === 'none';
    if (!hasStayed || compareDoses(outcome.prescribed, target) !== 0) return null;
    run.push(step);
    if (run.length === 5) return run;
  }
  return null;
}

const hasOfferToTake = (coach, { liftId }) =>
  openOffers(coach, [liftId]).some(offer => choiceToTake(offer) !== null);

/** An offer that is taken at once is never open at the start of a session. */
const hadOffer = (run, target) =>
  run.some(({ before }) => hasOfferToTake(before, target)) ||
  run.slice(1).some(({ taken }) => taken.some(({ liftId }) => liftId === target.liftId));

/** A lift that stands in for a loaded one needs a lighter bell, and any other a heavier one. */
const hasPromptForBell = (coach, { liftId, programLiftId }) =>
  openOffers(coach, [liftId]).some(({ kind }) => kind === 'add_bell') ||
  lighterBellAdvice(coach)?.liftIds.includes(programLiftId);

/** A harder lift is no variant left if the plan has it already, or the lifter has no bell for it. */
function isHardestToppedOut(coach, program, target) {
  const { liftId, loadKg, ranges, variation } = target;
  const isPlanned = id =>
    rangesIn(program, id) ||
    Object.values(coach.swaps).includes(id) ||
    upcomingTargets(coach).some(other => other.liftId === id);
  const hasBellFor = id => {
    const position = positionOn(coach, id, ranges);
    return position && (!liftOf(id).needsPair || position.loadKg > loadKg);
  };
  const isLeft = id => !isPlanned(id) && suitsUser(coach, id) && hasBellFor(id);

  return (
    isAtTop(target) &&
    variation === variationsInFormat(liftId, ranges.format).at(-1) &&
    !HARDER_LIFTS[liftId]?.some(isLeft)
  );
}

export function itIsDeep(walks) {
  it('no main lift keeps one target for five full sessions with no way out', () => {
    expect(
      casesOf(walks, ({ targets, before }, { steps, program }, index) =>
        targets
          .filter(target => target.programLiftId in program.family.ladders)
          .filter(target => {
            const run = fiveSessionsAt(target, steps.slice(0, index + 1));
            return run && !hadOffer(run, target);
          })
          .filter(
            target =>
              !(isHardestToppedOut(before, program, target) && hasPromptForBell(before, target)),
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
          return index > 0 && 100 * reps > 140 * biggest
            ? `${program.id}, week ${index + 1}: ${biggest} to ${reps}`
            : [];
        });
      });

    expect(jumps).toEqual([]);
  });

  it('every session has a cue, a new lift or a test from its focus', () => {
    expect(
      casesOf(walks, ({ targets, day }) => {
        const { focus, swaps = {}, test } = day.phase;
        const showsFocus = target =>
          cuesFor(target, targets, day).some(({ source }) => source === focus) ||
          Object.values(swaps).includes(target.liftId) ||
          (test && target.ranges.format?.kind === 'max_reps');
        return targets.some(showsFocus) ? [] : targets;
      }),
    ).toEqual([]);
  });

  itKeepsSessionsInBounds(walks.flatMap(({ steps }) => steps));
}
