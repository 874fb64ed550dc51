import type { LocalDate, Situation } from '@rung/domain';
import type { UserContext } from './context';
import { hasStatus } from './errors';
import { refreshEntitlement } from './subscription';
import { situationOf } from './today';

/** The coach writes from what the server holds, so everything is synced first. */
export async function askCoach<Reply>(
  context: UserContext,
  ask: () => Promise<Reply>,
): Promise<Reply> {
  await context.runSync();
  try {
    return await ask();
  } catch (error) {
    if (hasStatus(error, 402)) await refreshEntitlement(context);
    throw error;
  }
}

export function aboutToday({ training }: UserContext): {
  today: LocalDate;
  onPhone: Pick<Situation, 'accepted' | 'acceptedFor' | 'openTargets'>;
} {
  const { date, accepted, acceptedFor, openTargets } = situationOf(training.getState());
  return { today: date, onPhone: { accepted, acceptedFor, openTargets } };
}
