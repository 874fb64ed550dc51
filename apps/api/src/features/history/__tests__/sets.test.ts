import { openApiDocument } from '@rung/contract';
import { anId, aSession } from '@test/support/builders';
import { useApi } from '@test/support/http';
import { expect } from 'expect';
import { describe, it } from 'node:test';

const aFullSet = () => ({
  id: anId(),
  liftId: 'suitcase-carry',
  exerciseId: 'suitcase-carry',
  round: 2,
  side: 'left',
  method: 'video',
  reps: 1,
  seconds: 30,
  loadKg: 15.87573295,
  effort: 7,
  video: { id: anId(), formScores: [80] },
  loggedAt: Date.UTC(2199, 11, 31, 23, 59, 59, 999),
  editedAt: { seconds: 1_800_000_000_001 },
});

describe('a stored set', () => {
  const api = useApi();

  async function storeAndRead(set) {
    const user = await api.signUp();
    await user.upload(aSession({ sets: [set] }));
    return (await user.changes()).sessions[0].sets[0];
  }

  it('comes back as it was sent', async () => {
    const set = aFullSet();

    expect(await storeAndRead(set)).toEqual(set);
  });

  it('has every field that the contract gives a set', async () => {
    const { schema } =
      openApiDocument().paths['/sets'].post.requestBody.content['application/json'];
    const { sessionId: _, ...fields } = schema.properties.sets.items.properties;

    expect(Object.keys(await storeAndRead(aFullSet())).sort()).toEqual(Object.keys(fields).sort());
  });
});
