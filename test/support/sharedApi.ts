import { after } from 'node:test';
import { startRealApi } from './realApi';

let started;

after(async () => (await started)?.close());

/** A new database takes seconds to fill, so one API lasts until the last test of the process. */
export async function joinSharedApi() {
  started ??= startRealApi();
  return { ...(await started), close() {} };
}
