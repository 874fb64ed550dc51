import { aGroupOf } from '@test/support/groups';
import { describeContract } from '@test/support/http';
import { expect } from 'expect';
import { it } from 'node:test';

describeContract('naming in groups', api => {
  const groupOf = (...names) => aGroupOf(api, names);

  it('lets a member change their own name', async () => {
    const { bo, path, board } = await groupOf('Bo');

    await bo.put(`${path}/membership`, { displayName: 'BO' });

    expect(await board()).toEqual(['1 Ada 0', '1 BO 0']);
  });

  it('lets no member change their name to another’s', async () => {
    const { bo, path } = await groupOf('Bo');

    expect((await bo.put(`${path}/membership`, { displayName: 'Ada' })).status).toBe(409);
  });

  it('gives a name to one of two who join with it at once', async () => {
    const { joinCode } = await groupOf();
    const users = [await api.signUp(), await api.signUp()];

    const replies = await Promise.all(
      users.map(user => user.post('/groups/join', { code: joinCode, displayName: 'Bo' })),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  for (const [what, displayName, reason] of [
    ['another’s name in other letter case and spacing', 'a DA', /has that name/],
    ['another’s name with a zero-width space', 'A\u200bda', /has that name/],
    ['another’s name in wide letters', 'Ａｄａ', /has that name/],
    ['"You"', ' you\u2060', /Pick another name/],
    ['a zero-width space', '\u200b', /can be seen/],
    ['blank letters', '\u3164\u2800', /can be seen/],
  ]) {
    it(`lets nobody join as ${what}`, async () => {
      const { joinCode } = await groupOf();

      const reply = await (
        await api.signUp()
      ).post('/groups/join', { code: joinCode, displayName });

      expect(reply.body).toEqual({ field: 'displayName', message: expect.stringMatching(reason) });
    });
  }

  it('draws no name backwards', async () => {
    const { board } = await groupOf('\u202euoY');

    expect(await board()).toEqual(['1 Ada 0', '1 uoY 0']);
  });

  it('refuses a group’s name that cannot be seen', async () => {
    const { ada, path } = await groupOf();

    expect((await ada.put(path, { name: '\u200b' })).status).toBe(400);
  });

  for (const name of ['💪'.repeat(40), '🏋️‍♀️ club', 'فريق الجرس', "<b>x</b>'; drop table groups"]) {
    it(`keeps the name ${name.slice(0, 12)} as it was typed`, async () => {
      const { ada, path } = await groupOf();

      await ada.put(path, { name });

      expect((await ada.get(path)).body.name).toBe(name);
    });
  }

  for (const name of ['  ', 'x'.repeat(41)]) {
    it(`refuses a name of ${name.trim().length} characters, and names the limit`, async () => {
      const reply = await (await api.signUp()).post('/groups', { name, displayName: 'Ada' });

      expect(reply).toEqual({
        status: 400,
        body: { field: 'name', message: 'name: Use 1 to 40 characters.' },
      });
    });
  }
});
