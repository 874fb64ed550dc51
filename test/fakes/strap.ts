import type { BluetoothState, HeartRateMonitors, MonitorListener } from '@/ports/heartRate';

/** Bluetooth with one chest strap nearby, which sends real Heart Rate Measurement packets. */
export type FakeStrap = HeartRateMonitors & {
  bluetooth: BluetoothState;
  isInRange: boolean;
  beat: (bpm: number) => void;
  loseContact: () => void;
  leaveRange: () => void;
};

const STRAP = { id: 'C4:7F:51:0A:2B:9E', name: 'Chest strap 2B9E' };
const ON_SKIN = 0x06;
const OFF_SKIN = 0x04;

export function createFakeStrap(): FakeStrap {
  let listener: MonitorListener | null = null;

  const strap: FakeStrap = {
    bluetooth: 'ready',
    isInRange: true,
    beat: bpm => listener?.onPacket(Uint8Array.of(ON_SKIN, bpm)),
    loseContact: () => listener?.onPacket(Uint8Array.of(OFF_SKIN, 0)),
    leaveRange() {
      strap.isInRange = false;
      listener?.onLost();
      listener = null;
    },

    prepare: () => Promise.resolve(strap.bluetooth),
    scan(onFound) {
      const advertising = setInterval(() => strap.isInRange && onFound({ ...STRAP }), 250);
      return () => clearInterval(advertising);
    },
    connect(id, connecting) {
      if (id !== STRAP.id || !strap.isInRange) {
        return Promise.reject(new Error('Operation timed out'));
      }
      listener = connecting;
      return Promise.resolve(() => {
        if (listener === connecting) listener = null;
      });
    },
  };
  return strap;
}
