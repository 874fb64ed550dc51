import { ApiError, BATCH_SIZE, routes } from '@rung/contract';
import { chunksOf, isChoice, isSession, type LocalDate } from '@rung/domain';
import { sendChoice } from '@/application/sync/sendChoice';
import type { Api } from '@/ports/api';
import { fakeReceipt } from '../billing/fakeBilling';
import type { SampleHistory } from './histories';
import { historyOf, LOGINS, TEST_PASSWORD, type Login } from './logins';

/** Creates an account with a history, through the same routes that a phone uses. Returns its token. */
export async function seedAccount(
  api: Api,
  email: string,
  { entries, days }: SampleHistory,
): Promise<string> {
  const { token } = await api(routes.signUp, { email, password: TEST_PASSWORD });
  const asUser: Api = (route, input) => api(route, input, token);

  for (const choice of entries.filter(isChoice)) await sendChoice(asUser, choice);
  for (const sessions of chunksOf(entries.filter(isSession), BATCH_SIZE)) {
    await asUser(routes.uploadSessions, { sessions });
  }
  for (const batch of chunksOf(days, BATCH_SIZE)) {
    await asUser(routes.uploadReadiness, { days: batch });
  }
  return token;
}

type Sharer = { displayName: string; token: string; history: SampleHistory };

const SESSIONS_SHARED = 8;

async function seedGroup(api: Api, sharers: Sharer[]): Promise<void> {
  const [owner, ...others] = sharers;
  if (!owner) return;
  const { id, joinCode } = await api(
    routes.createGroup,
    { name: 'Garage crew', displayName: owner.displayName },
    owner.token,
  );
  for (const { displayName, token } of others) {
    await api(routes.joinGroup, { code: joinCode, displayName }, token);
  }

  const shares = sharers.flatMap(({ token, history }) =>
    history.entries
      .filter(isSession)
      .slice(-SESSIONS_SHARED)
      .map(session => ({ session, token })),
  );
  for (const { session, token } of shares.sort((a, b) => a.session.at - b.session.at)) {
    await api(routes.shareSession, { id, sessionId: session.id }, token);
  }
}

/** A database that has the logins already is left as it is. */
export async function seedLogins(api: Api, today: LocalDate): Promise<void> {
  const sharers: Sharer[] = [];
  try {
    for (const login of Object.values<Login>(LOGINS)) {
      const history = historyOf(login, today);
      const token = await seedAccount(api, login.email, history);
      const { id } = await api(routes.getMe, {}, token);
      if (login.isSubscriber) await api(routes.addPurchase, fakeReceipt(id, { days: 365 }), token);
      if (login.displayName) sharers.push({ displayName: login.displayName, token, history });
    }
  } catch (error) {
    const isEmailTaken = error instanceof ApiError && error.field === 'email';
    if (isEmailTaken) return;
    throw error;
  }
  await seedGroup(api, sharers);
}
