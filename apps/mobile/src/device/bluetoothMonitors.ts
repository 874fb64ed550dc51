import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State, type Device } from 'react-native-ble-plx';
import type { ReportError } from '@/ports/errors';
import type { BluetoothState, HeartRateMonitors, MonitorListener } from '@/ports/heartRate';
import type { Unsubscribe } from '@/ports/phone';

const HEART_RATE_SERVICE = '0000180d-0000-1000-8000-00805f9b34fb';
const MEASUREMENT = '00002a37-0000-1000-8000-00805f9b34fb';
const CONNECT_TIMEOUT_MS = 10_000;

/** `Unknown` and `Resetting` are left out, because another state soon follows them. */
const SETTLED_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'refused',
  [State.Unsupported]: 'unsupported',
};

const ANDROID_12 = 31;

/** iOS asks by itself when the manager is created. */
async function requestPermissions(): Promise<boolean> {
  if (Platform.OS !== 'android') return true;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  const needed =
    Platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  return needed.every(permission => answers[permission] === 'granted');
}

function settledState(manager: BleManager): Promise<BluetoothState> {
  return new Promise(resolve => {
    const subscription = manager.onStateChange(state => {
      const settled = SETTLED_STATES[state];
      if (!settled) return;
      subscription.remove();
      resolve(settled);
    }, true);
  });
}

function subscribeToHeartRate(
  device: Device,
  { onPacket, onLost }: MonitorListener,
  reportError: ReportError,
): Unsubscribe {
  let isOpen = true;

  function close(): void {
    if (!isOpen) return;
    isOpen = false;
    subscriptions.forEach(subscription => subscription.remove());
    // This rejects when the monitor has gone already, which is the state that is wanted.
    device.cancelConnection().catch(reportError);
  }

  function handleLoss(error: Error | null): void {
    // Closing ends the subscriptions with an "operation cancelled", which is no fault.
    if (!isOpen) return;
    if (error) reportError(error);
    onLost();
    close();
  }

  const subscriptions = [
    device.onDisconnected(handleLoss),
    device.monitorCharacteristicForService(
      HEART_RATE_SERVICE,
      MEASUREMENT,
      (error, characteristic) => {
        if (error) handleLoss(error);
        else if (characteristic?.value) onPacket(toByteArray(characteristic.value));
      },
    ),
  ];
  return close;
}

export function createMonitors(reportError: ReportError): HeartRateMonitors {
  // Creating the manager brings up the iOS permission dialog, so that waits for the first use.
  let manager: BleManager | undefined;
  function getManager(): BleManager {
    manager ??= new BleManager();
    return manager;
  }

  return {
    async prepare() {
      const isGranted = await requestPermissions();
      return isGranted ? settledState(getManager()) : 'refused';
    },

    scan(onFound, onFailed) {
      getManager()
        .startDeviceScan([HEART_RATE_SERVICE], null, (error, device) => {
          if (error) onFailed(error);
          else if (device) onFound({ id: device.id, name: device.localName ?? device.name });
        })
        .catch(onFailed);
      return () => void getManager().stopDeviceScan().catch(reportError);
    },

    async connect(monitorId, listener) {
      const device = await getManager().connectToDevice(monitorId, { timeout: CONNECT_TIMEOUT_MS });
      try {
        return subscribeToHeartRate(
          await device.discoverAllServicesAndCharacteristics(),
          listener,
          reportError,
        );
      } catch (error) {
        // Left connected, every later attempt would fail with "already connected".
        await device.cancelConnection().catch(reportError);
        throw error;
      }
    },
  };
}
