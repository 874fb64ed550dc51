import { act } from '@testing-library/react-native';
import axios from 'axios';
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createApiClient } from '@/data/remote/client';
import { wait } from './app';
import { waitForAnalysis } from './videos';

/** Runs the real API in a process of its own for the tests of one file. */
export function connectToRealApi() {
  const underWay = new Set();
  let child;
  let baseURL;
  let client;

  beforeAll(async () => {
    child = fork('test/support/serveRealApi.ts', { execArgv: ['--import', 'tsx'] });
    baseURL = await new Promise((resolve, reject) => {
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

  function track(request) {
    const reply = request.finally(() => underWay.delete(reply));
    underWay.add(reply);
    return reply;
  }

  async function uploadAndAnalyse(clip, { set, token }) {
    const http = axios.create({
      baseURL,
      adapter: 'http',
      headers: { authorization: `Bearer ${token}` },
    });
    const { data } = await http.post('/videos', clip, {
      params: set,
      headers: { 'content-type': 'video/mp4' },
    });
    await waitForAnalysis({ get: async path => ({ body: (await http.get(path)).data }) }, data.id);
    return data;
  }

  return {
    api: (...request) => track(client(...request)),
    /** An `upload` for a phone's clips, which sends these bytes. */
    uploadOf: clip => upload => track(uploadAndAnalyse(clip, upload)),
    /** Fake timers cannot hurry a real server, so this waits until the app has nothing more to ask. */
    async settle() {
      while (underWay.size > 0) {
        await act(() => Promise.allSettled(underWay).then(() => jest.advanceTimersByTimeAsync(0)));
        await wait(0);
      }
    },
  };
}
