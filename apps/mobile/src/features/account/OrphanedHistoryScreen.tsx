import { Banner, Button, Card, Intro, List, Row, Screen, Stats } from '@rung/ui';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import {
  adoptOrphanedHistory,
  putOffOrphanedHistory,
  removeOrphanedHistory,
} from '@/application/account/orphanedHistory';
import { describeError } from '@/application/errors';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ExportRow } from '@/features/profile/ExportRow';
import { useAppState } from '@/hooks/useAppContext';
import { useRunAction } from '@/hooks/useRunAction';
import { useToday, useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/format';
import type { ScreenProps } from '@/routes';

export function OrphanedHistoryScreen({
  route,
  navigation,
}: ScreenProps<'OrphanedHistory'>): ReactNode {
  const { email } = route.params;
  const context = useUserContext();
  const run = useRunAction();
  const today = useToday();
  const sessions = useTraining(state => state.history).summaries();
  const stage = useAppState(({ auth }) => (auth.status === 'signed_in' ? 'signedIn' : 'signedOut'));
  const adoption = useMutation({ mutationFn: () => adoptOrphanedHistory(context) });
  const [isRemoving, setIsRemoving] = useState(false);

  const count = sessions.length;
  const stats = [
    { value: count, label: t('account.orphaned.sessions', { count }) },
    ...sessions
      .slice(-1)
      .map(({ date }) => ({ value: formatDate(date, today), label: t('account.orphaned.latest') })),
  ];
  const mainAction =
    stage === 'signedIn' ? (
      <Button
        label={t('account.orphaned.adopt')}
        isBusy={adoption.isPending}
        onPress={() => adoption.mutate()}
      />
    ) : (
      <Button
        label={t('account.signUp.title')}
        onPress={() => navigation.navigate('SignIn', { mode: 'signUp', email })}
      />
    );

  return (
    <Screen footer={mainAction}>
      <Intro
        title={t(`account.orphaned.${stage}.title`)}
        text={t(`account.orphaned.${stage}.text`, { email })}
      />
      {adoption.error && <Banner message={describeError(adoption.error)} />}
      <Card>
        <Stats stats={stats} />
      </Card>
      {!adoption.isPending && (
        <>
          <List>
            <ExportRow format="csv" />
            <ExportRow format="json" />
            <Row
              icon="trash"
              tone="danger"
              title={t('account.orphaned.remove.open')}
              onPress={() => setIsRemoving(true)}
            />
          </List>
          <Button
            label={t('account.orphaned.putOff')}
            variant="link"
            onPress={() => run(putOffOrphanedHistory)}
          />
        </>
      )}
      {isRemoving && (
        <ConfirmSheet
          title={t('account.orphaned.remove.title')}
          text={t('account.orphaned.remove.text')}
          confirmLabel={t('account.orphaned.remove.confirm')}
          isDestructive
          onConfirm={removeOrphanedHistory}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Screen>
  );
}
