import type { CoachState, LocalDate, Readiness } from '@rung/domain';
import type { Preferences, Subscription } from '@/types/account';
import type { LiveCardio } from '@/types/cardio';
import type { History } from '@/types/history';
import type { AcceptedAdaptation, OpenSession } from '@/types/session';

/** What is stored for the user, held in memory for the screens. Storage is always written first. */
export type TrainingState = {
  today: LocalDate;
  coach: CoachState;
  history: History;
  readiness: Readiness;
  open: OpenSession | null;
  liveCardio: LiveCardio | null;
  preferences: Preferences;
  subscription: Subscription;
  accepted: AcceptedAdaptation | null;
};
