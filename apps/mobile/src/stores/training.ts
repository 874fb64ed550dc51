import type { Coach, LocalDate, Readiness, Session } from '@rung/domain';
import type { History } from '@/data/local/history';
import type {
  AcceptedAdaptation,
  Activity,
  LiveCardio,
  Preferences,
  Subscription,
} from '@/data/local/schema';

export type OpenSession = { session: Session; activity: Activity };

/** What is stored for the user, held in memory for the screens. Storage is always written first. */
export type TrainingState = {
  today: LocalDate;
  coach: Coach;
  history: History;
  readiness: Readiness;
  open: OpenSession | null;
  liveCardio: LiveCardio | null;
  preferences: Preferences;
  subscription: Subscription;
  accepted: AcceptedAdaptation | null;
};
