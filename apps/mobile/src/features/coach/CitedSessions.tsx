import type { CoachText } from '@rung/contract';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useToday } from '@/hooks/useUserContext';
import { formatDay } from '@/i18n/format';

export function CitedSessions({ citations }: Pick<CoachText, 'citations'>): ReactNode {
  const navigation = useStackNavigation();
  const today = useToday();
  if (citations.length === 0) return null;

  return (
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
  );
}
