import { anId } from '@test/support/builders';
import { routes } from '../routes.ts';

it('reads a feed with a lift from a later release', () => {
  const item = {
    memberId: anId(),
    displayName: 'Bo',
    isMe: false,
    shareId: 1,
    date: '2027-01-04',
    volumeKg: 80,
    cardioS: 0,
    lifts: [{ liftId: 'juggle', loadKg: 16, name: 'Juggle' }],
  };

  expect(routes.getFeed.reply.parse({ items: [item] }).items[0].lifts).toEqual([
    { liftId: null, loadKg: 16, name: 'Juggle' },
  ]);
});
