import type { ByLift } from '../catalogue/byLift.ts';
import { LIFT_IDS, type LiftId } from '../catalogue/ids.ts';
import { getProgram } from '../catalogue/programs.ts';
import type { Choice } from '../history/choice.ts';
import type { Profile } from '../profile.ts';
import { isTooHeavyToStart, lighterLoad, ownedLoads } from './loads.ts';
import { cautiousStart, changeBell, startPosition, type Position } from './position.ts';
import { passDay } from './queue.ts';
import type { ReplayState } from './state.ts';

/** Returning null from `move` forgets the position, so that the lift starts as if it were new. */
function movePositions(
  coach: ReplayState,
  move: (liftId: LiftId, position: Position) => Position | null,
): ByLift<Position> {
  const positions: ByLift<Position> = {};
  for (const liftId of LIFT_IDS) {
    const position = coach.positions[liftId];
    const moved = position && move(liftId, position);
    if (moved) positions[liftId] = moved;
  }
  return positions;
}

function withoutBell(liftId: LiftId, position: Position, profile: Profile): Position | null {
  const lighterKg = lighterLoad(liftId, position.loadKg, profile);
  if (lighterKg !== null) return changeBell(liftId, position, lighterKg);
  const [lightestKg] = ownedLoads(liftId, profile);
  if (lightestKg === undefined || isTooHeavyToStart(liftId, lightestKg, profile.level)) return null;
  return changeBell(liftId, position, lightestKg);
}

function changeProfile(coach: ReplayState, changes: Partial<Profile>): ReplayState {
  const profile = { ...coach.profile, ...changes };
  // A lift is replaced for want of a lighter bell, so getting one brings it back.
  const returning = coach.replacedLifts.filter(
    liftId => lighterLoad(liftId, coach.positions[liftId]?.loadKg ?? 0, profile) !== null,
  );
  const positions = movePositions(coach, (liftId, position) => {
    const owns = (someone: Profile): boolean =>
      ownedLoads(liftId, someone).includes(position.loadKg);
    const mustMove = (owns(coach.profile) && !owns(profile)) || returning.includes(liftId);
    return mustMove ? withoutBell(liftId, position, profile) : position;
  });
  const replacedLifts = coach.replacedLifts.filter(liftId => !returning.includes(liftId));
  return { ...coach, profile, positions, replacedLifts };
}

function startProgram(
  coach: ReplayState,
  { id, programId, continuesAtWeek }: Choice & { kind: 'start_program' },
): ReplayState {
  const continued = continuesAtWeek === null ? null : coach.enrollment;
  const enrollment = {
    id,
    programId,
    nextDayIndex: ((continuesAtWeek ?? 1) - 1) * getProgram(programId).daysPerWeek,
    lastSessionDate: continued?.lastSessionDate ?? null,
    firstPerformances: continued?.firstPerformances ?? {},
  };
  return { ...coach, enrollment };
}

function easeBack(
  coach: ReplayState,
  { date, goLighter }: Choice & { kind: 'ease_back' },
): ReplayState {
  const positions = movePositions(coach, (liftId, { loadKg, reps, ranges }) => {
    const lighterKg = goLighter ? lighterLoad(liftId, loadKg, coach.profile) : null;
    if (lighterKg !== null) return startPosition(lighterKg, ranges);
    // Someone below the start of the ladder must not come back to more than they left.
    return { ...startPosition(loadKg, ranges), reps: Math.min(reps, ranges.reps.start) };
  });
  return { ...coach, positions, easedBackDate: date };
}

function withPosition(coach: ReplayState, liftId: LiftId, position: Position): ReplayState {
  return {
    ...coach,
    positions: { ...coach.positions, [liftId]: position },
    replacedLifts: coach.replacedLifts.filter(replaced => replaced !== liftId),
  };
}

export function afterChoice(coach: ReplayState, choice: Choice): ReplayState {
  switch (choice.kind) {
    case 'change_profile':
      return changeProfile(coach, choice.changes);
    case 'start_program':
      return startProgram(coach, choice);
    case 'skip_day':
      return coach.enrollment?.id === choice.enrollmentId
        ? passDay(coach, coach.enrollment, choice.dayIndex)
        : coach;
    case 'move_bell': {
      const position = coach.positions[choice.liftId];
      if (!position) return coach;
      return withPosition(coach, choice.liftId, changeBell(choice.liftId, position, choice.loadKg));
    }
    case 'take_up_lift':
      return withPosition(
        coach,
        choice.liftId,
        cautiousStart(choice.liftId, choice.loadKg, choice.ranges),
      );
    case 'see_paywall':
      return { ...coach, hasSeenPaywall: true };
    case 'ease_back':
      return easeBack(coach, choice);
  }
}
