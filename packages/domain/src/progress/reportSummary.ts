import type { Variation } from '../catalogue/harder.ts';
import type { LiftId } from '../catalogue/ids.ts';
import type { LiftReport, Report } from '../coach/report.ts';
import type { CardioLog } from '../history/session.ts';
import type { BestSet } from './performance.ts';

/** `best` is null where it cannot be compared: for a reduced target, a timed test, or no completed rep. */
type LiftSummary = { liftId: LiftId; best: BestSet | null; variation?: Variation };

/** The little of a report that charts and searches need, so that a phone can read years of them. */
export type ReportSummary = Pick<
  Report,
  | 'sessionId'
  | 'date'
  | 'startedAt'
  | 'importId'
  | 'title'
  | 'readiness'
  | 'volumeKg'
  | 'conditioningLoad'
> & {
  isRetest: boolean;
  lifts: LiftSummary[];
  cardio: Pick<CardioLog, 'modality' | 'durationS' | 'distanceM'>[];
};

function summarizeLift({ liftId, outcome, performance }: LiftReport): LiftSummary {
  const { best, variation, timedResults } = performance;
  const isComparable = !outcome?.isReduced && !timedResults && best.amount > 0;
  return { liftId, best: isComparable ? best : null, variation };
}

export function summarizeReport(report: Report): ReportSummary {
  return {
    sessionId: report.sessionId,
    date: report.date,
    startedAt: report.startedAt,
    importId: report.importId,
    title: report.title,
    readiness: report.readiness,
    volumeKg: report.volumeKg,
    conditioningLoad: report.conditioningLoad,
    isRetest: report.retest !== null,
    lifts: report.lifts.map(summarizeLift),
    cardio: report.cardio.map(({ modality, durationS, distanceM }) => ({
      modality,
      durationS,
      distanceM,
    })),
  };
}
