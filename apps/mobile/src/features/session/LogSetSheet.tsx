import {
  SIDES,
  type BestSet,
  type ExerciseId,
  type Session,
  type Side,
  type Slot,
} from '@rung/domain';
import { List, Row, Segments } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { logSets, type SetEntry, type SetOrigin } from '@/application/session/sets';
import type { UnsavedWork } from '@/components/LeaveSheet';
import { Sheet } from '@/components/Sheet';
import { HandsFreeOffer } from '@/features/handsFree/HandsFreeOffer';
import { SetForm } from '@/features/sets/SetForm';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';

export type SetToLog = {
  session: Session;
  exerciseId: ExerciseId;
  /** One set, or the left and the right of a round. */
  slots: Slot[];
  initial: BestSet;
  targetEffort: number | undefined;
};

export type CameraTrouble = 'refused' | 'failed';

type LogSetSheetProps = SetToLog & {
  origin?: SetOrigin;
  /** Why the user is entering a set that they meant a camera to count. */
  cameraTrouble?: CameraTrouble;
  /** What the set was filled in from, if closing the sheet loses that. */
  work?: UnsavedWork;
  onLogged?: () => void;
  onClose: () => void;
};

export function LogSetSheet({
  session,
  exerciseId,
  slots,
  initial,
  targetEffort,
  origin,
  cameraTrouble,
  work,
  onLogged,
  onClose,
}: LogSetSheetProps): ReactNode {
  const nameOf = useLiftName();
  const run = useRunAction();
  const [sides, setSides] = useState<Side | 'both'>('both');
  const onlySide = slots.length === 1 ? slots[0]?.side : null;

  const log = (entry: SetEntry): void =>
    run(context => {
      logSets(
        context,
        exerciseId,
        slots.filter(({ side }) => sides === 'both' || side === sides),
        entry,
        origin,
      );
      onLogged?.();
      return context.services.cues.confirm();
    });

  return (
    <Sheet
      title={joinWithDots(nameOf(exerciseId), onlySide && t(`sets.sides.${onlySide}`))}
      hasChanges={work !== undefined}
      work={work}
      onClose={onClose}
    >
      {cameraTrouble && (
        <List>
          <Row
            icon="camera-off"
            iconTone="caution"
            title={t('common.openSettings')}
            detail={t(`camera.trouble.${cameraTrouble}`)}
            onPress={() => run(() => Linking.openSettings())}
          />
        </List>
      )}
      {cameraTrouble === 'refused' && <HandsFreeOffer mode="clock" onAccepted={onLogged} />}
      {slots.length > 1 && (
        <Segments
          label={t('sets.side')}
          values={['both', ...SIDES]}
          selected={sides}
          labelOf={side => t(`sets.sides.${side}`)}
          onSelect={setSides}
        />
      )}
      <SetForm
        session={session}
        liftId={exerciseId}
        initial={initial}
        targetEffort={targetEffort}
        onSubmit={log}
      />
    </Sheet>
  );
}
