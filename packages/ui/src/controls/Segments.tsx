import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../content/Text';
import { Touchable } from './Touchable';

type SegmentProps<Value> = {
  value: Value;
  label: string;
  isSelected: boolean;
  onSelect: (value: Value) => void;
};

function Segment<Value>({ value, label, isSelected, onSelect }: SegmentProps<Value>): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hitSlop={{ top: 4, bottom: 4 }}
      onPress={() => onSelect(value)}
      className={`min-h-10 max-w-full min-w-12 grow items-center justify-center rounded-full px-2 active:opacity-70 ${isSelected ? 'bg-card' : ''}`}
    >
      <Text variant="label" maxFontSizeMultiplier={1.5} tone={isSelected ? 'accent' : 'quiet'}>
        {label}
      </Text>
    </Touchable>
  );
}

type SegmentsProps<Value> = {
  label: string;
  values: readonly Value[];
  selected: Value;
  labelOf: (value: Value) => string;
  onSelect: (value: Value) => void;
};

export function Segments<Value extends string | number>({
  label,
  values,
  selected,
  labelOf,
  onSelect,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-hero bg-sunken p-1"
    >
      {values.map(value => (
        <Segment
          key={value}
          value={value}
          label={labelOf(value)}
          isSelected={value === selected}
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
