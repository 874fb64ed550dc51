import { routes } from '@rung/contract';
import {
  getControl,
  launch,
  onboarded,
  PASSWORD,
  setSwitch,
  simulate,
  tap,
  trainedOn,
  type,
} from '@test/support/app';
import { aSessionOf, aTarget } from '@test/support/builders';
import { holdRoute, loseReplies, loseRequests } from '@test/support/routeFaults';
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

/** Ada is on the phone, looking at a list with the group that Bo owns. */
async function listBosGroup() {
  const phone = await launch();
  const { token } = await phone.server(routes.signUp, {
    email: 'bo@example.com',
    password: PASSWORD,
  });
  const { id, joinCode } = await phone.server(
    routes.createGroup,
    { name: 'Garage crew', displayName: 'Bo' },
    token,
  );
  await phone.callServer(routes.joinGroup, { code: joinCode, displayName: 'Ada' });
  await tap('Groups');
  return { phone, asBo: (route, input) => phone.server(route, { id, ...input }, token) };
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

it('shows the lifts of a session that a member has shared', async () => {
  const { asBo } = await listBosGroup();
  const session = aSessionOf(aTarget({ liftId: 'long-cycle' }));
  await asBo(routes.uploadSessions, { sessions: [session] });
  await asBo(routes.shareSession, { sessionId: session.id });

  await tap('Garage crew');

  expect(screen.getByText('Long cycle 12 kg')).toBeOnTheScreen();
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

it('lists a group under the name that its owner has since given it', async () => {
  const { asBo } = await listBosGroup();
  await asBo(routes.renameGroup, { name: 'Iron club' });

  await tap('Home', 'Groups');

  expect(getControl('Iron club')).toBeOnTheScreen();
});

describe('a member who has been removed', () => {
  beforeEach(async () => {
    const { asBo } = await listBosGroup();
    await tap('Garage crew', 'Back');
    const [, { memberId }] = (await asBo(routes.listMembers)).members;
    await asBo(routes.removeMember, { memberId });
    await tap('Garage crew');
  });

  it('is told so, in place of the old leaderboard', () => {
    expect(screen.getByText('You are no longer in this group')).toBeOnTheScreen();
    expect(screen.queryByText('Bo')).toBeNull();
  });

  it('finds the group gone from the list', async () => {
    await tap('See my groups');

    expect(screen.getByText('Train with your people')).toBeOnTheScreen();
  });
});

it('lets a member change their own name', async () => {
  await listBosGroup();
  await tap('Garage crew', 'Members and settings', 'Change your name');

  await type('Your name in the group', 'Ada L');
  await tap('Save');

  expect(getControl('Change your name')).toHaveTextContent(/Ada L$/);
});

it('says that the leaderboard failed, and loads it on another try', async () => {
  const mend = loseRequests((await listBosGroup()).phone, routes.getLeaderboard);
  await tap('Garage crew');
  expect(screen.getByText('The leaderboard could not be loaded.')).toBeOnTheScreen();
  mend();

  await tap('Try again');

  expect(screen.getByText('Bo')).toBeOnTheScreen();
});

it('says that the members failed, and loads them on another try', async () => {
  const mend = loseRequests((await listBosGroup()).phone, routes.listMembers);
  await tap('Garage crew', 'Members and settings');
  expect(screen.getByText('The members could not be loaded.')).toBeOnTheScreen();
  mend();

  await tap('Try again');

  expect(getControl('Bo')).toBeOnTheScreen();
});

it('makes one group when Create is tried again after a lost reply', async () => {
  const phone = await launch();
  await tap('Groups', 'Create a group');
  await type('Group name', 'Garage crew');
  await type('Your name in the group', 'Ada');
  const mend = loseReplies(phone, routes.createGroup);
  await tap('Create');
  mend();

  await tap('Create');

  expect((await phone.callServer(routes.listGroups)).groups).toHaveLength(1);
});

it('counts the lifts of a shared session that had no load', async () => {
  const session = aSessionOf(aTarget({ liftId: 'bodyweight-squat', loadKg: 0 }));
  const { callServer } = await launch([...onboarded(), session]);
  const { id } = await callServer(routes.createGroup, { name: 'Garage crew', displayName: 'Ada' });
  await callServer(routes.shareSession, { id, sessionId: session.id });

  await tap('Groups', 'Garage crew');

  expect(screen.getByText('1 lift')).toBeOnTheScreen();
});

describe('sharing a session', () => {
  let phone;
  let group;
  beforeEach(async () => {
    phone = await launch(trainedOn(['2027-01-01']));
    group = await phone.callServer(routes.createGroup, { name: 'Garage crew', displayName: 'Ada' });
    await tap('Progress', /^History/, /^First Bell/);
  });

  it('follows the last of the taps that were made while one was saving', async () => {
    const release = holdRoute(phone, routes.shareSession);
    await tap('Share with a group');
    await setSwitch('Garage crew', true);
    await setSwitch('Garage crew', false);

    await simulate(release);

    expect((await phone.callServer(routes.getFeed, { id: group.id })).items).toEqual([]);
  });

  it('shows no switch when what is shared could not be loaded', async () => {
    loseRequests(phone, routes.listShares);

    await tap('Share with a group');

    expect(getControl('Try again')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Garage crew')).toBeNull();
  });
});
