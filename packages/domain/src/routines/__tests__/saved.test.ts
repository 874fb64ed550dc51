import { applyCheckpoint, countTo, isCheckpointCurrent, replay, replayMonth } from '@rung/domain';
import { aChoice, aCoachState, ranges, stateAfter } from '@test/support/builders';
import { aPair, aRoutine, edited, routineSession, saved } from '@test/support/routines';

const coach = aCoachState();
const morning = aRoutine('Morning', 'goblet-squat', 'two-hand-swing');
const [squat, swing] = morning.lifts;
const row = { liftId: 'two-hand-row', ranges: ranges() };
const halo = { liftId: 'halo', ranges: ranges() };

const deleted = routine => aChoice('delete_routine', { routineId: routine.id });

describe('saved routines', () => {
  it('keeps a new one', () => {
    expect(stateAfter(coach, ...saved(morning)).routines).toEqual([morning]);
  });

  it('drops a deleted one', () => {
    expect(stateAfter(coach, ...saved(morning), deleted(morning)).routines).toEqual([]);
  });

  it('keeps no more than two phones could have made', () => {
    const many = countTo(70).map(number => aRoutine(`Routine ${number}`, 'halo'));

    expect(stateAfter(coach, ...saved(...many)).routines).toHaveLength(60);
  });

  it.each([
    ['an edit', () => edited(morning, { name: 'Evening', lifts: [row] })],
    ['a deletion', () => deleted(morning)],
  ])('leaves a past session and its decisions alone after %s', (_name, change) => {
    const history = [...saved(morning), routineSession(coach, morning)];

    const { reports } = replay(coach, [...history, change()]);

    expect(reports).toEqual(replay(coach, history).reports);
    expect(reports).toMatchObject([{ routineName: 'Morning', decision: 'add' }]);
  });
});

describe('two phones that edit one routine', () => {
  function merged(first, second, routine = morning) {
    const history = [...saved(routine), edited(routine, first), edited(routine, second)];
    return stateAfter(coach, ...history).routines[0];
  }

  it('keep a new name from one and a new lift from the other', () => {
    expect(merged({ name: 'Evening' }, { lifts: [squat, swing, row] })).toMatchObject({
      name: 'Evening',
      lifts: [squat, swing, row],
    });
  });

  it('keep the lift that each added', () => {
    const { lifts } = merged({ lifts: [squat, swing, row] }, { lifts: [squat, swing, halo] });

    expect(lifts).toEqual([squat, swing, halo, row]);
  });

  it('keep a change to a different lift from each', () => {
    const heavySquat = { ...squat, ranges: ranges([3, 5]) };
    const longSwing = { ...swing, ranges: ranges([10, 20]) };

    const { lifts } = merged({ lifts: [heavySquat, swing] }, { lifts: [squat, longSwing] });

    expect(lifts).toEqual([heavySquat, longSwing]);
  });

  it('keep a new order that the later one did not touch', () => {
    expect(merged({ lifts: [swing, squat] }, { name: 'Evening' }).lifts).toEqual([swing, squat]);
  });

  it('do not bring back a lift that one removed', () => {
    expect(merged({ lifts: [squat] }, { lifts: [squat, swing, row] }).lifts).toEqual([squat, row]);
  });

  it('take the later name when both changed it', () => {
    expect(merged({ name: 'Noon' }, { name: 'Evening' }).name).toBe('Evening');
  });

  it('take the later list when together they would leave no lift', () => {
    expect(merged({ lifts: [squat] }, { lifts: [swing] }).lifts).toEqual([swing]);
  });

  it('keep a new pair together when the other added a lift between the two', () => {
    const paired = aPair('goblet-squat', 'two-hand-swing');

    expect(merged({ lifts: [squat, row, swing] }, { lifts: paired }).lifts).toEqual([
      ...paired,
      row,
    ]);
  });

  it('let a deletion beat a later edit', () => {
    const history = [...saved(morning), deleted(morning), edited(morning, { name: 'Evening' })];

    expect(stateAfter(coach, ...history).routines).toEqual([]);
  });
});

describe('a stored month', () => {
  const withMorning = stateAfter(coach, ...saved(morning));

  it('holds no copy of a routine that it did not change', () => {
    const { checkpoint } = replayMonth(withMorning, [routineSession(withMorning, morning)]);

    expect(JSON.stringify(checkpoint)).not.toContain('Morning');
  });

  it('needs no replay when an earlier edit of a routine arrives', () => {
    const { checkpoint } = replayMonth(withMorning, [routineSession(withMorning, morning)]);
    const renamed = { ...withMorning, routines: [{ ...morning, name: 'Evening' }] };

    expect(isCheckpointCurrent(checkpoint, renamed)).toBe(true);
  });

  it('applies its edit to a routine of an earlier month', () => {
    const { checkpoint } = replayMonth(withMorning, [edited(morning, { name: 'Evening' })]);

    expect(applyCheckpoint(withMorning, checkpoint).routines).toEqual([
      { ...morning, name: 'Evening' },
    ]);
  });
});
