import { exerciseOf, formatAmount, timingOf, type ExerciseId } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { AgendaLift } from '@/application/session/agenda';
import { pickLift } from '@/application/session/lifts';
import { startHold } from '@/application/session/timers';
import { StartBlockButton } from '@/features/formats/StartBlockButton';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { OpenSession, Tracking } from '@/types/session';
import type { CameraTrouble } from './LogSetSheet';
import { TrackingSheet } from './TrackingSheet';

const HALF = { variant: 'secondary', className: 'min-w-2/5 grow' } as const;

type ExerciseActionsProps = {
  open: OpenSession;
  lift: AgendaLift;
  exerciseId: ExerciseId;
  amount: number;
  onLog: (cameraTrouble?: CameraTrouble) => void;
};

export function ExerciseActions({
  open,
  lift,
  exerciseId,
  amount,
  onLog,
}: ExerciseActionsProps): ReactNode {
  const { liftId, target } = lift;
  const [dueSlot] = lift.openSlots;
  const { measure, counter: movement } = exerciseOf(exerciseId);
  const navigation = useStackNavigation();
  const run = useRunAction();
  const tracking = useTraining(({ preferences }) => preferences.tracking[liftId] ?? 'manual');
  const [isChoosing, setIsChoosing] = useState(false);

  const track: Record<Tracking, () => void> = {
    manual: onLog,
    camera: () =>
      run(async ({ services }) => {
        if (movement && (await services.pose.requestAccess())) {
          navigation.navigate('Camera', { exerciseId, movement });
        } else {
          onLog('refused');
        }
      }),
    video: () => navigation.navigate('Video', { exerciseId }),
    cardio: () =>
      navigation.navigate('Cardio', {
        place: { kind: 'in_session', replaces: dueSlot ? { liftId, round: dueSlot.round } : null },
      }),
  };

  if (target && !dueSlot) {
    return (
      <View className="flex-row flex-wrap gap-2">
        <Button {...HALF} label={t('session.extraSet')} icon="plus" onPress={onLog} />
        <Button
          label={t('session.goOn')}
          className="min-w-2/5 grow"
          onPress={() => run(context => pickLift(context, null))}
        />
      </View>
    );
  }

  const manualLabel = target ? t('session.logPlannedSet') : t('session.logSet');
  const trackButton =
    tracking === 'manual' ? (
      <Button label={manualLabel} icon="check" onPress={onLog} />
    ) : (
      <Button label={t(`session.tracking.${tracking}.action`)} onPress={track[tracking]} />
    );
  const isByTheClock = target !== null && timingOf(liftId, target) !== null;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {measure === 'seconds' && !open.progress.isBackdated && (
          <Button
            {...HALF}
            label={t('session.time', { amount: formatAmount(liftId, amount) })}
            icon="timer"
            onPress={() => run(context => startHold(context, liftId, amount))}
          />
        )}
        {movement && tracking === 'manual' && (
          <Button
            {...HALF}
            label={t('session.tracking.camera.name')}
            icon="scan"
            onPress={track.camera}
          />
        )}
        <Button
          {...HALF}
          label={t('session.tracking.open')}
          icon="sliders-horizontal"
          onPress={() => setIsChoosing(true)}
        />
      </View>
      {isByTheClock ? <StartBlockButton open={open} lift={lift} /> : trackButton}
      {isChoosing && (
        <TrackingSheet
          liftId={exerciseId}
          current={tracking}
          onChosen={method => track[method]()}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
