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
  LIFTS,
  paceOf,
  type BestSet,
  type CardioLog,
  type Dose,
  type LiftId,
  type Performance,
  type ProgramDay,
  type Report,
  type RoadUnit,
  type SetLog,
  type Side,
  type Slot,
  type Target,
  type Unit,
} from '@rung/domain';
import { t } from '@/i18n';
import { formatDuration, joinWithDots } from './format';

/** "3 × 8 each side · 16 kg" */
export function describeDose(liftId: LiftId, dose: Dose, unit: Unit): string {
  const scheme = formatScheme(liftId, dose);
  return joinWithDots(
    LIFTS[liftId].sides === 2 ? t('lift.eachSide', { what: scheme }) : scheme,
    dose.loadKg > 0 && formatLoad(liftId, dose.loadKg, unit),
  );
}

/** "Next: 3 × 8 · 16 kg · 60 s rest" */
export function describeNext(liftId: LiftId, dose: Dose, unit: Unit): string {
  return t('lift.next', { dose: describeDose(liftId, dose, unit), rest: dose.restS });
}

/** "8 reps · 16 kg" */
export function describeWork(liftId: LiftId, { amount, loadKg }: BestSet, unit: Unit): string {
  return joinWithDots(formatAmount(liftId, amount), loadKg > 0 && formatLoad(liftId, loadKg, unit));
}

function describeEffort(effort: number | null): string | null {
  return effort === null ? null : t('lift.effort', { effort: formatEffort(effort) });
}

export function describeSet(set: SetLog, unit: Unit): string {
  return joinWithDots(
    describeWork(set.liftId, { amount: amountOf(set), loadKg: set.loadKg }, unit),
    describeEffort(set.effort),
  );
}

function withSide(name: string, side: Side | null): string {
  return side ? `${name}, ${t(`lift.sides.${side}`)}` : name;
}

/** "Round 2, left" */
export function nameSlot({ round, side }: Slot): string {
  return withSide(t('lift.round', { round }), side);
}

export function nameSet(set: SetLog): string {
  return set.effort === null ? withSide(t('lift.warmUp'), set.side) : nameSlot(set);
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

/** "First Bell, day 2" */
export function nameDay({ program, day, isRetest }: ProgramDay): string {
  const { title } = program.family;
  return isRetest ? t('programs.retestOf', { title }) : t('programs.dayOf', { title, day });
}

export function nameReport({ plan, setCount, cardio: [firstCardio] }: Report): string {
  if (plan) return nameDay(dayOfPlan(plan));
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
