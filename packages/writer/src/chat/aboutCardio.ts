import type { SessionTotals } from '@rung/domain';
import { describeCardio } from '../findings/sums.ts';
import { allTime, lastDays, within } from '../periods.ts';
import { compose, formatDate, formatCardio, type Remark } from '../words.ts';
import type { Answer } from './question.ts';

type Log = SessionTotals & SessionTotals['cardio'][number];

const RECORDS = [
  {
    name: 'fastest',
    words: /\b(fastest|quickest|best pace|p[br]s?\b)/,
    measure: (log: Log) => (log.distanceM ?? 0) / log.durationS,
  },
  { name: 'furthest', words: /\bf[au]rthest/, measure: (log: Log) => log.distanceM ?? 0 },
  { name: 'longest', words: /\b(longest|best|record)/, measure: (log: Log) => log.durationS },
];

const HOW_HARD =
  'Keep most cardio easy enough to talk through, which is zone 2 or about effort 4. It then costs your lifts nothing.';

export const cardio: Answer = ({ period: asked, sport, text }, { totals, coach, today }) => {
  const { unit } = coach.profile;
  const record = RECORDS.find(({ words }) => words.test(text));
  const wantsTrend = /\b(better|faster|quicker|coming down|improv\w*|progress\w*|trend\w*)\b/.test(
    text,
  );
  const wantsAll =
    record !== undefined || wantsTrend || /\b(total|ever|all|altogether|last)\b/.test(text);
  const period = asked ?? (wantsAll ? allTime(today) : lastDays(30, today));
  const sessions = within(totals, period);
  const logs = sessions.flatMap(session =>
    session.cardio
      .filter(({ modality }) => !sport || modality === sport)
      .map(log => ({ ...session, ...log })),
  );
  const describe = (name: string, log: Log | undefined): Remark | undefined =>
    log && {
      text: `The ${name} was ${formatCardio(log, unit)}, on ${formatDate(log.date, today)}.`,
      cites: [log],
    };

  const latest = logs.at(-1);
  const first = logs.find(({ modality }) => modality === latest?.modality);
  return compose(
    [/\b(should|how hard)\b/.test(text) && HOW_HARD],
    [
      describeCardio(sessions, period, unit, sport),
      wantsTrend && first !== latest && describe('first', first),
      record
        ? describe(record.name, [...logs].sort((a, b) => record.measure(b) - record.measure(a))[0])
        : describe('latest', latest),
    ],
  );
};
