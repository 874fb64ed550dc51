import type { LiftId } from '@rung/domain';
import type { Preferences, Tracking } from '@/data/local/schema';
import type { UserContext } from './context';

export function changePreferences(
  { shelf, training }: UserContext,
  changes: Partial<Preferences>,
): void {
  const preferences = { ...training.getState().preferences, ...changes };
  shelf.set('preferences', preferences);
  training.setState({ preferences });
}

export function rememberTracking(context: UserContext, liftId: LiftId, method: Tracking): void {
  const { tracking } = context.training.getState().preferences;
  changePreferences(context, { tracking: { ...tracking, [liftId]: method } });
}
