import { nameOfDates } from '../answers/dateNames.ts';
import { normalize } from '../understanding/text/normalize.ts';
import { takeSpans } from '../understanding/dates/spans.ts';
import { TODAY } from './builders.ts';

const read = text => takeSpans(normalize(text), TODAY, null);

const DATES = [
  ['yesterday', '2027-01-07', '2027-01-07'],
  ['what did I do on Monday', '2027-01-04', '2027-01-04'],
  ['what is on Monday', '2027-01-11', '2027-01-11'],
  ['last Friday', '2027-01-01', '2027-01-01'],
  ['Tuesday last week', '2026-12-29', '2026-12-29'],
  ['two Mondays ago', '2026-12-28', '2026-12-28'],
  ['Dec 3rd', '2026-12-03', '2026-12-03'],
  ['3/12/2026', '2026-12-03', '2026-12-03'],
  ['the day after Christmas', '2026-12-26', '2026-12-26'],
  ['last week', '2026-12-28', '2027-01-03'],
  ['two weeks ago', '2026-12-21', '2026-12-27'],
  ['the past week', '2027-01-02', '2027-01-08'],
  ['the last ٣ weeks', '2026-12-19', '2027-01-08'],
  ['in March', '2026-03-01', '2026-03-31'],
  ['last January', '2026-01-01', '2026-01-31'],
  ['February 2024', '2024-02-01', '2024-02-29'],
  ['since June', '2026-06-01', '2027-01-08'],
  ['from 1 to 15 December', '2026-12-01', '2026-12-15'],
  ['between October and December', '2026-10-01', '2026-12-31'],
  ['in 2025', '2025-01-01', '2025-12-31'],
];

describe('the time that a question names, on Friday 8 January 2027', () => {
  it.each(DATES)('"%s" runs from %s to %s', (text, from, to) => {
    expect(read(text).spans).toEqual([{ kind: 'dates', from, to }]);
  });

  it.each(DATES.filter(([, from]) => from <= TODAY))(
    'reads back its own name for "%s"',
    (_, from, to) => {
      expect(read(nameOfDates({ from, to }, TODAY)).spans).toEqual([{ kind: 'dates', from, to }]);
    },
  );

  it('finds both months of a comparison', () => {
    expect(read('compare November and December').spans).toMatchObject([
      { from: '2026-11-01' },
      { from: '2026-12-01' },
    ]);
  });

  it('counts sessions back from the last', () => {
    expect(read('three sessions ago').spans).toMatchObject([{ kind: 'latest', count: 1, skip: 2 }]);
  });

  it.each(['may I go heavier', 'I sat down', 'it was 8/10', '2000 swings'])(
    'finds none in "%s"',
    text => {
      expect(read(text).spans).toEqual([]);
    },
  );

  it('leaves a date that does not exist unread', () => {
    expect(read('31 February').unread).toEqual(['31 february']);
  });
});
