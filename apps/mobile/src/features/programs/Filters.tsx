import { DAYS_PER_WEEK, EQUIPMENT, GOALS, LEVELS, type ProgramFilter } from '@rung/domain';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { FilterChip } from '@/components/FilterChip';
import { t } from '@/i18n';

type FiltersProps = { filter: ProgramFilter; onChange: (filter: ProgramFilter) => void };

export function Filters({ filter, onChange }: FiltersProps): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-gutter"
      contentContainerClassName="gap-2 px-gutter"
    >
      <FilterChip
        name={t('profile.level')}
        values={LEVELS}
        selected={filter.level}
        labelOf={level => t(`profile.levels.${level}`)}
        onSelect={level => onChange({ ...filter, level })}
      />
      <FilterChip
        name={t('programs.filters.days')}
        values={DAYS_PER_WEEK}
        selected={filter.daysPerWeek}
        labelOf={days => t('programs.days', { days })}
        onSelect={daysPerWeek => onChange({ ...filter, daysPerWeek })}
      />
      <FilterChip
        name={t('profile.goal')}
        values={GOALS}
        selected={filter.goal}
        labelOf={goal => t(`profile.goals.${goal}`)}
        detailOf={goal => t(`profile.goalDetails.${goal}`)}
        onSelect={goal => onChange({ ...filter, goal })}
      />
      <FilterChip
        name={t('programs.filters.equipment')}
        values={EQUIPMENT}
        selected={filter.equipment}
        labelOf={equipment => t(`programs.equipment.${equipment}`)}
        onSelect={equipment => onChange({ ...filter, equipment })}
      />
    </ScrollView>
  );
}
