import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/useIsOnline';

type SubmitButtonProps = {
  label: string;
  isBusy: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** The button that sends a request: busy while it runs, and disabled while offline. */
export function SubmitButton({
  label,
  isBusy,
  isDestructive,
  isDisabled = false,
  onPress,
}: SubmitButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <Button
      label={label}
      variant={isDestructive ? 'danger' : 'primary'}
      isBusy={isBusy}
      isDisabled={isDisabled || !isOnline}
      onPress={onPress}
    />
  );
}
