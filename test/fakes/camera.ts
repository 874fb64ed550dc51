import { routes } from '@rung/contract';
import type { PoseFrame, Trace } from '@rung/domain';
import { useEffect, useEffectEvent } from 'react';
import type { Api } from '@/ports/api';
import type { Clip, ClipKey, Clips, RecorderProps } from '@/ports/clips';
import type { PoseSource, PoseViewProps } from '@/ports/pose';

/** A camera that sees whatever recorded keypoints it is shown. */
export type FakeCamera = PoseSource & {
  isAllowed: boolean;
  show: (trace: Trace, frames?: PoseFrame[]) => void;
  fail: () => void;
};

export function createFakeCamera(): FakeCamera {
  const views = new Set<PoseViewProps>();

  function FakeView(props: PoseViewProps): null {
    useEffect(() => {
      views.add(props);
      return () => void views.delete(props);
    }, [props]);
    return null;
  }

  const activeViews = (): PoseViewProps[] => [...views].filter(({ isActive = true }) => isActive);

  const camera: FakeCamera = {
    isAllowed: true,
    show: ({ width, height, frames: all }, frames = all) =>
      frames.forEach(frame =>
        activeViews().forEach(({ onPose }) => onPose(frame, { width, height })),
      ),
    fail: () => [...views].forEach(({ onFailed }) => onFailed(new Error('The camera is in use.'))),
    requestAccess: () => Promise.resolve(camera.isAllowed),
    View: FakeView,
  };
  return camera;
}

/** Picking, filming and downloading all give `clip`. */
export type FakeClips = Clips & { clip: Clip; kept: (ClipKey & { clip: Clip })[] };

export function createFakeClips(api: Api): FakeClips {
  function FakeRecorder({ isRecording, onClip }: RecorderProps): null {
    const deliver = useEffectEvent(() => onClip(clips.clip));
    useEffect(() => (isRecording ? () => deliver() : undefined), [isRecording]);
    return null;
  }

  const clips: FakeClips = {
    clip: { uri: 'file:///clip.mov', bytes: 9_000_000, durationMs: 20_000 },
    pick: () => Promise.resolve(clips.clip),
    Recorder: FakeRecorder,
    upload: ({ set, token }) => api(routes.uploadVideo, set, token),
    kept: [],
    keep: (key, clip) => Promise.resolve(void clips.kept.push({ ...key, clip })),
    download: key => clips.keep(key, clips.clip),
    find: ({ videoId }) => clips.kept.find(kept => kept.videoId === videoId)?.clip ?? null,
    removeOfSession(_userId, sessionId) {
      clips.kept = clips.kept.filter(kept => kept.sessionId !== sessionId);
    },
    removeOfUser(userId) {
      clips.kept = clips.kept.filter(kept => kept.userId !== userId);
    },
  };
  return clips;
}
