import { routes, type Group, type GroupMember } from '@rung/contract';
import { List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { RequestBanner } from '@/components/RequestBanner';
import { RequestSheet } from '@/components/RequestSheet';
import { Sheet } from '@/components/Sheet';
import { useApiMutation } from '@/hooks/useApi';
import { t } from '@/i18n';
import { ReportRow } from './ReportRow';

type MemberSheetProps = { group: Group; member: GroupMember; onClose: () => void };

export function MemberSheet({
  group: { id, isOwner },
  member: { memberId, displayName, isBlocked },
  onClose,
}: MemberSheetProps): ReactNode {
  const removal = useApiMutation(routes.removeMember);
  const block = useApiMutation(routes.blockMember);
  const [isRemoving, setIsRemoving] = useState(false);
  const remove = t('groups.remove.action');

  if (isRemoving) {
    return (
      <RequestSheet
        title={displayName}
        text={t('groups.remove.text')}
        confirmLabel={remove}
        mutation={removal}
        onConfirm={() => removal.mutate({ id, memberId }, { onSuccess: onClose })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={displayName} onClose={onClose}>
      <RequestBanner error={block.error} />
      <List>
        <Row
          icon="ban"
          title={isBlocked ? t('groups.unblock') : t('groups.block')}
          detail={t('groups.blockDetail')}
          onPress={() =>
            block.mutate({ id, memberId, isBlocked: !isBlocked }, { onSuccess: onClose })
          }
        />
        <ReportRow groupId={id} memberId={memberId} />
        {isOwner && (
          <Row icon="trash" tone="danger" title={remove} onPress={() => setIsRemoving(true)} />
        )}
      </List>
    </Sheet>
  );
}
