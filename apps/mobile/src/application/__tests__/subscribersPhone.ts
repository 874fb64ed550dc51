import { fakeReceipt } from '@dev/billing/fakeBilling';
import { routes } from '@rung/contract';
import { aChoice, aProfile } from '@test/support/builders';
import { aPhoneWith } from '@test/support/signedInPhone';
import { refreshEntitlement } from '../subscription';

const ONBOARDED = [
  aChoice('change_profile', { changes: aProfile() }),
  aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null }),
];

/** A headless phone on Monday, for a beginner who subscribes. */
export async function aSubscribersPhone(sessions = []) {
  const phone = await aPhoneWith([...ONBOARDED, ...sessions]);
  await phone.callServer(routes.addPurchase, fakeReceipt(phone.context().userId, { days: 30 }));
  await refreshEntitlement(phone.context());
  return phone;
}
