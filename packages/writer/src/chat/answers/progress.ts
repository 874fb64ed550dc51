import {
  addDays,
  capitalize,
  compare,
  groupBy,
  liftName,
  nameInSentence,
  plural,
  SESSIONS_FOR_VERDICT,
  sessionsInTrend,
  spellCount,
  trendVerdict,
  type LiftId,
  type Report,
  type SessionTotals,
} from '@rung/domain';
import { daysUpTo } from '../../calendar.ts';
import { liftSessionsIn, type LiftSession } from '../../findings/liftSessions.ts';
import { DAYS_TO_COMPARE, describeRise, risesIn } from '../../findings/rises.ts';
import { stuckLiftsIn } from '../../findings/stuck.ts';
import { compose, formatLongDate, formatPerformance, listLifts, type Part } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import {
  bullets,
  liftsAskedAbout,
  openLift,
  plannedLiftsAskedAbout,
  yourLift,
  type Answerer,
  type Reply,
} from './reply.ts';
import { hasSets, lastDays, nothingLogged, readScope } from './scope.ts';

const VERDICTS = { improving: 'is improving', steady: 'is steady', eased_back: 'has eased back' };
const PAST_VERDICTS = { improving: 'improved', steady: 'held steady', eased_back: 'eased back' };

/** Enough sessions at each end of a period to find a full one among them. */
const SESSIONS_AT_EACH_END = 4;
const OVERVIEW_DAYS = 56;
const MOST_LIFTS_LISTED = 4;

/** The reports of the first and the last few sessions of each lift. */
function readEnds(sessions: SessionTotals[], { logbook }: WholeTraining): Promise<Report[]> {
  const done = sessions.flatMap(({ sessionId, loads }) =>
    [...new Set(loads.map(load => load.liftId))].map(liftId => ({ sessionId, liftId })),
  );
  const ends = [...groupBy(done, ({ liftId }) => liftId).values()].flatMap(ofLift => [
    ...ofLift.slice(0, SESSIONS_AT_EACH_END),
    ...ofLift.slice(-SESSIONS_AT_EACH_END),
  ]);
  return logbook.reportsOf(ends);
}

/** Reduced sessions and timed tests say nothing of a trend, unless there is nothing else. */
function fullSessionsOf(liftId: LiftId, reports: Report[]): LiftSession[] {
  const all = liftSessionsIn(reports).filter(session => session.liftId === liftId);
  const full = all.filter(
    ({ outcome, performance }) => !outcome?.isReduced && !performance.timedResults,
  );
  return full.length > 0 ? full : all;
}

function describeLatestTrend(liftId: LiftId, { coach }: WholeTraining): string | null {
  const record = coach.records[liftId];
  if (!record) return null;
  const verdict = trendVerdict(record);
  const sessions = sessionsInTrend(record);
  const first = sessions[0];
  const last = sessions.at(-1);
  if (!first || !last || verdict === 'too_early') return null;

  const [from, to] = [first, last].map(each => formatPerformance(liftId, each, coach.profile.unit));
  const rest =
    first.restS === last.restS ? '' : `, with the rest from ${first.restS} s to ${last.restS} s`;
  const change = from === to ? `at ${to}${rest}` : `from ${from} to ${to}`;
  return `${yourLift(coach, liftId)} ${VERDICTS[verdict]} over its last ${sessions.length} full sessions, ${change}.`;
}

async function progressOfLift(
  liftId: LiftId,
  asked: Query,
  training: WholeTraining,
): Promise<Part[]> {
  const { coach, today } = training;
  const query = { ...asked, lifts: [[liftId]] };
  const scope = await readScope(query, training);
  const sessions = fullSessionsOf(liftId, await readEnds(scope.sessions, training));
  const [first] = sessions;
  const last = sessions.at(-1);
  if (!first || !last) {
    const isInComplex = scope.sessions.length > 0;
    const name = nameInSentence(coach, liftId);
    return [
      isInComplex
        ? `You have no working set of ${name} by itself ${scope.name}.`
        : nothingLogged(query, scope, training),
    ];
  }

  const describe = ({ performance, report }: LiftSession): string =>
    `${formatPerformance(liftId, performance, coach.profile.unit)} on ${formatLongDate(report.date, today)}`;
  const cites = [first.report, last.report];
  if (sessions.length < SESSIONS_FOR_VERDICT) {
    const needed = spellCount(SESSIONS_FOR_VERDICT);
    const text = `${yourLift(coach, liftId)} ${scope.name}: ${sessions.map(describe).join(', then ')}. A trend takes ${needed} full sessions.`;
    return [{ text, cites }];
  }

  const verdict = PAST_VERDICTS[compare(first.performance, last.performance)];
  const ends = `from ${describe(first)} to ${describe(last)}`;
  const isCurrent =
    query.spans.length === 0 && last.report.date >= daysUpTo(today, OVERVIEW_DAYS).from;
  const lately = isCurrent && describeLatestTrend(liftId, training);
  if (!lately) {
    return [{ text: `${yourLift(coach, liftId)} ${verdict} ${scope.name}, ${ends}.`, cites }];
  }
  const isAllThereIs = coach.records[liftId]?.recentFull[0]?.date === first.report.date;
  return [
    { text: lately, cites },
    !isAllThereIs && `${capitalize(scope.name)} it has gone ${ends}.`,
  ];
}

/** A lift can end higher than it began and still be no rise, as when it has just backed off. */
function endsHigher(liftId: LiftId, reports: Report[]): boolean {
  const [first, ...later] = fullSessionsOf(liftId, reports);
  const last = later.at(-1);
  return !!first && !!last && compare(first.performance, last.performance) === 'improving';
}

async function progressOfAllLifts(query: Query, training: WholeTraining): Promise<Reply> {
  const { coach, recent, today } = training;
  const scope = await readScope(query, training, query.spans[0] ?? lastDays(OVERVIEW_DAYS, today));
  const sessions = scope.sessions.filter(hasSets);
  if (sessions.length === 0) return compose([`You did not lift ${scope.name}.`]);

  const reports = await readEnds(sessions, training);
  const justBefore = await training.logbook.totalsIn(
    daysUpTo(addDays(scope.from, -1), DAYS_TO_COMPARE),
  );
  const rises = risesIn(reports, await training.logbook.reportsOf(justBefore));
  const liftIds = [...new Set(liftSessionsIn(reports).map(({ liftId }) => liftId))];
  const stuckIds =
    scope.to === today ? stuckLiftsIn(recent, training).map(({ liftId }) => liftId) : [];
  const flatIds = liftIds
    .filter(id => !stuckIds.includes(id))
    .filter(id => !rises.some(({ liftId }) => liftId === id) && !endsHigher(id, reports));
  const lines = rises.map(
    rise => `${liftName(coach, rise.liftId)}: ${describeRise(rise, coach.profile.unit)}`,
  );
  const [top] = rises;
  return {
    ...compose(
      [
        `You improved in ${rises.length} of your ${plural(liftIds.length, 'lift')} ${scope.name}, over ${plural(sessions.length, 'session')}.`,
        top && {
          text: 'The biggest gain comes first:',
          cites: [top.before.report, top.after.report],
        },
      ],
      [bullets(lines.slice(0, MOST_LIFTS_LISTED))],
      [
        stuckIds.length > 0 && `Stuck at present: ${listLifts(coach, stuckIds)}.`,
        flatIds.length > 0 &&
          `${stuckIds.length > 0 ? 'Others with no' : 'No'} gain: ${listLifts(coach, flatIds.slice(0, MOST_LIFTS_LISTED))}.`,
      ],
    ),
    actions: [{ kind: 'progress' }],
    namedLift: stuckIds[0] ?? top?.liftId,
  };
}

export const answerProgress: Answerer = async (query, training) => {
  const askedAbout = query.spans.length > 0 ? liftsAskedAbout : plannedLiftsAskedAbout;
  const liftIds = askedAbout(query, training.coach);
  if (liftIds.length === 0) return progressOfAllLifts(query, training);
  const paragraphs = await Promise.all(liftIds.map(id => progressOfLift(id, query, training)));
  return {
    ...compose(...paragraphs),
    actions: liftIds.slice(0, 1).map(openLift),
    namedLift: liftIds[0],
  };
};
