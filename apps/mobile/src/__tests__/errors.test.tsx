import {
  launch,
  launchIntoSession,
  logRound,
  pressBack,
  simulate,
  tap,
  wait,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';
import { NetworkError } from '@/ports/api';

async function failGroupsWith(error) {
  const phone = await launch();
  jest.spyOn(phone.services, 'api').mockRejectedValue(error);
  await tap('Groups');
  await wait(10);
  return phone;
}

const reportedOn = phone => phone.services.readErrorReports().map(({ summary }) => summary);

describe('a failed request', () => {
  const bug = new TypeError('x is not a function');

  it('blames the connection when the network failed', async () => {
    await failGroupsWith(new NetworkError('Timed out'));

    expect(screen.getByRole('alert')).toHaveTextContent(/Check your connection/);
  });

  it('does not blame the connection for a TypeError', async () => {
    await failGroupsWith(bug);

    expect(screen.getByRole('alert')).toHaveTextContent(/^That did not go through/);
  });

  it('is reported', async () => {
    const phone = await failGroupsWith(bug);

    expect(reportedOn(phone)).toEqual(['TypeError: x is not a function']);
  });
});

describe('a screen that crashes', () => {
  // React prints every crash.
  let print;
  beforeEach(() => {
    print = jest.spyOn(console, 'error').mockImplementation();
  });
  afterEach(() => print.mockRestore());

  async function crashAfterOneSet() {
    const phone = await launchIntoSession();
    await logRound();
    jest.spyOn(phone.camera, 'View').mockImplementation(() => {
      throw new Error('A crash');
    });
    await tap('Camera');
    return phone;
  }

  it('says that it stopped working', async () => {
    await crashAfterOneSet();

    expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  });

  it('is reported', async () => {
    const phone = await crashAfterOneSet();

    expect(reportedOn(phone)).toEqual(['Error: A crash']);
  });

  it('leaves the session under it as it was', async () => {
    await crashAfterOneSet();

    await pressBack();

    expect(screen.getByText('5 reps · 12 kg · effort 7')).toBeOnTheScreen();
  });
});

it('reports why the camera stopped counting', async () => {
  const phone = await launchIntoSession();
  await tap('Camera');

  await simulate(phone.camera.fail);

  expect(reportedOn(phone)).toEqual(['Error: The camera is in use.']);
});

describe('error reports', () => {
  it('are shared from Profile', async () => {
    const phone = await launch();
    phone.services.reportError(new RangeError('Invalid array length'));

    await tap('Profile', 'Share error reports');

    expect(phone.output.sharedFiles).toMatchObject([
      {
        name: 'rung-errors.txt',
        text: expect.stringContaining('RangeError: Invalid array length'),
      },
    ]);
  });

  it('are none on a phone where nothing has gone wrong', async () => {
    await launch();

    await tap('Profile', 'Share error reports');

    expect(screen.getByText('Nothing has gone wrong on this phone.')).toBeOnTheScreen();
  });
});

it('asks for an update when the storage is in a newer format', async () => {
  const phone = await launch();
  phone.services.storage.set('device/formatVersion', '999');

  await phone.restart();

  expect(screen.getByText('Update Rung to go on')).toBeOnTheScreen();
});
