import { LIFT_IDS, ownLiftIdOf } from '@rung/domain';
import { aChoice, ranges } from '@test/support/builders';
import { describeContract } from '@test/support/http';
import { aPair, aRoutine } from '@test/support/routines';
import { syncInTurn, twoPhones } from '@test/support/syncingPhones';
import { expect } from 'expect';
import { randomUUID } from 'node:crypto';
import { before, describe, it } from 'node:test';
import { deleteRoutine, saveRoutine, scheduleRoutines } from '@/application/routines/manage';
import { finishSession } from '@/application/session/finish';
import { logSets } from '@/application/session/sets';
import { startPlannedSession } from '@/application/session/start';

const morning = aRoutine('Morning', ...aPair('goblet-squat', 'two-hand-row'));
const halo = { liftId: 'halo', ranges: ranges() };

describeContract('routines', api => {
  async function phonesWithRoutine() {
    const { a, b } = await twoPhones(api.url);
    saveRoutine(a.context(), morning);
    await syncInTurn(a, b);
    return { a, b };
  }

  it('two phones that edit one while apart both end with both edits', async () => {
    const { a, b } = await phonesWithRoutine();
    const lifts = [...morning.lifts, halo];
    saveRoutine(a.context(), { ...morning, name: 'Evening' }, morning);
    saveRoutine(b.context(), { ...morning, lifts }, morning);

    await syncInTurn(a, b, a);

    for (const phone of [a, b]) {
      expect(phone.state().coach.routines).toEqual([{ id: morning.id, name: 'Evening', lifts }]);
    }
  });

  it('one phone’s deletion beats the other’s edit', async () => {
    const { a, b } = await phonesWithRoutine();
    deleteRoutine(a.context(), morning.id);
    saveRoutine(b.context(), { ...morning, name: 'Evening' }, morning);

    await syncInTurn(a, b);

    expect(b.state().coach.routines).toEqual([]);
  });

  it('a routine’s session reaches the other phone whole', async () => {
    const { a, b } = await phonesWithRoutine();
    scheduleRoutines(a.context(), [morning.id]);
    startPlannedSession(a.context());
    logSets(a.context(), 'goblet-squat', [{ round: 1, side: null }], {
      amount: 5,
      loadKg: 12,
      effort: 7,
    });
    const id = finishSession(a.context());

    await syncInTurn(a, b);

    expect(b.state().history.pastSession(id).session).toMatchObject({
      routine: morning,
      targets: [{ pairedWith: 'two-hand-row' }, { pairedWith: 'goblet-squat' }],
    });
  });

  describe('sent to the server', () => {
    let user;
    before(async () => (user = await api.signUp()));

    const send = details =>
      user.post('/choices', {
        choices: [aChoice('save_routine', { ...details, id: randomUUID() })],
      });

    it('an edit of the largest routine is taken', async () => {
      const kind = { pattern: 'ballistic', sides: 2, measure: 'seconds', implement: 'bodyweight' };
      const newId = () => ownLiftIdOf(kind, randomUUID());
      const lifts = Array.from({ length: 6 }).flatMap(() => aPair(newId(), newId()));
      const routine = aRoutine('🔔'.repeat(40), ...lifts);

      expect((await send({ routine, previous: routine })).status).toBe(200);
    });

    it('a schedule of the 60 routines that two phones can make is taken', async () => {
      const routineIds = Array.from({ length: 60 }, () => randomUUID());
      const choices = [aChoice('schedule_routines', { id: randomUUID(), routineIds })];

      expect((await user.post('/choices', { choices })).status).toBe(200);
    });

    const faults = [
      ['a name of 41 characters', aRoutine('x'.repeat(41), 'halo'), /1 to 40 characters/],
      ['a blank name', aRoutine('  ', 'halo'), /1 to 40 characters/],
      ['no lift', aRoutine('Empty'), /needs a lift/],
      ['13 lifts', aRoutine('Long', ...LIFT_IDS.slice(0, 13)), /12/],
      ['one lift twice', aRoutine('Twice', 'halo', 'halo'), /twice/],
      ['a backward range', aRoutine('Back', { ...halo, ranges: ranges([8, 5]) }), /past its end/],
    ];
    for (const [fault, routine, reason] of faults) {
      it(`one with ${fault} is refused, with the reason`, async () => {
        const { status, body } = await send({ routine });

        expect(status).toBe(422);
        expect(JSON.stringify(body)).toMatch(reason);
      });
    }
  });
});
