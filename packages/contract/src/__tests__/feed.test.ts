import { anId } from '@test/support/builders';
import { routes } from '../routes.ts';
import { toFeedLifts } from '../rules/groups.ts';

describe('a shared session with a lift that the first release lacks', () => {
  const shared = [
    { liftId: 'pull-up', loadKg: 0 },
    { liftId: 'press', loadKg: 16 },
  ];
  const { lifts, namedLifts } = toFeedLifts(shared, { ownLifts: {} });

  it('reaches that release without it', () => {
    expect(lifts).toEqual([{ liftId: 'press', loadKg: 16 }]);
  });

  it('reaches later ones whole, in the order in which it was done', () => {
    expect(namedLifts.map(({ name }) => name)).toEqual(['Pull-up', 'Press']);
  });
});

it('reads a feed with a lift from a later release', () => {
  const item = {
    memberId: anId(),
    displayName: 'Bo',
    isMe: false,
    shareId: 1,
    date: '2027-01-04',
    volumeKg: 80,
    cardioS: 0,
    namedLifts: [{ liftId: 'juggle', loadKg: 16, name: 'Juggle' }],
    lifts: [],
  };

  expect(routes.getFeed.reply.parse({ items: [item] }).items[0].namedLifts).toEqual([
    { liftId: null, loadKg: 16, name: 'Juggle' },
  ]);
});
