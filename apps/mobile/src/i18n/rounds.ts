import {
  formatAmount,
  loggedRoundsOf,
  rungOf,
  type CardioIntervals,
  type LiftId,
  type Side,
  type Slot,
  type Target,
  type TimelinePhase,
} from '@rung/domain';
import { t } from '@/i18n';

export function withSide(name: string, side: Side | null): string {
  return side ? `${name}, ${t(`lift.sides.${side}`)}` : name;
}

/** "Round 5", or "Ladder 2, rung 2" */
export function nameRound(round: number, target: Target | null): string {
  const rung = target && rungOf(target, round);
  return rung ? t('formats.rung', rung) : t('lift.round', { round });
}

/** "Round 2 of 4", or "Ladder 1 of 3, rung 2" */
export function nameRoundOfAll(round: number, target: Target | null): string {
  if (!target || round > loggedRoundsOf(target)) return nameRound(round, target);
  const rung = rungOf(target, round);
  return rung
    ? t('formats.rungOf', { ...rung, ladders: target.rounds })
    : t('session.roundOf', { round, rounds: target.rounds });
}

/** "Round 2 of 4", with the side when the clock runs for one alone. */
export function nameTimedSet([first, second]: Slot[], target: Target | null): string {
  const round = nameRoundOfAll(first?.round ?? 1, target);
  return withSide(round, first && !second ? first.side : null);
}

/** "10 reps", or where a complex's movements differ, "2-1-3 reps". */
export function describeAmounts(liftId: LiftId, amounts: number[]): string {
  const [first = 0] = amounts;
  return amounts.every(amount => amount === first)
    ? formatAmount(liftId, first)
    : t('formats.reps', { reps: amounts.join('-') });
}

/** "Interval 2 of 8". What follows the last phase is the cool-down. */
export function nameCardioPhase({ sets }: CardioIntervals, phase: TimelinePhase | null): string {
  if (!phase) return t('cardio.intervals.coolDown');
  return t(`cardio.intervals.phases.${phase.kind}`, { set: phase.set, sets });
}
