import {
  shortLiftName,
  withChangedLifts,
  withoutLift,
  type LiftId,
  type RoutineLift,
} from '@rung/domain';
import { List, Row } from '@rung/ui';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { useCoachState } from '@/hooks/useUserContext';
import { withMovements } from '@/i18n/movements';
import { describeLadder } from '@/i18n/routines';
import { BetweenLifts } from './BetweenLifts';
import { LadderSheet } from './LadderSheet';

type EditableLiftsProps = { lifts: RoutineLift[]; onChange: (lifts: RoutineLift[]) => void };

export function EditableLifts({ lifts, onChange }: EditableLiftsProps): ReactNode {
  const coach = useCoachState();
  const [openLiftId, setOpenLiftId] = useState<LiftId | null>(null);
  const openLift = lifts.find(({ liftId }) => liftId === openLiftId);

  function closeWith(changed: RoutineLift[]): void {
    setOpenLiftId(null);
    onChange(changed);
  }

  return (
    <View>
      {lifts.map((lift, index) => {
        const above = lifts[index - 1];
        return (
          <Fragment key={lift.liftId}>
            {above && <BetweenLifts lifts={lifts} above={above} below={lift} onChange={onChange} />}
            <List>
              <Row
                leading={<LiftThumbnail liftId={lift.liftId} />}
                title={shortLiftName(coach, lift.liftId)}
                detail={withMovements(lift.liftId, describeLadder(lift))}
                onPress={() => setOpenLiftId(lift.liftId)}
              />
            </List>
          </Fragment>
        );
      })}
      {openLift && (
        <LadderSheet
          lift={openLift}
          onSave={ranges => closeWith(withChangedLifts(lifts, { ...openLift, ranges }))}
          onRemove={() => closeWith(withoutLift(lifts, openLift.liftId))}
          onClose={() => setOpenLiftId(null)}
        />
      )}
    </View>
  );
}
