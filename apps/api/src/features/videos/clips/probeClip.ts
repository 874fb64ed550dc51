import type { Picture } from '@rung/domain';
import { z } from 'zod';
import { FIRST_VIDEO } from './clipInput.ts';
import { notVideoError, runOnClip } from './runOnClip.ts';

const videoStream = z.object({
  codec_name: z.string().default('unknown'),
  width: z.number(),
  height: z.number(),
  side_data_list: z.array(z.object({ rotation: z.number().optional() })).default([]),
});

const report = z.object({
  streams: z.array(videoStream),
  format: z.object({ duration: z.coerce.number().optional() }),
});

/** The size is that of the upright picture. The duration is null where the file states none. */
export type ClipFacts = Picture & { codec: string; durationMs: number | null };

export async function probeClip(path: string): Promise<ClipFacts> {
  const json = await runOnClip('ffprobe', path, [
    '-select_streams',
    FIRST_VIDEO,
    '-show_streams',
    '-show_format',
    '-of',
    'json',
  ]);
  const { streams, format } = report.parse(JSON.parse(json));
  const [video] = streams;
  if (!video) throw notVideoError();

  const isSideways = video.side_data_list.some(
    ({ rotation = 0 }) => Math.abs(rotation) % 180 === 90,
  );
  return {
    width: isSideways ? video.height : video.width,
    height: isSideways ? video.width : video.height,
    codec: video.codec_name,
    durationMs: format.duration === undefined ? null : Math.round(format.duration * 1000),
  };
}
