import {
  amountOf,
  dayOfPlan,
  estimatedSeconds,
  formatAmount,
  formatAmounts,
  formatClock,
  formatDistance,
  formatEffort,
  formatLoad,
  formatPace,
  formatScheme,
  formatTiming,
  isBodyweight,
  isRoutineDay,
  liftOf,
  paceOf,
  type BestSet,
  type CardioLog,
  type LiftId,
  type Performance,
  type Position,
  type ProgramDay,
  type Report,
  type RoadUnit,
  type SetLog,
  type Slot,
  type Target,
  type TrainingDay,
  type Unit,
} from '@rung/domain';
import { t } from '@/i18n';
import { formatDuration, joinWithDots } from './format';
import { nameRound, withSide } from './rounds';

/** "3 × 8 each side · 16 kg", or "10 × 10 · on the minute · 24 kg" */
export function describeDose(liftId: LiftId, position: Position, unit: Unit): string {
  const scheme = formatScheme(liftId, position);
  const isBySide = liftOf(liftId).sides === 2 && position.ranges.format?.kind !== 'max_reps';
  return joinWithDots(
    isBySide ? t('lift.eachSide', { what: scheme }) : scheme,
    formatTiming(position),
    position.loadKg > 0 && formatLoad(liftId, position.loadKg, unit),
  );
}

/** "Next: 3 × 8 · 16 kg · 60 s rest" */
export function describeNext(liftId: LiftId, position: Position, unit: Unit): string {
  return joinWithDots(
    t('lift.next', { dose: describeDose(liftId, position, unit) }),
    formatTiming(position) === null && t('lift.rest', { rest: position.restS }),
  );
}

/** "8 reps · 16 kg" */
export function describeWork(liftId: LiftId, { amount, loadKg }: BestSet, unit: Unit): string {
  return joinWithDots(formatAmount(liftId, amount), loadKg > 0 && formatLoad(liftId, loadKg, unit));
}

function describeEffort(effort: SetLog['effort']): string | null {
  return typeof effort === 'number' ? t('lift.effort', { effort: formatEffort(effort) }) : null;
}

export function describeSet(set: SetLog, unit: Unit): string {
  return joinWithDots(
    describeWork(set.liftId, { amount: amountOf(set), loadKg: set.loadKg }, unit),
    describeEffort(set.effort),
  );
}

/** "Round 2, left", or for a target of ladders, "Ladder 1, rung 2, left" */
export function nameSlot({ round, side }: Slot, target: Target | null = null): string {
  return withSide(nameRound(round, target), side);
}

export function nameSet(set: SetLog, target: Target | null = null): string {
  return set.effort === null ? withSide(t('lift.warmUp'), set.side) : nameSlot(set, target);
}

/** "4 × 8 · 12 kg · effort 7", or with uneven sets, their total. */
export function describePerformance(liftId: LiftId, performance: Performance, unit: Unit): string {
  const { loadKg, effort } = performance;
  return joinWithDots(
    formatAmounts(liftId, performance),
    loadKg > 0 && formatLoad(liftId, loadKg, unit),
    describeEffort(effort),
  );
}

/** "5 lifts · about 24 min" */
export function describeSize(targets: Target[]): string {
  return joinWithDots(
    t('lift.count', { count: targets.length }),
    t('lift.about', { time: formatDuration(estimatedSeconds(targets)) }),
  );
}

/** "First Bell: Squat and press", or a routine's own name. */
export function nameDay(day: TrainingDay): string {
  return isRoutineDay(day) ? day.name : `${day.program.family.title}: ${day.name}`;
}

/** A past day goes by its number, since a program's lifts, and so its days' names, can be revised. */
function namePastDay({ program, week, day, isRetest }: ProgramDay): string {
  const { title } = program.family;
  return isRetest ? t('programs.retestOf', { title }) : t('programs.dayOf', { title, week, day });
}

export function nameReport({
  title,
  plan,
  routineName,
  setCount,
  lifts,
  cardio: [firstCardio],
}: Report): string {
  if (title) return title;
  if (routineName !== null) return routineName;
  if (plan) return namePastDay(dayOfPlan(plan));
  if (lifts.length > 1 && lifts.every(({ liftId }) => isBodyweight(liftId))) {
    return t('plan.noBell.session');
  }
  return setCount === 0 && firstCardio
    ? t(`cardio.modalities.${firstCardio.modality}`)
    : t('session.free');
}

export function describeCardio(log: CardioLog, road: RoadUnit): string {
  const pace = paceOf(log, road);
  return joinWithDots(
    formatClock(log.durationS),
    log.distanceM !== null && formatDistance(log.modality, log.distanceM, road),
    pace && formatPace(pace),
    describeEffort(log.effort),
  );
}
