import { ROUTINE_LIMITS, suggestedRanges, type LiftId } from '@rung/domain';
import { Button, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { notifyError } from '@/application/notices';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { LiftPicker } from '@/features/lifts/LiftPicker';
import { useCoachState, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { TurnMark } from './TurnMark';

/** Picks lifts, and hands the editor its list back with them at the end. */
export function RoutineLiftsScreen({ route, navigation }: ScreenProps<'RoutineLifts'>): ReactNode {
  const { lifts } = route.params;
  const context = useUserContext();
  const coach = useCoachState();
  const [pickedIds, setPickedIds] = useState<LiftId[]>([]);

  function toggle(liftId: LiftId): void {
    if (pickedIds.includes(liftId)) {
      setPickedIds(pickedIds.filter(picked => picked !== liftId));
    } else if (lifts.length + pickedIds.length < ROUTINE_LIMITS.lifts.max) {
      setPickedIds([...pickedIds, liftId]);
    } else {
      notifyError(context, t('routines.picker.full', ROUTINE_LIMITS.lifts));
    }
  }

  function add(): void {
    const added = pickedIds.map(liftId => ({ liftId, ranges: suggestedRanges(coach, liftId) }));
    navigation.popTo('RoutineEditor', { lifts: [...lifts, ...added] }, { merge: true });
  }

  return (
    <Screen
      hasOwnScroll
      header={<Header title={t('routines.editor.add')} />}
      footer={
        <Button
          label={t('routines.picker.add', { count: pickedIds.length })}
          isDisabled={pickedIds.length === 0}
          onPress={add}
        />
      }
    >
      <LiftPicker
        canPick={liftId => !lifts.some(lift => lift.liftId === liftId)}
        trailingOf={liftId => <TurnMark turn={pickedIds.indexOf(liftId) + 1} />}
        onPick={toggle}
      />
      <LeaveGuard hasChanges={pickedIds.length > 0} />
    </Screen>
  );
}
