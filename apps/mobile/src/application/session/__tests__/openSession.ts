import { connectInProcess } from '@dev/api/inProcess';
import { createStandIn } from '@dev/api/standIn';
import { TEST_PASSWORD } from '@dev/samples/logins';
import { seedAccount } from '@dev/samples/seed';
import { aChoice, aProfile, MONDAY } from '@test/support/builders';
import { startHeadlessApp } from '@test/support/headlessApp';
import { signIn } from '../../account/signIn';
import { agendaOf, currentLift } from '../agenda';
import { requireOpen } from '../open';
import { startPlannedSession } from '../start';

/** The app without its screens, in the first session of a program, at nine on Monday. */
export async function openSession(programId = 'first-bell-3', profile = {}) {
  const api = connectInProcess(createStandIn(jest.fn()));
  const entries = [
    aChoice('change_profile', { changes: aProfile(profile) }),
    aChoice('start_program', { programId, continuesAtWeek: null }),
  ];
  await seedAccount(api, 'ada@example.com', { entries, days: [] });

  let now = MONDAY;
  const phone = await startHeadlessApp({ api, now: () => now });
  await signIn(phone.app(), { email: 'ada@example.com', password: TEST_PASSWORD });
  const context = phone.context();
  await context.runSync();
  startPlannedSession(context);

  const open = () => requireOpen(context);
  return {
    context,
    open,
    now: () => now,
    wait: seconds => void (now += seconds * 1000),
    currentLiftId: () => currentLift(agendaOf(open()), open())?.liftId,
  };
}
