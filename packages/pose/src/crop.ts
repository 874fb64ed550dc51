import type { Picture } from '@rung/domain';
import { pointIn, type Square } from './square.ts';

/** An upright, unmirrored picture, row by row, with a byte for each channel. Cameras pad the rows. */
export type Pixels = Picture & {
  bytes: Uint8Array;
  bytesPerRow: number;
  channels: 'rgb' | 'rgba' | 'bgra';
};

/** A model takes `side` by `side` pixels, with each colour running from `black` up to 1. */
export type InputFormat = { side: number; black: number };

/**
 * Cuts the square out, stands it upright and scales it. This is the only loop over pixels, and a
 * phone interprets it, so it takes the nearest pixel and calls nothing.
 */
export function crop(
  pixels: Pixels,
  square: Square,
  { side, black }: InputFormat,
): Float32Array<ArrayBuffer> {
  'worklet';
  const { width, height, bytes, bytesPerRow, channels } = pixels;
  const bytesPerPixel = channels.length;
  const red = channels.indexOf('r');
  const green = channels.indexOf('g');
  const blue = channels.indexOf('b');
  const input = new Float32Array(side * side * 3).fill(black);
  const gain = (1 - black) / 255;
  const stepX = (Math.cos(square.tilt) * square.side) / side;
  const stepY = (Math.sin(square.tilt) * square.side) / side;

  for (let row = 0; row < side; row++) {
    let { x, y } = pointIn(square, 0.5 / side, (row + 0.5) / side);
    const rowEnd = (row + 1) * side * 3;
    for (let to = row * side * 3; to < rowEnd; to += 3, x += stepX, y += stepY) {
      if (x < 0 || x >= width || y < 0 || y >= height) continue;
      const from = (y | 0) * bytesPerRow + (x | 0) * bytesPerPixel;
      input[to] = (bytes[from + red] ?? 0) * gain + black;
      input[to + 1] = (bytes[from + green] ?? 0) * gain + black;
      input[to + 2] = (bytes[from + blue] ?? 0) * gain + black;
    }
  }
  return input;
}
