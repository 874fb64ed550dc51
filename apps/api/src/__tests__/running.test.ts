import { anEmail, clientOf, PASSWORD, useApi } from '@test/support/http';
import { expect } from 'expect';
import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect, createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, it } from 'node:test';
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

describe('the API', () => {
  const api = useApi();

  it('stops with one line when a setting is missing', async () => {
    const child = runApi({});

    expect(await Promise.all([text(child.stderr), once(child, 'exit')])).toEqual([
      'DATABASE_URL is not set.\n',
      [1, null],
    ]);
  });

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

  it('finishes a request that is under way when it is told to stop', async () => {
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
    const [[response], [exitCode]] = await Promise.all([
      once(signUp, 'response'),
      once(child, 'exit'),
    ]);

    expect([response.resume().statusCode, exitCode]).toEqual([200, 0]);
  });

  it('is unhealthy while the database is down, and recovers by itself', async () => {
    const database = await relayTo(api.env.DATABASE_URL);
    const client = clientOf(
      await api.startInstance({ DATABASE_URL: database.url, LOG_LEVEL: 'silent' }),
    );

    database.stop();
    const whileDown = await client.get('/health');
    await database.start();

    expect([whileDown.status, (await client.get('/health')).status]).toEqual([503, 200]);
  });
});
