/** react-native-worklets as it behaves on a phone, where a worklet has only a copy of its closure. */

/** Native objects are shared between runtimes, not copied. */
export class NativeObject {
  constructor(members) {
    Object.assign(this, members);
  }
}

export function toWorkletRuntime(value) {
  if (value === scheduleOnRN) return value;
  if (typeof value === 'function' && value.__workletHash) {
    const worklet = new Function(`return (${value.__initData.code})`)();
    return worklet.bind({ __closure: toWorkletRuntime(value.__closure) });
  }
  if (typeof value === 'function') return { remoteFunction: value };
  if (value === null || typeof value !== 'object' || value instanceof NativeObject) return value;
  if (Array.isArray(value)) return value.map(toWorkletRuntime);
  return Object.fromEntries(
    Object.entries(value).map(([key, member]) => [key, toWorkletRuntime(member)]),
  );
}

export function scheduleOnRN({ remoteFunction }, ...args) {
  remoteFunction(...args);
}

export function createSynchronizable(value) {
  return new NativeObject({ getBlocking: () => value, setBlocking: next => (value = next) });
}
