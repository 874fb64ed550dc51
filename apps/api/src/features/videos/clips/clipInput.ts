import { resolve } from 'node:path';

/**
 * The arguments with which FFmpeg and ffprobe open a clip. Left to themselves they also follow
 * playlists, which would let an upload name other files and addresses.
 */
export function clipInput(path: string): string[] {
  return [
    ['-loglevel', 'error'],
    ['-protocol_whitelist', 'file'],
    ['-format_whitelist', 'mov,matroska'],
    ['-i', `file:${resolve(path)}`],
  ].flat();
}

/** The capital leaves out cover art, which FFmpeg otherwise counts as video. */
export const FIRST_VIDEO = 'V:0';
