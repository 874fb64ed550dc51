import type { CoachText } from '@rung/contract';
import { Button, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenPaidScreen } from '@/features/paywall/useSubscription';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay } from '@/i18n/format';

/** What the coach wrote, with a chip for each session that it cites. */
export function CoachTextView({ text, citations, leadsToAdapting }: CoachText): ReactNode {
  const navigation = useStackNavigation();
  const openPaid = useOpenPaidScreen();
  const today = useToday();
  return (
    <>
      {text.split('\n\n').map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
      {citations.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {citations.map(({ sessionId, date }) => (
            <Button
              key={sessionId}
              label={formatDay(date, today)}
              icon="calendar"
              variant="chip"
              onPress={() => navigation.push('PastSession', { sessionId })}
            />
          ))}
        </View>
      )}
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
