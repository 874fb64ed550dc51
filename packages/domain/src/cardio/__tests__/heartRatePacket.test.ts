import { heartRateIn, parseHeartRatePacket } from '@rung/domain';
import fc from 'fast-check';

const parse = hex => parseHeartRatePacket(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

it.each([
  ['00 48', { bpm: 72, hasContact: null, energyKj: null, beatIntervalsMs: [] }],
  ['01 2C 01', { bpm: 300, hasContact: null, energyKj: null, beatIntervalsMs: [] }],
  ['04 00', { bpm: 0, hasContact: false, energyKj: null, beatIntervalsMs: [] }],
  [
    '16 3C 00 04 00 03',
    { bpm: 60, hasContact: true, energyKj: null, beatIntervalsMs: [1000, 750] },
  ],
  [
    '1F 96 00 E8 03 9A 01',
    { bpm: 150, hasContact: true, energyKj: 1000, beatIntervalsMs: [400.390625] },
  ],
])('reads the packet %s', (hex, packet) => {
  expect(parse(hex)).toEqual(packet);
});

it.each(['', '00', '01 96', '08 48 01', '10 48 01'])('rejects "%s" as cut short', hex => {
  expect(parse(hex)).toBeNull();
});

it.each([
  ['00 48', 72],
  ['01 2C 01', null],
  ['04 00', null],
  ['04 48', null],
])('takes %s as a heart rate of %s', (hex, bpm) => {
  expect(heartRateIn(parse(hex))).toBe(bpm);
});

it('never finds an impossible heart rate, whatever the bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 24 }), bytes => {
      const packet = parseHeartRatePacket(bytes);
      const bpm = packet && heartRateIn(packet);
      fc.pre(bpm !== null);

      expect(bpm).toBeGreaterThanOrEqual(25);
      expect(bpm).toBeLessThanOrEqual(250);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('reads back whatever a full packet was built from', () => {
  const word = fc.nat(0xffff);
  const everyFlag = 0x1f;
  const littleEndian = value => [value % 256, value >> 8];
  fc.assert(
    fc.property(word, word, fc.array(word, { maxLength: 7 }), (bpm, energyKj, ticks) => {
      const bytes = Uint8Array.of(everyFlag, ...[bpm, energyKj, ...ticks].flatMap(littleEndian));

      expect(parseHeartRatePacket(bytes)).toEqual({
        bpm,
        energyKj,
        hasContact: true,
        beatIntervalsMs: ticks.map(tick => (tick * 1000) / 1024),
      });
    }),
    { seed: 1 },
  );
});
