import { seedAccount } from '@dev/samples/seed';
import { routes } from '@rung/contract';
import {
  EMAIL,
  launch,
  launchSignedOut,
  PASSWORD,
  tap,
  trainedOn,
  type,
  waitInBackground,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';

const NEW_PASSWORD = 'a newer password';

const logIn = (phone, email, password) => phone.server(routes.logIn, { email, password });

async function giveCodeElsewhere(phone, more = {}) {
  await phone.server(routes.requestCode, { email: EMAIL });
  await phone.server(routes.verifyCode, { email: EMAIL, code: phone.codes.get(EMAIL), ...more });
}

describe('signing in by code', () => {
  async function requestCode() {
    const phone = await launchSignedOut();
    await tap('Sign in');
    await type('Email', EMAIL);
    await tap('Email me a code instead');
    return phone;
  }

  async function giveFirstCode() {
    const phone = await requestCode();
    await seedAccount(phone.server, EMAIL, { entries: [], days: [] });
    await type('Code', phone.codes.get(EMAIL));
    await tap('Continue');
    return phone;
  }

  it('takes a code that came before the user went back', async () => {
    const code = (await requestCode()).codes.get(EMAIL);

    await tap('Back', 'I already have a code');
    await type('Code', code);
    await tap('Continue');

    expect(screen.getByText('How well do you know kettlebells?')).toBeOnTheScreen();
  });

  it('keeps a password that the first code would end, when it is typed', async () => {
    const phone = await giveFirstCode();

    await type('Password', PASSWORD);
    await tap('Keep my password');

    expect((await logIn(phone, EMAIL, PASSWORD)).user.isEmailConfirmed).toBe(true);
  });

  it('takes a new password in the place of one that it ended', async () => {
    const phone = await giveFirstCode();

    await tap('Go on without it');
    await type('New password', NEW_PASSWORD);
    await tap('Set password');

    expect((await logIn(phone, EMAIL, NEW_PASSWORD)).user.email).toBe(EMAIL);
  });

  it('offers another code when choosing that password takes too long', async () => {
    await giveFirstCode();
    await tap('Go on without it');
    await waitInBackground(600);

    await type('New password', NEW_PASSWORD);
    await tap('Set password');

    expect(screen.getByText('Email me a code instead')).toBeOnTheScreen();
  });

  it('tells the other phone why it was signed out', async () => {
    const phone = await launch();

    await giveCodeElsewhere(phone);
    await phone.restart();

    expect(screen.getByText(/because a code sent to this email was used/)).toBeOnTheScreen();
  });
});

describe('a new password in Profile', () => {
  async function typeNewPassword() {
    const phone = await launch();
    await tap('Profile', 'Set a new password');
    await type('New password', NEW_PASSWORD);
    return phone;
  }

  it('is refused beside a wrong current one, without signing out', async () => {
    await typeNewPassword();

    await type('Current password', 'a guess');
    await tap('Set password');

    expect(screen.getByText('That is not your current password.')).toBeOnTheScreen();
  });

  it('is set with a code by someone who forgot the current one', async () => {
    const phone = await typeNewPassword();

    await tap('Email me a code instead');
    await type('Code', phone.codes.get(EMAIL));
    await tap('Set password');

    expect((await logIn(phone, EMAIL, NEW_PASSWORD)).user.email).toBe(EMAIL);
  });
});

describe('an unconfirmed email', () => {
  const launchAfterFirstSession = () => launch(trainedOn(['2027-01-01']));
  const findNote = () => screen.queryByText('Is this your email?');

  it('is not on Home before the first session', async () => {
    await launch();

    expect(findNote()).toBeNull();
  });

  it('is on Home after the first session', async () => {
    await launchAfterFirstSession();

    expect(screen.getByText(EMAIL)).toBeOnTheScreen();
  });

  it('leaves Home once it is confirmed', async () => {
    const phone = await launchAfterFirstSession();

    await tap('Confirm or correct', 'Send the code');
    await type('Code', phone.codes.get(EMAIL));
    await tap('Continue');

    expect(findNote()).toBeNull();
  });

  it('leaves Home once it is confirmed on another phone', async () => {
    const phone = await launchAfterFirstSession();

    await giveCodeElsewhere(phone, { password: PASSWORD });
    await phone.restart();

    expect(findNote()).toBeNull();
  });

  it('can be corrected from Home', async () => {
    const phone = await launchAfterFirstSession();

    await tap('Confirm or correct');
    await type('Email', ' Ada@Example.org');
    await tap('Send the code');
    await type('Code', phone.codes.get('ada@example.org'));
    await type('Password', PASSWORD);
    await tap('Use this email', 'Profile');

    expect(screen.getByText('ada@example.org')).toBeOnTheScreen();
  });

  it('leaves Home when it is put off', async () => {
    const phone = await launchAfterFirstSession();

    await tap('Later');
    await phone.restart();

    expect(findNote()).toBeNull();
  });

  it('is back 30 days after it was put off', async () => {
    const phone = await launchAfterFirstSession();
    await tap('Later');

    await waitInBackground(30 * 24 * 3600);
    await phone.restart();

    expect(findNote()).toBeOnTheScreen();
  });
});
