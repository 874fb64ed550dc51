import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform } from 'react-native';
import {
  BleError,
  BleErrorCode,
  BleManager,
  ScanMode,
  State,
  type ConnectionOptions,
  type Subscription,
} from 'react-native-ble-plx';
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

/** How Android and iOS answer a request to end a connection that has ended already. */
const ALREADY_ENDED = [BleErrorCode.DeviceNotConnected, BleErrorCode.OperationCancelled];

type ConnectionRequest = {
  monitorId: string;
  options: ConnectionOptions;
  listener: MonitorListener;
};

function openConnection(
  manager: BleManager,
  { monitorId, options, listener }: ConnectionRequest,
  reportError: ReportError,
): Unsubscribe {
  let isOpen = true;
  let subscriptions: Subscription[] = [];

  async function close(): Promise<void> {
    isOpen = false;
    subscriptions.forEach(subscription => subscription.remove());
    await manager.cancelDeviceConnection(monitorId).catch((error: unknown) => {
      const hasEnded = error instanceof BleError && ALREADY_ENDED.includes(error.errorCode);
      if (!hasEnded) reportError(error);
    });
  }

  function handleLoss(error: unknown): void {
    // Closing ends whatever is under way with an "operation cancelled", which is no fault.
    if (!isOpen) return;
    if (error) reportError(error);
    // In this order, or closing would end the connection that the listener makes next.
    close().then(listener.onLost, reportError);
  }

  async function connect(): Promise<void> {
    const device = await manager.connectToDevice(monitorId, options);
    await device.discoverAllServicesAndCharacteristics();
    if (!isOpen) return close();

    subscriptions = [
      device.onDisconnected(handleLoss),
      device.monitorCharacteristicForService(
        HEART_RATE_SERVICE,
        MEASUREMENT,
        (error, characteristic) => {
          if (error) handleLoss(error);
          else if (characteristic?.value) listener.onPacket(toByteArray(characteristic.value));
        },
      ),
    ];
    listener.onConnected();
  }

  connect().catch(handleLoss);
  return () => {
    if (isOpen) close().catch(reportError);
  };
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
      // Android's default scan listens for a small part of each few seconds.
      const options = { scanMode: ScanMode.LowLatency };
      getManager()
        .startDeviceScan([HEART_RATE_SERVICE], options, (error, device) => {
          if (error) onFailed(error);
          else if (device) onFound({ id: device.id, name: device.localName ?? device.name });
        })
        .catch(onFailed);
      return () => void getManager().stopDeviceScan().catch(reportError);
    },

    connect(monitorId, listener, { waits }) {
      // iOS has no `autoConnect`, and waits whenever there is no timeout.
      const options = waits ? { autoConnect: true } : { timeout: CONNECT_TIMEOUT_MS };
      return openConnection(getManager(), { monitorId, options, listener }, reportError);
    },
  };
}
