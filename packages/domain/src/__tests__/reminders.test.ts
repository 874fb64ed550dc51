import { reminderTimes } from '@rung/domain';
import { aProfile, MONDAY } from '@test/support/builders';
import dayjs from 'dayjs';

function timesFor({ weekdays = [1, 4], hour = 18, trainedDate = null, now = MONDAY } = {}) {
  return reminderTimes(aProfile({ weekdays }), { hour, minute: 30 }, trainedDate, now).map(at =>
    dayjs(at).format('D MMM HH:mm'),
  );
}

it('reminds on each training day for four weeks', () => {
  expect(timesFor()).toEqual([4, 7, 11, 14, 18, 21, 25, 28].map(day => `${day} Jan 18:30`));
});

it('leaves out today once its time has passed', () => {
  expect(timesFor({ hour: 8 })[0]).toBe('7 Jan 08:30');
});

it('leaves out today once the user has trained', () => {
  expect(timesFor({ trainedDate: '2027-01-04' })[0]).toBe('7 Jan 18:30');
});

it('keeps its time on the day when the clocks go forward', () => {
  const now = new Date(2027, 2, 13, 9).getTime();

  expect(timesFor({ weekdays: [6, 7], now }).slice(0, 2)).toEqual(['13 Mar 18:30', '14 Mar 18:30']);
});
