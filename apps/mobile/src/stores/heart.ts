import { createStore, type StoreApi } from 'zustand/vanilla';
import type { BluetoothState } from '@/ports/heartRate';

/** Only a live link has a heart rate, so no other state can show a stale one. */
export type HeartLink =
  | { status: 'live'; bpm: number }
  | { status: 'idle' | 'connecting' | 'no_contact' | 'silent' | Exclude<BluetoothState, 'ready'> };

export type HeartState = { link: HeartLink; isTakingPulse: boolean };

export function createHeartStore(): StoreApi<HeartState> {
  return createStore<HeartState>(() => ({ link: { status: 'idle' }, isTakingPulse: false }));
}
