import type { AnalysedRep } from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { findClip } from '@/application/filmedSets';
import { useUserContext } from '@/hooks/useUserContext';
import type { VideoKey } from '@/types/video';
import { ClipDownload } from './ClipDownload';
import { RepPlayer } from './RepPlayer';

type RepClipProps = { video: VideoKey; rep: AnalysedRep };

/** Plays one rep, once its clip is on this phone. */
export function RepClip({ video, rep }: RepClipProps): ReactNode {
  const context = useUserContext();
  const [clip, setClip] = useState(() => findClip(context, video));

  if (clip) return <RepPlayer uri={clip.uri} rep={rep} />;
  return <ClipDownload video={video} onDownloaded={() => setClip(findClip(context, video))} />;
}
