import { BONES, isWholeBodyInView } from '@rung/domain';
import { film } from '@test/fakes/figure';
import { STAND } from '@test/fakes/moves';

const [standing] = film([[50, STAND]]).frames;

const standingWith = (joints, keypoint) => ({
  t: 0,
  keypoints: standing.keypoints.map((usual, joint) => (joints.includes(joint) ? keypoint : usual)),
});

describe('the whole body', () => {
  it.each([
    ['with every joint seen', standing],
    ['with its far side hidden', standingWith([1, 3, 5, 7, 9, 11, 13, 15], [0.5, 0.5, 0.1])],
  ])('is in view %s', (_, frame) => {
    expect(isWholeBodyInView(frame)).toBe(true);
  });

  it.each([
    ['with nobody found', { t: 0, keypoints: [] }],
    ['with both knees hidden', standingWith([13, 14], [0.5, 0.7, 0.1])],
    ['with the feet below the picture', standingWith([15, 16], [0.5, 1.05, 0.9])],
    ['with the head above the picture', standingWith([0, 1, 2, 3, 4], [0.5, -0.02, 0.9])],
  ])('is not in view %s', (_, frame) => {
    expect(isWholeBodyInView(frame)).toBe(false);
  });
});

it('joins the left elbow to its own shoulder and wrist', () => {
  expect(BONES.filter(bone => bone.includes(7))).toEqual([
    [5, 7],
    [7, 9],
  ]);
});
