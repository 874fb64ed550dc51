import { aTarget } from '@test/support/builders';
import { phaseAt, scheduledSeconds, setsDoneBy, timelineOf } from '../timeline.ts';
import { slotsByTimedSet, timingOf } from '../timing.ts';

const tenMinutes = timelineOf({ workS: 60, restS: 0, sets: 10, leadInS: 10 }, 0);

describe('a timeline', () => {
  it('has a lead-in, then work and rest in turn, and ends on work', () => {
    expect(timelineOf({ workS: 30, restS: 15, sets: 2, leadInS: 10 }, 1000)).toEqual([
      { kind: 'lead_in', set: 1, startsAt: 1000, endsAt: 11_000 },
      { kind: 'work', set: 1, startsAt: 11_000, endsAt: 41_000 },
      { kind: 'rest', set: 2, startsAt: 41_000, endsAt: 56_000 },
      { kind: 'work', set: 2, startsAt: 56_000, endsAt: 86_000 },
    ]);
  });

  it('starts the tenth minute exactly nine minutes after the first', () => {
    expect(phaseAt(tenMinutes, 550_000)).toMatchObject({
      kind: 'work',
      set: 10,
      startsAt: 550_000,
    });
  });

  it('is over when its last set is', () => {
    expect(phaseAt(tenMinutes, 610_000)).toBeNull();
  });

  it('waits in its lead-in when the phone’s clock is set back', () => {
    expect(phaseAt(tenMinutes, -5000).kind).toBe('lead_in');
  });

  it('lasts its sets and the rests between them', () => {
    expect(scheduledSeconds({ workS: 20, restS: 10, sets: 8 })).toBe(230);
  });
});

describe('stopping the clock', () => {
  it.each([
    ['in the lead-in counts nothing', 9, 0],
    ['early in the first set counts it', 13, 1],
    ['just after the signal for the fifth set counts four', 255, 4],
    ['well into the fifth set counts five', 275, 5],
    ['an hour late counts no more than were planned', 3600, 10],
  ])('%s', (_, seconds, sets) => {
    expect(setsDoneBy(tenMinutes, seconds * 1000)).toBe(sets);
  });
});

describe('the clock', () => {
  const inFormat = format => aTarget({ restS: 45, ranges: { ...aTarget().ranges, format } });

  it.each([
    ['a set on the minute', 'snatch', { kind: 'on_the_minute' }, { workS: 60, restS: 0 }],
    ['an interval', 'snatch', { kind: 'intervals', workS: 30 }, { workS: 30, restS: 45 }],
    ['a test', 'snatch', { kind: 'max_reps', seconds: 300 }, { workS: 300, restS: 0 }],
    ['a round of a complex', 'drawbridge', undefined, { workS: 30, restS: 45 }],
    ['a complex on the minute', 'drawbridge', { kind: 'on_the_minute' }, { workS: 60, restS: 0 }],
  ])('times %s', (_, liftId, format, timing) => {
    expect(timingOf(liftId, inFormat(format))).toEqual(timing);
  });

  it('gives a complex with slow lowering a minute in place of 45 s', () => {
    expect(timingOf('doorstep', aTarget({ variation: 'slow' })).workS).toBe(60);
  });

  it('leaves a ladder to the lifter’s own pace', () => {
    expect(timingOf('press', inFormat({ kind: 'rep_ladder' }))).toBeNull();
  });

  const left = { round: 1, side: 'left' };
  const right = { round: 1, side: 'right' };

  it('gives each side a minute of its own', () => {
    expect(slotsByTimedSet([left, right], { kind: 'on_the_minute' })).toEqual([[left], [right]]);
  });

  it('times both sides of a complex as one round', () => {
    expect(slotsByTimedSet([left, right], undefined)).toEqual([[left, right]]);
  });
});
