import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { tv } from 'tailwind-variants/lite';
import { Icon, type IconName } from '../content/Icon';
import { Text } from '../content/Text';
import { useColor, type Tone } from '../theme/colors';
import { Touchable } from './Touchable';

const button = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70',
  variants: {
    variant: {
      primary: 'min-h-14 bg-accent px-5',
      secondary: 'min-h-14 bg-wash px-5',
      danger: 'min-h-14 bg-danger px-5',
      chip: 'min-h-12 bg-tint px-4',
      link: 'min-h-12 min-w-12',
      dangerLink: 'min-h-12 min-w-12',
    },
    isDisabled: { true: 'opacity-40' },
  },
});

const TONES = {
  primary: 'on-accent',
  secondary: 'strong',
  danger: 'on-accent',
  chip: 'accent',
  link: 'accent',
  dangerLink: 'danger',
} satisfies Record<string, Tone>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TONES;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  isRepeatable?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isRepeatable,
  className,
}: ButtonProps): ReactNode {
  const tone = TONES[variant];
  const spinnerColor = useColor(tone);
  return (
    <Touchable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={onPress}
      className={button({ variant, isDisabled, className })}
    >
      {isBusy ? (
        <ActivityIndicator color={spinnerColor} />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text
        variant={variant === 'chip' ? 'label' : 'emphasis'}
        maxFontSizeMultiplier={1.5}
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
