import type { Posture } from '../posture.ts';

type Measure = (posture: Posture) => number | null;

export function between(postures: readonly Posture[], fromMs: number, toMs: number): Posture[] {
  return postures.filter(({ t }) => t >= fromMs && t <= toMs);
}

/** The last of equals, or null when the measure is hidden in all of them. */
export function highest(postures: readonly Posture[], measure: Measure): Posture | null {
  let best = null;
  let bestValue = -Infinity;
  for (const posture of postures) {
    const value = measure(posture);
    if (value !== null && value >= bestValue) {
      best = posture;
      bestValue = value;
    }
  }
  return best;
}

export function lowest(postures: readonly Posture[], measure: Measure): Posture | null {
  return highest(postures, posture => {
    const value = measure(posture);
    return value === null ? null : -value;
  });
}

/** The one with the lowest shoulders. */
export function deepest(postures: readonly Posture[]): Posture | null {
  return highest(postures, ({ neck }) => neck.y);
}

/** What is hidden is neither above nor below a line. */
export function isAbove(height: number | null, line: number): boolean {
  return height !== null && height >= line;
}

export function isBelow(height: number | null, line: number): boolean {
  return height !== null && height < line;
}

/** A held position wavers by up to this much, in trunk lengths. */
const WAVER = 0.06;

/** When the lifter moved off from a held posture, so that the wait is not timed as part of the rep. */
export function leftAt(held: Posture, postures: readonly Posture[], measure: Measure): number {
  const isStillThere = (posture: Posture): boolean =>
    Math.abs((measure(posture) ?? Infinity) - (measure(held) ?? 0)) <= WAVER;
  return (postures.findLast(isStillThere) ?? held).t;
}
