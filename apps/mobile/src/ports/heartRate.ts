import type { Unsubscribe } from './phone';

export type Monitor = { id: string; name: string | null };

export type BluetoothState = 'ready' | 'off' | 'refused' | 'unsupported';

export type MonitorListener = {
  onConnected: () => void;
  onPacket: (bytes: Uint8Array) => void;
  /** The connection has ended, or could not be made. Nothing reconnects by itself. */
  onLost: () => void;
};

export type HeartRateMonitors = {
  /** Asks for permission if it has to. */
  prepare: () => Promise<BluetoothState>;
  /** May report the same monitor more than once. */
  scan: (onFound: (monitor: Monitor) => void, onFailed: (error: unknown) => void) => Unsubscribe;
  /**
   * With `waits`, the system watches for the monitor for as long as it takes, with the screen off
   * too. On Android that is slower, and sure to work only for a monitor that it has met lately.
   */
  connect: (
    monitorId: string,
    listener: MonitorListener,
    options: { waits: boolean },
  ) => Unsubscribe;
};
