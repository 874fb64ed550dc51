import { capitalize, countTo, sum, ZONE_COUNT } from '@rung/domain';
import { dayCount } from '../../calendar.ts';
import { compose, spellDuration, type Part } from '../../words.ts';
import { isSignal, type Measure } from '../details.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import { commonestSport, measureOf, MEASURES, workBehind } from './measures.ts';
import { overviewAfterFigure, overviewOf } from './overview.ts';
import { partsOf } from './parts.ts';
import { bullets, type Answerer } from './reply.ts';
import { hasSets, lastDays, narrow, readScope, subjectOf, type Scope } from './scope.ts';

export const USUAL_DAYS = 28;
const DAYS_IN = { week: 7, month: 30.4 };
const MOST_PARTS_LISTED = 6;

/** How the sentence for a sum opens, and what joins it to a lift or a sport. */
const SUMS: Partial<Record<Measure, [verb: string, link: string]>> = {
  sessions: ['You did', 'of'],
  volume: ['You lifted', 'in'],
  reps: ['You did', 'of'],
  sets: ['You did', 'of'],
  time: ['You trained for', 'in sessions of'],
  distance: ['You covered', 'in'],
};

/** Paces of different sports do not compare, so with none named this keeps to the commonest. */
export async function readMeasured(
  query: Query,
  training: WholeTraining,
  span = query.spans[0],
): Promise<{ query: Query; scope: Scope }> {
  const scope = await readScope(query, training, span);
  if (query.measure !== 'pace' || query.sport !== 'any') return { query, scope };
  const ofSport = { ...query, sport: commonestSport(scope) ?? query.sport };
  return { query: ofSport, scope: { ...scope, sessions: narrow(scope.sessions, ofSport) } };
}

/** "You lifted 1,920 kg in the press last week." */
export function describeFigure(query: Query, scope: Scope, training: WholeTraining): string {
  const measure = measureOf(query);
  const { name, kind, read, format } = MEASURES[measure];
  const subject = subjectOf(query, workBehind(measure, scope), training);
  const isMean = kind === 'mean' && (scope.from < scope.to || !isSignal(measure));
  const [verb, link] = SUMS[measure] ?? [`Your ${name} ${isMean ? 'averaged' : 'was'}`, 'in'];
  const ofWhat = `${subject ? ` ${link} ${subject}` : ''} ${scope.name}`;

  const value = read(scope);
  if (value === null) return `I have no record of your ${name}${ofWhat}.`;
  return `${verb} ${format(value, training.coach.profile, scope)}${ofWhat}.`;
}

/** The overview opens with the count of sessions, or for a lift, with its reps. */
function isInOverview({ measure, lifts, sport }: Query): boolean {
  if (sport) return measure === undefined || measure === 'time';
  return measure === undefined || measure === (lifts.length > 0 ? 'reps' : 'sessions');
}

async function describeSignal(query: Query, training: WholeTraining): Promise<Part[]> {
  const { today } = training;
  const spans =
    query.spans.length > 0 ? query.spans : [1, 7, USUAL_DAYS].map(days => lastDays(days, today));
  const scopes = await Promise.all(spans.map(span => readScope(query, training, span)));
  const measured = scopes.filter(scope => MEASURES[measureOf(query)].read(scope) !== null);
  const shown = measured.length > 0 ? measured : scopes.slice(-1);
  return shown.map(scope => describeFigure(query, scope, training));
}

export const answerTotal: Answerer = async (asked, training) => {
  if (isSignal(asked.measure)) {
    return { ...compose(await describeSignal(asked, training)), actions: [{ kind: 'readiness' }] };
  }
  const { query, scope } = await readMeasured(asked, training);
  const ofEachLift = query.lifts.map(liftIds => ({ ...query, lifts: [liftIds] }));

  const paragraphs = (ofEachLift.length > 1 ? ofEachLift : [query]).flatMap((each): Part[][] => {
    const part = { ...scope, sessions: narrow(scope.sessions, each) };
    const hasFigure = part.sessions.length > 0 && !isInOverview(each);
    if (!hasFigure) return [[overviewOf(each, part, training)]];
    return [
      [{ text: describeFigure(each, part, training), cites: part.sessions.slice(-1) }],
      [part.sessions.length > 1 && overviewAfterFigure(each, part, training)],
    ];
  });
  return compose(...paragraphs);
};

type Per = 'session' | 'week' | 'month';

function averagedPer(query: Query): Per {
  if (query.per === 'week' || query.per === 'month') return query.per;
  return measureOf(query) === 'sessions' ? 'week' : 'session';
}

function listParts(scope: Scope, per: Per, measure: Measure, training: WholeTraining): string[] {
  const { read, format } = MEASURES[measure];
  const parts = per === 'session' ? [] : partsOf(scope, per, training).slice(-MOST_PARTS_LISTED);
  return parts.flatMap(part => {
    const value = read(part);
    const label = capitalize(part.name.replace(/^in (the )?/, ''));
    return value === null ? [] : `${label}: ${format(value, training.coach.profile, part)}`;
  });
}

function describeRepsPerSet(scope: Scope, { coach }: WholeTraining): string | false {
  const sets = MEASURES.sets.read(scope) ?? 0;
  const reps = MEASURES.reps.read(scope) ?? 0;
  return sets > 0 && `That is ${MEASURES.reps.format(reps / sets, coach.profile, scope)} a set.`;
}

export const answerAverage: Answerer = async (asked, training) => {
  const { today, coach } = training;
  const measure = measureOf(asked);
  const { name, kind, read, format } = MEASURES[measure];
  const per = averagedPer(asked);
  const usualSpan = per === 'session' ? lastDays(USUAL_DAYS, today) : undefined;
  const { query, scope: whole } = await readMeasured(asked, training, asked.spans[0] ?? usualSpan);
  // A run would water down the average of a lifting session.
  const isOfLifting = per === 'session' && !query.sport;
  const scope = isOfLifting ? { ...whole, sessions: whole.sessions.filter(hasSets) } : whole;

  const list = listParts(scope, per, measure, training);
  const [first] = scope.sessions;
  if (kind !== 'sum' || !first) {
    return compose([describeFigure(query, scope, training)], [bullets(list)]);
  }

  const days = dayCount({ from: query.spans.length > 0 ? scope.from : first.date, to: scope.to });
  const count = per === 'session' ? scope.sessions.length : Math.max(1, days / DAYS_IN[per]);
  const average = format((read(scope) ?? 0) / count, coach.profile, scope);
  const subject = subjectOf(query, scope.sessions, training);
  const what = subject ? `${name} in ${subject}` : name;

  return compose(
    [
      `Your ${what} averaged ${average} a ${isOfLifting && !subject ? 'lifting session' : per} ${scope.name}.`,
      measure === 'reps' && describeRepsPerSet(scope, training),
    ],
    [bullets(list)],
  );
};

export const answerZones: Answerer = async (query, training) => {
  const span = query.spans[0] ?? lastDays(USUAL_DAYS, training.today);
  const { sessions, name } = await readScope(
    { ...query, sport: query.sport ?? 'any' },
    training,
    span,
  );
  const logs = sessions.flatMap(({ cardio }) => cardio);
  const seconds = countTo(ZONE_COUNT).map(zone =>
    sum(logs.map(({ zoneS }) => zoneS[zone - 1] ?? 0)),
  );
  if (sum(seconds) === 0) {
    return compose([
      `You have no time in zones ${name}. It takes live cardio with a heart rate monitor.`,
    ]);
  }
  return compose(
    [{ text: `Your time in each heart rate zone ${name}:`, cites: sessions.slice(-1) }],
    [bullets(seconds.map((time, index) => `Zone ${index + 1}: ${spellDuration(time)}`))],
  );
};
