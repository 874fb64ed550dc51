import type { CardioIntervals, CardioLog, Instant, Modality, Recording } from '@rung/domain';

/** Where a cardio log goes: into the session in progress, or into one of its own. */
export type CardioPlace =
  { kind: 'alone' } | { kind: 'in_session'; replaces: CardioLog['replaces'] };

export type LiveCardio = {
  modality: Modality;
  place: CardioPlace;
  startedAt: Instant;
  recording: Recording;
  intervals?: CardioIntervals;
};
