import type { Session } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { isPartway, type AgendaLift } from '@/application/session/agenda';
import { skipLift } from '@/application/session/lifts';
import { easierOption, swapLift, swappedOptions } from '@/application/session/swaps';
import { Sheet } from '@/components/Sheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction, type Action } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';

type ChangeLiftSheetProps = { session: Session; lift: AgendaLift; onClose: () => void };

export function ChangeLiftSheet({ session, lift, onClose }: ChangeLiftSheetProps): ReactNode {
  const nameOf = useLiftName();
  const { liftId, target } = lift;
  const run = useRunAction();
  const coach = useCoachState();
  const easier = target && easierOption(coach, session, target);

  function change(operation: Action): void {
    onClose();
    run(operation);
  }

  return (
    <Sheet title={nameOf(liftId)} onClose={onClose}>
      <List>
        {easier && (
          <Row
            icon="feather"
            title={t('session.change.easier', { lift: nameOf(easier.liftId) })}
            detail={describeDose(easier.liftId, easier, coach.profile.unit)}
            onPress={() => change(context => swapLift(context, liftId, easier))}
          />
        )}
        {target &&
          swappedOptions(session, target).map(other => (
            <Row
              key={other.liftId}
              icon="refresh-cw"
              title={t('session.change.back', { lift: nameOf(other.liftId) })}
              detail={describeDose(other.liftId, other, coach.profile.unit)}
              onPress={() => change(context => swapLift(context, liftId, other))}
            />
          ))}
        <Row
          icon="skip-forward"
          title={t('session.change.skip')}
          detail={isPartway(lift) ? t('session.change.skipPartway') : t('session.change.skipWhole')}
          onPress={() => change(context => skipLift(context, liftId))}
        />
      </List>
    </Sheet>
  );
}
