import { nextDay, upcomingTargets } from '@rung/domain';
import { createMemoryStorage } from '@test/fakes/storage';
import exported from '@test/fixtures/format-1/phone-export.json';
import stored from '@test/fixtures/format-1/phone.json';
import { MONDAY } from '@test/support/builders';
import { startHeadlessApp } from '@test/support/headlessApp';
import { NetworkError } from '@/ports/api';
import { exportHistory } from '../account/exportHistory';
import { cachedChat } from '../chat';
import { readPendingChanges } from '../sync/unsynced';

async function openPhone(changes = {}) {
  const storage = createMemoryStorage(Object.entries({ ...stored, ...changes }));
  const offline = () => Promise.reject(new NetworkError('Offline'));
  const phone = await startHeadlessApp({ api: offline, storage, now: () => MONDAY });
  return { ...phone, state: () => phone.context().training.getState() };
}

describe('a phone as the first release left it', () => {
  it.each(['sessions', 'choices', 'readiness', 'profile'])('exports the same %s', async part => {
    const phone = await openPhone();

    await exportHistory(phone.context(), 'json');

    expect(JSON.parse(phone.output.sharedFiles[0].text)[part]).toMatchObject(exported[part]);
  });

  it('is in the same week of the same program', async () => {
    const { coach } = (await openPhone()).state();

    expect(nextDay(coach)).toMatchObject({
      program: { id: 'little-by-little-3' },
      week: 2,
      day: 3,
    });
  });

  it.each([
    ['goblet-squat', 16],
    ['two-hand-press', 8],
    ['doorstep', 12],
  ])('has the %s at the same %d kg', async (liftId, loadKg) => {
    const { coach } = (await openPhone()).state();

    expect(upcomingTargets(coach).find(target => target.liftId === liftId).loadKg).toBe(loadKg);
  });

  it('is where it was in the session in progress', async () => {
    const { open } = (await openPhone()).state();

    expect(open).toMatchObject({
      session: {
        sets: [
          { reps: 5, effort: null },
          { reps: 3, effort: 8 },
        ],
      },
      progress: { skippedLiftIds: ['one-arm-row'], timedSets: { doorstep: 1 } },
    });
  });

  it('still has the finished session and the open one to send', async () => {
    const phone = await openPhone();

    expect(readPendingChanges(phone.context().storage).sessions).toBe(2);
  });

  it('keeps the subscription', async () => {
    expect((await openPhone()).state().subscription.entitlement.status).toBe('active');
  });

  it('keeps the preferences', async () => {
    expect((await openPhone()).state().preferences).toMatchObject({
      hasSounds: false,
      readsHealth: true,
      monitor: { name: 'Chest strap 2B9E' },
      tracking: { 'one-arm-row': 'camera' },
    });
  });

  it('keeps the chat', async () => {
    expect(cachedChat((await openPhone()).context())).toMatchObject([
      { text: 'My knee hurts' },
      { role: 'coach' },
    ]);
  });
});
