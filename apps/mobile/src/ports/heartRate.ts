import type { Unsubscribe } from './phone';

export type Monitor = { id: string; name: string | null };

export type BluetoothState = 'ready' | 'off' | 'refused' | 'unsupported';

export type MonitorListener = {
  onPacket: (bytes: Uint8Array) => void;
  /** The connection has ended. Nothing reconnects by itself. */
  onLost: () => void;
};

export type HeartRateMonitors = {
  /** Asks for permission if it has to. */
  prepare: () => Promise<BluetoothState>;
  /** May report the same monitor more than once. */
  scan: (onFound: (monitor: Monitor) => void, onFailed: (error: unknown) => void) => Unsubscribe;
  /** Rejects when the monitor cannot be reached. */
  connect: (monitorId: string, listener: MonitorListener) => Promise<Unsubscribe>;
};
