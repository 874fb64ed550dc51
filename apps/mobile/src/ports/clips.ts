import type { ExerciseId } from '@rung/domain';
import type { ComponentType } from 'react';
import type { Facing } from './pose';

export type Clip = { uri: string; bytes?: number; durationMs?: number };

export type RecorderProps = {
  facing: Facing;
  /** Turning this off ends the clip, and so does reaching the longest that a clip may be. */
  isRecording: boolean;
  onClip: (clip: Clip) => void;
  onFailed: (error: unknown) => void;
};

export type Transfer = { signal: AbortSignal; onProgress: (share: number) => void };

type Upload = Transfer & {
  clip: Clip;
  set: { sessionId: string; exerciseId: ExerciseId };
  token: string;
};

export type ClipKey = { userId: string; sessionId: string; videoId: string };

export type Clips = {
  /** Null when the user picks none. */
  pick: () => Promise<Clip | null>;
  Recorder: ComponentType<RecorderProps>;
  /** Rejects as the API client does. */
  upload: (upload: Upload) => Promise<{ id: string }>;
  /** Moves a clip that was filmed or picked to where `find` looks. */
  keep: (key: ClipKey, clip: Clip) => Promise<void>;
  /** Fetches a clip from the API, and keeps it. */
  download: (key: ClipKey, token: string, transfer: Transfer) => Promise<void>;
  /** Null if this phone never had it, or has cleared it to make room. */
  find: (key: ClipKey) => Clip | null;
  removeOfSession: (userId: string, sessionId: string) => void;
  removeOfUser: (userId: string) => void;
};
