import { Button, EmptyState, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { counted } from './counted';

type ImportDoneProps = { sessionCount: number };

export function ImportDone({ sessionCount }: ImportDoneProps): ReactNode {
  const navigation = useStackNavigation();
  return (
    <Screen
      footer={
        <>
          <Button
            label={t('importing.done.history')}
            onPress={() => navigation.replace('History')}
          />
          <Button label={t('common.done')} variant="link" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <View className="grow justify-center">
        <EmptyState
          icon="check"
          title={t('importing.done.title', counted(sessionCount))}
          text={sessionCount > 0 ? t('importing.done.text') : t('importing.done.onlyRoutines')}
        />
      </View>
    </Screen>
  );
}
