import { isLiftInUse, type OwnLiftId } from '@rung/domain';
import { List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import { changeOwnLift } from '@/application/ownLifts';
import { agendaOf } from '@/application/session/agenda';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { RenameLiftSheet } from './RenameLiftSheet';

type OwnLiftActionsProps = { liftId: OwnLiftId };

export function OwnLiftActions({ liftId }: OwnLiftActionsProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const coach = useCoachState();
  const open = useTraining(state => state.open);
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const lift = coach.ownLifts[liftId];
  if (!lift) return null;

  const { name, isArchived } = lift;
  const isInOpenSession = open !== null && agendaOf(open).some(other => other.liftId === liftId);
  const toggle = isArchived ? 'restore' : 'archive';

  function deleteLift(context: UserContext): void {
    changeOwnLift(context, liftId, { isArchived: true });
    navigation.goBack();
  }

  return (
    <>
      <List>
        <Row icon="pencil" title={t('ownLifts.rename')} onPress={() => setSheet('rename')} />
        {isArchived || isInOpenSession || isLiftInUse(coach, liftId) ? (
          <Row
            icon={isArchived ? 'eye' : 'eye-off'}
            title={t(`ownLifts.${toggle}`)}
            detail={t(`ownLifts.${toggle}Detail`)}
            onPress={() =>
              run(context => changeOwnLift(context, liftId, { isArchived: !isArchived }))
            }
          />
        ) : (
          <Row
            icon="trash"
            tone="danger"
            title={t('ownLifts.delete.open')}
            onPress={() => setSheet('delete')}
          />
        )}
      </List>
      {sheet === 'rename' && <RenameLiftSheet liftId={liftId} onClose={() => setSheet(null)} />}
      {sheet === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('ownLifts.delete.title')}
          text={t('ownLifts.delete.text', { name })}
          confirmLabel={t('ownLifts.delete.confirm')}
          onConfirm={deleteLift}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
