import { IconButton, Screen, Text, TextField } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { askQuestion, fetchChat } from '@/application/coachTexts';
import { Header } from '@/components/Header';
import { RequestBanner } from '@/components/RequestBanner';
import { useAppState } from '@/hooks/useApp';
import { useRequest } from '@/hooks/useRequest';
import { useUser } from '@/hooks/useUser';
import { t } from '@/i18n';
import { Bubble } from './components/Bubble';
import { Openers } from './components/Openers';

const THREAD = ['chat'];

export function ChatScreen(): ReactNode {
  const user = useUser();
  const queries = useQueryClient();
  const { send, isBusy, problem } = useRequest();
  const isOnline = useAppState(state => state.isOnline);
  const [draft, setDraft] = useState('');
  const { data: messages } = useQuery({
    queryKey: THREAD,
    queryFn: () => fetchChat(user),
    initialData: () => user.shelf.get('chat') ?? [],
    enabled: isOnline,
  });

  function ask(question: string): void {
    if (question.trim() === '') return;
    send(async () => {
      queries.setQueryData(THREAD, await askQuestion(user, question));
      setDraft(typed => (typed === question ? '' : typed));
    });
  }

  return (
    <Screen
      hasOwnScroll={messages.length > 0}
      header={
        <Header>
          <Text role="heading" variant="lead" className="text-center">
            {t('coach.chat.title')}
          </Text>
        </Header>
      }
      footer={
        <>
          <RequestBanner problem={problem} />
          <TextField
            label={t('coach.chat.label')}
            hint={isBusy ? t('coach.chat.thinking') : undefined}
            error={problem?.field ? problem.message : undefined}
            value={draft}
            onChangeText={setDraft}
            returnKeyType="send"
            onSubmitEditing={() => ask(draft)}
            trailing={
              <IconButton
                icon="send-horizontal"
                label={t('coach.chat.send')}
                isDisabled={isBusy || !isOnline}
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
    </Screen>
  );
}
