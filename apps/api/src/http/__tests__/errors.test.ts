import { ApiError } from '@rung/contract';
import { DrizzleQueryError } from 'drizzle-orm';
import { expect } from 'expect';
import Fastify from 'fastify';
import { describe, it } from 'node:test';
import { sendError } from '../errors.ts';

async function failWith(error) {
  const lines = [];
  const app = Fastify({ logger: { stream: { write: line => lines.push(line) } } });
  app.setErrorHandler(sendError).get('/', () => Promise.reject(error));
  const reply = await app.inject('/');
  return { body: reply.json(), log: lines.join('') };
}

describe('a query that fails', () => {
  const error = new DrizzleQueryError('select $1', ['ada@example.com'], new Error('disk full'));

  it('is put to the user in our words', async () => {
    expect((await failWith(error)).body).toEqual({
      message: 'Something went wrong on our side. Try again.',
    });
  });

  it('is logged in the driver’s words', async () => {
    expect((await failWith(error)).log).toContain('disk full');
  });

  it('is logged without its values', async () => {
    expect((await failWith(error)).log).not.toContain('ada@example.com');
  });
});

describe('the cause of a refusal', () => {
  const error = new ApiError(422, 'Not a video.', { cause: new Error('moov atom not found') });

  it('is logged', async () => {
    expect((await failWith(error)).log).toContain('moov atom not found');
  });

  it('is not sent', async () => {
    expect((await failWith(error)).body).toEqual({ message: 'Not a video.' });
  });
});
