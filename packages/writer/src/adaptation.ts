import { ApiError } from '@rung/contract';
import {
  dayToAdapt,
  isProfileComplete,
  isSubstitute,
  NO_ADAPTATION,
  planToday,
  TIRED_PERCENT,
  type Adaptation,
  type CoachState,
  type LiftId,
  type LocalDate,
  type Target,
  type Today,
} from '@rung/domain';
import type { Draft } from './draft.ts';
import { compose, listLifts, nameLifts, type Part } from './words.ts';

export const PAIN_ADVICE =
  'Stop at once on any sharp pain, and have pain that lasts examined by a doctor or a physiotherapist.';

function liftsLost(before: Today, after: Today): LiftId[] {
  return before.targets
    .map(({ liftId }) => liftId)
    .filter(liftId => !after.targets.some(target => target.liftId === liftId));
}

function aboutSoreLifts(coach: CoachState, { targets, trims: { soreLiftIds } }: Today): string {
  if (soreLiftIds.length === 0) {
    return 'No lift in this session loads where it hurts, and the warm-up will spare it too.';
  }
  if (targets.length === 0) {
    return 'Every lift in this session loads where it hurts, so make it a rest day. The session will wait.';
  }
  return `To spare where it hurts, it goes without ${nameLifts(coach, soreLiftIds)}.`;
}

function aboutSubstitutes({ targets }: Today): Part[] {
  if (!targets.some(isSubstitute)) return [];
  return [
    'What comes in instead is no heavier, and changes none of your targets.',
    targets.every(isSubstitute) && 'The planned session will wait for you.',
  ];
}

function aboutTiredness(coach: CoachState, rested: Today, tired: Today): Part[] {
  const tests = liftsLost(rested, tired);
  return [
    tired.trims.hasFewerReps
      ? `You are short of recovery, so the sets have about ${TIRED_PERCENT}% of their reps.`
      : 'You are short of recovery, but these sets cannot be made shorter.',
    tests.length > 0 && `The all-out test of ${listLifts(coach, tests)} is left out.`,
  ];
}

function aboutTime(coach: CoachState, minutes: number, untimed: Today, timed: Today): string {
  if (timed.targets.length === 0) {
    return `Not one round of this session fits in ${minutes} minutes.`;
  }
  if (!timed.trims.isCutToTime) return `With the warm-up, it fits in ${minutes} minutes.`;

  const dropped = liftsLost(untimed, timed);
  const cut =
    dropped.length > 0
      ? `no time for ${listLifts(coach, dropped)}`
      : 'fewer rounds, and the same rests';
  return `To fit ${minutes} minutes with the warm-up, it has ${cut}.`;
}

/** Rebuilds the routine with this id, or else the next session of the queue. */
export function adaptNextSession(
  coach: CoachState,
  adaptation: Adaptation,
  date: LocalDate,
  routineId?: string,
): { before: Target[]; after: Target[]; explanation: Draft } {
  if (!isProfileComplete(coach.profile)) {
    throw new ApiError(409, 'There is no session to adapt until the profile is complete.');
  }
  const acceptedFor = dayToAdapt(coach, { date });
  const routine = coach.routines.find(({ id }) => id === routineId);
  const planWith = (accepted: Adaptation): Today =>
    planToday(coach, { date, readiness: null, accepted, acceptedFor, openTargets: null, routine });

  // Each reason is added in turn, so that each sentence tells only what that reason did.
  const planned = planWith(NO_ADAPTATION);
  const painless = planWith({ ...adaptation, isTired: false, minutes: null });
  const untimed = planWith({ ...adaptation, minutes: null });
  const adapted = planWith(adaptation);

  const { painAreas, isTired, minutes } = adaptation;
  const isAboutPain = painAreas.length > 0;
  const isTraining = painless.targets.length > 0;
  const content = compose(
    [
      planned.targets.length === 0 && 'None of your bells suits this session.',
      isAboutPain && aboutSoreLifts(coach, painless),
      ...aboutSubstitutes(adapted),
      ...(isTraining && isTired ? aboutTiredness(coach, painless, untimed) : []),
      isTraining && minutes !== null && aboutTime(coach, minutes, untimed, adapted),
    ],
    [isAboutPain && PAIN_ADVICE],
  );
  return { before: planned.targets, after: adapted.targets, explanation: { content, isAboutPain } };
}
