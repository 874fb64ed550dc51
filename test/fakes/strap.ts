import type { BluetoothState, HeartRateMonitors, MonitorListener } from '@/ports/heartRate';

/** Bluetooth with one chest strap nearby, which sends real Heart Rate Measurement packets. */
export type FakeStrap = HeartRateMonitors & {
  bluetooth: BluetoothState;
  beat: (bpm: number) => void;
  loseContact: () => void;
  leaveRange: () => void;
  enterRange: () => void;
};

const STRAP = { id: 'C4:7F:51:0A:2B:9E', name: 'Chest strap 2B9E' };
const ON_SKIN = 0x06;
const OFF_SKIN = 0x04;

const CONNECT_TIMEOUT_MS = 10_000;

export function createFakeStrap(): FakeStrap {
  let isInRange = true;
  /** Connected while the strap is in range, and otherwise waiting for it. */
  let listener: MonitorListener | null = null;

  function send(flags: number, bpm: number): void {
    if (isInRange) listener?.onPacket(Uint8Array.of(flags, bpm));
  }

  function drop(): void {
    const dropped = listener;
    listener = null;
    dropped?.onLost();
  }

  const strap: FakeStrap = {
    bluetooth: 'ready',
    beat: bpm => send(ON_SKIN, bpm),
    loseContact: () => send(OFF_SKIN, 0),
    leaveRange() {
      isInRange = false;
      drop();
    },
    enterRange() {
      isInRange = true;
      listener?.onConnected();
    },
    prepare: () => Promise.resolve(strap.bluetooth),
    scan(onFound) {
      const advertising = setInterval(() => isInRange && onFound({ ...STRAP }), 250);
      return () => clearInterval(advertising);
    },
    connect(_monitorId, connecting, { waits }) {
      listener = connecting;
      if (isInRange) {
        connecting.onConnected();
      } else if (!waits) {
        setTimeout(() => !isInRange && listener === connecting && drop(), CONNECT_TIMEOUT_MS);
      }
      return () => {
        if (listener === connecting) listener = null;
      };
    },
  };
  return strap;
}
