import type { Report } from '@rung/domain';
import { FREE_REWRITES, type ReadKind } from '../coach.ts';

type ReadAccess =
  /** It is written, or written again, at no cost. */
  | 'included'
  | 'costs_free_read'
  /** It costs nothing to open, and a free rewrite if it has to be written again. */
  | 'costs_free_rewrite'
  /** It is never written again, and is given for as long as its sessions stay as they were. */
  | 'stored_only'
  | 'unpaid';

export function accessToRead(
  kind: ReadKind,
  user: { isSubscriber: boolean; freeReadsLeft: number },
  stored: { freeRewrites: number } | undefined,
): ReadAccess {
  if (user.isSubscriber) return 'included';
  if (kind !== 'session') return stored ? 'stored_only' : 'unpaid';
  if (stored) return stored.freeRewrites < FREE_REWRITES ? 'costs_free_rewrite' : 'stored_only';
  return user.freeReadsLeft > 0 ? 'costs_free_read' : 'unpaid';
}

function factsOf({
  sessionId,
  date,
  durationS,
  volumeKg,
  decision,
  lifts,
  cardio,
}: Report): string {
  const lifted = lifts.map(({ performance: { amounts, loadKg, effort } }) => [
    amounts,
    loadKg,
    effort,
  ]);
  const covered = cardio.map(log => [log.modality, log.durationS, log.distanceM, log.effort]);
  return [sessionId, date, durationS, volumeKg, decision, lifted, covered].join();
}

/** A text that changes when one of these sessions is corrected or left out. */
export function fingerprintOf(reports: Report[]): string {
  return reports.map(factsOf).sort().join(' ');
}
