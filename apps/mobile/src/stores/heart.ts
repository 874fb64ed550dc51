import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BluetoothState } from '@/ports/heartRate';

/** Only a live connection has a heart rate, so no other state can show a stale one. */
export type MonitorConnection =
  | { status: 'live'; bpm: number }
  | { status: 'idle' | 'connecting' | 'no_contact' | 'silent' | Exclude<BluetoothState, 'ready'> };

export type HeartState = { connection: MonitorConnection; isTakingPulse: boolean };

export function createHeartStore(): StoreApi<HeartState> {
  return createStore<HeartState>(() => ({ connection: { status: 'idle' }, isTakingPulse: false }));
}
