import type { LocalDate, ReadinessDay, Report, Session } from '@rung/domain';

export type PastSession = { session: Session; report: Report };

/** Reads only the months that a question needs. */
export type History = {
  /** Oldest first. With no date, all of them. */
  reportsSince: (date: LocalDate | null) => Report[];
  /** Oldest first, with both dates included. */
  reportsBetween: (first: LocalDate, last: LocalDate) => Report[];
  /** Newest first: at least `count` if there are that many, in whole months. */
  latestReports: (
    count: number,
    filter?: { until?: LocalDate; isWanted?: (report: Report) => boolean },
  ) => { reports: Report[]; hasMore: boolean };
  pastSession: (id: string) => PastSession | null;
  readinessDays: (from: LocalDate, to: LocalDate) => ReadinessDay[];
};
