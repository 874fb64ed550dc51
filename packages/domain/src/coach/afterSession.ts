import { passDay } from './queue.ts';
import type { Report } from './report.ts';
import type { ReplayState } from './state.ts';

function moveLifts(
  coach: ReplayState,
  { lifts }: Report,
): Pick<ReplayState, 'positions' | 'lastAttempts' | 'replacedLifts'> {
  const positions = { ...coach.positions };
  const lastAttempts = { ...coach.lastAttempts };
  const replaced = new Set(coach.replacedLifts);

  for (const { liftId, performance, outcome } of lifts) {
    const isFull = outcome?.isReduced === false;
    const fullRounds = isFull ? performance.rounds : (lastAttempts[liftId]?.fullRounds ?? null);
    lastAttempts[liftId] = { effort: performance.effort, fullRounds };
    if (!outcome) continue;
    positions[liftId] = outcome.next;
    if (outcome.change === 'easier_variant') replaced.add(liftId);
    else replaced.delete(liftId);
  }
  return { positions, lastAttempts, replacedLifts: [...replaced] };
}

function moveQueue(coach: ReplayState, { plan, date, lifts }: Report): ReplayState {
  const { enrollment } = coach;
  if (!enrollment || plan?.enrollmentId !== enrollment.id) return coach;

  const firstPerformances = { ...enrollment.firstPerformances };
  for (const { liftId, performance, outcome } of lifts) {
    if (outcome) firstPerformances[liftId] ??= performance;
  }
  return passDay(coach, { ...enrollment, lastSessionDate: date, firstPerformances }, plan.dayIndex);
}

export function afterSession(coach: ReplayState, report: Report): ReplayState {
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
