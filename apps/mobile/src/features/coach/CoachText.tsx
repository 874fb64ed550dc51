import type { CoachText } from '@rung/contract';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { CitedSessions } from './CitedSessions';

/** What the coach wrote, with a chip for each session that it cites. */
export function CoachTextView({ text, citations }: CoachText): ReactNode {
  return (
    <>
      {text.split('\n\n').map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      <CitedSessions citations={citations} />
    </>
  );
}
