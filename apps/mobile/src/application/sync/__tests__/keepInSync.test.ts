import { connectInProcess } from '@dev/api/inProcess';
import { createStandIn } from '@dev/api/standIn';
import { TEST_PASSWORD } from '@dev/samples/logins';
import { ApiError, routes } from '@rung/contract';
import { startHeadlessApp } from '@test/support/headlessApp';
import { NetworkError } from '@/ports/api';
import { signUp } from '../../account/signIn';
import { keepInSync } from '../keepInSync';

beforeEach(() => jest.useFakeTimers({ now: 0 }));

/** A phone that keeps in sync with an API whose every download fails in this way. */
async function phoneFailingWith(error) {
  const server = connectInProcess(createStandIn(jest.fn()));
  const triedAtS = [];
  const api = (route, ...rest) => {
    if (route !== routes.downloadChanges) return server(route, ...rest);
    triedAtS.push(Date.now() / 1000);
    return Promise.reject(error);
  };
  const phone = await startHeadlessApp({ api });
  await signUp(phone.app(), { email: 'ada@example.com', password: TEST_PASSWORD });
  return { ...phone, triedAtS, stop: keepInSync(phone.context()) };
}

const passSeconds = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

it.each([
  ['a lost connection', new NetworkError('Lost')],
  ['an outage', new ApiError(503, 'Unavailable')],
])(
  'tries again after %s, waiting twice as long each time up to five minutes',
  async (_name, error) => {
    const { triedAtS } = await phoneFailingWith(error);

    await passSeconds(1000);

    expect(triedAtS).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
  },
);

it('does not try a bug again', async () => {
  const { triedAtS } = await phoneFailingWith(new TypeError('x is not a function'));

  await passSeconds(1000);

  expect(triedAtS).toEqual([0]);
});

it('reports a bug', async () => {
  const { services } = await phoneFailingWith(new TypeError('x is not a function'));

  await passSeconds(1);

  expect(services.readErrorReports()).toMatchObject([
    { summary: 'TypeError: x is not a function' },
  ]);
});

it('syncs as soon as the phone is online again', async () => {
  const { triedAtS, network } = await phoneFailingWith(new NetworkError('Lost'));
  await passSeconds(1);
  network.turn(false);
  await passSeconds(1);

  network.turn(true);
  await passSeconds(0);

  expect(triedAtS).toEqual([0, 2]);
});

it('stops trying when it is stopped', async () => {
  const { triedAtS, stop } = await phoneFailingWith(new NetworkError('Lost'));
  await passSeconds(1);

  stop();
  await passSeconds(1000);

  expect(triedAtS).toEqual([0]);
});
