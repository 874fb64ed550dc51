import { maxBy, roadUnitOf, type Modality, type SessionTotals } from '@rung/domain';
import { describeCardio } from '../findings/sums.ts';
import { allTime, lastDays, within } from '../periods.ts';
import { compose, formatCardio, formatLongDate, type Remark } from '../words.ts';
import type { Answerer } from './question.ts';

type Log = SessionTotals['cardio'][number] & Pick<SessionTotals, 'sessionId' | 'date'>;

const RECORDS = [
  {
    name: 'fastest',
    words: /\b(fastest|quickest|best pace|p[br]s?\b)/,
    measure: (log: Log) => (log.distanceM ?? 0) / log.durationS,
  },
  { name: 'furthest', words: /\bf[au]rthest/, measure: (log: Log) => log.distanceM ?? 0 },
  { name: 'longest', words: /\b(longest|best|record)/, measure: (log: Log) => log.durationS },
];

const TREND_WORDS = /\b(better|faster|quicker|coming down|improv\w*|progress\w*|trend\w*)\b/;
const ALL_TIME_WORDS = /\b(total|ever|all|altogether|last)\b/;
const ADVICE_WORDS = /\b(should|how hard)\b/;
const DEFAULT_DAYS = 30;

const HOW_HARD =
  'Keep most cardio easy enough to talk through, which is zone 2 or about effort 4. It then costs your lifts nothing.';

function logsIn(sessions: SessionTotals[], sport: Modality | null): Log[] {
  return sessions
    .flatMap(({ sessionId, date, cardio }) => cardio.map(log => ({ ...log, sessionId, date })))
    .filter(({ modality }) => sport === null || modality === sport);
}

export const answerCardio: Answerer = (
  { period: asked, sport, text },
  { totals, coach, today },
) => {
  const road = roadUnitOf(coach.profile);
  const record = RECORDS.find(({ words }) => words.test(text));
  const wantsTrend = TREND_WORDS.test(text);
  const wantsAllTime = record !== undefined || wantsTrend || ALL_TIME_WORDS.test(text);
  const period = asked ?? (wantsAllTime ? allTime(today) : lastDays(DEFAULT_DAYS, today));

  const sessions = within(totals, period);
  const logs = logsIn(sessions, sport);
  const latest = logs.at(-1);
  const first = logs.find(({ modality }) => modality === latest?.modality);
  const best = record && maxBy(logs, record.measure);

  const describe = (name: string, log: Log | undefined): Remark | undefined =>
    log && {
      text: `The ${name} was ${formatCardio(log, road)}, on ${formatLongDate(log.date, today)}.`,
      cites: [log],
    };
  return compose(
    [ADVICE_WORDS.test(text) && HOW_HARD],
    [
      describeCardio(sessions, period, road, sport),
      wantsTrend && first !== latest && describe('first', first),
      record ? describe(record.name, best) : describe('latest', latest),
    ],
  );
};
