import { seedAccount } from '@dev/samples/seed';
import { routes } from '@rung/contract';
import { TOKEN_KEY } from '@test/fakes/storage';
import {
  EMAIL,
  finishEarly,
  getControl,
  launch,
  launchIntoSession,
  launchSignedOut,
  logRounds,
  PASSWORD,
  pressBack,
  simulate,
  tap,
  trainedOn,
  type,
  wait,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';
import { NetworkError } from '@/ports/api';

async function submitCredentials(email, password, button) {
  await type('Email', email);
  await type('Password', password);
  await tap(button);
}

async function withAccountElsewhere() {
  const phone = await launchSignedOut();
  await seedAccount(phone.server, EMAIL, { entries: trainedOn(['2027-01-01']), days: [] });
  await tap('Sign in');
  return phone;
}

async function withUnsyncedSession() {
  const phone = await launchIntoSession();
  await simulate(() => phone.network.turn(false));
  await logRounds(2);
  await finishEarly();
  await tap('Done');
  return phone;
}

describe('signing in', () => {
  it('shows what is wrong beside each field', async () => {
    await launchSignedOut();
    await tap('Create an account');

    await submitCredentials('ada@example', 'short', 'Create account');

    expect(screen.getByText('Enter an email address, like name@example.com.')).toBeOnTheScreen();
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('keeps what was typed when it is refused', async () => {
    await launchSignedOut();
    await tap('Create an account');

    await submitCredentials('ada@example', 'short', 'Create account');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example');
  });

  it('says when the password is wrong', async () => {
    await withAccountElsewhere();

    await submitCredentials(EMAIL, 'not the password', 'Sign in');

    expect(screen.getByText('That email and password do not match.')).toBeOnTheScreen();
  });

  it('stops calling the password wrong once it is typed again', async () => {
    await withAccountElsewhere();
    await submitCredentials(EMAIL, 'not the password', 'Sign in');

    await type('Password', PASSWORD);

    expect(screen.queryByText('That email and password do not match.')).toBeNull();
  });

  it('stops saying to sign in instead once the user has turned to that', async () => {
    await withAccountElsewhere();
    await tap('I’m new here');
    await submitCredentials(EMAIL, PASSWORD, 'Create account');
    expect(screen.getByText(/Sign in instead/)).toBeOnTheScreen();

    await tap('I have an account');

    expect(screen.queryByText(/Sign in instead/)).toBeNull();
  });

  it.each(['Sign in', 'Email me a code instead'])('has “%s” blocked offline', async button => {
    const phone = await withAccountElsewhere();

    await simulate(() => phone.network.turn(false));

    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
    expect(getControl(button)).toBeDisabled();
  });

  it('on a new phone gives the same next session', async () => {
    await withAccountElsewhere();

    await submitCredentials(' Ada@Example.com ', PASSWORD, 'Sign in');
    await wait(0);

    expect(screen.getByText('First Bell: Hinge and row')).toBeOnTheScreen();
    expect(getControl(/^Goblet squat/)).toHaveTextContent(/2 × 6 · 12 kg/);
  });

  it('does not outlive a reinstall, although the keychain does', async () => {
    const phone = await launch();
    const { storage } = phone.services;
    screen.unmount();
    storage
      .getAllKeys()
      .filter(key => key !== TOKEN_KEY)
      .forEach(storage.remove);

    await phone.open();

    expect(await phone.services.tokenStore.read()).toBeNull();
  });
});

describe('onboarding', () => {
  async function reachBells() {
    await launchSignedOut();
    await tap('Create an account');
    await submitCredentials(EMAIL, PASSWORD, 'Create account');
    await tap(/^Intermediate/, 'Continue', /^Power/, 'Continue', 'Monday', 'Thursday', 'Continue');
  }

  it('goes back to the last answer with the back button', async () => {
    await reachBells();

    await pressBack();

    expect(getControl('Thursday')).toBeChecked();
  });

  it('takes no more than five days', async () => {
    await reachBells();

    await tap('Back', 'Tuesday', 'Wednesday', 'Friday', 'Saturday');

    expect(screen.getByText('Pick 2 to 5 days.')).toBeOnTheScreen();
    expect(getControl('Continue')).toBeDisabled();
  });

  it('plans with an odd bell typed in pounds with a decimal comma', async () => {
    await reachBells();
    await tap('lb', 'Another weight');
    await type('Weight in lb', '27,5');

    await tap('Add this bell', 'Continue', 'Continue', 'Continue');

    expect(getControl(/^One-arm swing/)).toHaveTextContent(/3 × 5 each side · 27.5 lb/);
  });
});

describe('unsynced work', () => {
  it('shows in Profile', async () => {
    await withUnsyncedSession();

    await tap('Profile');

    expect(screen.getByText('1 session is waiting to sync')).toBeOnTheScreen();
  });

  it('is kept when the server ends the sign-in, and sent after the next one', async () => {
    const phone = await withUnsyncedSession();
    await phone.callServer(routes.setPassword, {
      password: 'a newer password',
      currentPassword: PASSWORD,
    });
    await simulate(() => phone.network.turn(true));
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();

    await submitCredentials(EMAIL, 'a newer password', 'Sign in');
    await wait(0);

    expect((await phone.callServer(routes.downloadChanges)).sessions).toHaveLength(1);
  });

  async function switchToNewAccount(phone) {
    await tap('Profile', 'Sign out', 'Sign out');
    await simulate(() => phone.network.turn(true));
    await tap('Create an account');
    await submitCredentials('bo@example.com', PASSWORD, 'Create account');
  }

  it('is hidden from the next account on the phone, which starts afresh', async () => {
    const phone = await withUnsyncedSession();

    await switchToNewAccount(phone);

    expect(screen.getByText('How well do you know kettlebells?')).toBeOnTheScreen();
  });

  it('is not sent to the next account on the phone', async () => {
    const phone = await withUnsyncedSession();

    await switchToNewAccount(phone);

    const token = await phone.services.tokenStore.read();
    expect((await phone.server(routes.downloadChanges, {}, token)).sessions).toEqual([]);
  });

  it('is sent again by itself after a failure', async () => {
    const phone = await withUnsyncedSession();
    const outage = jest
      .spyOn(phone.services, 'api')
      .mockRejectedValue(new NetworkError('Timed out'));
    await simulate(() => phone.network.turn(true));
    outage.mockRestore();
    expect((await phone.callServer(routes.downloadChanges)).sessions).toEqual([]);

    await wait(5);

    expect((await phone.callServer(routes.downloadChanges)).sessions).toHaveLength(1);
  });
});

it('clears the phone when the account is deleted', async () => {
  const phone = await launch(trainedOn(['2027-01-01']));

  await tap('Profile', 'Delete account', 'Delete everything');

  expect(phone.services.storage.getAllKeys()).toEqual(['device/formatVersion']);
});
