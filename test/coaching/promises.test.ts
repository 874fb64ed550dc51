// Simulating is the costly part, so each lifter is simulated once and held to every promise.

import { everyNth, walksThroughPrograms, walksThroughRoutines } from './lifters';
import { itAdaptsSafely } from './promises/adapted';
import { itIsDeep } from './promises/deep';
import { decided } from './promises/followUps';
import { itKeepsLaddersApart } from './promises/ownLadders';
import { itWritesTrueReads } from './promises/reads';
import { itIsSafe } from './promises/safe';
import { itIsTrue } from './promises/true';

const inPrograms = walksThroughPrograms();
const inRoutines = walksThroughRoutines();

it('the lifters meet every kind of change, so that the promises have something to bite on', () => {
  const changes = inPrograms
    .flatMap(({ steps }) => steps)
    .flatMap(step => decided(step).map(lift => lift.outcome.change));

  expect(new Set(changes)).toEqual(
    new Set([
      'more_reps',
      'more_rounds',
      'less_rest',
      'none',
      'fewer_reps',
      'fewer_rounds',
      'no_variation',
      'lighter_load',
      'easier_variant',
    ]),
  );
});

describe('in a program', () => {
  describe('safe', () => itIsSafe(inPrograms));
  describe('true', () => itIsTrue(inPrograms));
  describe('deep', () => itIsDeep(inPrograms));
});

describe('in routines', () => {
  describe('safe', () => {
    itIsSafe(inRoutines);
    itKeepsLaddersApart(inRoutines);
  });
  describe('true', () => itIsTrue(inRoutines));
});

describe('adapting', () =>
  itAdaptsSafely([...everyNth(4, inPrograms), ...everyNth(8, inRoutines)]));

describe('the paid coach', () =>
  itWritesTrueReads([...everyNth(6, inPrograms), ...everyNth(8, inRoutines)]));
