import type { ReactNode } from 'react';
import { Icon, type IconName } from '../content/Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isRepeatable?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      hitSlop={4}
      onPress={onPress}
      className={`size-12 items-center justify-center rounded-full bg-card active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} />
    </Touchable>
  );
}
