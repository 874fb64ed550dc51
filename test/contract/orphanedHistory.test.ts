import { TEST_PASSWORD } from '@dev/samples/logins';
import { anEmail, clientOf, describeContract } from '@test/support/http';
import { twoPhones } from '@test/support/syncingPhones';
import { expect } from 'expect';
import { it } from 'node:test';
import { signOut } from '@/application/account/manage';
import {
  adoptOrphanedHistory,
  lookForOrphanedHistory,
  removeOrphanedHistory,
} from '@/application/account/orphanedHistory';
import { signUp } from '@/application/account/signIn';
import { requireSignedIn } from '@/application/auth';

describeContract('a history whose account was deleted on another phone', api => {
  /** Phone B has one synced session, and one that it never sent. */
  async function deleteOnA() {
    const { a, b, credentials } = await twoPhones(api.url);
    b.train();
    await clientOf(api.url, requireSignedIn(a.context()).token).delete('/me');
    return { b, credentials };
  }

  async function orphanOn(phone) {
    await lookForOrphanedHistory(phone.app());
    return phone.app().orphanedHistory.getState();
  }

  const beSignedOut = phone => expect(phone.sync()).rejects.toMatchObject({ status: 401 });

  it('goes whole into a new account with the same address', async () => {
    const { b, credentials } = await deleteOnA();
    await beSignedOut(b);
    await signUp(b.app(), credentials);

    await adoptOrphanedHistory((await orphanOn(b)).context);
    await b.sync();

    expect(await b.downloadAll()).toMatchObject({
      sessions: [{ sets: [{}, {}] }, { sets: [{}, {}] }],
      choices: [{}, {}],
    });
  });

  it('leaves nothing on the phone once it is removed', async () => {
    const { b } = await deleteOnA();
    await beSignedOut(b);
    const { context } = await orphanOn(b);

    removeOrphanedHistory(context);

    expect(b.services.storage.getAllKeys().filter(key => key.includes(context.userId))).toEqual([]);
  });

  it('is not offered to another address', async () => {
    const { b } = await deleteOnA();
    await beSignedOut(b);

    await signUp(b.app(), { email: anEmail(), password: TEST_PASSWORD });

    expect(await orphanOn(b)).toBeNull();
  });

  it('is not offered to whoever holds a phone that its owner signed out of', async () => {
    const { b } = await deleteOnA();

    await signOut(b.context());

    expect(await orphanOn(b)).toBeNull();
  });

  it('is not what a phone has when only its token has ended', async () => {
    const { a, client } = await twoPhones(api.url);
    await client.delete('/auth/token');

    await beSignedOut(a);

    expect(await orphanOn(a)).toBeNull();
  });
});
