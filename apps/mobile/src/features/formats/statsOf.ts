import { formatLength, formatRound, liftOf, type Target } from '@rung/domain';
import type { Stats } from '@rung/ui';
import type { ComponentProps } from 'react';
import { t } from '@/i18n';

/** The numbers of a target that its format gives a meaning to. */
export function statsOf(target: Target): ComponentProps<typeof Stats>['stats'] {
  const { liftId, ranges } = target;
  const { measure, sides } = liftOf(liftId);
  const inSeconds = (seconds: number): string => t('common.seconds', { seconds });

  const amount = {
    value: measure === 'seconds' ? target.reps : formatRound(liftId, target),
    label: t(`sets.units.${measure}`),
  };
  const rounds = { value: target.rounds, label: t('session.stats.rounds') };
  const rest = { value: inSeconds(target.restS), label: t('session.stats.rest') };
  const effort = { value: target.effort, label: t('session.stats.effort') };

  switch (ranges.format?.kind) {
    case 'on_the_minute':
      return [
        { ...amount, label: t('formats.stats.eachMinute', { unit: amount.label }) },
        { value: target.rounds * sides, label: t('formats.stats.minutes') },
        effort,
      ];
    case 'rep_ladder':
      return [amount, { ...rounds, label: t('formats.stats.ladders') }, rest, effort];
    case 'intervals':
      return [
        amount,
        rounds,
        { value: `${ranges.format.workS}/${target.restS}`, label: t('formats.stats.onAndOff') },
        effort,
      ];
    case 'max_reps':
      return [
        { value: formatLength(ranges.format.seconds), label: t('formats.stats.asMany') },
        effort,
      ];
    case undefined:
      return [amount, rounds, rest, effort];
  }
}
