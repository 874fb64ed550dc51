import { addToRecord } from '../progress/liftRecord.ts';
import { passDay } from './queue.ts';
import type { Report } from './report.ts';
import type { Coach } from './state.ts';

function moveLifts(
  coach: Coach,
  { lifts }: Report,
): Pick<Coach, 'positions' | 'records' | 'shelvedLifts'> {
  const positions = { ...coach.positions };
  const records = { ...coach.records };
  const shelved = new Set(coach.shelvedLifts);

  for (const { liftId, performance, outcome } of lifts) {
    const isFull = outcome?.isReduced === false;
    records[liftId] = addToRecord(records[liftId], performance, isFull);
    if (!outcome) continue;
    positions[liftId] = outcome.next;
    if (outcome.change === 'easier_variant') shelved.add(liftId);
    else shelved.delete(liftId);
  }
  return { positions, records, shelvedLifts: [...shelved] };
}

function moveQueue(coach: Coach, { plan, date, lifts }: Report): Coach {
  const { enrollment } = coach;
  if (!enrollment || plan?.enrollmentId !== enrollment.id) return coach;

  const firstPerformances = { ...enrollment.firstPerformances };
  for (const { liftId, performance, outcome } of lifts) {
    if (outcome) firstPerformances[liftId] ??= performance;
  }
  return passDay(coach, { ...enrollment, lastSessionDate: date, firstPerformances }, plan.dayIndex);
}

export function afterSession(coach: Coach, report: Report): Coach {
  const { date, reps, volumeKg, effort, lifts } = report;
  const trained = {
    ...coach,
    ...moveLifts(coach, report),
    lastRated: effort === null ? coach.lastRated : { date, reps, volumeKg, effort },
    lastSessionDate: date,
    lastLiftingDate: lifts.length > 0 ? date : coach.lastLiftingDate,
  };
  return moveQueue(trained, report);
}
