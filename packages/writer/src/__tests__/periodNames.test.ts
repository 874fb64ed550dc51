import { periodIn } from '../chat/periodNames.ts';

const THURSDAY = '2027-01-07';

it.each([
  ['my week', '2027-01-04', '2027-01-07'],
  ['last week', '2026-12-28', '2027-01-03'],
  ['last week squats', '2026-12-28', '2027-01-03'],
  ['the last week', '2027-01-01', '2027-01-07'],
  ['last two weeks', '2026-12-25', '2027-01-07'],
  ['past few days', '2027-01-05', '2027-01-07'],
  ['on Friday', '2027-01-01', '2027-01-01'],
  ['in May', '2026-05-01', '2026-05-31'],
  ['since march 2025', '2025-03-01', '2027-01-07'],
  ['in 2026', '2026-01-01', '2026-12-31'],
])('reads "%s" as %s to %s', (words, from, to) => {
  expect(periodIn(words, THURSDAY)).toMatchObject({ from, to });
});

it('does not take the verb "may" for the month', () => {
  expect(periodIn('may i go heavier', THURSDAY)).toBeNull();
});
