import type { ReactNode } from 'react';
import { Text } from './Text';

export function StepNumber({ number }: { number: number }): ReactNode {
  return (
    <Text variant="heading" tone="accent" className="min-w-6">
      {number}
    </Text>
  );
}
