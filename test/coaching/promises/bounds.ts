import { estimatedSeconds, isSlowLift, movementsOf, plannedRepsOf, sum } from '@rung/domain';

/** `sessions` are program days, each with its targets. */
export function itKeepsSessionsInBounds(sessions) {
  function sessionsWhere(isWrong) {
    const names = sessions
      .filter(({ day, targets }) => isWrong(targets, day.program.family))
      .map(
        ({ day, targets }) =>
          `${day.program.family.id}, ${day.name}: ${targets.map(({ liftId }) => liftId)}`,
      );
    return [...new Set(names)];
  }

  it('a session with its warm-up stays within 45 minutes for a beginner, and 70 for others', () => {
    expect(
      sessionsWhere(
        (targets, { level }) => estimatedSeconds(targets) > (level === 'new' ? 45 : 70) * 60,
      ),
    ).toEqual([]);
  });

  it('a session has at most 200 snatches, or 100 in a power program', () => {
    const snatchesIn = target =>
      sum(
        movementsOf(target.liftId)
          .filter(id => id.endsWith('snatch'))
          .map(id => plannedRepsOf(target, id)),
      );
    expect(
      sessionsWhere(
        (targets, { goal }) => sum(targets.map(snatchesIn)) > (goal === 'power' ? 100 : 200),
      ),
    ).toEqual([]);
  });

  it('a strength program’s slow main lifts stay at 10 reps a set or fewer', () => {
    // Nobody gets strong from five glute bridges, so a bodyweight stand-in keeps its own reps.
    const isBodyweightStandIn = ({ liftId, programLiftId, loadKg }) =>
      loadKg === 0 && liftId !== programLiftId;

    expect(
      sessionsWhere(
        (targets, { goal, ladders }) =>
          goal === 'strength' &&
          targets
            .filter(target => !isBodyweightStandIn(target))
            .some(
              ({ liftId, programLiftId = liftId, reps }) =>
                programLiftId in ladders && isSlowLift(liftId) && reps > 10,
            ),
      ),
    ).toEqual([]);
  });
}
