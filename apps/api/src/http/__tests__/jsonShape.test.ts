import { expect } from 'expect';
import { describe, it } from 'node:test';
import { findShapeError } from '../jsonShape.ts';

const namesUpTo = count => Array.from({ length: count }, (_, index) => `k${index}`);
const withFields = count => Object.fromEntries(namesUpTo(count).map(name => [name, 0]));
const nested = depth => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

describe('a body', () => {
  for (const [what, body] of [
    ['200 field names', withFields(200)],
    ['the same field names over and over', Array(300).fill(withFields(3))],
    ['many different texts', namesUpTo(300)],
    ['a note that looks like JSON', { note: JSON.stringify([nested(20), withFields(300)]) }],
    ['12 levels', nested(12)],
  ]) {
    it(`may have ${what}`, () => {
      expect(findShapeError(JSON.stringify(body))).toBeNull();
    });
  }

  for (const [what, body, words] of [
    ['201 field names', withFields(201), '200 different field names'],
    [
      '201 field names in as many objects',
      namesUpTo(201).map(name => ({ [name]: 0 })),
      '200 different field names',
    ],
    ['13 levels', nested(13), '12 deep'],
    ['13 levels behind a text that ends in a backslash', ['\\', nested(12)], '12 deep'],
  ]) {
    it(`is refused for ${what}`, () => {
      expect(findShapeError(JSON.stringify(body)).message).toContain(words);
    });
  }
});
