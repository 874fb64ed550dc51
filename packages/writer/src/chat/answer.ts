import type { Writing } from '@rung/contract';
import {
  dayCountOf,
  formatCount,
  formatEffort,
  LIFTS,
  mean,
  nextDay,
  plural,
  prescribe,
  queuedDay,
  roundTo,
  sum,
  type LocalDate,
} from '@rung/domain';
import { PAIN_ADVICE } from '../adaptation.ts';
import { sleepLink } from '../findings/concerns.ts';
import { describeCardio, describeConsistency, describeTotals } from '../findings/sums.ts';
import { describeNextSession, describeReadiness } from '../findings/today.ts';
import { lastDays } from '../reads/index.ts';
import { within, type Period, type Training } from '../training.ts';
import { compose, day, dose, listOf, nameOf, outing, work } from '../words.ts';
import { periodIn } from './period.ts';
import { balance, bell, best, progress, stall, technique, why, type Answer } from './aboutLifts.ts';
import { readQuestion } from './question.ts';
import type { Topic } from './topics.ts';

const allTime = (today: LocalDate): Period => ({
  from: '1970-01-01',
  to: today,
  name: 'since you began',
});

const totals: Answer = ({ liftIds, period: asked, text }, training) => {
  const period = asked ?? allTime(training.today);
  const sessions = within(training.totals, period);
  const [likeliest] = liftIds;
  if (!likeliest) {
    // "This month against last month" names a second period.
    const [, rest = ''] = text.split(/\b(?:to|with|vs|versus|against|than|and)\b/);
    const other = periodIn(rest, training.today);
    const periods = other && other.from !== period.from ? [period, other] : [period];
    return compose(
      periods.map(each =>
        describeTotals(within(training.totals, each), each, training.coach.profile.unit),
      ),
    );
  }

  const parts = liftIds.flatMap(liftId => {
    const total = sum(sessions.map(({ amounts }) => amounts[liftId] ?? 0));
    return total > 0
      ? [`${formatCount(total)} ${LIFTS[liftId].measure} of the ${nameOf(liftId)}`]
      : [];
  });
  if (parts.length === 0) return compose([`You logged no ${nameOf(likeliest)} ${period.name}.`]);
  const withLift = sessions.filter(({ amounts }) => liftIds.some(liftId => amounts[liftId]));
  return compose([
    {
      text: `You did ${listOf(parts)} ${period.name}, over ${plural(withLift.length, 'session')}.`,
      cites: withLift.slice(-3),
    },
  ]);
};

const last: Answer = (question, training) => {
  const { liftIds, period } = question;
  if (liftIds.length > 0) return (period ? totals : progress)(question, training);
  const { recent, coach, today } = training;
  const report = (period ? within(recent, period) : recent).at(-1);
  if (!report) return compose([`You logged no session ${period?.name ?? 'yet'}.`]);

  const done = [
    ...report.lifts.map(
      ({ liftId, performance }) =>
        `the ${nameOf(liftId)} (${work(liftId, performance, coach.profile.unit)})`,
    ),
    ...report.cardio.map(log => `cardio (${outing(log, coach.profile.unit)})`),
  ];
  const howHard =
    report.effort === null ? '' : `, at an average effort of ${formatEffort(report.effort)}`;
  return compose([
    {
      text: `On ${day(report.date, today)} you did ${listOf(done) || 'only warm-up sets'}. It took ${plural(Math.round(report.durationS / 60), 'minute')}${howHard}.`,
      cites: [report],
    },
  ]);
};

const next: Answer = ({ liftIds }, training) => {
  const { coach } = training;
  const { unit } = coach.profile;
  const targets = coach.enrollment ? prescribe(coach, nextDay(coach)) : [];
  const [asked] = liftIds.flatMap(liftId => {
    const target = targets.find(planned => planned.liftId === liftId) ?? coach.positions[liftId];
    return target
      ? `Your next ${nameOf(liftId)} is ${dose(liftId, target, unit)}, with ${target.restS} s of rest.`
      : [];
  });
  const lifts = targets.map(
    target =>
      `the ${nameOf(target.liftId)} (${dose(target.liftId, target, unit)}, ${target.restS} s rest)`,
  );
  return compose([
    asked,
    describeNextSession(training),
    !asked && lifts.length > 0 && `It has ${listOf(lifts)}.`,
  ]);
};

const readiness: Answer = ({ period: asked }, training) => {
  const period = asked && asked.from < asked.to ? asked : lastDays(7, training.today);
  const days = within(training.days, period);
  const hours = mean(days.flatMap(({ sleep }) => sleep?.value ?? []));
  const hrvMs = mean(days.flatMap(({ hrv }) => hrv?.value ?? []));
  const pulse = mean(days.flatMap(({ restingHeartRate }) => restingHeartRate?.value ?? []));
  return compose([
    describeReadiness(training),
    hours !== null && `You slept ${roundTo(hours, 1)} hours a night ${period.name}.`,
    hrvMs !== null && `Your heart rate variability averaged ${Math.round(hrvMs)} ms.`,
    pulse !== null && `Your resting heart rate averaged ${Math.round(pulse)}.`,
    sleepLink(training),
  ]);
};

const cardio: Answer = ({ period: asked, sport, text }, { totals: all, coach, today }) => {
  const wantsBest = /\b(longest|f[au]rthest|best|record)/.test(text);
  const period =
    asked ??
    (wantsBest || /\b(total|ever|all)\b/.test(text) ? allTime(today) : lastDays(30, today));
  const sessions = within(all, period);
  const logs = sessions.flatMap(session =>
    session.cardio
      .filter(({ modality }) => !sport || modality === sport)
      .map(each => ({ ...session, ...each })),
  );
  const log = wantsBest ? logs.sort((a, b) => a.durationS - b.durationS).at(-1) : logs.at(-1);
  const { unit } = coach.profile;
  return compose([
    describeCardio(sessions, period, unit, sport),
    log && {
      text: `The ${wantsBest ? 'longest' : 'latest'} was ${outing(log, unit)}, on ${day(log.date, today)}.`,
      cites: [log],
    },
  ]);
};

const program: Answer = (_question, training) => {
  const { enrollment } = training.coach;
  if (!enrollment) return compose([describeNextSession(training)]);
  const queued = queuedDay(enrollment);
  const { title, weeks } = queued.program.family;
  return compose([
    `You are in week ${queued.week} of ${weeks} of ${title}, with ${plural(dayCountOf(queued.program) - queued.index, 'session')} to go before the retest.`,
  ]);
};

const effort: Answer = ({ period: asked }, { recent, today }) => {
  const period = asked ?? lastDays(14, today);
  const sessions = within(recent, period);
  const average = mean(sessions.flatMap(report => report.effort ?? []));
  return compose(
    [
      average !== null && {
        text: `Your sessions averaged effort ${formatEffort(average)} ${period.name}.`,
        cites: sessions.slice(-1),
      },
    ],
    [
      'Effort, or RPE, says how hard a set was. At 10 you had nothing left, at 9 one rep, at 8 two and at 7 three.',
      'A lift moves up when you finish it at 8 or less, and earns a heavier bell at 7 or less.',
    ],
  );
};

const THINGS_TO_ASK =
  'You can ask about a lift’s progress, your bests, totals over a period, why a target changed, your next bell or session, readiness, consistency, cardio or technique.';

const ANSWERS: Record<Topic, Answer> = {
  balance,
  bell,
  best,
  cardio,
  effort,
  last,
  next,
  program,
  progress,
  readiness,
  stall,
  technique,
  totals,
  why,
  consistency: (question, training) =>
    question.liftIds.length > 0
      ? totals(question, training)
      : compose([describeConsistency(training, question.period ?? lastDays(28, training.today))]),
  lighter: () =>
    compose([
      'In a program of 12 weeks or more, every sixth week has one round fewer in each lift, so that you recover.',
    ]),
  time: (_question, training) => ({
    ...compose([describeNextSession(training), 'Adapt today can trim it to the time you have.']),
    leadsToAdapting: true,
  }),

  pain: () => ({
    ...compose([
      'I cannot tell what is causing that.',
      PAIN_ADVICE,
      'Adapt today can take out the lifts that load the area.',
    ]),
    leadsToAdapting: true,
  }),
  greeting: () => compose(['Glad to help.', THINGS_TO_ASK]),
  elsewhere: () => compose(['I cannot answer that from your training.', THINGS_TO_ASK]),
};

export function answer(typed: string, training: Training): Writing {
  const question = readQuestion(typed, training);
  return ANSWERS[question.topic](question, training);
}
