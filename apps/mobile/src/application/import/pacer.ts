import { yieldThread } from '../yieldThread';

/** Is told how much of some long work is done, from 0 to 1. */
export type OnProgress = (share: number) => void;

const ROWS_BETWEEN_PAUSES = 1000;

/** A step costs about as much as this many rows, however few it has. */
const ROWS_FOR_A_STEP = 10;

/** Await the result after each step of long work. Now and then it lets the screen answer. */
export function createPacer(
  onProgress?: OnProgress,
): (rows: number, share?: number) => Promise<void> {
  let rowsSincePause = 0;
  return async (rows, share = 0) => {
    rowsSincePause += ROWS_FOR_A_STEP + rows;
    if (rowsSincePause < ROWS_BETWEEN_PAUSES) return;
    rowsSincePause = 0;
    onProgress?.(share);
    await yieldThread();
  };
}
