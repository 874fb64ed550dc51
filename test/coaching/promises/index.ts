import { itIsDeep } from './deep';
import { decided } from './followUps';
import { itIsSafe } from './safe';
import { itIsTrue } from './true';

/** Holds the same lifters to every promise, so that each is simulated only once. */
export function describePromises(walks) {
  it('its lifters meet every usual kind of change, so that the promises have something to bite on', () => {
    const changes = walks.flatMap(({ steps }) =>
      steps.flatMap(step => decided(step).map(lift => lift.outcome.change)),
    );

    expect([...new Set(changes)]).toEqual(
      expect.arrayContaining([
        'more_reps',
        'more_rounds',
        'less_rest',
        'none',
        'fewer_reps',
        'no_variation',
        'lighter_load',
        'easier_variant',
      ]),
    );
  });

  describe('safe', () => itIsSafe(walks));
  describe('true', () => itIsTrue(walks));
  describe('deep', () => itIsDeep(walks));
}
