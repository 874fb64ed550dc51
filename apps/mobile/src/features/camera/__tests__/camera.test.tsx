import { film } from '@test/fakes/figure';
import { STAND } from '@test/fakes/moves';
import { TRACES } from '@test/fakes/traces';
import {
  getControl,
  launchAsSubscriber,
  launchIntoSession,
  simulate,
  tap,
  trainedOn,
  wait,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';

/** The recorded set has 5 squats. A week in, the day opens with 7, so neither passes for the other. */
const aWeekIn = () => trainedOn(['2026-12-28', '2026-12-30', '2027-01-01']);

async function squatOnCamera(phone) {
  await tap('Camera', 'Start the countdown now');
  await wait(5);
  await simulate(() => phone.camera.show(TRACES.squat));
}

describe('the camera', () => {
  it('is not offered for a lift that it cannot count', async () => {
    await launchIntoSession();

    await tap('Deadlift', 'Tracking');

    expect(screen.getAllByRole('radio')).toEqual([getControl('Manual'), getControl('Cardio')]);
  });

  it('does not count down while nobody is in view', async () => {
    await launchIntoSession();
    await tap('Camera');

    await wait(2);

    expect(screen.getByText('Prop the phone up')).toBeOnTheScreen();
  });

  it('counts down by itself once the whole body is in view', async () => {
    const { camera } = await launchIntoSession();
    await tap('Camera');

    await simulate(() => camera.show(TRACES.squat));
    await wait(2);

    expect(screen.getByText('Get ready')).toBeOnTheScreen();
  });

  it('speaks the count', async () => {
    const phone = await launchIntoSession(aWeekIn());

    await squatOnCamera(phone);

    expect(phone.output.cues).toEqual(['Get ready', 'Go', '5']);
  });

  it('says to step back when the lifter is too close', async () => {
    const { camera, output } = await launchIntoSession();
    await tap('Camera', 'Start the countdown now');
    await wait(5);

    await simulate(() => camera.show(film([[3000, STAND]], { metresAway: 1.2 })));

    expect(output.cues.at(-1)).toBe('Step back. Your feet are out of view.');
  });

  it('saves a count that the user has corrected', async () => {
    await squatOnCamera(await launchIntoSession(aWeekIn()));

    await tap('Stop', 'Reps up', /^Effort 7/);

    expect(screen.getByText('6 reps · 12 kg · effort 7')).toBeOnTheScreen();
  });

  it('keeps the count so far when it fails', async () => {
    const phone = await launchIntoSession(aWeekIn());
    await squatOnCamera(phone);

    await simulate(phone.camera.fail);

    expect(screen.getByLabelText('Reps')).toHaveDisplayValue('5');
  });

  it('gives a subscriber feedback during the rest', async () => {
    const phone = await launchAsSubscriber();
    await tap('Start session', 'I’m warm');
    await squatOnCamera(phone);

    await tap('Stop', /^Effort 7/);

    expect(screen.getByRole('heading', { name: 'Feedback from the camera' })).toBeOnTheScreen();
  });
});

describe('a video set', () => {
  async function openVideo() {
    const phone = await launchIntoSession(aWeekIn());
    await tap('Tracking', 'Video');
    return phone;
  }

  it('is filmed, analysed and saved as a set', async () => {
    await openVideo();

    await tap('Film the set', 'Start filming', 'Stop');
    await wait(0);
    await tap('Save as a set', /^Effort 8/);

    expect(screen.getByText('5 reps · 12 kg · effort 8')).toBeOnTheScreen();
  });

  it('that is too long is not sent', async () => {
    const { clips } = await openVideo();
    const upload = jest.spyOn(clips, 'upload');
    clips.clip.durationMs = 121_000;

    await tap('Pick a clip');

    expect(upload).not.toHaveBeenCalled();
  });

  it('that is too long is refused with the limits', async () => {
    const { clips } = await openVideo();
    clips.clip.durationMs = 121_000;

    await tap('Pick a clip');

    expect(screen.getByText(/up to 120 s and 400 MB/)).toBeOnTheScreen();
  });

  it('stops uploading when it is cancelled', async () => {
    const { clips } = await openVideo();
    const upload = jest.spyOn(clips, 'upload').mockReturnValue(new Promise(() => undefined));

    await tap('Pick a clip', 'Cancel', 'Leave');

    expect(upload.mock.calls[0][0].signal.aborted).toBe(true);
  });

  it('needs connection', async () => {
    const { network } = await openVideo();

    await simulate(() => network.turn(false));

    expect(screen.getByText(/needs connection/)).toBeOnTheScreen();
    expect(getControl('Pick a clip')).toBeDisabled();
  });
});
