import { BATCH_SIZE, Refusal, routes } from '@rung/contract';
import { chunksOf, isChoice, type LocalDate } from '@rung/domain';
import { sendChoice } from '@/data/remote/sendChoice';
import type { Api } from '@/ports/api';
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
  const allSessions = entries.flatMap(entry => (isChoice(entry) ? [] : [entry]));
  for (const sessions of chunksOf(allSessions, BATCH_SIZE))
    await asUser(routes.uploadSessions, { sessions });
  for (const batch of chunksOf(days, BATCH_SIZE))
    await asUser(routes.uploadReadiness, { days: batch });
  return token;
}

/** A login that exists already, as in a database used before, is left as it is. */
export async function seedLogins(
  api: Api,
  today: LocalDate,
  logins: Login[] = Object.values(LOGINS),
): Promise<void> {
  for (const login of logins) {
    await seedAccount(api, login.email, historyOf(login, today)).catch((error: unknown) => {
      if (!(error instanceof Refusal && error.field === 'email')) throw error;
    });
  }
}
