import { isWithin, LIMITS } from '../limits.ts';

/** One notification of the Bluetooth Heart Rate Measurement characteristic (0x2A37). */
export type HeartRatePacket = {
  bpm: number;
  /** Null when the sensor cannot tell. */
  hasContact: boolean | null;
  energyKj: number | null;
  beatIntervalsMs: number[];
};

const FLAGS = { wideBpm: 0x01, contact: 0x02, sensesContact: 0x04, energy: 0x08, intervals: 0x10 };

/** Null for a packet that is shorter than its flags promise. */
export function parseHeartRatePacket(bytes: Uint8Array): HeartRatePacket | null {
  const has = (flag: keyof typeof FLAGS): boolean => ((bytes[0] ?? 0) & FLAGS[flag]) !== 0;
  const energyAt = has('wideBpm') ? 3 : 2;
  const intervalsAt = energyAt + (has('energy') ? 2 : 0);
  const intervalBytes = has('intervals') ? bytes.length - intervalsAt : 0;
  if (bytes.length < intervalsAt || intervalBytes % 2 !== 0) return null;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const wordAt = (offset: number): number => view.getUint16(offset, true);
  return {
    bpm: has('wideBpm') ? wordAt(1) : view.getUint8(1),
    hasContact: has('sensesContact') ? has('contact') : null,
    energyKj: has('energy') ? wordAt(energyAt) : null,
    beatIntervalsMs: Array.from(
      { length: intervalBytes / 2 },
      (_, index) => (wordAt(intervalsAt + index * 2) * 1000) / 1024,
    ),
  };
}

/** The heart rate in a packet, unless the strap was off the skin or the number cannot be one. */
export function heartRateIn({ bpm, hasContact }: HeartRatePacket): number | null {
  return hasContact !== false && isWithin(bpm, LIMITS.heartRate) ? bpm : null;
}
