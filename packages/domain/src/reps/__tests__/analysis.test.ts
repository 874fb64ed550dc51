import { analysisOf } from '@rung/domain';
import { movedDown } from './distortions';
import { film } from '@test/fakes/figure';
import { GOBLET, squat, times, wholeSet } from '@test/fakes/moves';

const SQUATS = wholeSet([[1000, GOBLET], ...times(5, squat())]);

describe('a filmed set', () => {
  it('warns when the feet were out of the picture', () => {
    expect(analysisOf('goblet-squat', movedDown(film(SQUATS), 0.35)).warning).toBe(
      'Your feet left the picture, so check the count. Step back next time.',
    );
  });

  it('warns when one rep of five went unseen', () => {
    const trace = film(SQUATS);
    const frames = trace.frames.map(({ t, keypoints }) => ({
      t,
      keypoints: t > 8600 && t < 10_500 ? [] : keypoints,
    }));

    expect(analysisOf('goblet-squat', { ...trace, frames }).warning).toBe(
      'You were out of sight for part of the set, so check the count.',
    );
  });

  it('does not warn of the walk up to the phone', () => {
    const trace = film([...SQUATS, [1000, { ahead: 2.2 }], [20_000, { ahead: 2.2 }]], { turn: 0 });

    expect(Object.keys(analysisOf('goblet-squat', trace))).toEqual(['status', 'reps']);
  });
});
