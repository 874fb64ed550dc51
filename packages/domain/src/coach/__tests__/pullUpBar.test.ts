import { aSessionOf, aTarget, enrolled, nextTarget, stateAfter } from '@test/support/builders';
import { HARDER_LIFTS } from '../../catalogue/harder.ts';
import { LIFT_IDS } from '../../catalogue/ids.ts';
import { liftOf, variantsOf } from '../../catalogue/lifts.ts';
import { upcomingTargets } from '../prescribe.ts';
import { nextDay } from '../queue.ts';
import { withChoice } from '../replay.ts';
import { swapChoice, swapOptions } from '../swaps.ts';

const needsBar = liftId => liftOf(liftId).needsPullUpBar;
const barLiftsIn = targets => targets.map(({ liftId }) => liftId).filter(needsBar);
const optionsFor = (coach, liftId) => swapOptions(coach, nextDay(coach), nextTarget(coach, liftId));

it('no lift leads to one that needs a bar, as an easier variant or a harder one', () => {
  const reached = LIFT_IDS.filter(liftId => !needsBar(liftId)).flatMap(liftId => [
    ...variantsOf(liftId),
    ...(HARDER_LIFTS[liftId] ?? []),
  ]);

  expect(reached.filter(needsBar)).toEqual([]);
});

describe('the swaps for a row', () => {
  it('need no bar', () => {
    expect(barLiftsIn(optionsFor(enrolled(), 'one-arm-row'))).toEqual([]);
  });

  it('include pull-ups for someone who has logged one', () => {
    const coach = stateAfter(enrolled(), aSessionOf(aTarget({ liftId: 'pull-up', loadKg: 0 })));

    expect(barLiftsIn(optionsFor(coach, 'one-arm-row'))).toEqual(['negative-pull-up', 'pull-up']);
  });
});

describe('Own Weight with no bar', () => {
  const coach = enrolled({ level: 'advanced', bellsKg: [16, 24, 32] }, 'own-weight-3');
  const row = optionsFor(coach, 'pull-up').find(({ liftId }) => liftId === 'one-arm-row');

  it('offers a row with its usual first bell in the pull-up’s place', () => {
    expect(row).toMatchObject({ loadKg: 24, rounds: 3, reps: 6 });
  });

  it('needs no bar on any day once that swap is made', () => {
    expect(barLiftsIn(upcomingTargets(withChoice(coach, swapChoice(row))))).toEqual([]);
  });
});
