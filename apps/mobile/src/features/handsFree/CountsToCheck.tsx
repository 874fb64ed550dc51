import {
  amountOf,
  groupBy,
  isComplex,
  liftOf,
  repsAskedFor,
  testSecondsOf,
  type LiftId,
  type SetLog,
  type Target,
} from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';

function isShort(set: SetLog, target: Target | null): boolean {
  if (!target || testSecondsOf(target) !== null) return false;
  return amountOf(set) < repsAskedFor(target, set.round, set.exerciseId);
}

type CountsToCheckProps = {
  liftId: LiftId;
  target: Target | null;
  sets: SetLog[];
  onCorrect: () => void;
};

/** The counts of a lift at a glance: one line for each side and movement. */
export function CountsToCheck({ liftId, target, sets, onCorrect }: CountsToCheckProps): ReactNode {
  const nameOf = useLiftName();
  const unit = t(`sets.units.${liftOf(liftId).measure}`);
  const lines = groupBy(sets, ({ exerciseId, side }) =>
    joinWithDots(isComplex(liftId) && nameOf(exerciseId), side && t(`sets.sides.${side}`)),
  );

  return (
    <List>
      {[...lines].map(([name, line]) => {
        const hasShortSet = line.some(set => isShort(set, target));
        return (
          <Row
            key={name}
            title={`${line.map(amountOf).join(', ')} ${unit}`}
            value={name}
            tone={hasShortSet ? 'caution' : undefined}
            detail={hasShortSet ? t('handsFree.rate.short') : undefined}
          />
        );
      })}
      <Row icon="pencil" tone="accent" title={t('handsFree.rate.correct')} onPress={onCorrect} />
    </List>
  );
}
