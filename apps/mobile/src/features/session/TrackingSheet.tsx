import { exerciseOf, type ExerciseId } from '@rung/domain';
import { Option, type IconName } from '@rung/ui';
import type { ReactNode } from 'react';
import { rememberTracking } from '@/application/preferences';
import { Sheet } from '@/components/Sheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { Tracking } from '@/types/session';

const METHODS: { method: Tracking; icon: IconName; needsCounter?: true }[] = [
  { method: 'camera', icon: 'scan', needsCounter: true },
  { method: 'manual', icon: 'pencil' },
  { method: 'video', icon: 'video', needsCounter: true },
  { method: 'cardio', icon: 'footprints' },
];

type TrackingSheetProps = {
  liftId: ExerciseId;
  current: Tracking;
  onChosen: (method: Tracking) => void;
  onClose: () => void;
};

export function TrackingSheet({
  liftId,
  current,
  onChosen,
  onClose,
}: TrackingSheetProps): ReactNode {
  const nameOf = useLiftName();
  const name = nameOf(liftId);
  const { counter } = exerciseOf(liftId);
  const run = useRunAction();
  const choose = (method: Tracking): void =>
    run(context => {
      rememberTracking(context, liftId, method);
      onClose();
      onChosen(method);
    });

  return (
    <Sheet
      title={t('session.tracking.title')}
      text={t('session.tracking.text', { lift: name })}
      onClose={onClose}
    >
      {METHODS.filter(({ needsCounter }) => !needsCounter || counter).map(({ method, icon }) => (
        <Option
          key={method}
          icon={icon}
          title={t(`session.tracking.${method}.name`)}
          detail={t(`session.tracking.${method}.detail`)}
          isSelected={method === current}
          onPress={() => choose(method)}
        />
      ))}
    </Sheet>
  );
}
