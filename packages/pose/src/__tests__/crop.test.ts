import { crop } from '../crop.ts';

const [RED, GREEN, BLUE, WHITE, BLACK] = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, 1],
  [1, 1, 1],
  [0, 0, 0],
];
const rgb = Uint8Array.from([RED, GREEN, BLUE, WHITE].flat(), value => value * 255);
const WHOLE = { x: 1, y: 1, side: 2, tilt: 0 };

const cut = (square, black = 0) => [
  ...crop({ width: 2, height: 2, bytes: rgb, bytesPerRow: 6, channels: 'rgb' }, square, {
    side: 2,
    black,
  }),
];

test('keeps rows and colours in order', () => {
  expect(cut(WHOLE)).toEqual([RED, GREEN, BLUE, WHITE].flat());
});

test('stands a square that lies on its right side upright', () => {
  expect(cut({ ...WHOLE, tilt: Math.PI / 2 })).toEqual([GREEN, WHITE, RED, BLUE].flat());
});

test('is black past the edge of the picture', () => {
  expect(cut({ ...WHOLE, x: 2 })).toEqual([GREEN, BLACK, WHITE, BLACK].flat());
});

test('spreads colours over the range that the model takes', () => {
  expect(cut({ ...WHOLE, x: 2 }, -1).slice(0, 6)).toEqual([-1, 1, -1, -1, -1, -1]);
});

it.each([
  ['rgba', [255, 0, 0, 9]],
  ['bgra', [0, 0, 255, 9]],
])('finds red in the second of a camera’s padded %s rows', (channels, red) => {
  const bytes = Uint8Array.from([...Array(8).fill(9), ...red, 9, 9, 9, 9]);
  const pixels = { width: 1, height: 2, bytes, bytesPerRow: 8, channels };

  const input = crop(pixels, { x: 0.5, y: 1.5, side: 1, tilt: 0 }, { side: 1, black: 0 });

  expect([...input]).toEqual([1, 0, 0]);
});
