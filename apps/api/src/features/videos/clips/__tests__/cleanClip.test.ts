import { execa } from 'execa';
import { expect } from 'expect';
import { existsSync } from 'node:fs';
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { cleanClip } from '../cleanClip.ts';
import { probeClip } from '../probeClip.ts';
import { derive, scratch, sideways, THREE_SQUATS } from './clips.ts';

const CLEAN = scratch('clean');
const clean = (path, maxSeconds = 60) => cleanClip(path, CLEAN, maxSeconds);
const describeFile = async path => (await execa`ffprobe -show_streams -show_format ${path}`).stdout;
const refusal = words => ({ status: 422, message: expect.stringContaining(words) });

async function fileWith(name, contents) {
  await writeFile(scratch(name), contents);
  return scratch(name);
}

describe('the clean copy', () => {
  test('is as long as the upload', async () => {
    expect(await clean(THREE_SQUATS)).toEqual({ durationMs: 6500 });
  });

  test('has no sound', async () => {
    const upload = await derive('sound.mp4', '-f lavfi -i sine -c:v copy -t 2');
    await clean(upload);
    expect(await describeFile(upload)).toContain('codec_type=audio');
    expect(await describeFile(CLEAN)).not.toContain('codec_type=audio');
  });

  for (const [phone, tag] of [
    ['an Android phone', '-metadata location'],
    ['an iPhone', '-movflags use_metadata_tags -metadata com.apple.quicktime.location.ISO6709'],
  ]) {
    test(`does not say where ${phone} filmed it`, async () => {
      const upload = await derive('located.mp4', `-c copy ${tag}=+48.8577+002.2950/`);
      await clean(upload);
      expect(await describeFile(upload)).toContain('+48.857');
      expect(await describeFile(CLEAN)).not.toContain('+48.857');
    });
  }

  test('of a sideways clip is still shown upright', async () => {
    await clean(await sideways());
    expect(await probeClip(CLEAN)).toMatchObject({ width: 360, height: 640 });
  });

  test('has its index first, so that it plays while it loads', async () => {
    await clean(THREE_SQUATS);
    expect((await readFile(CLEAN, 'latin1')).match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  test('of an HEVC clip has the tag that an iPhone needs', async () => {
    await clean(await derive('hevc.mp4', '-t 1.5 -c:v libx265'));
    expect(await describeFile(CLEAN)).toContain('codec_tag_string=hvc1');
  });

  test('is made of a clip that overshoots the limit by a few frames', async () => {
    expect(await clean(await derive('over.mp4', '-t 2.25'), 2)).toEqual({ durationMs: 2250 });
  });

  test('is not left behind by a refusal', async () => {
    await expect(clean(THREE_SQUATS, 3)).rejects.toThrow();
    expect(existsSync(CLEAN)).toBe(false);
  });
});

describe('an upload is no video when it is', () => {
  const uploads = {
    empty: () => fileWith('empty.mp4', ''),
    text: () => fileWith('text.mp4', 'Three sets of five.'),
    'a photo': () => derive('photo.jpg', '-frames:v 1'),
    'only sound': () => derive('sound.m4a', '-f lavfi -i sine -map 1 -t 2'),
    'cut off': async () => fileWith('cut.mp4', (await readFile(THREE_SQUATS)).subarray(0, 20_000)),
    'a playlist of another clip': async () => {
      await derive('other.ts', '-c copy');
      return fileWith(
        'list.m3u8',
        '#EXTM3U\n#EXT-X-TARGETDURATION:7\n#EXTINF:6.5,\nother.ts\n#EXT-X-ENDLIST\n',
      );
    },
    'a script that joins other clips': async () => {
      await copyFile(THREE_SQUATS, scratch('other.mp4'));
      return fileWith('joined', 'ffconcat version 1.0\nfile other.mp4\n');
    },
  };
  for (const [kind, make] of Object.entries(uploads)) {
    test(kind, async () => {
      await expect(clean(await make())).rejects.toMatchObject(refusal('not a video'));
    });
  }
});

describe('a clip is refused when it', () => {
  test('is too long', async () => {
    await expect(clean(THREE_SQUATS, 5)).rejects.toMatchObject(refusal('longer than 5 seconds'));
  });

  test('is too long and states no length', async () => {
    const upload = await derive('live.mkv', '-c copy -live 1');
    await expect(clean(upload, 5)).rejects.toMatchObject(refusal('longer than 5 seconds'));
  });

  test('is a single frame', async () => {
    const upload = await derive('still.mp4', '-frames:v 1');
    await expect(clean(upload)).rejects.toMatchObject(refusal('too short'));
  });

  test('has a tiny picture', async () => {
    const upload = await derive('tiny.mp4', '-t 1 -s 18x32');
    await expect(clean(upload)).rejects.toMatchObject(refusal('too small'));
  });

  test('is wider than 4K', async () => {
    const upload = await derive('wide.mp4', '-t 1 -r 2 -s 8000x200');
    await expect(clean(upload)).rejects.toMatchObject(refusal('too large'));
  });
});

test('a folder that cannot be written is not blamed on the clip', async () => {
  await expect(cleanClip(THREE_SQUATS, scratch('missing/clean'), 60)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});
