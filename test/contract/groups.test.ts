import { routes } from '@rung/contract';
import { countTo } from '@rung/domain';
import { aCardioLog, anId, aSessionOf, aTarget } from '@test/support/builders';
import { callRoute, describeContract } from '@test/support/http';
import { expect } from 'expect';
import { it } from 'node:test';

const GROUP_ROUTES = Object.values(routes).filter(({ path }) => path.startsWith('/groups/:id'));

describeContract('groups', api => {
  /** Ada owns it, and the others join in this order. */
  async function groupOf(...names) {
    const ada = await api.signUp();
    const { id, joinCode } = (
      await ada.post('/groups', { name: 'Garage crew', displayName: 'Ada' })
    ).body;
    const others = [];
    for (const displayName of names) {
      others.push(await api.signUp());
      await others.at(-1).post('/groups/join', { code: joinCode, displayName });
    }
    const path = `/groups/${id}`;
    const { members } = (await ada.get(`${path}/members`)).body;

    async function share(user, reps, changes?) {
      const session = aSessionOf(aTarget({ loadKg: 10 }), { reps: [reps] }, changes);
      await user.upload(session);
      expect((await user.put(`${path}/sessions/${session.id}`)).status).toBe(200);
      return session;
    }
    async function board(today = '2027-01-04', viewer = ada) {
      const { standings } = (await viewer.get(`${path}/leaderboard?today=${today}`)).body;
      return standings.map(
        ({ rank, displayName, volumeKg }) => `${rank} ${displayName} ${volumeKg}`,
      );
    }
    return {
      id,
      path,
      joinCode,
      ada,
      bo: others[0],
      cy: others[1],
      boPath: `${path}/members/${members[1]?.memberId}`,
      members,
      share,
      board,
    };
  }

  /** The statuses that the routes of one group give a user. */
  async function statusesFor(user, { id, members }) {
    const input = {
      id,
      memberId: members[0].memberId,
      sessionId: anId(),
      name: 'Mine',
      isBlocked: true,
    };
    const replies = await Promise.all(GROUP_ROUTES.map(route => callRoute(user, route, input)));
    return new Set(replies.map(({ status }) => status));
  }

  it('takes a code in any letter case and with spaces', async () => {
    const { id, joinCode } = await groupOf();
    const code = ` ${joinCode.slice(0, 3)} ${joinCode.slice(3)}`.toLowerCase();

    expect(
      (await (await api.signUp()).post('/groups/join', { code, displayName: 'Bo' })).body.id,
    ).toBe(id);
  });

  it('ranks by volume', async () => {
    const { ada, bo, share, board } = await groupOf('Bo');

    await Promise.all([share(ada, 5), share(bo, 8)]);

    expect(await board()).toEqual(['1 Bo 80', '2 Ada 50']);
  });

  it('gives equal volumes the same rank', async () => {
    const { ada, bo, cy, share, board } = await groupOf('Bo', 'Cy');

    await Promise.all([share(ada, 5), share(bo, 8), share(cy, 8)]);

    expect(await board()).toEqual(['1 Bo 80', '1 Cy 80', '3 Ada 50']);
  });

  it('gives the last of a large group the twenty leaders, and then their own row', async () => {
    const { path, joinCode, ada, share } = await groupOf(...countTo(20).map(String));
    const last = await api.signUp();
    await last.post('/groups/join', { code: joinCode, displayName: 'Zed' });
    await share(ada, 5);

    const { standings } = (await last.get(`${path}/leaderboard?today=2027-01-04`)).body;

    expect(standings.slice(19)).toMatchObject([
      { displayName: '19' },
      { displayName: 'Zed', rank: 2 },
    ]);
  });

  for (const [when, date, time, dayInWeek] of [
    ['Sunday night in Honolulu', '2027-01-03', '23:50-10:00', '2026-12-28'],
    ['Monday morning in Auckland', '2027-01-04', '06:00+13:00', '2027-01-10'],
  ]) {
    it(`counts ${when} in the week of its own date`, async () => {
      const { ada, share, board } = await groupOf();
      const at = Date.parse(`${date}T${time}`);

      await share(ada, 1, { date, at, startedAt: at, endedAt: at });

      expect(await board(dayInWeek)).toEqual(['1 Ada 10']);
    });
  }

  it('leaves the weeks before and after off the leaderboard', async () => {
    const { ada, share, board } = await groupOf();

    await share(ada, 1, { date: '2027-01-03' });
    await share(ada, 2, { date: '2027-01-11' });

    expect(await board('2027-01-04')).toEqual(['1 Ada 0']);
  });

  it('counts a session once, however often it is shared', async () => {
    const { ada, path, share, board } = await groupOf();

    await ada.put(`${path}/sessions/${(await share(ada, 5)).id}`);

    expect(await board()).toEqual(['1 Ada 50']);
  });

  it('follows a correction', async () => {
    const { ada, share, board } = await groupOf();
    const session = await share(ada, 5);

    await ada.upload({ ...session, sets: [{ ...session.sets[0], reps: 9 }] });

    expect(await board()).toEqual(['1 Ada 90']);
  });

  for (const [how, withdraw] of [
    ['deleted', ({ bo }, { id }) => bo.upload({ id, isDeleted: true })],
    ['taken back', ({ bo, path }, { id }) => bo.delete(`${path}/sessions/${id}`)],
    ['of a member who has left', ({ bo, path }) => bo.delete(`${path}/membership`)],
  ]) {
    it(`drops a session from the feed when it is ${how}`, async () => {
      const group = await groupOf('Bo');

      await withdraw(group, await group.share(group.bo, 5));

      expect((await group.ada.get(`${group.path}/feed`)).body.items).toEqual([]);
    });
  }

  it('shows members a name, lifts, loads, volume and cardio time, and nothing else', async () => {
    const { ada, bo, path, members, share } = await groupOf('Bo');

    await share(bo, 5, { readiness: 31, cardio: [aCardioLog({ averageHeartRate: 150 })] });

    expect((await ada.get(`${path}/feed`)).body.items).toEqual([
      {
        shareId: expect.any(Number),
        memberId: members[1].memberId,
        displayName: 'Bo',
        isMe: false,
        date: '2027-01-04',
        volumeKg: 50,
        cardioS: 1800,
        lifts: [{ liftId: 'goblet-squat', loadKg: 10 }],
      },
    ]);
  });

  it('pages the feed from the newest share back', async () => {
    const { ada, path, share } = await groupOf();
    for (let reps = 1; reps <= 22; reps += 1) await share(ada, reps);

    const { items } = (await ada.get(`${path}/feed`)).body;

    expect((await ada.get(`${path}/feed?before=${items.at(-1).shareId}`)).body.items).toMatchObject(
      [{ volumeKg: 20 }, { volumeKg: 10 }],
    );
  });

  it('lets no member share another’s session', async () => {
    const { ada, bo, path, share } = await groupOf('Bo');

    expect((await bo.put(`${path}/sessions/${(await share(ada, 5)).id}`)).status).toBe(404);
  });

  it('does not exist for an outsider, on any route', async () => {
    expect(await statusesFor(await api.signUp(), await groupOf())).toEqual(new Set([404]));
  });

  it('does not exist for a removed member, on any route', async () => {
    const group = await groupOf('Bo');

    await group.ada.delete(group.boPath);

    expect(await statusesFor(group.bo, group)).toEqual(new Set([404]));
  });

  it('keeps a removed member from coming back with the old code', async () => {
    const { ada, bo, boPath, joinCode } = await groupOf('Bo');

    await ada.delete(boPath);

    expect((await bo.post('/groups/join', { code: joinCode, displayName: 'Bo' })).status).toBe(404);
  });

  for (const [action, attempt] of [
    ['rename it', ({ cy, path }) => cy.put(path, { name: 'Mine' })],
    ['remove a member', ({ cy, boPath }) => cy.delete(boPath)],
    ['delete it', ({ cy, path }) => cy.delete(path)],
  ]) {
    it(`lets only the owner ${action}`, async () => {
      expect((await attempt(await groupOf('Bo', 'Cy'))).status).toBe(403);
    });
  }

  for (const [how, pathOut] of [
    ['it is deleted', path => path],
    ['its last member has left', path => `${path}/membership`],
  ]) {
    it(`cannot be joined once ${how}`, async () => {
      const { ada, path, joinCode } = await groupOf();

      await ada.delete(pathOut(path));

      expect((await ada.post('/groups/join', { code: joinCode, displayName: 'Ada' })).status).toBe(
        404,
      );
    });
  }

  for (const [how, pathOut] of [
    ['leaves', path => `${path}/membership`],
    ['deletes their account', () => '/me'],
  ]) {
    it(`passes to the longest-standing member when the owner ${how}`, async () => {
      const { ada, bo, path } = await groupOf('Bo', 'Cy');

      await ada.delete(pathOut(path));

      expect((await bo.get(path)).body).toMatchObject({ isOwner: true, memberCount: 2 });
    });
  }

  it('hides a blocked member from the one who blocked them', async () => {
    const { ada, boPath, board } = await groupOf('Bo');

    await ada.put(`${boPath}/block`, { isBlocked: true });

    expect(await board()).toEqual(['1 Ada 0']);
  });

  it('hides a member from the one whom they blocked', async () => {
    const { ada, bo, boPath, board } = await groupOf('Bo');

    await ada.put(`${boPath}/block`, { isBlocked: true });

    expect(await board('2027-01-04', bo)).toEqual(['1 Bo 0']);
  });

  for (const name of ['💪'.repeat(40), 'فريق الجرس', "<b>x</b>'; drop table groups"]) {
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
