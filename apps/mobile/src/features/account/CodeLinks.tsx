import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/useIsOnline';
import { t } from '@/i18n';

type CodeLinksProps = { isSending: boolean; onSend: () => void; onHaveCode: () => void };

/** The two ways to a code in place of a password. A new one would end one that has come already. */
export function CodeLinks({ isSending, onSend, onHaveCode }: CodeLinksProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View>
      <Button
        label={t('account.useCode')}
        icon="mail"
        variant="link"
        isDisabled={isSending || !isOnline}
        onPress={onSend}
      />
      <Button label={t('account.haveCode')} variant="link" onPress={onHaveCode} />
    </View>
  );
}
