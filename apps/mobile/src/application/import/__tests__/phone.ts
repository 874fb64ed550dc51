import { isSession } from '@rung/domain';
import { aChoice, aProfile } from '@test/support/builders';
import { storedEntries } from '@test/support/headlessApp';
import { aPhoneWith } from '@test/support/signedInPhone';

/** Its user has just joined, with 16 and 24 kg. It is 4 January 2027. */
export function aNewPhone(profile = {}) {
  return aPhoneWith(onboarding(profile));
}

export function onboarding(profile = {}) {
  return [
    aChoice('change_profile', { changes: aProfile({ bellsKg: [16, 24], ...profile }) }),
    aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null }),
  ];
}

export function sessionsOn(phone) {
  return storedEntries(phone.context().storage).filter(isSession);
}
