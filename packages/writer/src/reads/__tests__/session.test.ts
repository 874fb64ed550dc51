import { NO_ADAPTATION } from '@rung/domain';
import { aCardioLog, aSession, aTarget, setsFor } from '@test/support/builders';
import { draftOf, lighterSessionOn, sessionOn, stalledOn, textOf } from './builders.ts';

const readOf = (...sessions) => textOf('session', sessions);

describe('a session read', () => {
  it('compares with the last session of the same lifts', () => {
    expect(readOf(sessionOn('2027-01-04'), sessionOn('2027-01-06', { reps: 6 }))).toContain(
      'That was 144 kg at effort 7, against 120 kg at effort 7 for the same lifts on 4 January.',
    );
  });

  it('names the lift that rose', () => {
    expect(readOf(sessionOn('2027-01-04'), sessionOn('2027-01-06', { reps: 6 }))).toContain(
      'The goblet squat went from 2 × 5 to 2 × 6 with 12 kg.',
    );
  });

  it('does not praise a heavier bell that failed', () => {
    const sessions = [
      sessionOn('2027-01-04'),
      sessionOn('2027-01-06', { loadKg: 16 }, { reps: 3 }),
    ];

    expect(readOf(...sessions)).not.toContain('went from');
  });

  it('says why a lift backed off', () => {
    expect(readOf(sessionOn('2027-01-06', {}, { reps: 3 }))).toContain(
      'The goblet squat backed off: 6 of 10 reps.',
    );
  });

  it('explains a total that a heavier bell has lowered', () => {
    const sessions = [sessionOn('2027-01-04'), sessionOn('2027-01-06', { loadKg: 16, reps: 3 })];

    expect(readOf(...sessions)).toContain('so the lower total is no step back');
  });

  it('does not hold a lighter week against a full one', () => {
    expect(readOf(sessionOn('2027-01-04'), lighterSessionOn('2027-01-06'))).toContain(
      'That was 60 kg at effort 7. It was part of a lighter week, so less work was the plan.',
    );
  });

  it('knows the first session after a break', () => {
    expect(readOf(sessionOn('2026-12-07'), sessionOn('2027-01-06'))).toContain(
      'It was your first lifting in 30 days',
    );
  });

  it('notices a stall', () => {
    expect(readOf(...stalledOn(['2027-01-02', '2027-01-04', '2027-01-06']))).toContain(
      'That made 3 full sessions at one target for the goblet squat.',
    );
  });

  it('advises starting on the weaker side', () => {
    expect(readOf(sessionOn('2027-01-06', { liftId: 'press' }, { reps: [4, 5, 4, 5] }))).toContain(
      'One thing to do: start the press on your left.',
    );
  });

  it('gives no effort for sets that were never rated', () => {
    const imported = aSession({ sets: setsFor(aTarget(), { effort: 'unrated' }) });

    expect(readOf(imported)).toMatch(/^That was 120 kg\. /);
  });

  it('compares a run with the last run', () => {
    const runOn = (date, durationS) =>
      aSession({ date, cardio: [aCardioLog({ distanceM: 5000, durationS, effort: 6 })] });

    expect(readOf(runOn('2027-01-02', 1800), runOn('2027-01-06', 1500))).toContain(
      'You were 20% faster this time, at the same effort.',
    );
  });

  it('says the same a year later', () => {
    const sessions = [sessionOn('2027-01-04'), sessionOn('2027-01-06', { reps: 6 })];

    expect(textOf('session', sessions, { today: '2028-01-07' })).toBe(readOf(...sessions));
  });

  it('is kept from a model when it mentions pain', () => {
    const adaptation = { ...NO_ADAPTATION, painAreas: ['shoulder'] };

    const draft = draftOf('session', [sessionOn('2027-01-06', {}, {}, { adaptation })]);

    expect(draft.isAboutPain).toBe(true);
  });
});
