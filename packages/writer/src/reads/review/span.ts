import { LONG_READ_SESSIONS } from '@rung/contract';
import { addDays, datesFrom, isTrainingDay, type LocalDate, type Report } from '@rung/domain';
import { daysUpTo, within, type Dates } from '../../calendar.ts';
import { comebackIn, type Comeback } from '../../findings/circumstances.ts';
import { risesIn, type Rise } from '../../findings/rises.ts';
import { stuckLiftsIn, type StuckLift } from '../../findings/stuck.ts';
import type { Training } from '../../training.ts';

/** Some days, with their sessions. */
export type Span = Dates & { reports: Report[] };

/** What a review is about, and what was found in it. */
export type Reviewed = Span & {
  /** A span of the same length just before. Null unless the history covers all of it. */
  before: Span | null;
  /** The known sessions before it. There are none when the history begins in it. */
  earlier: Report[];
  comeback: Comeback | null;
  rises: Rise[];
  stuck: StuckLift[];
};

export function spanUpTo(to: LocalDate, days: number, reports: Report[]): Span {
  const dates = daysUpTo(to, days);
  return { ...dates, reports: within(reports, dates) };
}

/** Whether the user had begun by the first of their training days in the span. */
export function isCovered({ from, to }: Span, { recent: [first], coach }: Training): boolean {
  const firstPlanned = datesFrom(from, to).find(date => isTrainingDay(coach.profile, date));
  return first !== undefined && first.date <= (firstPlanned ?? from);
}

function withFindings(
  span: Span,
  before: Span | null,
  earlier: Report[],
  training: Training,
): Reviewed {
  const comeback = comebackIn(span.reports, earlier);
  // What rose before a break may not have outlasted it.
  const since = comeback?.report.date ?? span.from;
  return {
    ...span,
    before,
    earlier,
    comeback,
    rises: risesIn(span.reports, earlier).filter(({ after }) => after.report.date >= since),
    stuck: stuckLiftsIn(span.reports, training),
  };
}

/** `days` is whole weeks, so that both spans have each weekday as often. */
export function reviewOfDays(training: Training, days: number): Reviewed {
  const { recent, today, coach } = training;
  // A session that is still to come today would count as missed.
  const isPending = isTrainingDay(coach.profile, today) && coach.lastSessionDate !== today;
  const span = spanUpTo(isPending ? addDays(today, -1) : today, days, recent);
  const before = spanUpTo(addDays(span.from, -1), days, recent);
  const earlier = recent.filter(({ date }) => date < span.from);

  const from = earlier.length === 0 ? (span.reports[0]?.date ?? span.from) : span.from;
  return withFindings(
    { ...span, from },
    isCovered(before, training) ? before : null,
    earlier,
    training,
  );
}

function spanOf(reports: Report[], today: LocalDate): Span {
  const dates = reports.map(({ date }) => date).sort();
  return { from: dates[0] ?? today, to: dates.at(-1) ?? today, reports };
}

export function reviewOfLastSessions(training: Training): Reviewed {
  const { recent, today } = training;
  const earlier = recent.slice(0, -LONG_READ_SESSIONS);
  const before = earlier.slice(-LONG_READ_SESSIONS);
  return withFindings(
    spanOf(recent.slice(-LONG_READ_SESSIONS), today),
    before.length === LONG_READ_SESSIONS ? spanOf(before, today) : null,
    earlier,
    training,
  );
}
