import {
  formatScheme,
  formatTiming,
  liftName,
  liftOf,
  lowerCaseName,
  startPosition,
  type LiftNames,
  type Range,
  type Routine,
  type RoutineLift,
  type Target,
} from '@rung/domain';
import { t } from '@/i18n';
import { joinWithDots } from './format';

function formatRange(range: Range): string {
  return range.start === range.top ? String(range.start) : t('routines.ladder.range', range);
}

/** "3–5 × 5–8 each side · 90 s rest" */
export function describeLadder({ liftId, ranges }: RoutineLift): string {
  const start = startPosition(0, ranges);
  if (ranges.format?.kind === 'max_reps') return formatScheme(liftId, start);

  const { measure, sides } = liftOf(liftId);
  const amount = formatRange(ranges.reps);
  const words = {
    rounds: formatRange(ranges.rounds),
    reps: measure === 'seconds' ? t('common.seconds', { seconds: amount }) : amount,
  };
  const scheme =
    ranges.format?.kind === 'rep_ladder'
      ? t('routines.ladder.ladders', { ...words, count: ranges.rounds.top })
      : t('routines.ladder.scheme', words);
  return joinWithDots(
    sides === 2 ? t('lift.eachSide', { what: scheme }) : scheme,
    formatTiming(start) ?? t('lift.rest', { rest: start.restS }),
  );
}

export function listLifts(names: LiftNames, { lifts }: Routine): string {
  return lifts.map(({ liftId }) => liftName(names, liftId)).join(', ');
}

/** "Alternates with goblet squat". Null unless its partner is among the targets. */
export function describePair(
  names: LiftNames,
  targets: Target[],
  { pairedWith }: Pick<Target, 'pairedWith'>,
): string | null {
  const partner = targets.find(({ programLiftId }) => programLiftId === pairedWith);
  return partner ? t('routines.alternates', { lift: lowerCaseName(names, partner.liftId) }) : null;
}
