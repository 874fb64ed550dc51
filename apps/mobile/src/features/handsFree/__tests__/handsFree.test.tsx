import { bringInLifter } from '@test/fakes/lifter';
import {
  getControl,
  launch,
  launchIntoSession,
  tap,
  type,
  wait,
  waitInBackground,
} from '@test/support/app';
import { isScreenKeptOn } from '@test/support/keepAwake';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

/** Lets time pass in steps, since the screen is drawn only between them. */
async function waitToHear({ output }, words) {
  for (let seconds = 0; !output.cues.at(-1)?.includes(words); seconds += 3) {
    if (seconds > 30 * 60) throw new Error(`The voice never said "${words}".`);
    await wait(3);
  }
}

/** Part of the way through five deadlifts, which the voice counts at 4 s each. */
async function deadliftFor(seconds) {
  const phone = await launchIntoSession();
  await tap('Deadlift', /^Hands-free/);
  await wait(15 + seconds);
  return phone;
}

it('takes a beginner through their first session in 8 taps and one walk to the phone', async () => {
  const phone = await launch();
  const press = jest.spyOn(fireEvent, 'press');
  bringInLifter(phone);

  await tap('Start session', /^Hands-free/);
  await waitToHear(phone, 'That was the last set');
  while (screen.queryByText('How did that feel?')) await tap(/^Effort 7/);
  await tap('Finish session');

  // 54 reps with 12 kg, which is every rep prescribed.
  expect(screen.getByText('648')).toBeOnTheScreen();
  expect(press).toHaveBeenCalledTimes(8);
});

it('is remembered for the next session', async () => {
  await launch();
  await tap('Start session', /^Hands-free/, 'Pause', 'Finish');

  await tap('Start session');

  expect(screen.getByRole('timer')).toHaveTextContent('15Get ready');
});

it('waits, with its set kept, when the app is opened again after a kill', async () => {
  const phone = await deadliftFor(12);

  await phone.restart();
  await tap('Resume session', /^Check and rate/);

  expect(screen.getByText('3 reps')).toBeOnTheScreen();
});

describe('a rest of 75 s in which the app is killed after 20', () => {
  async function reopenInRest() {
    const phone = await deadliftFor(20 + 20);
    // Unmounting pauses the session, which a killed app has no chance to do.
    const stored = jest.spyOn(phone.services.storage, 'set').mockImplementation(() => {});
    screen.unmount();
    stored.mockRestore();

    await phone.open();
    await tap('Resume session');
    return phone;
  }

  it('goes on for the other 55', async () => {
    await reopenInRest();

    await tap('Resume');

    expect(screen.getByRole('timer')).toHaveTextContent('55Rest');
  });

  it('rings on a locked phone', async () => {
    const { output } = await reopenInRest();

    expect(output.alerts).toMatchObject([{ title: 'Your rest is over' }]);
  });
});

it('sets no alert for a rest that the voice counts down', async () => {
  const { output } = await deadliftFor(20 + 20);

  expect(output.alerts).toEqual([]);
});

it('pauses when the phone has been locked', async () => {
  await deadliftFor(4);

  await waitInBackground(600);

  expect(getControl('Resume')).toBeOnTheScreen();
});

it('lets any set be entered by hand, and goes on with its rest', async () => {
  await deadliftFor(4);

  await tap('Pause', 'Enter this set by hand', /^Effort 8/);

  expect(screen.getByRole('timer')).toHaveTextContent('1:15Rest');
});

it('holds the next set back while a lift is being rated', async () => {
  const { output } = await deadliftFor(20);
  await tap('Rate sets');

  await wait(120);

  expect(output.cues.filter(words => words === 'Go.')).toHaveLength(1);
});

it('saves a count that the user has corrected in a rest', async () => {
  await deadliftFor(20);

  await tap('Rate sets', 'Correct the numbers');
  await type('Round 1', '4');
  await tap(/^Effort 9/, 'Pause', 'Turn hands-free off');

  expect(screen.getByText('4 reps · 12 kg · effort 9')).toBeOnTheScreen();
});

it('asks for the effort before it finishes', async () => {
  await deadliftFor(20);

  await tap('Pause', 'Finish');

  expect(screen.getByText('How did that feel?')).toBeOnTheScreen();
});

it('keeps nothing of a lift that the clock ran without the user', async () => {
  await deadliftFor(20);

  await tap('Pause', 'Finish', 'I didn’t do this', 'Remove', 'Finish now');

  expect(screen.getByText('Nothing was logged, so the session was not kept.')).toBeOnTheScreen();
});

it('turns to another lift from a pause', async () => {
  const { output } = await deadliftFor(4);

  await tap('Pause', /^Suitcase carry/, 'Resume');

  expect(output.cues.at(-1)).toContain('Suitcase carry');
});

it.each([
  [29, true],
  [31, false],
])('left paused for %d minutes, keeps the screen on: %s', async (minutes, isKeptOn) => {
  await deadliftFor(4);
  await tap('Pause');

  await wait(minutes * 60);

  expect(isScreenKeptOn()).toBe(isKeptOn);
});

describe('with the camera denied', () => {
  async function refuseCamera() {
    const phone = await launchIntoSession();
    phone.camera.isAllowed = false;
    return phone;
  }

  it('links to Settings', async () => {
    await refuseCamera();

    await tap(/^Hands-free/, /^Open Settings/);

    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('offers the clock beside manual entry', async () => {
    const { output } = await refuseCamera();

    await tap('Camera', /^Hands-free on the clock/);

    expect(output.cues.at(-1)).toContain(
      'Goblet squat, 12 kilos. Round 1 of 2. 5 reps. Follow my count.',
    );
  });
});
