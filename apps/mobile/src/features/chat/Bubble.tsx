import type { ChatMessage } from '@rung/contract';
import { Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CoachTextView } from '@/features/coach/CoachText';

export function Bubble(message: ChatMessage): ReactNode {
  if (message.role === 'user') {
    return (
      <View className="my-1.5 mr-gutter ml-16 self-end rounded-card bg-accent px-4 py-3">
        <Text tone="on-accent">{message.text}</Text>
      </View>
    );
  }
  return (
    <View className="my-1.5 mr-10 ml-gutter">
      <Card>
        <CoachTextView {...message} />
      </Card>
    </View>
  );
}
