import { Screen } from '@rung/ui';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import {
  askQuestion,
  cachedChat,
  fetchChat,
  toOneLine,
  type ChatQuestion,
} from '@/application/chat';
import { hasStatus } from '@/application/errors';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { Composer } from './Composer';
import { Openers } from './Openers';
import { SubscriptionEnded } from './SubscriptionEnded';
import { Thread } from './Thread';

const THREAD = ['chat'];

export function ChatScreen(): ReactNode {
  const context = useUserContext();
  const queries = useQueryClient();

  const isSubscriber = useIsSubscriber();
  const [draft, setDraft] = useState('');
  const { data: messages } = useQuery({
    queryKey: THREAD,
    queryFn: () => fetchChat(context),
    initialData: () => cachedChat(context),
    enabled: isSubscriber,
  });
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (question: ChatQuestion) => askQuestion(context, question),
    // A thread that was asked for earlier would arrive without this question.
    onMutate: () => queries.cancelQueries({ queryKey: THREAD }),
    onSuccess(thread, question) {
      queries.setQueryData(THREAD, thread);
      setDraft(typed => (toOneLine(typed) === question.text ? '' : typed));
      AccessibilityInfo.announceForAccessibility(thread.at(-1)?.text ?? '');
    },
  });

  function ask(text: string): void {
    if (isPending) return;
    // A retry keeps its id, since the reply may be all that was lost.
    const isRetry = error !== null && variables.text === text;
    mutate(isRetry ? variables : { id: context.services.newId(), text });
  }

  const hasThread = messages.length > 0 || isPending;
  return (
    <Screen
      hasOwnScroll={hasThread}
      header={<Header title={t('chat.title')} />}
      footer={
        isSubscriber ? (
          <Composer
            draft={draft}
            onChange={setDraft}
            onAsk={ask}
            isBusy={isPending}
            error={hasStatus(error, 402) ? null : error}
          />
        ) : (
          <SubscriptionEnded />
        )
      }
    >
      {hasThread ? (
        <Thread
          messages={messages}
          pending={isPending ? variables.text : null}
          onAsk={isSubscriber ? ask : null}
        />
      ) : (
        <Openers onAsk={isSubscriber ? ask : null} />
      )}
      <LeaveGuard hasChanges={draft.trim() !== '' && !isPending && isSubscriber} />
    </Screen>
  );
}
