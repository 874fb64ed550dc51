import { BleError, BleErrorCode } from 'react-native-ble-plx';

const errorOf = errorCode => new BleError({ errorCode }, { [errorCode]: `Error ${errorCode}` });

/** react-native-ble-plx with one strap, as its Android source behaves. It uses no timers. */
export function createFakeBleManager() {
  const listeners = { packet: null, disconnection: null };
  let attempt = null;

  function subscribe(event, listener) {
    listeners[event] = listener;
    return { remove: () => (listeners[event] = null) };
  }

  function endAttempt(errorCode) {
    attempt.reject(errorOf(errorCode));
    attempt = null;
  }

  const device = {
    async discoverAllServicesAndCharacteristics() {
      if (strap.failingDiscoveries-- > 0) throw errorOf(BleErrorCode.ServicesDiscoveryFailed);
    },
    onDisconnected: listener => subscribe('disconnection', listener),
    monitorCharacteristicForService: (_service, _id, listener) => subscribe('packet', listener),
  };

  const strap = {
    states: ['PoweredOn'],
    isInRange: true,
    isConnected: false,
    attempts: 0,
    failingDiscoveries: 0,
    send: value => listeners.packet?.(null, { value }),
    /** The library reports the loss twice. */
    leaveRange() {
      const { packet, disconnection } = listeners;
      Object.assign(strap, { isInRange: false, isConnected: false });
      packet(errorOf(BleErrorCode.DeviceDisconnected), null);
      disconnection(null, device);
    },
    stayAway() {
      if (attempt?.timeout) endAttempt(BleErrorCode.OperationTimedOut);
    },
    enterRange() {
      Object.assign(strap, { isInRange: true, isConnected: attempt !== null });
      attempt?.resolve(device);
      attempt = null;
    },
  };

  const manager = {
    onStateChange(listener) {
      Promise.resolve().then(() => strap.states.forEach(state => listener(state)));
      return { remove() {} };
    },
    startDeviceScan: jest.fn(async () => {}),
    connectToDevice: (_id, { timeout }) =>
      new Promise((resolve, reject) => {
        if (attempt || strap.isConnected) throw errorOf(BleErrorCode.DeviceAlreadyConnected);
        strap.attempts += 1;
        attempt = { resolve, reject, timeout };
        if (strap.isInRange) strap.enterRange();
      }),
    async cancelDeviceConnection() {
      if (attempt) return endAttempt(BleErrorCode.OperationCancelled);
      if (!strap.isConnected) throw errorOf(BleErrorCode.DeviceNotConnected);
      strap.isConnected = false;
    },
  };
  return { manager, strap };
}
