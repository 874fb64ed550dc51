import type { LocalDate } from '@rung/domain';
import { unitAround } from '../../calendar.ts';
import { compose, listOf } from '../../words.ts';
import { isSignal, type Grouping, type Measure } from '../details.ts';
import type { Query } from '../query.ts';
import { measureOf, MEASURES } from './measures.ts';
import { partsOf } from './parts.ts';
import type { Answerer } from './reply.ts';
import { hasSets, nothingLogged, subjectOf, type Scope } from './scope.ts';
import { describeFigure, readMeasured } from './totals.ts';

const RUNNERS_UP = 2;

function whatIsRanked(query: Query): { measure: Measure; per: Grouping } {
  const isByCount = query.per === 'lift' || query.per === 'weekday';
  if (query.per === 'bell') return { measure: 'sets', per: 'bell' };
  const measure = query.measure ?? (isByCount ? 'sessions' : measureOf(query));
  const per = query.per ?? 'session';
  // "My heaviest week" is the one with the most volume.
  if (measure === 'weight' && query.per && !isByCount) return { measure: 'volume', per };
  return { measure, per: measure === 'sessions' && per === 'session' ? 'month' : per };
}

function superlativeOf(measure: Measure, isLeast: boolean): string {
  if (measure === 'pace') return isLeast ? 'slowest pace' : 'fastest pace';
  if (measure === 'weight') return isLeast ? 'lightest top weight' : 'heaviest weight';
  return `${isLeast ? 'lowest' : 'highest'} ${MEASURES[measure].name}`;
}

/** A week or a month that is still going has not had its chance. */
function isStillGoing({ from }: Scope, per: Grouping, today: LocalDate): boolean {
  return (per === 'week' || per === 'month') && unitAround(from, per).to > today;
}

export const answerMostOrLeast: Answerer = async (asked, training) => {
  const { measure, per } = whatIsRanked(asked);
  const { read, format } = MEASURES[measure];
  const { query, scope } = await readMeasured({ ...asked, measure }, training);
  const isLeast = query.topic === 'least';
  const isOfLifting = per === 'session' && !query.sport && measure !== 'conditioning_load';
  const sessions = isOfLifting ? scope.sessions.filter(hasSets) : scope.sessions;

  const [top, ...others] = partsOf({ ...scope, sessions }, per, training)
    .filter(part => !isLeast || !isStillGoing(part, per, training.today))
    .map(part => ({ part, value: read(part) ?? 0 }))
    .filter(({ value }) => value > 0)
    .sort((a, b) => (isLeast ? a.value - b.value : b.value - a.value));
  if (!top) {
    const isEmpty = sessions.length === 0 && !isSignal(measure);
    return compose([(isEmpty ? nothingLogged : describeFigure)(query, scope, training)]);
  }

  const describe = ({ part, value }: typeof top): string =>
    `${format(value, training.coach.profile, part)} ${part.name}`;
  const subject = subjectOf(query, sessions, training);
  const among = isSignal(measure) && per === 'session' ? 'day' : per;
  const what = `${superlativeOf(measure, isLeast)}${subject ? ` in ${subject}` : ''} for one ${among}`;
  const next = others.slice(0, RUNNERS_UP).map(describe);
  return {
    ...compose([
      {
        text: `Your ${what} ${scope.name} was ${describe(top)}.`,
        cites: top.part.sessions.slice(-1),
      },
      next.length > 0 && `Next came ${listOf(next)}.`,
    ]),
    namedDate: top.part.from,
    namedLift: per === 'lift' ? top.part.sessions[0]?.loads[0]?.exerciseId : undefined,
  };
};
