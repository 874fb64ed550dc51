import { addDays, daysBetween, isoWeekOf, localDateOf, mondayOf } from '@rung/domain';

it('keeps a start at 23:50 on Sunday 3 January 2027 in the last week of 2026', () => {
  const date = localDateOf(new Date(2027, 0, 3, 23, 50).getTime());

  expect(isoWeekOf(date)).toBe('2026-W53');
});

it.each([
  ['2027-01-03', '2026-12-28'],
  ['2027-01-04', '2027-01-04'],
])('begins the week of %s on %s', (date, monday) => {
  expect(mondayOf(date)).toBe(monday);
});

it('counts whole days across the change to summer time', () => {
  expect(daysBetween('2027-03-13', '2027-03-15')).toBe(2);
});

it('adds days across the change back to winter time', () => {
  expect(addDays('2027-11-06', 2)).toBe('2027-11-08');
});
