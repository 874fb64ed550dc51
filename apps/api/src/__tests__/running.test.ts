import { anEmail, clientOf, PASSWORD, useApi } from '@test/support/http';
import { expect } from 'expect';
import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { before, describe, it } from 'node:test';
import { readSettings } from '../settings.ts';

function runApi(env) {
  return spawn('npm', ['run', '--silent', 'api'], {
    env: { PATH: process.env.PATH, ...env },
  });
}

/** Stands between the API and PostgreSQL, and can vanish as a restarting server does. */
async function relayTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = [];
  const server = createServer(socket => {
    const upstream = connect(target);
    sockets.push(
      socket.on('error', () => upstream.destroy()),
      upstream.on('error', () => socket.destroy()),
    );
    socket.pipe(upstream).pipe(socket);
  }).unref();
  const port = await getPort({ host: '127.0.0.1' });
  url.host = `127.0.0.1:${port}`;

  const start = () => once(server.listen(port, '127.0.0.1'), 'listening');
  await start();
  return {
    url: url.href,
    start,
    stop() {
      server.close();
      sockets.splice(0).forEach(socket => socket.destroy());
    },
  };
}

describe('a wrong setting', () => {
  const good = { DATABASE_URL: 'postgres://127.0.0.1/rung' };

  for (const [name, env] of [
    ['DATABASE_URL', { DATABASE_URL: 'mysql://127.0.0.1/rung' }],
    ['PORT', { ...good, PORT: 'eighty' }],
    ['PORT', { ...good, PORT: '70000' }],
    ['SMTP_URL', { ...good, SMTP_URL: 'localhost', MAIL_FROM: 'a@example.com' }],
    ['MAIL_FROM', { ...good, SMTP_URL: 'smtp://localhost' }],
  ]) {
    it(`is named in ${JSON.stringify(env)}`, () => {
      expect(() => readSettings(env)).toThrow(new RegExp(`^${name} `));
    });
  }
});

describe('a missing setting', () => {
  let printed;
  let exitCode;
  before(async () => {
    const child = runApi({});
    [printed, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  });

  it('is named in one line', () => {
    expect(printed).toBe('DATABASE_URL is not set.\n');
  });

  it('ends the API with a failure', () => {
    expect(exitCode).toBe(1);
  });
});

describe('the API', () => {
  const api = useApi();

  it('names DATABASE_URL when there is no such database', async () => {
    await expect(
      api.startInstance({ DATABASE_URL: `${api.env.DATABASE_URL}_missing` }),
    ).rejects.toThrow(/^DATABASE_URL .*does not exist/);
  });

  it('names PORT when that is taken', async () => {
    await expect(api.startInstance({ PORT: new URL(api.url).port })).rejects.toThrow(/^PORT /);
  });

  it('says that codes are unavailable when it has no mail server', async () => {
    const client = clientOf(await api.startInstance({ SMTP_URL: '', MAIL_FROM: '' }));

    expect(await client.post('/auth/code/request', { email: anEmail() })).toMatchObject({
      status: 503,
      body: { message: expect.stringContaining('unavailable') },
    });
  });

  it('describes its routes in OpenAPI, down to the limits of a set', async () => {
    const { paths } = (await api.stranger().get('/openapi.json')).body;

    expect(JSON.stringify(paths['/sets'].post.requestBody)).toContain(
      '"reps":{"type":"integer","minimum":0,"maximum":500}',
    );
  });

  it('names the operator on its privacy page, as text', async () => {
    const url = await api.startInstance({
      OPERATOR_NAME: 'Bell & <Co>',
      OPERATOR_EMAIL: 'hi@example.com',
    });

    expect(await (await fetch(`${url}/privacy`)).text()).toContain(
      'Rung is run by Bell &amp; &lt;Co&gt;.',
    );
  });

  describe('that is told to stop', () => {
    let response;
    let exitCode;
    before(async () => {
      const port = await getPort({ host: '127.0.0.1' });
      const child = runApi({ ...api.env, PORT: String(port), LOG_LEVEL: 'info' });
      await once(child.stdout, 'data');
      const headers = {
        'content-type': 'application/json',
        expect: '100-continue',
        connection: 'close',
      };
      const signUp = request({
        host: '127.0.0.1',
        port,
        method: 'POST',
        path: '/auth/signup',
        headers,
      });
      await once(signUp, 'continue');

      child.kill('SIGTERM');
      signUp.end(JSON.stringify({ email: anEmail(), password: PASSWORD }));
      [[response], [exitCode]] = await Promise.all([once(signUp, 'response'), once(child, 'exit')]);
      response.resume();
    });

    it('finishes a request that is under way', () => {
      expect(response.statusCode).toBe(200);
    });

    it('exits cleanly', () => {
      expect(exitCode).toBe(0);
    });
  });

  async function withDatabaseDown() {
    const database = await relayTo(api.env.DATABASE_URL);
    const url = await api.startInstance({ DATABASE_URL: database.url, LOG_LEVEL: 'silent' });
    database.stop();
    return { database, client: clientOf(url) };
  }

  it('is unhealthy while the database is down', async () => {
    const { client } = await withDatabaseDown();

    expect((await client.get('/health')).status).toBe(503);
  });

  it('recovers by itself when the database is back', async () => {
    const { database, client } = await withDatabaseDown();
    await client.get('/health');

    await database.start();

    expect((await client.get('/health')).status).toBe(200);
  });
});
