import {
  reportSession,
  RULES_VERSION,
  type Month,
  type Report,
  type ReportBasis,
  type ReportSummary,
  type Session,
} from '@rung/domain';
import type { UserStorage } from './schema';

export function readReport(storage: UserStorage, sessionId: string): Report | null {
  return storage.get(`report/${sessionId}`)?.report ?? null;
}

/** Judges the session only if it has no stored report, or one from another basis. */
export function updateReport(storage: UserStorage, basis: ReportBasis, session: Session): Report {
  const basisJson = JSON.stringify(basis);
  const stored = storage.get(`report/${session.id}`);
  if (stored?.rulesVersion === RULES_VERSION && stored.basisJson === basisJson) {
    return stored.report;
  }

  const report = reportSession(basis, session);
  storage.set(`report/${session.id}`, { rulesVersion: RULES_VERSION, basisJson, report });
  return report;
}

/** Call before a completed session is changed or deleted. */
export function removeReport(storage: UserStorage, sessionId: string): void {
  storage.remove(`report/${sessionId}`);
}

/** In the order of the history. */
export function readSummaries(storage: UserStorage, month: Month): ReportSummary[] {
  return storage.get(`summaries/${month}`) ?? [];
}

export function saveSummaries(
  storage: UserStorage,
  month: Month,
  summaries: ReportSummary[],
): void {
  storage.set(`summaries/${month}`, summaries);

  const [firstDate] = summaries.map(({ date }) => date).sort();
  const liftIds = new Set(summaries.flatMap(({ lifts }) => lifts.map(({ liftId }) => liftId)));
  if (firstDate) storage.set(`overview/${month}`, { firstDate, liftIds: [...liftIds] });
  else storage.remove(`overview/${month}`);
}
