import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text } from '../content/Text';

type FieldErrorProps = { message: string | undefined };

export function FieldError({ message }: FieldErrorProps): ReactNode {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="small" tone="danger">
      {message}
    </Text>
  );
}
