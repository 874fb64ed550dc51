import { ApiError } from '@rung/contract';
import {
  adapt,
  estimatedSeconds,
  isProfileComplete,
  loadsAnyOf,
  planToday,
  plural,
  sum,
  TIRED_PERCENT,
  type Adaptation,
  type CoachState,
  type LocalDate,
  type Target,
} from '@rung/domain';
import type { Draft } from './draft.ts';
import { compose, listOf, nameOf } from './words.ts';

export const PAIN_ADVICE =
  'Stop at once on any sharp pain, and have pain that lasts examined by a doctor or a physiotherapist.';

function aboutPain(before: Target[], { painAreas }: Adaptation): string[] {
  if (painAreas.length === 0) return [];
  const removed = before
    .filter(({ liftId }) => loadsAnyOf(liftId, painAreas))
    .map(({ liftId }) => nameOf(liftId));
  if (removed.length === before.length) {
    return [
      'Every lift in this session loads where it hurts, so make today a rest day. The session will wait.',
      PAIN_ADVICE,
    ];
  }
  if (removed.length === 0) return ['Nothing in this session loads where it hurts.', PAIN_ADVICE];
  return [`To spare where it hurts, today goes without the ${listOf(removed)}.`, PAIN_ADVICE];
}

function roundsIn(targets: Target[]): number {
  return sum(targets.map(({ rounds }) => rounds));
}

function aboutTime(before: Target[], adaptation: Adaptation): string | null {
  const { minutes } = adaptation;
  const untimed = adapt(before, { ...adaptation, minutes: null });
  if (minutes === null || untimed.length === 0) return null;
  if (estimatedSeconds(untimed) <= minutes * 60) return `It fits in ${minutes} minutes as it is.`;
  const roundsCut = roundsIn(untimed) - roundsIn(adapt(before, adaptation));
  return `To fit ${minutes} minutes, it has ${plural(roundsCut, 'round')} fewer. Your rests stay the same.`;
}

export function adaptNextSession(
  coach: CoachState,
  adaptation: Adaptation,
  today: LocalDate,
): { before: Target[]; after: Target[]; explanation: Draft } {
  if (!isProfileComplete(coach.profile)) {
    throw new ApiError(409, 'There is no session to adapt until the profile is complete.');
  }
  const before = planToday(coach, {
    date: today,
    readiness: null,
    accepted: null,
    openTargets: null,
  }).targets;
  const after = adapt(before, adaptation);
  const isTraining = after.length > 0;
  const isAboutPain = adaptation.painAreas.length > 0;
  const content = compose([
    ...aboutPain(before, adaptation),
    isTraining &&
      adaptation.isTired &&
      `You are short of recovery, so each set has ${TIRED_PERCENT}% of its reps.`,
    aboutTime(before, adaptation),
  ]);
  return { before, after, explanation: { content, isAboutPain } };
}
