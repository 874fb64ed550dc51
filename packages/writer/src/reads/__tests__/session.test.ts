import { nextDay, NO_ADAPTATION, prescribe } from '@rung/domain';
import { aCardioLog, aSession, aTarget, enrolled, setsFor } from '@test/support/builders';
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

describe('the read of a session that Adapt today was used for', () => {
  const reducedFrom = { reps: 5, rounds: 2 };
  const readWith = (accepted, target) =>
    readOf(sessionOn('2027-01-06', target, {}, { adaptation: { ...NO_ADAPTATION, ...accepted } }));

  it('says so when a time limit took a round away', () => {
    expect(readWith({ minutes: 10 }, { rounds: 1, reducedFrom })).toContain(
      'It was adapted to a time limit',
    );
  });

  it('does not call a light day adapted when its time limit cut nothing', () => {
    expect(readWith({ minutes: 45 }, { reps: 3, reducedFrom })).not.toContain('adapted');
  });

  it('does not blame a time limit for the round that a lighter week took', () => {
    const adaptation = { ...NO_ADAPTATION, minutes: 45 };

    expect(readOf({ ...lighterSessionOn('2027-01-06'), adaptation })).not.toContain('adapted');
  });

  it('names only the reason that cut something', () => {
    expect(readWith({ isTired: true, minutes: 45 }, { reps: 4, reducedFrom })).toContain(
      'It was adapted to poor recovery, so',
    );
  });

  it('does not call it adapted to pain when every planned lift was done', () => {
    const coach = enrolled();
    const targets = prescribe(coach, nextDay(coach));
    const session = aSession({
      plan: { programId: 'first-bell-3', dayIndex: 0, enrollmentId: null },
      adaptation: { ...NO_ADAPTATION, painAreas: ['ankle'] },
      targets,
      sets: targets.flatMap(target => setsFor(target)),
    });

    expect(readOf(session)).not.toContain('adapted');
  });
});
