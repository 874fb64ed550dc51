import { isArchived, isOwnLift, liftCalled, liftName, type Lift, type LiftId } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { changeOwnLift } from '@/application/ownLifts';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { CreateLiftSheet } from './CreateLiftSheet';

type AddLiftButtonProps = {
  /** What was searched for. */
  name: string;
  measure?: Lift['measure'];
  isPrimary: boolean;
  onAdded: (liftId: LiftId) => void;
};

/** Creates the lift that a search did not find, or restores it if it is archived. */
export function AddLiftButton({
  name,
  measure,
  isPrimary,
  onAdded,
}: AddLiftButtonProps): ReactNode {
  const run = useRunAction();
  const coach = useCoachState();
  const [isCreating, setIsCreating] = useState(false);
  const variant = isPrimary ? 'primary' : 'secondary';
  const existingId = name === '' ? undefined : liftCalled(coach, name);

  if (existingId && isOwnLift(existingId) && isArchived(coach, existingId)) {
    const restore = (): void =>
      run(context => {
        changeOwnLift(context, existingId, { isArchived: false });
        onAdded(existingId);
      });
    const label = t('ownLifts.picker.archivedMatch', { name: liftName(coach, existingId) });
    return <Button label={label} variant={variant} onPress={restore} />;
  }

  const initialName = existingId ? '' : name;
  return (
    <>
      <Button
        icon="plus"
        label={initialName ? t('ownLifts.createNamed') : t('ownLifts.create')}
        variant={variant}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <CreateLiftSheet
          initialName={initialName}
          measure={measure}
          onCreated={onAdded}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
