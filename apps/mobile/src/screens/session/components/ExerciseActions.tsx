import { formatAmount, LIFTS } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { AgendaLift } from '@/application/session/agenda';
import { pickLift } from '@/application/session/lifts';
import { startCountdown } from '@/application/session/timers';
import type { Tracking } from '@/data/local/schema';
import { useAttempt } from '@/hooks/useAttempt';
import { useStack } from '@/hooks/useStack';
import { useTraining } from '@/hooks/useUser';
import { t } from '@/i18n';
import type { OpenSession } from '@/stores/training';
import { TrackingSheet } from './TrackingSheet';

type ExerciseActionsProps = {
  open: OpenSession;
  lift: AgendaLift;
  amount: number;
  onLog: () => void;
};

export function ExerciseActions({ open, lift, amount, onLog }: ExerciseActionsProps): ReactNode {
  const {
    liftId,
    target,
    openSlots: [dueSlot],
  } = lift;
  const stack = useStack();
  const attempt = useAttempt();
  const tracking = useTraining(({ preferences }) => preferences.tracking[liftId] ?? 'manual');
  const [isChoosing, setIsChoosing] = useState(false);

  const track: Record<Tracking, () => void> = {
    manual: onLog,
    cardio: () =>
      stack.navigate('Cardio', {
        place: { kind: 'in_session', replaces: dueSlot ? { liftId, round: dueSlot.round } : null },
      }),
  };

  if (target && !dueSlot) {
    return (
      <View className="flex-row gap-2">
        <Button
          label={t('session.extraSet')}
          icon="plus"
          variant="secondary"
          className="flex-1"
          onPress={onLog}
        />
        <Button
          label={t('session.goOn')}
          className="flex-1"
          onPress={() => attempt(user => pickLift(user, null))}
        />
      </View>
    );
  }

  const manualLabel = target ? t('session.asPlanned') : t('session.logSet');
  const isTimed = LIFTS[liftId].measure === 'seconds' && !open.activity.isBackdated;
  return (
    <>
      <View className="flex-row gap-2">
        {isTimed && (
          <Button
            label={t('session.time', { amount: formatAmount(liftId, amount) })}
            icon="timer"
            variant="secondary"
            className="flex-1"
            onPress={() => attempt(user => startCountdown(user, 'hold', liftId, amount))}
          />
        )}
        <Button
          label={t('session.tracking.open')}
          icon="sliders-horizontal"
          variant="secondary"
          className="flex-1"
          onPress={() => setIsChoosing(true)}
        />
      </View>
      <Button
        label={tracking === 'manual' ? manualLabel : t(`session.tracking.${tracking}.action`)}
        icon="check"
        onPress={track[tracking]}
      />
      {isChoosing && (
        <TrackingSheet
          liftId={liftId}
          current={tracking}
          onChosen={method => track[method]()}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
