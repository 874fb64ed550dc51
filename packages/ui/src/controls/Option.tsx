import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { useIsInSheet } from '../layout/sheetContext';
import { useHasLargeText } from '../layout/useHasLargeText';
import { Touchable } from './Touchable';

const frame = tv({
  base: 'min-h-14 rounded-card border-2 active:opacity-70',
  variants: {
    look: {
      selected: 'border-accent bg-tint',
      onPage: 'border-transparent bg-card',
      inSheet: 'border-transparent bg-page',
    },
  },
});

type OptionFrameProps = PropsWithChildren<{
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  className?: string;
}>;

/** A card that can be chosen, around any content. */
export function OptionFrame({
  role,
  label,
  isSelected,
  onPress,
  className,
  children,
}: OptionFrameProps): ReactNode {
  const unselected = useIsInSheet() ? 'inSheet' : 'onPage';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      className={frame({ look: isSelected ? 'selected' : unselected, className })}
    >
      {children}
    </Touchable>
  );
}

type OptionProps = Pick<OptionFrameProps, 'isSelected' | 'onPress'> & {
  title: string;
  detail?: string;
  icon?: IconName;
};

/** One answer among several. */
export function Option({ title, detail, icon, isSelected, onPress }: OptionProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <OptionFrame
      role="radio"
      label={detail ? `${title}. ${detail}` : title}
      isSelected={isSelected}
      onPress={onPress}
      className="flex-row items-center gap-4 px-4 py-3"
    >
      {icon && !hasLargeText && <Icon name={icon} tone="accent" size={24} />}
      <View className="flex-1">
        <Text variant="emphasis">{title}</Text>
        {detail !== undefined && (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        )}
      </View>
      <Icon name={isSelected ? 'circle-check' : 'circle'} tone={isSelected ? 'accent' : 'quiet'} />
    </OptionFrame>
  );
}
