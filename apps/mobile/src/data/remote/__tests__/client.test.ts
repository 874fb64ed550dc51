import { routes } from '@rung/contract';
import { AxiosError } from 'axios';
import { NetworkError } from '@/ports/api';
import { createApiClient } from '../client';

const getEntitlementWith = adapter => createApiClient({ adapter })(routes.getEntitlement, {});
const replying = (status, data) => config => Promise.resolve({ status, data, headers: {}, config });

it('gives the API’s own error, with its field', async () => {
  const reply = replying(400, '{"message":"Too long.","field":"name"}');

  await expect(getEntitlementWith(reply)).rejects.toMatchObject({
    name: 'ApiError',
    status: 400,
    field: 'name',
  });
});

it.each([
  ['a timeout', () => Promise.reject(new AxiosError('timeout', 'ECONNABORTED'))],
  ['a hotel’s sign-in page', replying(200, '<html>')],
  ['a proxy’s error', replying(502, '{"error":"Bad gateway"}')],
])('blames the network for %s', async (_name, adapter) => {
  await expect(getEntitlementWith(adapter)).rejects.toThrow(NetworkError);
});

it('does not blame the network for a reply of the wrong shape', async () => {
  await expect(getEntitlementWith(replying(200, '{}'))).rejects.toMatchObject({
    name: 'UnknownReplyError',
  });
});
