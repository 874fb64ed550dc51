import { routes } from '@rung/contract';
import {
  finishEarly,
  getControl,
  launch,
  launchAsSubscriber,
  launchIntoSession,
  onboarded,
  simulate,
  tap,
  wait,
} from '@test/support/app';
import { anId, aSessionOf, aTarget } from '@test/support/builders';
import { answerRoute } from '@test/support/routeFaults';
import { screen } from '@testing-library/react-native';

const PLAYER = 'The clip of this rep';

async function saveFilmedSet() {
  await tap('Tracking', 'Video', 'Pick a clip');
  await wait(0);
  await tap('Save as a set', /^Effort 8/);
}

async function launchAfterFilmedSet() {
  const phone = await launchIntoSession();
  await saveFilmedSet();
  return phone;
}

describe('a set that was filmed on this phone', () => {
  it('shows a subscriber every score in the rest', async () => {
    await launchAsSubscriber();
    await tap('Start session', 'Skip the warm-up');

    await saveFilmedSet();

    expect(screen.getByLabelText(/^Form of each rep: (\d+, ){4}\d+$/)).toBeOnTheScreen();
  });

  it('shows a free user the time of each rep from the summary', async () => {
    await launchAfterFilmedSet();
    await finishEarly();

    await tap('Timing and clip');

    expect(screen.getAllByRole('radio', { name: /^Rep \d, \d\.\d s$/ })).toHaveLength(5);
  });

  it('gets its scores when the user subscribes later', async () => {
    await launchAfterFilmedSet();

    await tap('Rep by rep', 'A form score for each rep', 'Start 7-day free trial');
    await wait(1);

    expect(getControl(/^Rep 1, Form \d+/)).toBeOnTheScreen();
  });

  it('plays from History after a restart, offline', async () => {
    const phone = await launchAfterFilmedSet();
    await finishEarly();
    await simulate(() => phone.network.turn(false));
    await phone.restart();

    await tap('Progress', 'History', /^Today/, 'Rep by rep');

    expect(screen.getByLabelText(PLAYER)).toBeOnTheScreen();
  });

  it('has its clip removed with its session', async () => {
    const { clips } = await launchAfterFilmedSet();
    await finishEarly();
    expect(clips.kept).toHaveLength(1);

    await tap('Done', 'Progress', 'History', /^Today/, 'Delete session', 'Delete it');
    await wait(1);

    expect(clips.kept).toEqual([]);
  });

  it('has its clip removed with the account', async () => {
    const { clips } = await launchAfterFilmedSet();
    await finishEarly();

    await tap('Done', 'Profile', 'Delete account', 'Delete everything');

    expect(clips.kept).toEqual([]);
  });
});

describe('a clip that is not on this phone', () => {
  async function launchWithoutClip(clipBytes) {
    const phone = await launchAfterFilmedSet();
    phone.clips.kept = [];
    answerRoute(phone, routes.getVideo, { clipBytes });
    return phone;
  }

  it('plays once it is downloaded', async () => {
    await launchWithoutClip(9_000_000);

    await tap('Rep by rep', '9 MB');

    expect(screen.getByLabelText(PLAYER)).toBeOnTheScreen();
  });

  it('says so when its download fails', async () => {
    const { clips } = await launchWithoutClip(9_000_000);
    jest.spyOn(clips, 'download').mockRejectedValue(new Error('No space left on device'));

    await tap('Rep by rep', 'Download the clip');

    expect(screen.getByText(/tap to try again/)).toBeOnTheScreen();
  });

  it('needs connection', async () => {
    const { network } = await launchWithoutClip(9_000_000);
    await simulate(() => network.turn(false));

    await tap('Rep by rep');

    expect(screen.getByText(/needs connection/)).toBeOnTheScreen();
  });

  it('is said not to be kept once the server has swept it', async () => {
    await launchWithoutClip(null);

    await tap('Rep by rep');

    expect(screen.getByText('The clip was not kept')).toBeOnTheScreen();
  });
});

describe('a set that was filmed on another phone', () => {
  async function openInHistory(formScores) {
    const session = aSessionOf(aTarget(), { reps: [3] });
    session.sets[0].video = { id: anId(), formScores };
    const phone = await launch([...onboarded(), session]);
    await tap('Progress', 'History', /^Today/);
    return phone;
  }

  it('names its weakest rep', async () => {
    await openInHistory([95, 60, 85]);

    expect(screen.getByText('Form 80 · rep 2 weakest')).toBeOnTheScreen();
  });

  it('names no weakest among reps that score the same', async () => {
    await openInHistory([100, 100, 100]);

    expect(screen.getByText('Form 100')).toBeOnTheScreen();
  });

  it('opens on its weakest rep, even offline', async () => {
    const { network } = await openInHistory([95, 60, 85]);
    await simulate(() => network.turn(false));

    await tap('Rep by rep');

    expect(getControl('Rep 2, Form 60, Weakest')).toBeChecked();
  });

  it('says so when the server no longer has its analysis', async () => {
    await openInHistory([95, 60, 85]);

    await tap('Rep by rep');

    expect(screen.getByText(/no longer on our server/)).toBeOnTheScreen();
  });
});
