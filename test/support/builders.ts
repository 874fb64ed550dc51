import {
  getProgram,
  INITIAL_COACH_STATE,
  isComplex,
  liftOf,
  movementsOf,
  nextDay,
  NO_ZONE_TIME,
  originOf,
  prescribe,
  replay,
  repsAndSeconds,
  sidesOf,
} from '@rung/domain';

/** Monday 4 January 2027, at nine in the morning. */
export const MONDAY = new Date(2027, 0, 4, 9).getTime();

let serial = 0;

export function anId() {
  serial += 1;
  return `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`;
}

/** Entries take their place in the history in the order in which a test builds them. */
function nextIdAndTime() {
  return { id: anId(), at: MONDAY - 86_400_000 + serial };
}

export function aProfile(changes = {}) {
  return {
    level: 'new',
    goal: 'strength',
    weekdays: [1, 3, 5],
    bellsKg: [12, 16],
    unit: 'kg',
    knownBellsKg: {},
    distanceUnit: null,
    maxHeartRate: null,
    ...changes,
  };
}

export function ranges(reps = [5, 8], rounds = [2, 4], restS = [90, 30]) {
  return {
    reps: { start: reps[0], top: reps[1] },
    rounds: { start: rounds[0], top: rounds[1] },
    restS: { start: restS[0], floor: restS[1] },
  };
}

/** By default the goblet squat at 2 × 5 with 12 kg, on a ladder of 5–8 reps and 2–4 rounds. */
export function aTarget({ liftId = 'goblet-squat', ...changes } = {}) {
  return {
    liftId,
    programLiftId: liftId,
    loadKg: 12,
    reps: 5,
    rounds: 2,
    restS: 90,
    effort: 7,
    ranges: ranges(),
    reducedFrom: null,
    ...changes,
  };
}

/**
 * The sets logged for a target: as planned at effort 7, unless told otherwise.
 * `reps`, `effort` and `loadKg` each take one value for all sets, or a list with one for each.
 */
export function setsFor(target, { reps = target.reps, effort = 7, loadKg = target.loadKg } = {}) {
  const { liftId } = target;
  const sides = sidesOf(liftId);
  const pick = (value, index) => (Array.isArray(value) ? value[index] : value);
  const count = Array.isArray(reps) ? reps.length : target.rounds * liftOf(liftId).sides;

  return Array.from({ length: count }).flatMap((_, index) =>
    movementsOf(liftId).map(exerciseId => ({
      id: anId(),
      liftId,
      exerciseId,
      round: Math.floor(index / sides.length) + 1,
      side: sides[index % sides.length],
      method: isComplex(liftId) ? 'complex' : 'manual',
      video: null,
      ...repsAndSeconds(liftId, pick(reps, index)),
      loadKg: pick(loadKg, index),
      effort: pick(effort, index),
      loggedAt: MONDAY + serial,
    })),
  );
}

export function aCardioLog(changes = {}) {
  return {
    id: anId(),
    modality: 'run',
    durationS: 1800,
    distanceM: null,
    effort: null,
    zoneS: NO_ZONE_TIME,
    averageHeartRate: null,
    replaces: null,
    loggedAt: MONDAY,
    ...changes,
  };
}

export function aSession(changes = {}) {
  const { id, at } = nextIdAndTime();
  return {
    id,
    at,
    date: '2027-01-04',
    startedAt: at,
    endedAt: at + 1_800_000,
    readiness: null,
    plan: null,
    adaptation: null,
    targets: [],
    sets: [],
    cardio: [],
    ...changes,
  };
}

/** A session of one lift. */
export function aSessionOf(target, how = {}, changes = {}) {
  return aSession({ targets: [target], sets: setsFor(target, how), ...changes });
}

export function aChoice(kind, details) {
  return { ...nextIdAndTime(), kind, ...details };
}

export function stateAfter(coach, ...entries) {
  return replay(coach, entries).coach;
}

export function aCoachState(profile = {}) {
  return stateAfter(INITIAL_COACH_STATE, aChoice('change_profile', { changes: aProfile(profile) }));
}

export function enrolled(profile = {}, programId = 'first-bell-3') {
  return startProgram(aCoachState(profile), programId);
}

export function startProgram(coach, programId) {
  return stateAfter(
    coach,
    aChoice('start_program', { programId: getProgram(programId).id, continuesAtWeek: null }),
  );
}

export function nextTargets(coach) {
  return prescribe(coach, nextDay(coach));
}

export function nextTarget(coach, liftId) {
  return nextTargets(coach).find(target => target.liftId === liftId);
}

/** The session that the coach would prescribe next, with every lift done the same way. */
export function nextSession(coach, how = {}, changes = {}) {
  const day = nextDay(coach);
  const targets = prescribe(coach, day);
  return aSession({
    ...originOf(coach, day),
    targets,
    sets: targets.flatMap(target => setsFor(target, how)),
    ...changes,
  });
}

export function skipTo(coach, dayIndex) {
  return stateAfter(
    coach,
    aChoice('skip_day', { enrollmentId: coach.enrollment.id, dayIndex: dayIndex - 1 }),
  );
}

/** The report of the last of these sessions. */
export function reportOf(coach, ...sessions) {
  return replay(coach, sessions).reports.at(-1);
}
