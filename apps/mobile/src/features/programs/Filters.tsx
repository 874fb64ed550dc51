import { DAYS_PER_WEEK, EQUIPMENT, GOALS, LEVELS, type ProgramFilter } from '@rung/domain';
import { Chip, Option } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';

type FilterChipProps<Value> = {
  name: string;
  values: readonly Value[];
  selected: Value | undefined;
  labelOf: (value: Value) => string;
  detailOf?: (value: Value) => string;
  onSelect: (value: Value | undefined) => void;
};

function FilterChip<Value extends string | number>({
  name,
  values,
  selected,
  labelOf,
  detailOf,
  onSelect,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function select(value?: Value): void {
    setIsOpen(false);
    onSelect(value);
  }

  return (
    <>
      <Chip
        label={selected === undefined ? name : labelOf(selected)}
        isSelected={selected !== undefined}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} onClose={() => setIsOpen(false)}>
          <Option
            title={t('programs.filters.any')}
            isSelected={selected === undefined}
            onPress={select}
          />
          {values.map(value => (
            <Option
              key={value}
              title={labelOf(value)}
              detail={detailOf?.(value)}
              isSelected={value === selected}
              onPress={() => select(value)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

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
