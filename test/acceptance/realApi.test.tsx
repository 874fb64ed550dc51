import { seedAccount } from '@dev/samples/seed';
import { routes } from '@rung/contract';
import { connectToRealApi } from '@test/support/apiProcess';
import {
  finishEarly,
  launch,
  logRound,
  newPhone,
  onboarded,
  setSwitch,
  simulate,
  tap,
  type,
} from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { aClipEndingInPoorSquat } from '@test/support/videos';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

// The build of axios for phones cannot reach a real server from Jest.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

// The pose model yields to all other work, so on a busy machine it takes minutes.
jest.setTimeout(15 * 60_000);

const realApi = connectToRealApi();

it('acceptance 7: a set and a run logged offline outlive a restart, and sync once online', async () => {
  const phone = await launch(onboarded(), newPhone(realApi.api));
  await realApi.settle();
  await simulate(() => phone.network.turn(false));

  await tap('Start session', 'I’m warm');
  await logRound({ reps: 4, effort: 8 });
  await finishEarly();
  await tap('Done', /^Cardio/);
  await type('Minutes', '25');
  await tap('Save', 'Done');

  await phone.restart();
  await tap('Progress', 'History');
  expect(screen.getByText('Today · 48 kg')).toBeOnTheScreen();
  expect(screen.getByText('Today · 25 min')).toBeOnTheScreen();
  expect((await phone.callServer(routes.downloadChanges)).sessions).toEqual([]);

  await simulate(() => phone.network.turn(true));
  await realApi.settle();

  expect((await phone.callServer(routes.downloadChanges)).sessions).toMatchObject([
    { sets: [{ exerciseId: 'goblet-squat', method: 'manual', reps: 4, loadKg: 12, effort: 8 }] },
    { cardio: [{ modality: 'run', durationS: 1500 }] },
  ]);
});

it('acceptance 11: two members share sessions, and the leaderboard orders them by volume', async () => {
  const bosSession = aSessionOf(aTarget({ loadKg: 16 }));
  const bo = await seedAccount(realApi.api, 'bo@example.com', { entries: [bosSession], days: [] });
  const { id, joinCode } = await realApi.api(
    routes.createGroup,
    { name: 'Garage crew', displayName: 'Bo' },
    bo,
  );
  await realApi.api(routes.shareSession, { id, sessionId: bosSession.id }, bo);
  const phone = await launch(
    [...onboarded(), aSessionOf(aTarget({ reps: 8 }))],
    newPhone(realApi.api),
    'cy@example.com',
  );
  await realApi.settle();
  await phone.callServer(routes.joinGroup, { code: joinCode, displayName: 'Cy' });

  await tap('Progress', 'History', 'Free session', 'Share with a group');
  await realApi.settle();
  await setSwitch('Garage crew', true);
  await realApi.settle();
  await tap('Close', 'Back', 'Back', 'Groups');
  await realApi.settle();
  await tap('Garage crew');
  await realApi.settle();

  expect(screen.getAllByLabelText(/^Rank/)).toEqual([
    screen.getByLabelText('Rank 1: You, 192 kg'),
    screen.getByLabelText('Rank 2: Bo, 160 kg'),
  ]);
});

// Nothing from the clip to the screen differs between the phones.
if (Platform.OS === 'android') {
  it('a poor rep in a clip scores low, and is marked as the weakest with its cause', async () => {
    const phone = await launch(onboarded(), newPhone(realApi.api), 'di@example.com');
    phone.clips.upload = realApi.uploadOf(aClipEndingInPoorSquat());
    await realApi.settle();
    await phone.billing.purchase('rung.coach.month', (await phone.callServer(routes.getMe)).id);
    await phone.restart();
    await realApi.settle();

    await tap('Start session', 'I’m warm', 'Tracking', 'Video', 'Pick a clip');
    await realApi.settle();
    await tap('Save as a set', /^Effort 8/, 'Rep by rep');
    await realApi.settle();

    expect(screen.getByLabelText(/^Rep 4, Form ([67]\d|80), .* Weakest$/)).toBeChecked();
    expect(screen.getByText('Rep 4 · Rushed')).toBeOnTheScreen();
  });
}
