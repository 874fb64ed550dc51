import { useServer } from '@test/support/http';
import { expect } from 'expect';
import express from 'express';
import { describe, it } from 'node:test';
import { createReword } from '../model.ts';

const draft = {
  text: 'You lifted 1,200 kg at effort 7.5.',
  citations: [{ sessionId: 'monday', date: '2027-01-04' }],
  leadsToAdapting: false,
};

const says =
  (reply, finish_reason = 'stop') =>
  response =>
    response.json({
      choices: [{ finish_reason, message: { role: 'assistant', content: JSON.stringify(reply) } }],
    });

describe('a model server', () => {
  const model = {};
  const server = useServer(
    express().post('/v1/chat/completions', express.json(), (request, response) => {
      model.asked = request.body;
      model.behave(response);
    }),
  );

  function rewordWith(behave, { isAboutPain = false } = {}) {
    Object.assign(model, { behave, asked: null, warnings: [] });
    const log = { warn: error => model.warnings.push(error.message) };
    const reword = createReword({ MODEL_URL: server.url, MODEL_TIMEOUT_MS: 2000 }, log);
    return reword({ content: draft, isAboutPain });
  }

  it('gets to word the text when it keeps to the facts', async () => {
    const text = 'A solid 1200 kg, at 7.5.';

    expect(await rewordWith(says({ text, sessionIds: ['monday'] }))).toEqual({ ...draft, text });
  });

  it('is given a schema with no longest length, which llama.cpp may refuse', async () => {
    await rewordWith(says({ text: 'Good.', sessionIds: [] }));

    expect(JSON.stringify(model.asked.response_format)).not.toContain('maxLength');
  });

  it('is not asked about pain', async () => {
    await rewordWith(says({ text: 'It is a torn tendon.', sessionIds: [] }), { isAboutPain: true });

    expect(model.asked).toBeNull();
  });

  it('has its faults logged', async () => {
    await rewordWith(says({ text: 'You lifted 1,300 kg.', sessionIds: [] }));

    expect(model.warnings).toEqual(['The model made up a number.']);
  });

  for (const [fault, behave] of [
    ['makes up a number', says({ text: 'You lifted 1,300 kg.', sessionIds: [] })],
    ['cites a session that it was not given', says({ text: 'Good.', sessionIds: ['friday'] })],
    ['is cut short', says({ text: 'Good', sessionIds: [] }, 'length')],
    ['answers in another shape', says({ answer: 'Good.' })],
    [
      'fails',
      response => response.status(500).json({ error: { code: 500, type: 'server_error' } }),
    ],
    ['is too slow', () => undefined],
  ]) {
    it(`that ${fault} leaves the built-in text standing`, async () => {
      expect(await rewordWith(behave)).toBe(draft);
    });
  }
});
