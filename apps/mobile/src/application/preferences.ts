import type { LiftId } from '@rung/domain';
import type { Preferences } from '@/types/account';
import type { Tracking } from '@/types/session';
import type { UserContext } from './context';

export function changePreferences(
  { storage, training }: UserContext,
  changes: Partial<Preferences>,
): void {
  const preferences = { ...training.getState().preferences, ...changes };
  storage.set('preferences', preferences);
  training.setState({ preferences });
}

export function rememberTracking(context: UserContext, liftId: LiftId, method: Tracking): void {
  const { tracking } = context.training.getState().preferences;
  changePreferences(context, { tracking: { ...tracking, [liftId]: method } });
}
