import { routes, type Group } from '@rung/contract';
import { List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { RequestSheet } from '@/components/RequestSheet';
import { Sheet } from '@/components/Sheet';
import { useApiMutation } from '@/hooks/useApi';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import { RenameForm, RenameMeForm } from './GroupForms';
import { ReportRow } from './ReportRow';

type GroupActionsProps = { group: Group };

export function GroupActions({ group }: GroupActionsProps): ReactNode {
  const navigation = useStackNavigation();
  const mutations = {
    leave: useApiMutation(routes.leaveGroup),
    delete: useApiMutation(routes.deleteGroup),
  };
  const [sheet, setSheet] = useState<'renameMe' | 'rename' | 'leave' | 'delete' | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <List>
        <Row
          icon="user"
          title={t('groups.renameMe')}
          detail={group.displayName}
          onPress={() => setSheet('renameMe')}
        />
        {group.isOwner ? (
          <Row icon="pencil" title={t('groups.rename')} onPress={() => setSheet('rename')} />
        ) : (
          <ReportRow groupId={group.id} />
        )}
        <Row icon="log-out" title={t('groups.leave.action')} onPress={() => setSheet('leave')} />
        {group.isOwner && (
          <Row
            icon="trash"
            tone="danger"
            title={t('groups.delete.action')}
            onPress={() => setSheet('delete')}
          />
        )}
      </List>
      {sheet === 'renameMe' && (
        <Sheet title={t('groups.renameMe')} onClose={close}>
          <RenameMeForm group={group} onDone={close} />
        </Sheet>
      )}
      {sheet === 'rename' && (
        <Sheet title={t('groups.rename')} onClose={close}>
          <RenameForm group={group} onDone={close} />
        </Sheet>
      )}
      {(sheet === 'leave' || sheet === 'delete') && (
        <RequestSheet
          title={t(`groups.${sheet}.title`)}
          text={t(`groups.${sheet}.text`)}
          confirmLabel={t(`groups.${sheet}.action`)}
          mutation={mutations[sheet]}
          onConfirm={() =>
            mutations[sheet].mutate(
              { id: group.id },
              { onSuccess: () => navigation.popTo('Tabs', { screen: 'Groups' }) },
            )
          }
          onClose={close}
        />
      )}
    </>
  );
}
