import { blankDay, nextDay, positionOf } from '@rung/domain';
import { aChoice, aProfile, aSessionOf, aTarget } from '@test/support/builders';
import { aPhoneWith } from '@test/support/signedInPhone';
import { saveDownloadedDay } from '@/data/local/rows';
import { choose } from '../../choices';
import { finishSession } from '../finish';
import { openPastDay } from '../pastDay';

const SUNDAY = { date: '2027-01-03', effort: 7, leftOutIds: [] };

/** The program is started on Monday, after the day that is then logged. */
async function justEnrolled(programId = 'first-bell-3', profile = {}) {
  const phone = await aPhoneWith([aChoice('change_profile', { changes: aProfile(profile) })]);
  choose(phone.context(), { kind: 'start_program', programId, continuesAtWeek: null });
  return phone;
}

function logSunday(phone, changes = {}) {
  openPastDay(phone.context(), { ...SUNDAY, ...changes });
  const id = finishSession(phone.context());
  return phone.state().history.pastSession(id);
}

it('dates the session on the day that it was done', async () => {
  expect(logSunday(await justEnrolled()).report.date).toBe('2027-01-03');
});

it('moves the queue on', async () => {
  const phone = await justEnrolled();

  logSunday(phone);

  expect(nextDay(phone.state().coach).index).toBe(1);
});

it.each([
  [7, 6],
  [9, 5],
])('at effort %d leaves the squat at %d reps', async (effort, reps) => {
  const phone = await justEnrolled();

  logSunday(phone, { effort });

  expect(positionOf(phone.state().coach, 'goblet-squat').reps).toBe(reps);
});

it('is judged with the readiness of its own day', async () => {
  const phone = await justEnrolled();
  saveDownloadedDay(phone.context().storage, { ...blankDay('2027-01-03'), score: 30 });

  expect(logSunday(phone).report.decision).toBe('hold');
});

it('logs nothing for a lift that was left out', async () => {
  const leftOutIds = ['deadlift', 'one-arm-row', 'suitcase-carry'];

  const { report } = logSunday(await justEnrolled(), { leftOutIds });

  expect(report.lifts.map(({ liftId }) => liftId)).toEqual(['goblet-squat', 'two-hand-press']);
});

it('logs no bell for the last day without one', async () => {
  const phone = await justEnrolled();
  choose(phone.context(), { kind: 'go_without_bell', until: '2027-01-03' });

  expect(logSunday(phone).report.volumeKg).toBe(0);
});

it('restarts no ladder for a break that the session shows was none', async () => {
  const phone = await aPhoneWith([
    aChoice('change_profile', { changes: aProfile() }),
    aChoice('start_program', { programId: 'first-bell-3', continuesAtWeek: null }),
    aSessionOf(aTarget(), {}, { date: '2026-12-21' }),
  ]);

  logSunday(phone, { date: '2026-12-28' });

  expect(positionOf(phone.state().coach, 'goblet-squat').reps).toBe(7);
});

it('fills in each rung of a ladder', async () => {
  const phone = await justEnrolled('one-two-three-3', { level: 'intermediate' });

  const { sets } = logSunday(phone).session;

  expect(
    sets
      .filter(set => set.liftId === 'clean-and-press' && set.side === 'left')
      .map(set => set.reps),
  ).toEqual([1, 2, 1, 2, 1, 2]);
});

it('logs the sets once when two efforts are tapped together', async () => {
  const phone = await justEnrolled();
  openPastDay(phone.context(), SUNDAY);

  expect(logSunday(phone, { effort: 8 }).report.setCount).toBe(14);
});
