import { routes } from '@rung/contract';
import { callApi } from '@/application/callApi';
import { createApiClient } from '@/data/remote/client';
import { NetworkError } from '@/ports/api';
import { startHeadlessApp } from './headlessApp';

/** A phone whose network is there only when a test asks for a sync, so that a seed repeats exactly. */
export async function startUnreliablePhone(url, now, random?) {
  const client = createApiClient({ baseURL: url });
  const deliver = send => send();
  const loseRequest = () => Promise.reject(new NetworkError('Lost'));
  const loseReply = send => send().then(loseRequest);
  const deliverTwice = send => send().then(send);

  let network = loseRequest;
  const api = (route, ...rest) =>
    route.access === 'public' ? client(route, ...rest) : network(() => client(route, ...rest));
  const phone = await startHeadlessApp({ api, now });

  async function using(newNetwork, work) {
    // Lets the syncs that the app started by itself fail first.
    await Promise.allSettled([phone.context().runSync()]);
    network = newNetwork;
    return work().finally(() => (network = loseRequest));
  }

  return {
    ...phone,
    syncReliably: () => using(deliver, phone.context().runSync),
    syncLosingTheReply: () =>
      using(loseReply, () => Promise.allSettled([phone.context().runSync()])),
    downloadAll: () => using(deliver, () => callApi(phone.context(), routes.downloadChanges, {})),

    /** `meanwhile` is what the user may do while a request is under way. */
    syncUnreliably({ meanwhile }) {
      const mishaps = [loseRequest, loseReply, deliverTwice, send => send().finally(meanwhile)];
      const unreliable = send =>
        random() < 0.25 ? mishaps[Math.floor(random() * mishaps.length)](send) : send();
      return using(unreliable, phone.context().runSync).catch(error => {
        if (!(error instanceof NetworkError)) throw error;
      });
    },
  };
}
