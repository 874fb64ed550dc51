import { IconButton, Screen, Text, TextField } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { askQuestion, cachedChat, fetchChat } from '@/application/chat';
import { describeError, fieldOf } from '@/application/errors';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { RequestBanner } from '@/components/RequestBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { Bubble } from './Bubble';
import { Openers } from './Openers';

const THREAD = ['chat'];

export function ChatScreen(): ReactNode {
  const context = useUserContext();
  const queries = useQueryClient();

  const isOnline = useIsOnline();
  const [draft, setDraft] = useState('');
  const { data: messages } = useQuery({
    queryKey: THREAD,
    queryFn: () => fetchChat(context),
    initialData: () => cachedChat(context),
  });
  const { mutate, isPending, error } = useMutation({
    mutationFn: (question: string) => askQuestion(context, question),
    onSuccess(thread, question) {
      queries.setQueryData(THREAD, thread);
      setDraft(typed => (typed === question ? '' : typed));
    },
  });

  function ask(question: string): void {
    if (question.trim() !== '' && !isPending) mutate(question);
  }

  return (
    <Screen
      hasOwnScroll={messages.length > 0}
      header={
        <Header>
          <Text role="heading" variant="lead" className="text-center">
            {t('chat.title')}
          </Text>
        </Header>
      }
      footer={
        <>
          <RequestBanner error={error} fields={['text']} />
          <TextField
            label={t('chat.label')}
            hint={isPending ? t('chat.thinking') : undefined}
            error={fieldOf(error) === 'text' ? describeError(error) : undefined}
            value={draft}
            onChangeText={setDraft}
            returnKeyType="send"
            onSubmitEditing={() => ask(draft)}
            trailing={
              <IconButton
                icon="send-horizontal"
                label={t('chat.send')}
                isDisabled={isPending || !isOnline}
                onPress={() => ask(draft)}
              />
            }
          />
        </>
      }
    >
      {messages.length === 0 ? (
        <Openers onAsk={ask} />
      ) : (
        <FlashList
          data={messages}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <Bubble {...item} />}
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{
            startRenderingFromBottom: true,
            autoscrollToBottomThreshold: 1,
          }}
        />
      )}
      <LeaveGuard hasChanges={draft.trim() !== '' && !isPending} />
    </Screen>
  );
}
