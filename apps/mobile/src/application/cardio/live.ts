import {
  localDateOf,
  pauseRecording,
  recordHeartRate,
  resumeRecording,
  startRecording,
  type CardioIntervals,
  type Instant,
  type Modality,
  type Recording,
} from '@rung/domain';
import type { CardioPlace, LiveCardio } from '@/types/cardio';
import type { UserContext } from '../context';
import { logCardio, type CardioEntry } from './log';

function store({ storage, training }: UserContext, liveCardio: LiveCardio): void {
  storage.set('liveCardio', liveCardio);
  training.setState({ liveCardio });
}

function changeRecording(
  context: UserContext,
  change: (recording: Recording, now: Instant) => Recording,
): void {
  const { liveCardio } = context.training.getState();
  if (liveCardio) {
    store(context, {
      ...liveCardio,
      recording: change(liveCardio.recording, context.services.clock.now()),
    });
  }
}

export function startLiveCardio(
  context: UserContext,
  modality: Modality,
  place: CardioPlace,
  intervals?: CardioIntervals,
): void {
  if (context.training.getState().liveCardio) return;
  const startedAt = context.services.clock.now();
  store(context, { modality, place, startedAt, recording: startRecording(startedAt), intervals });
}

export function pauseLiveCardio(context: UserContext): void {
  changeRecording(context, pauseRecording);
}

export function resumeLiveCardio(context: UserContext): void {
  changeRecording(context, resumeRecording);
}

export function addHeartRate(context: UserContext, bpm: number): void {
  const { maxHeartRate } = context.training.getState().coach.profile;
  changeRecording(context, (recording, now) => recordHeartRate(recording, bpm, now, maxHeartRate));
}

export function dropLiveCardio({ storage, training }: UserContext): void {
  storage.remove('liveCardio');
  training.setState({ liveCardio: null });
}

export function finishLiveCardio(
  context: UserContext,
  { place, startedAt }: LiveCardio,
  entry: CardioEntry,
): string | null {
  const sessionId = logCardio(context, place, localDateOf(startedAt), entry);
  dropLiveCardio(context);
  return sessionId;
}
