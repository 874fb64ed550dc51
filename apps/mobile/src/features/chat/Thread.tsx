import type { ChatMessage } from '@rung/contract';
import { Card, Skeleton, Text } from '@rung/ui';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { ListCell } from '@/components/ListCell';
import { t } from '@/i18n';
import { Answer } from './Answer';
import { Suggestions } from './Suggestions';

/** A question, with its answer once that has come. */
type Turn = { key: string; question: string; answer: ChatMessage | undefined };

type ThreadProps = {
  messages: ChatMessage[];
  /** The question that is on its way. */
  pending: string | null;
  /** Null when no question can be asked. */
  onAsk: ((question: string) => void) | null;
};

function turnsOf(messages: ChatMessage[], pending: string | null): Turn[] {
  const turns = messages.flatMap(({ id, role, text }, index) =>
    role === 'user' ? { key: id, question: text, answer: messages[index + 1] } : [],
  );
  return pending === null
    ? turns
    : [...turns, { key: 'pending', question: pending, answer: undefined }];
}

export function Thread({ messages, pending, onAsk }: ThreadProps): ReactNode {
  const list = useRef<FlashListRef<Turn>>(null);
  const turns = turnsOf(messages, pending);
  const lastIndex = turns.length - 1;
  const lastKey = turns.at(-1)?.key;

  // An answer opens with what was asked for, so a long one is shown from its start and not its end.
  useEffect(() => {
    void list.current?.scrollToIndex({ index: lastIndex });
  }, [lastIndex, lastKey]);

  function renderTurn({ item: { key, question, answer } }: { item: Turn }): ReactElement {
    const isLast = key === lastKey;
    return (
      <View className="gap-3 px-gutter py-2">
        <View className="ml-10 self-end rounded-card bg-accent px-4 py-3">
          <Text tone="on-accent">{question}</Text>
        </View>
        {answer ? (
          <Answer key={key} message={answer} isLast={isLast} />
        ) : (
          <Card>
            <Skeleton label={t('chat.thinking')} />
          </Card>
        )}
        {isLast && onAsk && <Suggestions questions={answer?.suggestions ?? []} onAsk={onAsk} />}
      </View>
    );
  }

  return (
    <FlashList
      ref={list}
      data={turns}
      keyExtractor={({ key }) => key}
      renderItem={renderTurn}
      CellRendererComponent={ListCell}
      initialScrollIndex={lastIndex}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
