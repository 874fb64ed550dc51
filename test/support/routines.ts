import { prescribe, routineDay } from '@rung/domain';
import { aChoice, anId, aSession, ranges, setsFor } from './builders';

/** Each lift is an id, which gets 5–8 reps and 2–4 rounds, or a whole `RoutineLift`. */
export function aRoutine(name, ...lifts) {
  return {
    id: anId(),
    name,
    lifts: lifts.map(lift =>
      typeof lift === 'string' ? { liftId: lift, ranges: ranges() } : lift,
    ),
  };
}

export function aPair(firstId, secondId, secondRanges = ranges()) {
  return [
    { liftId: firstId, ranges: ranges(), pairedWith: secondId },
    { liftId: secondId, ranges: secondRanges, pairedWith: firstId },
  ];
}

export function saved(...routines) {
  return routines.map(routine => aChoice('save_routine', { routine }));
}

export function scheduled(...routines) {
  return [
    ...saved(...routines),
    aChoice('schedule_routines', { routineIds: routines.map(({ id }) => id) }),
  ];
}

export function edited(previous, changes) {
  return aChoice('save_routine', { routine: { ...previous, ...changes }, previous });
}

export function targetsOfRoutine(coach, routine) {
  return prescribe(coach, routineDay(routine, coach.profile));
}

/** The session that the coach would prescribe for a routine, with every lift done the same way. */
export function routineSession(coach, routine, how = {}, changes = {}) {
  const targets = targetsOfRoutine(coach, routine);
  const sets = targets.flatMap(target => setsFor(target, how));
  return aSession({ routine, targets, sets, ...changes });
}
