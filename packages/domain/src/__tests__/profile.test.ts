import { aProfile } from '@test/support/builders';
import { withProfileChanges } from '../profile.ts';

describe('a change of bells made on a list that is out of date', () => {
  const bellsAfter = (ownedKg, beforeKg, afterKg) =>
    withProfileChanges(aProfile({ bellsKg: ownedKg }), { bellsKg: afterKg }, beforeKg).bellsKg;

  it('keeps a bell that was added meanwhile', () => {
    expect(bellsAfter([12, 24], [12], [12, 16])).toEqual([12, 16, 24]);
  });

  it('does not bring back a bell that was removed meanwhile', () => {
    expect(bellsAfter([12], [8, 12], [8, 12, 16])).toEqual([12, 16]);
  });

  it('does not make a pair of one bell that was added twice', () => {
    expect(bellsAfter([12, 16], [12], [12, 16])).toEqual([12, 16]);
  });

  it('never leaves the user with no bell', () => {
    expect(bellsAfter([12], [12, 16], [16])).toEqual([16]);
  });
});
