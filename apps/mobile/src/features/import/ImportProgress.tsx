import { Button, EmptyState, Meter, Screen } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header } from '@/components/Header';
import { t } from '@/i18n';
import type { Task } from './useImport';

type ImportProgressProps = { task: Task; share: number; onStop?: () => void };

export function ImportProgress({ task, share, onStop }: ImportProgressProps): ReactNode {
  const title = t(`importing.working.${task}`);
  const percent = Math.floor(share * 100);
  return (
    <Screen
      header={<Header />}
      footer={
        onStop && (
          <Button label={t('importing.working.stop')} variant="secondary" onPress={onStop} />
        )
      }
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="grow justify-center"
      >
        <EmptyState
          icon="layers"
          title={title}
          text={t('importing.working.percent', { percent })}
        />
        <Meter share={share} />
      </View>
    </Screen>
  );
}
