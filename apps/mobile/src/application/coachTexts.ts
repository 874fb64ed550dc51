import { routes, type CoachText, type ReadKind } from '@rung/contract';

import { aboutToday, askCoach } from './askCoach';
import { callApi } from './callApi';
import type { UserContext } from './context';
import { saveSubscription } from './subscription';

export type WantedRead = { kind: ReadKind; sessionId?: string };

/** The text last fetched. Yesterday's brief is not passed off as today's. */
export function cachedRead(
  { storage, training }: UserContext,
  { kind, sessionId }: WantedRead,
): CoachText | undefined {
  const kept = storage.get(`read/${sessionId ?? kind}`);
  return kind === 'brief' && kept?.date !== training.getState().today ? undefined : kept?.writing;
}

export async function fetchRead(context: UserContext, wanted: WantedRead): Promise<CoachText> {
  const { today } = context.training.getState();
  const { freeReadsLeft, ...writing } = await askCoach(context, () =>
    callApi(context, routes.read, { ...wanted, ...aboutToday(context) }),
  );
  context.storage.set(`read/${wanted.sessionId ?? wanted.kind}`, { date: today, writing });
  saveSubscription(context, { freeReadsLeft });
  return writing;
}
