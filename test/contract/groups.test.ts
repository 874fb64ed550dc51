import { routes } from '@rung/contract';
import { countTo } from '@rung/domain';
import { aCardioLog, anId } from '@test/support/builders';
import { aGroupOf } from '@test/support/groups';
import { callRoute, describeContract } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';

const GROUP_ROUTES = Object.values(routes).filter(({ path }) => path.startsWith('/groups/:id'));

describeContract('groups', api => {
  const groupOf = (...names) => aGroupOf(api, names);

  /** The statuses that the routes of one group give a user. */
  async function statusesFor(user, { id, members }) {
    const input = {
      id,
      memberId: members[0].memberId,
      sessionId: anId(),
      name: 'Mine',
      displayName: 'Eve',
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

  it('makes one group of a Create that is sent several times at once', async () => {
    const ada = await api.signUp();
    const group = { id: anId(), name: 'Garage crew', displayName: 'Ada' };

    const replies = await Promise.all(countTo(3).map(() => ada.post('/groups', group)));

    expect(replies.map(({ body }) => body.id)).toEqual([group.id, group.id, group.id]);
  });

  it('takes the names of a Create that is corrected and sent again', async () => {
    const { id, ada } = await groupOf();

    await ada.post('/groups', { id, name: 'Iron club', displayName: 'Ada L' });

    expect((await ada.get('/groups')).body.groups).toMatchObject([
      { name: 'Iron club', displayName: 'Ada L' },
    ]);
  });

  it('lets no member take it over by creating a group with its id', async () => {
    const { id, bo } = await groupOf('Bo');

    expect((await bo.post('/groups', { id, name: 'Mine', displayName: 'Bo' })).status).toBe(409);
  });

  describe('at the cap of 50 for one user', () => {
    const create = user => user.post('/groups', { name: 'Crew', displayName: 'Bo' });

    async function aUserIn(groupCount) {
      const user = await api.signUp();
      await Promise.all(countTo(groupCount).map(() => create(user)));
      return user;
    }

    it('stops creates and joins that arrive at once', async () => {
      const bo = await aUserIn(49);
      const others = await Promise.all(countTo(4).map(() => groupOf()));

      await Promise.all(
        others.flatMap(({ joinCode }) => [
          create(bo),
          bo.post('/groups/join', { code: joinCode, displayName: 'Bo' }),
        ]),
      );

      expect((await bo.get('/groups')).body.groups).toHaveLength(50);
    });

    it('answers a repeat of the fiftieth join as it did the first', async () => {
      const bo = await aUserIn(49);
      const join = { code: (await groupOf()).joinCode, displayName: 'Bo' };
      const first = await bo.post('/groups/join', join);

      expect(await bo.post('/groups/join', join)).toEqual({ status: 200, body: first.body });
    });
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
        lifts: [{ liftId: 'goblet-squat', loadKg: 10, name: 'Goblet squat' }],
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
});
