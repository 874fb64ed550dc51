import { expect } from 'expect';
import { aSessionOf, aTarget } from './builders';

/** Ada owns it, and the others join in this order. */
export async function aGroupOf(api, names) {
  const ada = await api.signUp();
  const { id, joinCode } = (await ada.post('/groups', { name: 'Garage crew', displayName: 'Ada' }))
    .body;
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
    return standings.map(({ rank, displayName, volumeKg }) => `${rank} ${displayName} ${volumeKg}`);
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
