import { riseBetween, type Posture } from '../posture.ts';
import type { MovementRule, Rep } from '../rep.ts';
import { hasHandAtChest, hasHandBelowKnees } from './arms.ts';
import { between, deepest, isBelow, leftAt, lowest } from './postures.ts';

/** Thighs within about 25 degrees of level. */
const DEEP_HIPS = 0.36;
/** Nobody stands lower, whatever their build. */
const STANDING_HIPS = 0.5;
const LEVEL_THIGHS = 0.15;
const CHEST_UP = 0.65;
/** How far the shoulders have sunk once a squat is under way, deep enough, and at level thighs. */
const SINK = { begun: 0.25, deep: 0.5, level: 0.85 };
const FIRST_HALF_OF_DESCENT_MS = 1000;
const SLOWEST_RISE_MS = 3000;
/** A rep counts this far back up to where it began. */
const SHARE_OF_DESCENT = 0.8;

function isDeep(posture: Posture, standing: Posture): boolean {
  const sink = riseBetween(posture, standing);
  if (isBelow(posture.hipHeight, DEEP_HIPS)) return sink >= SINK.deep;
  // Legs out of view are guessed straight, but only a squat takes an upright chest this low.
  return sink >= SINK.level && posture.trunkHeight >= CHEST_UP && hasHandAtChest(posture);
}

/** A free hand may hang low in a rack squat, and both may in a deep one without a bell. */
function fetchesOrParksBell(postures: readonly Posture[], { bottom, top }: Rep): boolean {
  if (!postures.some(hasHandBelowKnees)) return false;
  if (bottom.trunkHeight < CHEST_UP) return true;

  const ends = [postures[0] ?? bottom, top];
  const isRackSquat = ends.every(hasHandAtChest);
  const isBodyweightSquat = !ends.some(hasHandAtChest) && isBelow(bottom.hipHeight, LEVEL_THIGHS);
  return !isRackSquat && !isBodyweightSquat;
}

function findRep(recent: readonly Posture[], now: Posture): Rep | null {
  if (isBelow(now.hipHeight, STANDING_HIPS)) return null;
  const lastDeep = recent.findLast(posture => isDeep(posture, now));
  if (!lastDeep || now.t - lastDeep.t > SLOWEST_RISE_MS) return null;

  const sinkOf = (posture: Posture): number => riseBetween(posture, now);
  const sankAt =
    recent.findLast(posture => posture.t < lastDeep.t && sinkOf(posture) < SINK.begun)?.t ??
    -Infinity;
  const bottom = deepest(between(recent, sankAt, now.t)) ?? lastDeep;
  const start =
    lowest(between(recent, sankAt - FIRST_HALF_OF_DESCENT_MS, sankAt), sinkOf) ?? bottom;
  const descent = sinkOf(bottom) - sinkOf(start);
  if (sinkOf(bottom) < descent * SHARE_OF_DESCENT) return null;

  const startMs = leftAt(start, between(recent, start.t, bottom.t), sinkOf);
  const rep = { startMs, finishMs: now.t, bottom, top: now };
  return fetchesOrParksBell(between(recent, startMs, now.t), rep) ? null : rep;
}

export const SQUAT: MovementRule = { findRep, heightOf: ({ hipHeight }) => hipHeight };
