import type { ReactNode } from 'react';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsInSheet } from '../layout/sheetContext';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  trailingIcon?: IconName;
};

export function Chip({ label, isSelected, onPress, trailingIcon }: ChipProps): ReactNode {
  const tone = isSelected ? 'on-accent' : 'strong';
  const unselected = useIsInSheet() ? 'bg-page' : 'bg-card';
  return (
    <Touchable
      role="button"
      aria-selected={isSelected}
      onPress={onPress}
      className={`min-h-12 max-w-full min-w-12 flex-row items-center justify-center gap-1 rounded-hero px-4 py-1 active:opacity-70 ${isSelected ? 'bg-accent' : unselected}`}
    >
      <Text variant="label" tone={tone} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} tone={tone} size={16} />}
    </Touchable>
  );
}
