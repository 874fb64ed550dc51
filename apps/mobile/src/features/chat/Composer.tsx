import { LONGEST_QUESTION } from '@rung/contract';
import { IconButton, Text, TextField } from '@rung/ui';
import type { ReactNode } from 'react';
import { toOneLine } from '@/application/chat';
import { RequestBanner } from '@/components/RequestBanner';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';

type ComposerProps = {
  draft: string;
  onChange: (draft: string) => void;
  onAsk: (question: string) => void;
  isBusy: boolean;
  error: unknown;
};

export function Composer({ draft, onChange, onAsk, isBusy, error }: ComposerProps): ReactNode {
  const isOnline = useIsOnline();
  const question = toOneLine(draft);
  const excess = [...question].length - LONGEST_QUESTION;
  const canSend = question !== '' && excess <= 0 && isOnline && !isBusy;

  function send(): void {
    if (canSend) onAsk(question);
  }

  return (
    <>
      <RequestBanner error={error} />
      {(!isOnline || error !== null) && (
        <Text variant="caption" tone="quiet">
          {t('chat.emergency')}
        </Text>
      )}
      <TextField
        label={t('chat.label')}
        error={excess > 0 ? t('chat.tooLong', { count: excess }) : undefined}
        value={draft}
        onChangeText={onChange}
        returnKeyType="send"
        onSubmitEditing={send}
        trailing={
          <IconButton
            icon="send-horizontal"
            label={t('chat.send')}
            isDisabled={!canSend}
            onPress={send}
          />
        }
      />
    </>
  );
}
