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

export type Upload = {
  clip: Clip;
  set: { sessionId: string; exerciseId: ExerciseId };
  token: string;
  signal: AbortSignal;
  onProgress: (share: number) => void;
};

export type Clips = {
  /** Null when the user picks none. */
  pick: () => Promise<Clip | null>;
  Recorder: ComponentType<RecorderProps>;
  /** Rejects as the API client does. */
  upload: (upload: Upload) => Promise<{ id: string }>;
};
