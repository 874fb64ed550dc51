import { expect } from 'expect';
import { writeFile } from 'node:fs/promises';
import { before, describe, test } from 'node:test';
import { traceClip } from '../traceClip.ts';
import { derive, scratch, sideways, THREE_SQUATS } from './clips.ts';

/** Where the mannequin's joints truly are, from the left shoulder on, as its script prints them. */
const STANDING = {
  x: [0.628, 0.417, 0.654, 0.376, 0.62, 0.34, 0.57, 0.471, 0.604, 0.439, 0.621, 0.423],
  y: [0.293, 0.303, 0.405, 0.41, 0.504, 0.5, 0.489, 0.488, 0.655, 0.646, 0.819, 0.799],
};
const LOWEST = {
  x: [0.605, 0.394, 0.527, 0.241, 0.408, 0.114, 0.644, 0.548, 0.564, 0.304, 0.621, 0.423],
  y: [0.532, 0.528, 0.57, 0.561, 0.556, 0.548, 0.682, 0.676, 0.695, 0.678, 0.819, 0.799],
};
const LEFT_SHOULDER = 5;

/** In pixels of the plain clip, in which the mannequin is 440 tall. */
const TOLERANCE = 15;

const trace = path => traceClip(path, () => null);

/** The mean distance from the truth. The plain clip lies in the middle of the traced picture. */
function errorAt({ width, height, frames }, t, truth) {
  const joints = frames.find(frame => frame.t === t).keypoints.slice(LEFT_SHOULDER);
  const distances = joints.map(([x, y], joint) =>
    Math.hypot(
      (x - 0.5) * (width / height) * 640 - (truth.x[joint] - 0.5) * 360,
      (y - truth.y[joint]) * 640,
    ),
  );
  return distances.reduce((sum, distance) => sum + distance, 0) / distances.length;
}

function expectSquat(traced, rep) {
  const start = (rep - 1) * 2000;
  expect(errorAt(traced, start + 200, STANDING)).toBeLessThan(TOLERANCE);
  expect(errorAt(traced, start + 1300, LOWEST)).toBeLessThan(TOLERANCE);
}

describe('a plain clip', () => {
  const shares = [];
  let plain;
  before(async () => {
    plain = await traceClip(THREE_SQUATS, share => shares.push(share));
  });

  test('has its joints where they truly are, in every squat', () => {
    [1, 2, 3].forEach(rep => expectSquat(plain, rep));
  });

  test('has them there in the first frame, where the detector alone chose the crop', () => {
    expect(errorAt(plain, 0, STANDING)).toBeLessThan(TOLERANCE);
  });

  test('scores all 17 joints high when they are in view', () => {
    const sure = plain.frames[0].keypoints.filter(([, , score]) => score > 0.5 && score <= 1);
    expect(sure).toHaveLength(17);
  });

  test('has ten frames a second, from its start to its end', () => {
    expect(plain.frames.map(({ t }) => t)).toEqual(
      Array.from({ length: 65 }, (_, frame) => frame * 100),
    );
  });

  test('reports as progress the share of the clip that is traced', () => {
    expect(shares[26]).toBe(0.4);
  });

  test('ends with a progress of 1', () => {
    expect(shares.at(-1)).toBe(1);
  });
});

describe('the squat is traced just as well in a clip that is', { concurrency: 2 }, () => {
  const clips = {
    sideways,
    '10-bit HEVC': () => derive('hevc.mov', '-t 1.5 -c:v libx265 -pix_fmt yuv420p10le'),
    '4K': () => derive('4k.mp4', '-t 1.5 -vf fps=12,scale=2160:3840:flags=fast_bilinear'),
    'of variable rate': () =>
      derive('variable.mp4', "-t 1.5 -vf select='gt(t,0.7)+not(mod(n,3))' -fps_mode vfr"),
  };
  for (const [kind, make] of Object.entries(clips)) {
    test(kind, async () => expectSquat(await trace(await make()), 1));
  }
});

describe('the trace stays on the lifter', { concurrency: 2 }, () => {
  const ROOM = '[0]pad=1136:640:388:0,fillborders=left=388:right=388[room]';
  const OTHER = '[0]trim=end_frame=1,colorkey=0xcbd1d4:0.1,hflip';

  test('beside someone who stands still', async () => {
    const graph = `${ROOM};${OTHER}[other];[room][other]overlay=120:0`;
    expectSquat(await trace(await derive('beside.mp4', `-t 1.5 -filter_complex ${graph}`)), 1);
  });

  test('after someone has walked past in front', async () => {
    const graph = `${ROOM};${OTHER},scale=432:768[other];[room][other]overlay=t*350-300:-50`;
    expectSquat(await trace(await derive('past.mp4', `-t 5.5 -filter_complex ${graph}`)), 3);
  });
});

test('a clip with nobody in it has frames without keypoints', async () => {
  const { frames } = await trace(await derive('nobody.mp4', '-f lavfi -i testsrc2 -map 1 -t 1'));
  expect(frames.map(({ keypoints }) => keypoints)).toEqual(Array(10).fill([]));
});

test('a file that is no video is rejected', async () => {
  await writeFile(scratch('text.mp4'), 'Three sets of five.');
  await expect(trace(scratch('text.mp4'))).rejects.toThrow('not a video');
});

test('a clip whose frames are all damaged is rejected', async () => {
  const damaged = await derive('damaged.mp4', '-c copy -bsf:v noise=amount=1');
  await expect(trace(damaged)).rejects.toThrow('could not decode');
});
