import { expect } from 'expect';
import { it } from 'node:test';
import { rewordRead } from '../rewordRead.ts';

const shout = async ({ content }) => ({ text: content.text.toUpperCase(), citations: [] });

it('lets a model word a review’s summary, and nothing else of it', async () => {
  const content = {
    text: 'All of it.',
    review: { headline: 'A good week', summary: 'You lifted more.' },
  };

  expect(await rewordRead(shout, { content })).toEqual({
    text: 'All of it.',
    review: { headline: 'A good week', summary: 'YOU LIFTED MORE.' },
  });
});

it('keeps a brief’s offer under the model’s words', async () => {
  const offer = { liftId: 'press', kind: 'stalled' };

  expect(await rewordRead(shout, { content: { text: 'Rest longer.', offer } })).toMatchObject({
    text: 'REST LONGER.',
    offer,
  });
});
