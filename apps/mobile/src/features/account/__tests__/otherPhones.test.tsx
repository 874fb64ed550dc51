import { routes } from '@rung/contract';
import { launch, PASSWORD, simulate, tap, trainedOn, type, wait } from '@test/support/app';
import { aChoice } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

async function reconnect(phone) {
  await simulate(() => phone.network.turn(false));
  await simulate(() => phone.network.turn(true));
}

it('goes on with its training in a new account, after the old one was deleted elsewhere', async () => {
  const phone = await launch(trainedOn(['2027-01-01']));
  await phone.callServer(routes.deleteMe);
  await reconnect(phone);

  await tap('Create an account');
  await type('Password', PASSWORD);
  await tap('Create account', 'Bring it into this account');
  await wait(1);

  expect(screen.getByText('First Bell: Hinge and row')).toBeOnTheScreen();
});

it('removes exported files with the account', async () => {
  const phone = await launch();
  await phone.services.shareFile({ name: 'rung-2027-01-04.csv', mimeType: 'text/csv', text: '' });

  await tap('Profile', 'Delete account', 'Delete everything');

  expect(phone.output.sharedFiles).toEqual([]);
});

it('keeps a bell that was added elsewhere while Bells was open', async () => {
  const phone = await launch();
  await tap('Profile', /^Bells/, /^8 kg/);
  await phone.callServer(routes.updateMe, { bellsKg: [12, 16, 24] });
  await reconnect(phone);

  await tap('Save');

  expect((await phone.callServer(routes.getMe)).profile.bellsKg).toEqual([8, 12, 16, 24]);
});

it('asks for an update when it holds training from a later release', async () => {
  const phone = await launch();
  const { id } = await phone.callServer(routes.getMe);
  const row = aChoice('learn_to_juggle', {});
  phone.services.storage.set(`user/${id}/unknown/choice/${row.id}`, JSON.stringify({ row }));

  await phone.restart();

  expect(screen.getByText(/^Update Rung to see all your training/)).toBeOnTheScreen();
});
