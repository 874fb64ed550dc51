import type { CoachText } from '@rung/contract';
import { Button, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useOpenPaidScreen } from '@/features/paywall/useSubscription';
import { t } from '@/i18n';
import { CitedSessions } from './CitedSessions';

/** What the coach wrote, with a chip for each session that it cites. */
export function CoachTextView({ text, citations, leadsToAdapting }: CoachText): ReactNode {
  const openPaid = useOpenPaidScreen();
  return (
    <>
      {text.split('\n\n').map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      <CitedSessions citations={citations} />
      {leadsToAdapting && (
        <Button
          label={t('coach.adapt.title')}
          variant="secondary"
          onPress={() => openPaid('Adapt')}
        />
      )}
    </>
  );
}
