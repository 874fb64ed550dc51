import type { Instant } from '@rung/domain';

/** Every error that the app catches comes here. It never throws. */
export type ReportError = (error: unknown) => void;

/** Holds no personal data. `at` is the latest of the `count` times that it happened. */
export type ErrorReport = { at: Instant; count: number; summary: string; stack: string[] };

export type ErrorLog = {
  reportError: ReportError;
  /** The latest, oldest first. */
  readErrorReports: () => ErrorReport[];
};
