import type { RoutineLift } from '@rung/domain';
import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';
import { useNewRoutine } from './useNewRoutine';

type SaveAsRoutineButtonProps = { lifts: RoutineLift[]; name?: string };

/** Draws nothing when there is no lift to save, as after cardio alone. */
export function SaveAsRoutineButton({ lifts, name }: SaveAsRoutineButtonProps): ReactNode {
  const newRoutine = useNewRoutine();
  if (lifts.length === 0) return null;
  return (
    <Button label={t('routines.saveAs')} variant="link" onPress={() => newRoutine(lifts, name)} />
  );
}
