import { formatWeight, fromKg, isWithin, LIMITS, parseDecimal, toKg } from '@rung/domain';
import fc from 'fast-check';
import { countTo } from '../lists.ts';
import { typedToKg } from '../units.ts';

describe('pounds', () => {
  it('stores 35 lb as 15.88 kg', () => {
    expect(toKg(35, 'lb')).toBe(15.88);
  });

  it('shows 15.88 kg as 35 lb', () => {
    expect(formatWeight(15.88, 'lb')).toBe('35 lb');
  });

  it.each([
    [220, true],
    [225, false],
  ])('%d lb is within the load limit: %s', (pounds, isAllowed) => {
    expect(isWithin(toKg(pounds, 'lb'), LIMITS.loadKg)).toBe(isAllowed);
  });

  it('shows any weight typed to a tenth of a pound as it was typed', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2200 }), tenths => {
        expect(fromKg(toKg(tenths / 10, 'lb'), 'lb')).toBe(tenths / 10);
      }),
      { seed: 1 },
    );
  });
});

describe('a typed weight', () => {
  it('of 35.3 lb is the 16 kg bell', () => {
    expect(typedToKg(35.3, 'lb', [])).toBe(16);
  });

  it('of 35 lb is a bell of its own', () => {
    expect(typedToKg(35, 'lb', [16])).toBe(15.88);
  });

  it('is the known weight that reads the same', () => {
    expect(typedToKg(22, 'lb', [9.98])).toBe(9.98);
  });

  it('is shown as it was typed, to a tenth of a pound', () => {
    const pounds = countTo(2200).map(tenths => tenths / 10);

    expect(pounds.map(typed => fromKg(typedToKg(typed, 'lb', []), 'lb'))).toEqual(pounds);
  });
});

describe('a typed number', () => {
  it.each(['١٢', '۱۲', '१२', '๑๒', '１２', '𝟙𝟚'])('reads "%s" as 12', text => {
    expect(parseDecimal(text)).toBe(12);
  });

  it('reads "٩٠٫٥", with the Arabic decimal separator, as 90.5', () => {
    expect(parseDecimal('٩٠٫٥')).toBe(90.5);
  });

  it.each(['12.5', '12,5', ' 12,5 ', '12.50', '012.5'])('reads "%s" as 12.5', text => {
    expect(parseDecimal(text)).toBe(12.5);
  });

  it.each(['', ' ', 'twelve', '1,2,5', '1e3', '0x10', 'Infinity', '.'])('refuses "%s"', text => {
    expect(parseDecimal(text)).toBeNull();
  });
});
