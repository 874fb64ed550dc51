import { NetworkError } from '@/ports/api';

/** Stands between a phone and one route, until the function that it returns is called. */
function intercept({ services }, route, handle) {
  const { api } = services;
  services.api = (asked, ...rest) =>
    asked === route ? handle(() => api(asked, ...rest)) : api(asked, ...rest);
  return () => {
    services.api = api;
  };
}

const failToConnect = () => Promise.reject(new NetworkError('The connection was lost.'));

export function loseRequests(phone, route) {
  return intercept(phone, route, failToConnect);
}

/** The server does the work, and the phone never hears of it. */
export function loseReplies(phone, route) {
  return intercept(phone, route, send => send().then(failToConnect));
}

/** Requests wait until the function that this returns is called. */
export function holdRoute(phone, route) {
  let release;
  const released = new Promise(resolve => (release = resolve));
  intercept(phone, route, send => released.then(send));
  return release;
}

export function answerRoute(phone, route, reply) {
  return intercept(phone, route, () => Promise.resolve(reply));
}
