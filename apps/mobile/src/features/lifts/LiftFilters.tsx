import {
  implementOf,
  IMPLEMENTS,
  liftOf,
  PATTERNS,
  type Implement,
  type Lift,
  type LiftId,
} from '@rung/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FilterChip } from '@/components/FilterChip';
import { t } from '@/i18n';

export type LiftFilter = { pattern?: Lift['pattern']; implement?: Implement };

export function fitsFilter(liftId: LiftId, { pattern, implement }: LiftFilter): boolean {
  if (pattern && liftOf(liftId).pattern !== pattern) return false;
  return !implement || implementOf(liftId) === implement;
}

const ALL_PATTERNS = [...PATTERNS, 'complex'] as const;

type LiftFiltersProps = {
  /** Only what one of these has is offered. */
  liftIds: LiftId[];
  filter: LiftFilter;
  onChange: (filter: LiftFilter) => void;
};

export function LiftFilters({ liftIds, filter, onChange }: LiftFiltersProps): ReactNode {
  const findsAny = (option: LiftFilter): boolean => liftIds.some(id => fitsFilter(id, option));
  return (
    <View className="flex-row flex-wrap gap-2 px-gutter pb-3">
      <FilterChip
        name={t('ownLifts.form.pattern')}
        values={ALL_PATTERNS.filter(pattern => findsAny({ pattern }))}
        selected={filter.pattern}
        labelOf={pattern => t(`lift.patterns.${pattern}`)}
        onSelect={pattern => onChange({ ...filter, pattern })}
      />
      <FilterChip
        name={t('ownLifts.picker.equipment')}
        values={IMPLEMENTS.filter(implement => findsAny({ implement }))}
        selected={filter.implement}
        labelOf={implement => t(`ownLifts.implements.${implement}`)}
        onSelect={implement => onChange({ ...filter, implement })}
      />
    </View>
  );
}
