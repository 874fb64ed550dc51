import { clamp, roundSeconds, sum, trainedSeconds, type Instant } from '@rung/domain';
import type { OpenSession } from '@/types/session';
import { unconfirmedComplexes } from './unlogged';

function unloggedSeconds(open: OpenSession, now: Instant): number {
  const { timer, complexRounds } = open.progress;
  const timedS = unconfirmedComplexes(open).map(
    complexId => (complexRounds[complexId] ?? 0) * roundSeconds(open.session, complexId),
  );
  const runningMs =
    timer?.kind === 'round' ? clamp(now, timer.startsAt, timer.endsAt) - timer.startsAt : 0;
  return sum(timedS) + runningMs / 1000;
}

/** The running clock, which reads what the summary would if the session were finished now. */
export function clockSeconds(open: OpenSession, now: Instant): number {
  return trainedSeconds(open.session, now, unloggedSeconds(open, now));
}
