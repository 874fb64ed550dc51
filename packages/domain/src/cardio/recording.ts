import type { Instant } from '../calendar.ts';
import type { CardioLog } from '../history/session.ts';
import { LIMITS } from '../limits.ts';
import { clamp } from '../numbers.ts';
import { NO_ZONE_TIME, zoneOf, zoneSecondsOf } from './zones.ts';

/** How long a heart rate reading is taken to hold when no other follows it. */
export const READING_LASTS_MS = 5000;

/** Live cardio. It keeps instants and totals, so it is right whenever it is next looked at. */
export type Recording = {
  /** The time on the clock before the current stretch. */
  bankedMs: number;
  /** Null while paused. */
  runningSince: Instant | null;
  /** The reading whose time has not been counted yet. */
  latest: { at: Instant; bpm: number; zone: number } | null;
  zoneMs: number[];
  measuredMs: number;
  /** Each reading times how long it held, for the average. */
  bpmMs: number;
};

export function startRecording(now: Instant): Recording {
  return {
    bankedMs: 0,
    runningSince: now,
    latest: null,
    zoneMs: NO_ZONE_TIME,
    measuredMs: 0,
    bpmMs: 0,
  };
}

export function recordedMs(
  { bankedMs, runningSince }: Pick<Recording, 'bankedMs' | 'runningSince'>,
  now: Instant,
): number {
  return bankedMs + (runningSince === null ? 0 : Math.max(0, now - runningSince));
}

function countLatest(recording: Recording, now: Instant): Recording {
  const { latest, zoneMs, measuredMs, bpmMs } = recording;
  if (!latest) return recording;
  const heldMs = clamp(now - latest.at, 0, READING_LASTS_MS);
  return {
    ...recording,
    latest: null,
    zoneMs: zoneMs.map((ms, index) => (index + 1 === latest.zone ? ms + heldMs : ms)),
    measuredMs: measuredMs + heldMs,
    bpmMs: bpmMs + latest.bpm * heldMs,
  };
}

export function recordHeartRate(
  recording: Recording,
  bpm: number,
  now: Instant,
  maxHeartRate: number | null,
): Recording {
  if (recording.runningSince === null) return recording;
  return {
    ...countLatest(recording, now),
    latest: { at: now, bpm, zone: zoneOf(bpm, maxHeartRate) },
  };
}

export function pauseRecording(recording: Recording, now: Instant): Recording {
  return {
    ...countLatest(recording, now),
    bankedMs: recordedMs(recording, now),
    runningSince: null,
  };
}

export function resumeRecording(recording: Recording, now: Instant): Recording {
  return { ...recording, runningSince: recording.runningSince ?? now };
}

export function recordingTotals(
  recording: Recording,
  now: Instant,
): Pick<CardioLog, 'durationS' | 'zoneS' | 'averageHeartRate'> {
  const { bankedMs, zoneMs, measuredMs, bpmMs } = pauseRecording(recording, now);
  const { min, max } = LIMITS.cardioSeconds;
  const clocked = {
    durationS: Math.round(bankedMs / 1000),
    zoneS: zoneMs.map(ms => Math.round(ms / 1000)),
  };
  const durationS = clamp(clocked.durationS, min, max);
  return {
    durationS,
    zoneS: zoneSecondsOf(clocked, durationS),
    averageHeartRate: measuredMs === 0 ? null : Math.round(bpmMs / measuredMs),
  };
}
