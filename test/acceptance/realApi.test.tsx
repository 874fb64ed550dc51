import { routes } from '@rung/contract';
import { connectToRealApi } from '@test/support/apiProcess';
import {
  finishEarly,
  happen,
  launch,
  logRound,
  newPhone,
  onboarded,
  tap,
  type,
} from '@test/support/app';
import { screen } from '@testing-library/react-native';

// The build of axios for phones cannot reach a real server from Jest.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));

const realApi = connectToRealApi();

it('acceptance 7: a set and a run logged offline outlive a restart, and sync once online', async () => {
  const phone = await launch(onboarded(), newPhone(realApi.api));
  await realApi.settle();
  await happen(() => phone.network.turn(false));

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
  expect((await phone.askServer(routes.downloadChanges)).sessions).toEqual([]);

  await happen(() => phone.network.turn(true));
  await realApi.settle();

  expect((await phone.askServer(routes.downloadChanges)).sessions).toMatchObject([
    { sets: [{ exerciseId: 'goblet-squat', method: 'manual', reps: 4, loadKg: 12, effort: 8 }] },
    { cardio: [{ modality: 'run', durationS: 1500 }] },
  ]);
});
