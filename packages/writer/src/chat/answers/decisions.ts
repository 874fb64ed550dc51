import {
  capitalize,
  directionOf,
  explainLift,
  liftName,
  nameInSentence,
  type Direction,
  type LiftId,
} from '@rung/domain';
import { daysUpTo } from '../../calendar.ts';
import { judgedSessionsIn, type JudgedSession } from '../../findings/liftSessions.ts';
import { todaysPlan } from '../../training.ts';
import { compose, type Part } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import type { Topic } from '../topics/index.ts';
import { HOW_TO_ADD, HOW_TO_BACK_OFF, HOW_TO_EARN_A_BELL } from '../topics/terms.ts';
import { nameOfDay } from './dateNames.ts';
import {
  bullets,
  plannedLiftsAskedAbout,
  withParagraphs,
  yourLift,
  type Answerer,
  type Reply,
} from './reply.ts';
import { readScope } from './scope.ts';
import { wayOutFor } from './stalls.ts';
import { whySmaller } from './today.ts';

/** Nobody asks about an older decision without saying when it was. */
const DAYS_SEARCHED = 28;
const MOST_SESSIONS_SEARCHED = 60;

const ASKED_ABOUT: Partial<Record<Topic, { directions: Direction[]; did: string; noun: string }>> =
  {
    why_back_off: { directions: ['back_off'], did: 'backed off', noun: 'back-off' },
    why_hold: { directions: ['hold', 'at_top'], did: 'kept its target', noun: 'hold' },
    why_add: { directions: ['moved_up'], did: 'moved up', noun: 'step up' },
  };

const RULES: Partial<Record<Direction, string>> = {
  back_off: `${HOW_TO_ADD} ${HOW_TO_BACK_OFF}`,
  hold: HOW_TO_ADD,
  moved_up: HOW_TO_ADD,
};

async function readDecisions(
  query: Query,
  training: WholeTraining,
): Promise<{ decisions: JudgedSession[]; when: string }> {
  const liftIds = query.lifts.flat();
  const isAsked = ({ liftId }: JudgedSession): boolean =>
    liftIds.length === 0 || liftIds.includes(liftId);
  if (query.spans.length > 0) {
    const { sessions, name, to } = await readScope(query, training);
    const reports = await training.logbook.reportsOf(sessions.slice(-MOST_SESSIONS_SEARCHED));
    const isCut = sessions.length > MOST_SESSIONS_SEARCHED;
    // Today's targets were decided in earlier sessions.
    const isOfLatest = to === training.today || query.spans[0]?.kind === 'latest';
    if (judgedSessionsIn(reports).some(isAsked) || !isOfLatest) {
      return {
        decisions: judgedSessionsIn(reports).filter(isAsked),
        when: isCut ? `in the last ${MOST_SESSIONS_SEARCHED} sessions ${name}` : name,
      };
    }
  }
  const all = judgedSessionsIn(training.recent).filter(isAsked);
  const { from } = daysUpTo(all.at(-1)?.report.date ?? training.today, DAYS_SEARCHED);
  return {
    decisions: all.filter(({ report }) => report.date >= from),
    when: 'in your recent sessions',
  };
}

function listDecisions(decisions: JudgedSession[], { coach, today }: WholeTraining): Part[][] {
  const last = decisions.at(-1);
  if (!last) return [];
  const lines = decisions
    .filter(({ report }) => report === last.report)
    .map(
      each => `${liftName(coach, each.liftId)}: ${explainLift(each, each.report, coach.profile)}`,
    );
  const text = `${capitalize(nameOfDay(last.report.date, today))} I decided:`;
  return [[{ text, cites: [last.report] }], [bullets(lines)]];
}

function explainOne(match: JudgedSession, did: string, training: WholeTraining): Reply {
  const { coach, today } = training;
  const { liftId, report, outcome } = match;
  const direction = directionOf(outcome);
  const isLatest = report.date === coach.records[liftId]?.recent.at(-1)?.date;
  const wayOut = isLatest && direction !== 'moved_up' ? wayOutFor(liftId, training) : null;
  const text = `${yourLift(coach, liftId)} ${did} ${nameOfDay(report.date, today)}. ${explainLift(match, report, coach.profile)}`;
  return {
    ...compose([{ text, cites: [report] }], [RULES[direction]], [wayOut?.text]),
    actions: wayOut?.actions,
    namedLift: liftId,
  };
}

function lightDayOf(liftId: LiftId | undefined, training: WholeTraining): Part[] {
  const plan = todaysPlan(training);
  const isInIt = !liftId || plan.targets.some(target => target.liftId === liftId);
  return isInIt ? whySmaller(plan, training) : [];
}

/** On a light day, the next target is less than the one that was decided. */
function whyReduced(liftId: LiftId | undefined, training: WholeTraining): Part[] {
  const plan = todaysPlan(training);
  const isReduced = plan.targets.some(target => target.liftId === liftId && target.reducedFrom);
  return isReduced ? whySmaller(plan, training) : [];
}

/** Of the variants that a name may mean, the one in training comes first, as in other answers. */
function preferLift(decisions: JudgedSession[], liftId: LiftId | undefined): JudgedSession[] {
  const ofLift = decisions.filter(each => each.liftId === liftId);
  return ofLift.length > 0 ? ofLift : decisions;
}

/** Explains the latest decision of the kind asked about, or failing that, the latest of any kind. */
export const answerDecision: Answerer = async (query, training) => {
  const { coach } = training;
  const [liftId] = plannedLiftsAskedAbout(query, coach);
  const { decisions, when } = await readDecisions(query, training);
  const forLift = liftId ? ` for ${nameInSentence(coach, liftId)}` : '';
  if (decisions.length === 0) return compose([`I made no decision${forLift} ${when}.`]);

  const asked = ASKED_ABOUT[query.topic];
  const latest = listDecisions(preferLift(decisions, liftId), training);
  if (!asked) {
    return compose(...latest, query.spans.length === 0 ? whyReduced(liftId, training) : []);
  }

  const matches = decisions.filter(({ outcome }) =>
    asked.directions.includes(directionOf(outcome)),
  );
  const match = preferLift(matches, liftId).at(-1);
  if (match) {
    const reply = explainOne(match, asked.did, training);
    const count = `I count ${matches.length} of those ${when}, and this is the latest.`;
    return withParagraphs(reply, [matches.length > 1 && query.spans.length > 0 && count]);
  }
  const older = judgedSessionsIn(training.recent).findLast(
    each =>
      asked.directions.includes(directionOf(each.outcome)) && (!liftId || each.liftId === liftId),
  );
  return compose(
    [
      `There was no ${asked.noun}${forLift} ${when}.`,
      older &&
        `The latest was ${liftId ? '' : `for ${nameInSentence(coach, older.liftId)}, `}${nameOfDay(older.report.date, training.today)}.`,
      ...(query.topic === 'why_back_off' ? lightDayOf(liftId, training) : []),
    ],
    ...latest,
    [query.topic === 'why_hold' && HOW_TO_EARN_A_BELL],
  );
};
