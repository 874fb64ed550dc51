import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon, type IconName } from '../content/Icon';

type IconButtonProps = { icon: IconName; label: string; onPress: () => void; isDisabled?: boolean };

export function IconButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      hitSlop={4}
      onPress={() => onPress()}
      className={`size-12 items-center justify-center rounded-full bg-card active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} />
    </Pressable>
  );
}
