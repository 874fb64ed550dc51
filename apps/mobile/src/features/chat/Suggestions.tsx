import { Text, Touchable } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

type SuggestionsProps = { questions: string[]; onAsk: (question: string) => void };

/** They stand on the user's side of the thread, as things that the user could say. */
export function Suggestions({ questions, onAsk }: SuggestionsProps): ReactNode {
  if (questions.length === 0) return null;
  return (
    <View className="ml-6 items-end gap-2">
      {questions.map(question => (
        <Touchable
          key={question}
          role="button"
          onPress={() => onAsk(question)}
          className="min-h-12 max-w-full justify-center rounded-card border border-accent px-4 py-2 active:bg-tint"
        >
          <Text variant="label" tone="accent">
            {question}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
