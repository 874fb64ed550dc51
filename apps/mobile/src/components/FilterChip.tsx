import { Chip, Option } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { t } from '@/i18n';
import { Sheet } from './Sheet';

type FilterChipProps<Value> = {
  name: string;
  values: readonly Value[];
  selected: Value | undefined;
  labelOf: (value: Value) => string;
  detailOf?: (value: Value) => string;
  onSelect: (value: Value | undefined) => void;
};

export function FilterChip<Value extends string | number>({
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
          <Option title={t('common.any')} isSelected={selected === undefined} onPress={select} />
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
