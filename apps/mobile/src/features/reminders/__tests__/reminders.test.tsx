import { finishEarly, launch, logRound, setSwitch, simulate, tap } from '@test/support/app';
import { screen } from '@testing-library/react-native';
import dayjs from 'dayjs';
import { AppState } from 'react-native';

async function turnOnReminders({ hasAccess = true } = {}) {
  const { reminders } = await launch();
  reminders.hasAccess = hasAccess;
  await tap('Profile');
  await setSwitch('Reminders', true);
  return reminders;
}

const nextOf = ({ scheduled }) => dayjs(scheduled[0].at).format('ddd D MMM HH:mm');

function comeBackToTheApp() {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls;
  return simulate(() => listeners.forEach(([, listener]) => listener('active')));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
});

describe('reminders', () => {
  it('come at the time that the user picks', async () => {
    const reminders = await turnOnReminders();

    await simulate(() => reminders.pickTime({ hour: 17, minute: 45 }));

    expect(nextOf(reminders)).toBe('Mon 4 Jan 17:45');
  });

  it('follow a change of days', async () => {
    const reminders = await turnOnReminders();

    await tap(/^Training days/, 'Monday', 'Tuesday', 'Save');

    expect(nextOf(reminders)).toBe('Tue 5 Jan 18:00');
  });

  it('do not come during the day’s session, or after it', async () => {
    const reminders = await turnOnReminders();

    await tap('Home', 'Start session', 'Skip the warm-up');
    await logRound();
    expect(nextOf(reminders)).toBe('Wed 6 Jan 18:00');

    await finishEarly();
    expect(nextOf(reminders)).toBe('Wed 6 Jan 18:00');
  });

  it('end with one that says how to get more', async () => {
    const reminders = await turnOnReminders();

    expect(reminders.scheduled.at(-1).body).toContain('until you next open Rung');
  });

  it('stop when they are turned off', async () => {
    const reminders = await turnOnReminders();

    await setSwitch('Reminders', false);

    expect(reminders.scheduled).toEqual([]);
  });

  it('stop at sign-out', async () => {
    const reminders = await turnOnReminders();

    await tap('Sign out', 'Sign out');

    expect(reminders.scheduled).toEqual([]);
  });

  it('point to Settings when notifications are refused', async () => {
    await turnOnReminders({ hasAccess: false });

    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });

  it('start once notifications are allowed in Settings', async () => {
    const reminders = await turnOnReminders({ hasAccess: false });

    reminders.hasAccess = true;
    await comeBackToTheApp();

    expect(nextOf(reminders)).toBe('Mon 4 Jan 18:00');
  });
});
