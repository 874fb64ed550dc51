import {
  adviseNextProgram,
  blankDay,
  cardioTotals,
  compare,
  getProgram,
  liftTrend,
  readinessTrend,
  replay,
  summarizeReport,
  trendVerdict,
  weeklyReadiness,
  weeklyTotals,
} from '@rung/domain';
import {
  aCardioLog,
  aChoice,
  aCoachState,
  aProfile,
  aSession,
  aSessionOf,
  aTarget,
  enrolled,
  nextSession,
  nextTargets,
  reportOf,
  skipTo,
  stateAfter,
} from '@test/support/builders';
import { hasImproved } from '../../coach/report.ts';
import { countTo } from '../../lists.ts';
import { estimatedMaxKg } from '../performance.ts';

const reportsOf = (...sessions) => replay(aCoachState(), sessions).reports;
const squats = (reps, target) => aSessionOf(aTarget({ reps, ...target }));
const recordAfter = (...sessions) => stateAfter(aCoachState(), ...sessions).records['goblet-squat'];
const twelveFor32 = { loadKg: 12, amounts: [8, 8, 8, 8], restS: 60 };

describe('against 12 kg for 32 reps with 60 s rest', () => {
  it.each([
    ['16 kg for 12 reps', { loadKg: 16, amounts: [6, 6] }, 'improving'],
    ['one more rep', { amounts: [9, 8, 8, 8], restS: 90 }, 'improving'],
    ['less rest', { restS: 45 }, 'improving'],
    ['the same again', {}, 'steady'],
    ['8 kg for 60 reps', { loadKg: 8, amounts: [30, 30] }, 'eased_back'],
  ])('%s is judged', (_, change, verdict) => {
    expect(compare(twelveFor32, { ...twelveFor32, ...change })).toBe(verdict);
  });
});

describe('the retest', () => {
  const afterFirstDay = () => {
    const coach = enrolled();
    return stateAfter(coach, nextSession(coach));
  };
  const retestOf = coach => reportOf(coach, nextSession(coach)).retest;

  const withOnlyTheSquat = () => {
    const coach = skipTo(afterFirstDay(), 36);
    const session = nextSession(coach);
    return reportOf(coach, {
      ...session,
      sets: session.sets.filter(set => set.liftId === 'goblet-squat'),
    }).retest;
  };

  it('lists the lifts that were not done', () => {
    expect(withOnlyTheSquat().filter(row => row.after === null)).toHaveLength(4);
  });

  it('does not call one lift of five most of them', () => {
    expect(adviseNextProgram(aProfile(), getProgram('first-bell-3'), withOnlyTheSquat()).why).toBe(
      'repeat',
    );
  });

  it('does not call no reps with a heavier bell improving', () => {
    const coach = skipTo(afterFirstDay(), 36);

    expect(
      reportOf(coach, nextSession(coach, { reps: 0, loadKg: 16 })).retest.filter(hasImproved),
    ).toEqual([]);
  });

  it('is the first day’s lifts at today’s positions', () => {
    expect(
      nextTargets(skipTo(afterFirstDay(), 36)).map(({ liftId, reps }) => [liftId, reps]),
    ).toEqual([
      ['goblet-squat', 6],
      ['deadlift', 6],
      ['two-hand-press', 6],
      ['one-arm-row', 7],
      ['suitcase-carry', 25],
    ]);
  });

  it('sets each lift beside its first log in the enrollment', () => {
    expect(retestOf(skipTo(afterFirstDay(), 36))[0]).toMatchObject({
      before: { loadKg: 12, amounts: [5, 5], best: { amount: 5 }, volumeKg: 120 },
      after: { loadKg: 12, amounts: [6, 6], best: { amount: 6 }, volumeKg: 144 },
    });
  });

  it('has no before for a lift that was never logged', () => {
    expect(retestOf(skipTo(enrolled(), 36))[0].before).toBeNull();
  });

  it('keeps its before through a change in the number of days', () => {
    const coach = stateAfter(
      afterFirstDay(),
      aChoice('start_program', { programId: 'first-bell-2', continuesAtWeek: 1 }),
    );

    expect(retestOf(skipTo(coach, 24))[0].before.amounts).toEqual([5, 5]);
  });
});

describe('the program to start next', () => {
  const row = loadKg => ({ before: twelveFor32, after: { ...twelveFor32, loadKg } });
  const nextAfter = (id, retest) =>
    adviseNextProgram(aProfile(), getProgram(id), retest).program.id;

  it('is the next level when most lifts improved', () => {
    expect(nextAfter('first-bell-3', [row(16), row(16), row(12)])).toBe('steady-climb-3');
  });

  it('is the same again when they did not', () => {
    expect(nextAfter('first-bell-3', [row(16), row(12)])).toBe('first-bell-3');
  });

  it('stays at the level after a short program', () => {
    expect(nextAfter('learning-the-handle-3', [row(16)])).toBe('filling-out-3');
  });

  it('has a new goal at the top level', () => {
    expect(nextAfter('two-heavy-seasons-3', [row(16)])).toBe('short-fuse-3');
  });
});

describe('a lift’s verdict', () => {
  it('is too early under three sessions', () => {
    expect(trendVerdict(recordAfter(squats(5), squats(6)))).toBe('too_early');
  });

  it('compares with the first session while there are few', () => {
    expect(trendVerdict(recordAfter(squats(5), squats(7), squats(6)))).toBe('improving');
  });

  it('compares with the fourth session before the latest', () => {
    expect(trendVerdict(recordAfter(...[3, 7, 5, 5, 5, 7].map(reps => squats(reps))))).toBe(
      'steady',
    );
  });

  it('passes over a lighter week', () => {
    const sessions = [
      squats(5),
      squats(6),
      squats(7),
      squats(8, { rounds: 1, reducedFrom: { reps: 8, rounds: 2 } }),
    ];

    expect(trendVerdict(recordAfter(...sessions))).toBe('improving');
  });
});

it('keeps a personal best through weaker sessions', () => {
  expect(recordAfter(squats(8), squats(3, { loadKg: 16 }), squats(6)).best).toMatchObject({
    amount: 3,
    loadKg: 16,
  });
});

describe('a lift’s trend', () => {
  const trendOf = (liftId, ...sessions) =>
    liftTrend(reportsOf(...sessions).map(summarizeReport), liftId);

  it.each([
    ['goblet-squat', 'estimate'],
    ['two-hand-swing', 'load_and_amount'],
    ['suitcase-carry', 'load_and_amount'],
    ['push-up', 'amount'],
  ])('of the %s is measured by %s', (liftId, measure) => {
    expect(trendOf(liftId).measure).toBe(measure);
  });

  it('plots each session’s best set', () => {
    expect(trendOf('goblet-squat', aSessionOf(aTarget(), { reps: [5, 7] })).points).toEqual([
      { date: '2027-01-04', amount: 7, loadKg: 12 },
    ]);
  });

  it('is judged on the same sessions that it plots', () => {
    const sessions = [squats(6, { loadKg: 16 }), ...countTo(6).map(() => squats(6))];

    expect(trendOf('goblet-squat', ...sessions).verdict).toBe('eased_back');
  });

  it.each([
    ['sets of no reps', () => aSessionOf(aTarget(), { reps: [0, 0] })],
    ['sets inside a complex', () => aSessionOf(aTarget({ liftId: 'doorstep' }))],
    ['a reduced session', () => aSessionOf(aTarget({ reducedFrom: { reps: 8, rounds: 2 } }))],
  ])('does not plot %s', (_name, build) => {
    expect(trendOf('goblet-squat', build()).points).toEqual([]);
  });
});

it.each([
  [6, 19.2],
  [1, 16],
  [0, 0],
])('estimates the best single from %d reps with 16 kg as %d kg', (amount, kg) => {
  expect(estimatedMaxKg({ amount, loadKg: 16 })).toBe(kg);
});

it('totals each week, a week off included', () => {
  const sessions = ['2027-01-03', '2027-01-11', '2027-01-17'].map(date =>
    aSessionOf(aTarget(), {}, { date }),
  );

  expect(weeklyTotals(reportsOf(...sessions), '2027-01-01', '2027-01-17')).toMatchObject([
    { monday: '2026-12-28', volumeKg: 120 },
    { monday: '2027-01-04', volumeKg: 0 },
    { monday: '2027-01-11', volumeKg: 240 },
  ]);
});

it('charts the readiness of a day’s first session, or else its last score', () => {
  const reports = reportsOf(
    aSessionOf(aTarget(), {}, { readiness: 55 }),
    aSessionOf(aTarget(), {}, { readiness: 45 }),
  );
  const days = [
    { ...blankDay('2027-01-03'), score: 48 },
    { ...blankDay('2027-01-04'), score: 45 },
  ];

  expect(readinessTrend(reports, days)).toEqual([
    { date: '2027-01-03', score: 48 },
    { date: '2027-01-04', score: 55 },
  ]);
});

it('averages readiness by the week, under its Monday', () => {
  const days = [
    { date: '2027-01-02', score: 40 },
    { date: '2027-01-03', score: 49 },
    { date: '2027-01-13', score: 60 },
  ];

  expect(weeklyReadiness(days)).toEqual([
    { date: '2026-12-28', score: 45 },
    { date: '2027-01-11', score: 60 },
  ]);
});

it('totals cardio by sport', () => {
  const cardio = [
    aCardioLog({ modality: 'row', durationS: 600 }),
    aCardioLog({ distanceM: 5000 }),
    aCardioLog(),
  ];

  expect(cardioTotals(reportsOf(aSession({ cardio })))).toEqual([
    { modality: 'run', count: 2, durationS: 3600, distanceM: 5000 },
    { modality: 'row', count: 1, durationS: 600, distanceM: 0 },
  ]);
});
