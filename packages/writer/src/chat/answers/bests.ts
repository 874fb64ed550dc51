import {
  addDays,
  bellKgOf,
  entriesOf,
  estimatedMaxKg,
  formatDistance,
  formatLength,
  formatLoad,
  fromKg,
  groupBy,
  isBetterSet,
  isSlowLift,
  liftName,
  lowerCaseName,
  maxBy,
  nameInSentence,
  plural,
  roadUnitOf,
  toKg,
  type BestSet,
  type LiftId,
  type Modality,
  type SessionTotals,
} from '@rung/domain';
import { allTimeTo } from '../../calendar.ts';
import { compose, formatCardio, formatLongDate, formatSet, type Remark } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import { nameOfDay } from './dateNames.ts';
import { commonestSport } from './measures.ts';
import { bullets, liftsAskedAbout, neverLogged, type Answerer, type Reply } from './reply.ts';
import { narrow, nothingLogged, readScope, subjectOf, type Scope } from './scope.ts';

type DatedSet = BestSet & Pick<SessionTotals, 'sessionId' | 'date'> & { liftId: LiftId };

const MOST_VARIANTS = 3;
const MOST_LIFTS = 8;

function setsIn(sessions: SessionTotals[]): DatedSet[] {
  return sessions.flatMap(({ sessionId, date, loads }) =>
    loads
      .filter(({ most }) => most > 0)
      .map(({ liftId, loadKg, most }) => ({ sessionId, date, liftId, loadKg, amount: most })),
  );
}

function rankingOf({ measure }: Query): { word: string; beats: typeof isBetterSet } {
  if (measure === 'weight') {
    return { word: 'heaviest', beats: (a, b) => (a.loadKg - b.loadKg || a.amount - b.amount) > 0 };
  }
  if (measure === 'reps' || measure === 'time') {
    return { word: 'longest', beats: (a, b) => (a.amount - b.amount || a.loadKg - b.loadKg) > 0 };
  }
  return { word: 'best', beats: isBetterSet };
}

function bestOfEachLift(sessions: SessionTotals[], beats: typeof isBetterSet): DatedSet[] {
  return [...groupBy(setsIn(sessions), ({ liftId }) => liftId).values()].map(sets =>
    sets.reduce((best, set) => (beats(set, best) ? set : best)),
  );
}

/** One sentence for each lift of the query that was done in the scope. */
export function describeBestSets(
  query: Query,
  scope: Scope,
  { coach, today }: WholeTraining,
  namedId?: LiftId,
): (Remark & { liftId: LiftId })[] {
  const { word, beats } = rankingOf(query);
  const bests = bestOfEachLift(scope.sessions, beats);
  return query.lifts
    .flatMap(liftIds =>
      liftIds
        .flatMap(id => bests.find(({ liftId }) => liftId === id) ?? [])
        .slice(0, MOST_VARIANTS),
    )
    .map(best => {
      const { liftId } = best;
      const whose =
        liftId === namedId ? `Its ${word}` : `Your ${word} ${lowerCaseName(coach, liftId)}`;
      const day = scope.from === scope.to ? '' : `, ${nameOfDay(best.date, today)}`;
      const text = `${whose} set ${scope.name} was ${formatSet(liftId, best, coach.profile.unit)}${day}.`;
      return { liftId, text, cites: [best] };
    });
}

function describeTimedBests(query: Query, { coach, today }: WholeTraining): string[] {
  return liftsAskedAbout(query, coach).flatMap(liftId =>
    (coach.records[liftId]?.timedBests ?? []).map(
      ({ reps, loadKg, seconds, date }) =>
        `Your most in ${formatLength(seconds)} is ${formatSet(liftId, { amount: reps, loadKg }, coach.profile.unit)}, ${nameOfDay(date, today)}.`,
    ),
  );
}

function listSets(sets: DatedSet[], { coach, today }: WholeTraining): string {
  const lines = sets.map(
    set =>
      `${liftName(coach, set.liftId)}: ${formatSet(set.liftId, set, coach.profile.unit)}, ${formatLongDate(set.date, today)}`,
  );
  return bullets(lines.slice(0, MOST_LIFTS));
}

async function bestsOfAllLifts(
  query: Query,
  scope: Scope,
  training: WholeTraining,
): Promise<Reply> {
  const { word, beats } = rankingOf(query);
  const bests = bestOfEachLift(scope.sessions, beats).sort((a, b) => b.date.localeCompare(a.date));
  if (word !== 'best') {
    const sizeOf = (set: DatedSet): number =>
      word === 'heaviest' ? bellKgOf(set.liftId, set.loadKg) : set.amount;
    const ranked = bests.sort((a, b) => sizeOf(b) - sizeOf(a)).slice(0, MOST_VARIANTS);
    const lead = { text: `Your ${word} sets ${scope.name}:`, cites: ranked.slice(0, 1) };
    return { ...compose([lead], [listSets(ranked, training)]), namedLift: ranked[0]?.liftId };
  }
  if (query.spans.length === 0) {
    const lead = { text: 'Your best sets, the newest first:', cites: bests.slice(0, 1) };
    return compose([lead], [listSets(bests, training)]);
  }

  const earlier = await training.logbook.totalsIn(allTimeTo(addDays(scope.from, -1)));
  const before = bestOfEachLift(earlier, isBetterSet);
  const beaten = bests.filter(best =>
    before.some(old => old.liftId === best.liftId && isBetterSet(best, old)),
  );
  const firsts = bests.filter(best => !before.some(old => old.liftId === best.liftId));
  const ofNewLifts =
    firsts.length > 0
      ? [['Your bests in lifts that were new to you:'], [listSets(firsts, training)]]
      : [];
  if (beaten.length === 0) {
    return compose([`You beat none of your earlier bests ${scope.name}.`], ...ofNewLifts);
  }
  const text = `You set a new best in ${plural(beaten.length, 'lift')} ${scope.name}:`;
  return compose(
    [{ text, cites: beaten.slice(0, 1) }],
    [listSets(beaten, training)],
    ...ofNewLifts,
  );
}

const CARDIO_NOUNS: Record<Modality, string> = {
  run: 'run',
  row: 'row',
  bike: 'ride',
  ski: 'ski',
  swim: 'swim',
  sled: 'sled session',
  other: 'cardio session',
};

/** A log within this share of a distance counts as that far. */
const NEARLY = 0.98;

function bestsOfCardio(asked: Query, scope: Scope, training: WholeTraining): Reply {
  const { measure, distanceM = 0 } = asked;
  const sport = commonestSport(scope) ?? 'run';
  const query = { ...asked, sport };
  const road = roadUnitOf(training.coach.profile);
  const logs = narrow(scope.sessions, query)
    .flatMap(({ sessionId, date, cardio }) => cardio.map(log => ({ ...log, sessionId, date })))
    .filter(log => (log.distanceM ?? 0) >= NEARLY * distanceM);
  const measured = logs.filter(log => log.distanceM);
  const least = distanceM > 0 ? ` of ${formatDistance(sport, distanceM, road)} or more` : '';
  const what = `${CARDIO_NOUNS[sport]}${least} ${scope.name}`;
  if (logs.length === 0) return compose([`You logged no ${what}.`]);

  const fastest = {
    word: 'fastest',
    log: maxBy(measured, log => (log.distanceM ?? 0) / log.durationS),
  };
  const furthest = { word: 'furthest', log: maxBy(measured, log => log.distanceM ?? 0) };
  const longest = { word: 'longest', log: maxBy(logs, log => log.durationS) };
  const byMeasure = { pace: [fastest], distance: [furthest], time: [longest] };
  const isNamed = measure === 'pace' || measure === 'distance' || measure === 'time';
  const wanted = isNamed && measured.length > 0 ? byMeasure[measure] : [fastest, longest];
  return compose(
    (distanceM > 0 ? [fastest] : wanted).map(
      ({ word, log }) =>
        log && {
          text: `Your ${word} ${what} was ${formatCardio(log, road)}, ${nameOfDay(log.date, training.today)}.`,
          cites: [log],
        },
    ),
  );
}

export const answerBest: Answerer = async (query, training) => {
  const scope = await readScope(query, training);
  if (scope.sessions.length === 0) return compose([nothingLogged(query, scope, training)]);
  if (query.sport) return bestsOfCardio(query, scope, training);
  if (query.lifts.length === 0) return bestsOfAllLifts(query, scope, training);

  const bests = describeBestSets(query, scope, training);
  const subject = subjectOf(query, scope.sessions, training);
  return {
    ...compose(
      bests.length > 0 ? bests : [`You have no working set of ${subject} by itself ${scope.name}.`],
      query.spans.length === 0 ? describeTimedBests(query, training) : [],
    ),
    namedDate: bests[0]?.cites?.[0]?.date,
  };
};

export const answerEstimate: Answerer = (query, { coach, today }) => {
  const { unit } = coach.profile;
  const asked = liftsAskedAbout(query, coach);
  const all = entriesOf(coach.records)
    .filter(([liftId, { best }]) => isSlowLift(liftId) && best.loadKg > 0)
    .sort(([, a], [, b]) => b.best.date.localeCompare(a.best.date))
    .map(([liftId]) => liftId);
  const liftIds = asked.length > 0 ? asked : all.slice(0, MOST_VARIANTS);
  if (liftIds.length === 0) return neverLogged(coach);

  function describe(liftId: LiftId): string {
    const name = nameInSentence(coach, liftId);
    const best = coach.records[liftId]?.best;
    if (!best?.amount) return `You have no set of ${name} to estimate from yet.`;
    const set = `${formatSet(liftId, best, unit)} ${nameOfDay(best.date, today)}`;
    if (!all.includes(liftId)) {
      return `I estimate a best single only for slow lifts with a load. Your best set of ${name} is ${set}.`;
    }
    const roundKg = toKg(Math.round(fromKg(estimatedMaxKg(best), unit)), unit);
    const single = formatLoad(liftId, roundKg, unit);
    return `Your estimated best single in ${name} is about ${single}, from ${set}.`;
  }
  const caution =
    'The estimate comes from the load and the reps of your best set. It shows a trend, and is no weight to go and try.';
  return compose(liftIds.map(describe), [liftIds.some(id => all.includes(id)) && caution]);
};
