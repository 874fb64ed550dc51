import { Button, Card, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { putOffConfirmingEmail } from '@/application/account/credentials';
import { useRunAction } from '@/hooks/useRunAction';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { ConfirmEmailSheet } from './ConfirmEmailSheet';
import { useAccount } from './useAccount';

/** A mistyped email gives its real owner the history, so Home asks once there is a history to give. */
export function UnconfirmedEmailNote(): ReactNode {
  const run = useRunAction();
  const account = useAccount();
  const isDue = useTraining(
    ({ coach, today, preferences: { emailPutOffUntil } }) =>
      coach.lastSessionDate !== null && (emailPutOffUntil === null || emailPutOffUntil <= today),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  if (!isDue || !account || account.isEmailConfirmed) return null;

  return (
    <Card>
      <View>
        <Text variant="emphasis">{t('account.unconfirmed.title')}</Text>
        <Text tone="quiet">{account.email}</Text>
      </View>
      <View className="flex-row flex-wrap items-center gap-x-4">
        <Button
          label={t('account.unconfirmed.check')}
          variant="chip"
          onPress={() => setIsConfirming(true)}
        />
        <Button
          label={t('account.unconfirmed.putOff')}
          variant="link"
          onPress={() => run(putOffConfirmingEmail)}
        />
      </View>
      {isConfirming && (
        <ConfirmEmailSheet email={account.email} onClose={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}
