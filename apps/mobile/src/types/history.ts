import type { LiftId, LocalDate, ReadinessDay, Report, ReportSummary, Session } from '@rung/domain';

export type PastSession = { session: Session; report: Report };

/** Both dates are included. With a lift, only the sessions that have it count. */
export type ReportFilter = { from?: LocalDate | null; until?: LocalDate; liftId?: LiftId | null };

/** Reads only what a question needs. Lists run oldest first, unless they say otherwise. */
export type History = {
  /** A tenth of the size of the reports, for questions that can span years. */
  summaries: (filter?: ReportFilter) => ReportSummary[];
  /** With no date, all of them. */
  reportsSince: (date: LocalDate | null, filter?: Omit<ReportFilter, 'from'>) => Report[];
  /** Newest first: at least `count` if there are that many, in whole months. */
  latestReports: (count: number, filter?: ReportFilter) => { reports: Report[]; hasMore: boolean };
  report: (sessionId: string) => Report | null;
  pastSession: (id: string) => PastSession | null;
  readinessDays: (from: LocalDate, to: LocalDate) => ReadinessDay[];
};
