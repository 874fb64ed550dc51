import { historyOf, LOGINS } from '@dev/samples/logins';
import { INITIAL_COACH_STATE, openOffers, queuedDay } from '@rung/domain';
import { nextSession, stateAfter } from '@test/support/builders';

const TODAY = '2027-01-04';

const coachOf = login => stateAfter(INITIAL_COACH_STATE, ...historyOf(login, TODAY).entries);

it('has a login that is one good session from a heavier bell', () => {
  const coach = coachOf(LOGINS.earning);

  const after = stateAfter(coach, nextSession(coach, {}, { date: TODAY }));

  expect(openOffers(after).map(({ kind }) => kind)).toContain('heavier_bell');
});

it('has a login in week 8', () => {
  expect(queuedDay(coachOf(LOGINS.midway).enrollment).week).toBe(8);
});

it('has a login on the last day of a program', () => {
  expect(queuedDay(coachOf(LOGINS.lastDay).enrollment)).toMatchObject({ week: 12, day: 3 });
});
