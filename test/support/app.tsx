import { connectInProcess } from '@dev/api/inProcess';
import { createStandIn } from '@dev/api/standIn';
import { createFakeBilling } from '@dev/billing/fakeBilling';
import { TEST_PASSWORD } from '@dev/samples/logins';
import { seedAccount } from '@dev/samples/seed';
import { routes } from '@rung/contract';
import { INITIAL_COACH_STATE } from '@rung/domain';
import { createFakePhone } from '@test/fakes/phone';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { App } from '@/App';
import { signIn } from '@/application/account/signIn';
import { createAppContext, startApp } from '@/application/openApp';
import { aChoice, aProfile, nextSession, stateAfter } from './builders';
import { getControl } from './getControl';

export { getControl };

export const EMAIL = 'ada@example.com';
export const PASSWORD = TEST_PASSWORD;

/** Lets time pass with the app in front. */
export function wait(seconds) {
  return act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Lets time pass with the app suspended, so that no timer runs until it is back. */
export function waitInBackground(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
  return wait(0.2);
}

/** Has the phone or a sensor do something, and lets the app respond. */
export async function simulate(event) {
  await act(async () => void event());
  await wait(0);
}

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await wait(0);
  }
}

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait(0);
}

export async function setSwitch(label, isOn) {
  fireEvent(screen.getByLabelText(label), 'valueChange', isOn);
  await wait(0);
}

const backHandlers = new Set();

/** Android's back button, which goes to the latest listener first. */
export function pressBack() {
  return simulate(() => [...backHandlers].reverse().some(handler => handler()));
}

async function open(phone) {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  render(<App services={phone.services} />);
  await wait(0);
  await wait(0);
}

/** A phone with the app installed and not yet opened. */
export function newPhone(api?) {
  const codes = new Map();
  const server = api ?? connectInProcess(createStandIn((email, code) => codes.set(email, code)));
  const billing = createFakeBilling();
  const phone = createFakePhone({ api: server, billing });
  return {
    ...phone,
    billing,
    server,
    codes,
    open: () => open(phone),
    /** Kills the app and opens it again. */
    restart() {
      screen.unmount();
      return open(phone);
    },
  };
}

export async function launchSignedOut() {
  const phone = newPhone();
  await phone.open();
  return phone;
}

/** The history of someone who has finished onboarding, and will not be shown the paywall unasked. */
export function onboarded(profile = {}, programId = 'first-bell-3') {
  return [...justOnboarded(profile, programId), aChoice('see_paywall')];
}

export function justOnboarded(profile = {}, programId = 'first-bell-3') {
  return [
    aChoice('change_profile', { changes: aProfile(profile) }),
    aChoice('start_program', { programId, continuesAtWeek: null }),
  ];
}

/** The same history, with the next session done as planned on each of these dates. */
export function trainedOn(dates, entries = onboarded()) {
  const history = [...entries];
  for (const date of dates) {
    history.push(nextSession(stateAfter(INITIAL_COACH_STATE, ...history), {}, { date }));
  }
  return history;
}

export function skippedTo(dayIndex, entries = onboarded()) {
  return [
    ...entries,
    aChoice('skip_day', {
      enrollmentId: stateAfter(INITIAL_COACH_STATE, ...entries).enrollment.id,
      dayIndex: dayIndex - 1,
    }),
  ];
}

async function signedIn(entries = onboarded(), phone = newPhone(), email = EMAIL) {
  const token = await seedAccount(phone.server, email, { entries, days: [] });
  const context = createAppContext(phone.services);
  await startApp(context);
  await signIn(context, { email, password: PASSWORD });
  return { ...phone, callServer: (route, input = {}) => phone.server(route, input, token) };
}

/** Opens the app on Home, signed in to an account with this history. */
export async function launch(entries?, unopenedPhone?, email?) {
  const phone = await signedIn(entries, unopenedPhone, email);
  await phone.open();
  return phone;
}

export async function launchAsSubscriber(entries?) {
  const phone = await signedIn(entries);
  await phone.billing.purchase('rung.coach.month', (await phone.callServer(routes.getMe)).id);
  await phone.open();
  return phone;
}

export async function launchIntoSession(entries?) {
  const phone = await launch(entries);
  await tap('Start session', 'Skip the warm-up');
  return phone;
}

export async function launchIntoRest() {
  const phone = await launchIntoSession();
  await tap('Log this set', /^Effort 7/);
  return phone;
}

/** Logs the next round, and skips the rest that follows it. */
export async function logRound({ effort = 7, reps = undefined } = {}) {
  await tap('Log this set');
  if (reps !== undefined) await type('Reps', String(reps));
  await tap(new RegExp(`^Effort ${effort}:`));
  if (screen.queryByText('Skip rest')) await tap('Skip rest');
}

export async function logRounds(count, how?) {
  for (let round = 0; round < count; round += 1) await logRound(how);
}

export function finishEarly() {
  return tap('Finish', 'Finish now');
}
