import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { useAppState } from '@/hooks/useApp';
import type { Request } from '@/hooks/useRequest';

type SubmitButtonProps = {
  label: string;
  request: Request;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

/** The button that sends a request: busy while it runs, and disabled while offline. */
export function SubmitButton({
  label,
  request,
  isDestructive,
  isDisabled = false,
  onPress,
}: SubmitButtonProps): ReactNode {
  const isOnline = useAppState(state => state.isOnline);
  return (
    <Button
      label={label}
      variant={isDestructive ? 'danger' : 'primary'}
      isBusy={request.isBusy}
      isDisabled={isDisabled || !isOnline}
      onPress={onPress}
    />
  );
}
