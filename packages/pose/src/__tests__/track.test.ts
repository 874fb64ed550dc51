import { gapBetween } from '../square.ts';
import { areaToSearch, chooseLifter, followLifter, NO_TRACK } from '../track.ts';

const PICTURE = { width: 640, height: 360 };
const FRAME_MS = 100;

const person = (x, side) => ({ x, y: 200, side, tilt: 0 });
const LIFTER = person(320, 300);

/** Who is followed at the end. Like the landmark model, it takes the first person near its square. */
function followedAfter(ms, peopleAt) {
  let track = NO_TRACK;
  let followed;
  for (let t = 0; t <= ms; t += FRAME_MS) {
    const people = peopleAt(t);
    if (areaToSearch(track, PICTURE, t)) track = chooseLifter(track, people, PICTURE, t);
    if (!track.body) continue;
    followed = people.find(someone => gapBetween(someone, track.body) < 0.15);
    track = followLifter(track, followed ? { body: followed, isSure: true } : null, t);
  }
  return followed;
}

describe('the lifter is', () => {
  test('the larger of two people', () => {
    expect(followedAfter(0, () => [person(320, 120), person(220, 300)])).toEqual(person(220, 300));
  });

  test('the one in the middle, though someone at the edge is a little larger', () => {
    expect(followedAfter(0, () => [person(80, 360), LIFTER])).toBe(LIFTER);
  });

  test('someone who steps in and stays, after a bystander was seen first', () => {
    const bystander = person(520, 150);
    expect(followedAfter(5000, t => (t < 1000 ? [bystander] : [bystander, LIFTER]))).toBe(LIFTER);
  });

  test('found in a new place after three seconds out of view', () => {
    const moved = person(100, 200);
    expect(followedAfter(4500, t => (t < 1000 ? [LIFTER] : [moved]))).toBe(moved);
  });
});

describe('the track', () => {
  test('stays when someone larger stops in view for two seconds', () => {
    expect(followedAfter(3000, t => (t < 1000 ? [LIFTER] : [person(400, 700), LIFTER]))).toBe(
      LIFTER,
    );
  });

  test('takes no bystander while the lifter is hidden', () => {
    const bystander = person(500, 300);
    expect(
      followedAfter(3000, t => (t < 1000 ? [bystander, LIFTER] : [bystander])),
    ).toBeUndefined();
  });

  test('returns to a lifter who was hidden, though someone larger has come', () => {
    const larger = person(420, 450);
    const peopleAt = t => [t >= 1000 && larger, (t < 1000 || t >= 3000) && LIFTER].filter(Boolean);
    expect(followedAfter(3000, peopleAt)).toBe(LIFTER);
  });

  test('returns to the lifter after leaving with a passer-by', () => {
    const peopleAt = t => [person(t * 0.16, 300), LIFTER];
    expect(followedAfter(2400, peopleAt)).not.toBe(LIFTER);
    expect(followedAfter(3000, peopleAt)).toBe(LIFTER);
  });

  test('walks with the lifter to the bell, through a lost frame', () => {
    const peopleAt = t => (t === 2500 ? [] : [person(t * 0.1, 300)]);
    expect(followedAfter(3200, peopleAt)).toEqual(LIFTER);
  });
});

describe('a pose that is bent over', () => {
  const BENT_OVER = { ...LIFTER, tilt: 1.1 };
  const following = pose => followLifter(chooseLifter(NO_TRACK, [LIFTER], PICTURE, 0), pose, 0);

  test('is checked sooner when the model is unsure of it', () => {
    const track = following({ body: BENT_OVER, isSure: false });
    expect(areaToSearch(track, PICTURE, 200)).not.toBeNull();
  });

  test('returns from the head of someone behind to a lifter who has stood up', () => {
    const track = following({ body: BENT_OVER, isSure: false });
    expect(chooseLifter(track, [LIFTER], PICTURE, 200).body).toBe(LIFTER);
  });

  test('stays when the model is sure of it', () => {
    const track = following({ body: BENT_OVER, isSure: true });
    expect(chooseLifter(track, [LIFTER], PICTURE, 1000).body).toBe(BENT_OVER);
  });

  test('stays when the detector has the lifter upside down', () => {
    const track = following({ body: BENT_OVER, isSure: false });
    expect(chooseLifter(track, [{ ...LIFTER, tilt: -2 }], PICTURE, 200).body).toBe(BENT_OVER);
  });
});

describe('the search', () => {
  test('covers the whole picture first', () => {
    expect(areaToSearch(NO_TRACK, PICTURE, 0)).toEqual({ x: 320, y: 180, side: 640, tilt: 0 });
  });

  test('closes in on the middle when nobody was found', () => {
    const track = chooseLifter(NO_TRACK, [], PICTURE, 0);
    expect(areaToSearch(track, PICTURE, 200)).toEqual({ x: 320, y: 180, side: 360, tilt: 0 });
  });
});
