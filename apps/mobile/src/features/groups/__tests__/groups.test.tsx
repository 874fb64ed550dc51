import { routes } from '@rung/contract';
import { getControl, launch, PASSWORD, simulate, tap, type } from '@test/support/app';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

/** Ada is on the phone, looking at the group that she owns and Bo has joined. */
async function openOwnGroup() {
  const phone = await launch();
  const { joinCode } = await phone.callServer(routes.createGroup, {
    name: 'Garage crew',
    displayName: 'Ada',
  });
  const { token } = await phone.server(routes.signUp, {
    email: 'bo@example.com',
    password: PASSWORD,
  });
  await phone.server(routes.joinGroup, { code: joinCode, displayName: 'Bo' }, token);
  await tap('Groups', 'Garage crew');
  return joinCode;
}

it('says that groups need connection', async () => {
  const { network } = await launch();
  await simulate(() => network.turn(false));

  await tap('Groups');

  expect(screen.getByText(/needs connection/)).toBeOnTheScreen();
});

it('says beside the field when no group has the code', async () => {
  await launch();
  await tap('Groups', 'Join by code');
  await type('Code', 'acd efg');
  await type('Your name in the group', 'Ada');

  await tap('Join');

  expect(screen.getByText('No group has that code.')).toBeOnTheScreen();
});

it('sends the code through the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const joinCode = await openOwnGroup();

  await tap(/^Invite/);

  expect(share).toHaveBeenCalledWith({
    message: `Join Garage crew in Rung with the code ${joinCode}.`,
  });
});

it('lets the owner rename the group', async () => {
  await openOwnGroup();
  await tap('Members and settings', 'Rename the group');

  await type('Group name', 'Iron club');
  await tap('Save');

  expect(screen.getByRole('heading', { name: 'Iron club' })).toBeOnTheScreen();
});

it('lets the owner remove a member', async () => {
  await openOwnGroup();

  await tap('Members and settings', 'Bo', 'Remove from the group', 'Remove from the group');

  expect(screen.getByText('1 member')).toBeOnTheScreen();
});

it('marks a member as blocked', async () => {
  await openOwnGroup();

  await tap('Members and settings', 'Bo', 'Block');

  expect(getControl('Bo')).toHaveTextContent(/Blocked/);
});

it('goes back to an empty list after leaving the only group', async () => {
  await openOwnGroup();

  await tap('Members and settings', 'Leave the group', 'Leave the group');

  expect(screen.getByText('Train with your people')).toBeOnTheScreen();
});
