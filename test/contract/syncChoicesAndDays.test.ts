import { blankDay, editFields, PROGRAMS } from '@rung/domain';
import { aChoice, MONDAY } from '@test/support/builders';
import { describeContract } from '@test/support/http';
import { expect } from 'expect';
import { it } from 'node:test';

describeContract('syncing programs and choices', api => {
  it('lists every program', async () => {
    const { programs } = (await (await api.signUp()).get('/programs')).body;

    expect(programs).toHaveLength(PROGRAMS.length);
  });

  it('gives back enrollments and other choices', async () => {
    const user = await api.signUp();
    const enrollment = aChoice('start_program', {
      programId: 'first-bell-3',
      continuesAtWeek: null,
    });
    const move = aChoice('move_bell', { liftId: 'press', loadKg: 16 });

    await user.post('/enrollments', enrollment);
    await user.post('/choices', { choices: [move] });

    expect((await user.changes()).choices).toEqual([enrollment, move]);
  });
});

describeContract('syncing readiness', api => {
  it('keeps the last version of a day of readiness', async () => {
    const user = await api.signUp();
    const day = { ...blankDay('2027-01-04'), sleep: { value: 7.5, source: 'typed' }, score: 53 };

    await user.post('/readiness', { days: [blankDay('2027-01-04')] });
    await user.post('/readiness', { days: [day] });

    expect((await user.changes()).days).toMatchObject([day]);
  });

  it('keeps one phone’s corrected sleep when another saves its pulse', async () => {
    const user = await api.signUp();
    const typed = value => ({ sleep: { value, source: 'typed' } });
    const day = editFields(blankDay('2027-01-04'), typed(4), MONDAY);
    const corrected = editFields(day, typed(8), MONDAY + 1);
    const pulse = { restingHeartRate: { value: 58, source: 'monitor' } };
    await user.post('/readiness', { days: [corrected], hasEditTimes: true });

    await user.post('/readiness', {
      days: [editFields(day, pulse, MONDAY + 2)],
      hasEditTimes: true,
    });

    expect((await user.changes()).days).toMatchObject([
      { sleep: { value: 8 }, restingHeartRate: { value: 58 } },
    ]);
  });
});
