import { ApiError } from '@rung/contract';
import {
  dayToAdapt,
  isProfileComplete,
  isSubstitute,
  nameInSentence,
  NO_ADAPTATION,
  planToday,
  plural,
  sum,
  TIRED_PERCENT,
  type Adaptation,
  type CoachState,
  type LocalDate,
  type Target,
  type Today,
} from '@rung/domain';
import type { Draft } from './draft.ts';
import { compose, listOf } from './words.ts';

export const PAIN_ADVICE =
  'Stop at once on any sharp pain, and have pain that lasts examined by a doctor or a physiotherapist.';

function namesOfMissing(coach: CoachState, before: Target[], after: Target[]): string[] {
  return before
    .filter(({ liftId }) => !after.some(target => target.liftId === liftId))
    .map(({ liftId }) => nameInSentence(coach, liftId));
}

function aboutSoreLifts(coach: CoachState, { targets, trims: { soreLiftIds } }: Today): string {
  if (soreLiftIds.length === 0) {
    return 'No lift in this session loads where it hurts, and the warm-up will spare it too.';
  }
  if (targets.length === 0) {
    return 'Every lift in this session loads where it hurts, so make it a rest day. The session will wait.';
  }
  return `To spare where it hurts, it goes without ${listOf(soreLiftIds.map(liftId => nameInSentence(coach, liftId)))}.`;
}

function aboutSubstitutes({ targets }: Today): string[] {
  const count = targets.filter(isSubstitute).length;
  if (count === 0) return [];
  const safe = 'What comes in instead is no heavier, and changes none of your targets.';
  return count === targets.length ? [safe, 'The planned session will wait for you.'] : [safe];
}

function aboutTiredness(coach: CoachState, rested: Today, tired: Today): string[] {
  const tests = namesOfMissing(coach, rested.targets, tired.targets);
  const reps = tired.trims.hasFewerReps
    ? `You are short of recovery, so the sets have about ${TIRED_PERCENT}% of their reps.`
    : 'You are short of recovery, but these sets cannot be made shorter.';
  return tests.length > 0 ? [reps, `The all-out test of ${listOf(tests)} is left out.`] : [reps];
}

function roundsIn(targets: Target[]): number {
  return sum(targets.map(({ rounds }) => rounds));
}

function aboutTime(
  coach: CoachState,
  minutes: number,
  untimed: Today,
  { targets, trims }: Today,
): string[] {
  if (targets.length === 0) return [`Not one round of this session fits in ${minutes} minutes.`];
  if (!trims.isCutToTime) return [`It fits in ${minutes} minutes as it is, with the warm-up.`];

  const roundsCut = roundsIn(untimed.targets) - roundsIn(targets);
  const dropped = namesOfMissing(coach, untimed.targets, targets);
  return [
    `To fit ${minutes} minutes with the warm-up, it has ${plural(roundsCut, 'round')} fewer.`,
    dropped.length > 0
      ? `That leaves no time for ${listOf(dropped)}.`
      : 'Your rests stay the same.',
  ];
}

export function adaptNextSession(
  coach: CoachState,
  adaptation: Adaptation,
  date: LocalDate,
): { before: Target[]; after: Target[]; explanation: Draft } {
  if (!isProfileComplete(coach.profile)) {
    throw new ApiError(409, 'There is no session to adapt until the profile is complete.');
  }
  const acceptedFor = dayToAdapt(coach, { date });
  const planWith = (accepted: Adaptation): Today =>
    planToday(coach, { date, readiness: null, accepted, acceptedFor, openTargets: null });

  // Each reason is added in turn, so that each sentence tells only what that reason did.
  const painless = planWith({ ...adaptation, isTired: false, minutes: null });
  const untimed = planWith({ ...adaptation, minutes: null });
  const adapted = planWith(adaptation);

  const { painAreas, isTired, minutes } = adaptation;
  const isAboutPain = painAreas.length > 0;
  const isTraining = painless.targets.length > 0;
  const content = compose([
    ...(isAboutPain ? [aboutSoreLifts(coach, painless), ...aboutSubstitutes(adapted)] : []),
    ...(isTraining && isTired ? aboutTiredness(coach, painless, untimed) : []),
    ...(isTraining && minutes !== null ? aboutTime(coach, minutes, untimed, adapted) : []),
    isAboutPain && PAIN_ADVICE,
  ]);
  return {
    before: planWith(NO_ADAPTATION).targets,
    after: adapted.targets,
    explanation: { content, isAboutPain },
  };
}
