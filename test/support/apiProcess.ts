import { act } from '@testing-library/react-native';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiClient } from '@/data/remote/client';
import { wait } from './app';

/** Runs the real API in a process of its own for the tests of one file. */
export function connectToRealApi() {
  const underWay = new Set();
  let child;
  let client;

  beforeAll(async () => {
    child = fork('test/support/serveRealApi.ts', { execArgv: ['--import', 'tsx'] });
    const baseURL = await new Promise((resolve, reject) => {
      child
        .once('message', resolve)
        .once('exit', () => reject(new Error('The API did not start.')));
    });
    client = createApiClient({ baseURL, adapter: 'http' });
  });

  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });

  return {
    api(...request) {
      const reply = client(...request).finally(() => underWay.delete(reply));
      underWay.add(reply);
      return reply;
    },
    /** Fake timers cannot hurry a real server, so this waits until the app has nothing more to ask. */
    async settle() {
      while (underWay.size > 0) {
        await act(() => Promise.allSettled(underWay).then(() => jest.advanceTimersByTimeAsync(0)));
        await wait(0);
      }
    },
  };
}
