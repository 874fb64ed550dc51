import type { Picture } from '@rung/domain';
import type { Pose } from './landmarks.ts';
import { gapBetween, moveTowards, type Square } from './square.ts';

/** What is remembered of the lifter from one frame to the next. Times are in milliseconds. */
export type Track = {
  /** Where the landmark model looks next. Null while nobody is followed. */
  body: Square | null;
  /** Where the lifter has been lately. A lifter keeps to one spot, and passers-by do not. */
  spot: Square | null;
  /** How the landmark model fared in the last frame. */
  sight: 'sure' | 'unsure' | 'lost';
  seenAt: number;
  searchedAt: number;
  isSearchZoomed: boolean;
  /** Since when someone else has stood out far more than the person followed. */
  upstagedAt: number | null;
};

export const NO_TRACK: Track = {
  body: null,
  spot: null,
  sight: 'lost',
  seenAt: -Infinity,
  searchedAt: -Infinity,
  isSearchZoomed: false,
  upstagedAt: null,
};

const SEARCH_EVERY_MS = { settled: 1000, inDoubt: 150 };

/** Longer than someone takes to walk through the picture. */
const PATIENCE_MS = 3000;

/** A deep squat or hinge takes a body about this far from its spot. */
const SPOT_GAP = 0.3;

const UPSTAGING_RATIO = 1.5;

/** In radians. The two models differ by less over the tilt of one trunk. */
const TILT_GAP = 0.5;

/** People film themselves large and in the middle. */
function prominence(body: Square, picture: Picture): number {
  'worklet';
  const offCentre = Math.min(Math.abs(body.x / picture.width - 0.5), 0.5);
  return body.side * (1 - 1.5 * offCentre);
}

function isOnSpot({ body, spot, sight }: Track): boolean {
  'worklet';
  return sight !== 'lost' && body !== null && spot !== null && gapBetween(body, spot) < SPOT_GAP;
}

/**
 * The landmark model looks for a head where it last saw one. When the lifter's rises out of the
 * picture, it can take that of someone behind and stay bent over.
 */
function hasStoodUp(person: Square, followed: Square): boolean {
  'worklet';
  return Math.abs(followed.tilt) - Math.abs(person.tilt) > TILT_GAP;
}

function personAt(place: Square, people: Square[]): Square | undefined {
  'worklet';
  return people
    .filter(person => gapBetween(person, place) < SPOT_GAP)
    .sort((a, b) => gapBetween(a, place) - gapBetween(b, place))[0];
}

function startFollowing(track: Track, body: Square, t: number): Track {
  'worklet';
  return { ...track, body, spot: null, seenAt: t, upstagedAt: null };
}

/** Where the detector should look in this frame, or null when it need not run. */
export function areaToSearch(track: Track, { width, height }: Picture, t: number): Square | null {
  'worklet';
  const isSettled = track.sight === 'sure' && isOnSpot(track);
  if (t - track.searchedAt < SEARCH_EVERY_MS[isSettled ? 'settled' : 'inDoubt']) return null;
  const side = track.isSearchZoomed ? Math.min(width, height) : Math.max(width, height);
  return { x: width / 2, y: height / 2, side, tilt: 0 };
}

/** Decides which of the people that the detector found is the lifter. */
export function chooseLifter(before: Track, people: Square[], picture: Picture, t: number): Track {
  'worklet';
  // Someone far away is too small to find in the whole picture, so its middle gets a turn.
  const isSearchZoomed = people.length === 0 && !before.isSearchZoomed;
  const track = { ...before, searchedAt: t, isSearchZoomed };
  const { body, spot } = track;

  const [foremost] = [...people].sort((a, b) => prominence(b, picture) - prominence(a, picture));
  if (!foremost) return track;
  if (!body || !spot) return startFollowing(track, foremost, t);

  const isUpstaged = prominence(foremost, picture) > prominence(spot, picture) * UPSTAGING_RATIO;
  const upstagedAt = isUpstaged ? (track.upstagedAt ?? t) : null;
  if (upstagedAt !== null && t - upstagedAt >= PATIENCE_MS) {
    return startFollowing(track, foremost, t);
  }

  const found = personAt(spot, people) ?? personAt(body, people) ?? body;
  // Off the spot, the landmark model may have left with someone who walked past the lifter.
  const hasStrayed = !isOnSpot(track) || (track.sight === 'unsure' && hasStoodUp(found, body));
  return { ...track, upstagedAt, body: hasStrayed ? found : body };
}

/** Takes what the landmark model found in this frame. */
export function followLifter(track: Track, pose: Pose | null, t: number): Track {
  'worklet';
  const unseenMs = t - track.seenAt;
  const wasLost = track.sight === 'lost';
  if (pose) {
    const { body, isSure } = pose;
    const drift = wasLost ? 0 : Math.min(unseenMs / PATIENCE_MS, 1);
    const spot = moveTowards(track.spot ?? body, body, drift);
    return { ...track, body, spot, sight: isSure ? 'sure' : 'unsure', seenAt: t };
  }
  if (!track.spot || unseenMs >= PATIENCE_MS) {
    return { ...track, body: null, spot: null, sight: 'lost' };
  }
  // One blurred frame is enough to lose someone, so the same square gets a second try.
  return { ...track, body: wasLost ? track.spot : track.body, sight: 'lost' };
}
