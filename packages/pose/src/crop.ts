import type { Picture } from '@rung/domain';
import { pointIn, type Square } from './square.ts';

/** An upright, unmirrored picture: three bytes a pixel, row by row. */
export type Pixels = Picture & { rgb: Uint8Array };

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
  const { width, height, rgb } = pixels;
  const input = new Float32Array(side * side * 3).fill(black);
  const gain = (1 - black) / 255;
  const stepX = (Math.cos(square.tilt) * square.side) / side;
  const stepY = (Math.sin(square.tilt) * square.side) / side;

  for (let row = 0; row < side; row++) {
    let { x, y } = pointIn(square, 0.5 / side, (row + 0.5) / side);
    const rowEnd = (row + 1) * side * 3;
    for (let to = row * side * 3; to < rowEnd; to += 3, x += stepX, y += stepY) {
      if (x < 0 || x >= width || y < 0 || y >= height) continue;
      const from = ((y | 0) * width + (x | 0)) * 3;
      input[to] = (rgb[from] ?? 0) * gain + black;
      input[to + 1] = (rgb[from + 1] ?? 0) * gain + black;
      input[to + 2] = (rgb[from + 2] ?? 0) * gain + black;
    }
  }
  return input;
}
