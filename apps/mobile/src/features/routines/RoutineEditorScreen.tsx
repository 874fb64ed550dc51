import { zodResolver } from '@hookform/resolvers/zod';
import { routineName } from '@rung/contract';
import {
  lowerCaseName,
  MOST_ROUTINE_SETS,
  ROUTINE_LIMITS,
  shortLiftName,
  sizeProblemOf,
  type LiftNames,
  type RoutineLift,
} from '@rung/domain';
import { Button, EmptyState, FieldError, Screen, Section } from '@rung/ui';
import { dequal } from 'dequal/lite';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { saveRoutine } from '@/application/routines/manage';
import { isUntouched } from '@/application/session/finish';
import { Field } from '@/components/forms/Field';
import { Header } from '@/components/Header';
import { LeaveGuard } from '@/components/LeaveGuard';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState, useTraining, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { EditableLifts } from './EditableLifts';

const SIZE_LIMITS = { lifts: ROUTINE_LIMITS.lifts.max, sets: MOST_ROUTINE_SETS };

/** For someone who types none: the first two lifts, or as much of that as fits. */
function suggestName(names: LiftNames, [first, second]: RoutineLift[]): string {
  if (!first) return t('routines.editor.untitled');
  const opener = shortLiftName(names, first.liftId);
  const both =
    second &&
    t('routines.editor.twoLifts', { first: opener, second: lowerCaseName(names, second.liftId) });
  return (
    [both, opener].find(name => routineName.safeParse(name).success) ??
    t('routines.editor.untitled')
  );
}

export function RoutineEditorScreen({
  route,
  navigation,
}: ScreenProps<'RoutineEditor'>): ReactNode {
  const { opened, lifts, name: firstName = '' } = route.params;
  const run = useRunAction();
  const { newId } = useUserContext().services;
  const [id] = useState(() => opened?.id ?? newId());
  const [firstLifts] = useState(lifts);
  const isBeingTrained = useTraining(
    ({ open }) => open !== null && open.session.routine?.id === id && !isUntouched(open),
  );

  const suggestedName = suggestName(useCoachState(), lifts);
  const typedName = z
    .string()
    .transform(typed => typed.trim() || suggestedName)
    .pipe(routineName);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: typedName })),
    defaultValues: { name: firstName },
  });
  const problem = sizeProblemOf(lifts);
  const addLifts = (): void => navigation.navigate('RoutineLifts', { lifts });

  const save = handleSubmit(({ name }) =>
    run(context => {
      saveRoutine(context, { id, name, lifts }, opened);
      navigation.popTo('Routine', { routineId: id });
    }),
  );

  return (
    <Screen
      header={<Header title={opened ? t('routines.edit') : t('routines.new')} />}
      footer={
        lifts.length === 0 ? (
          <Button label={t('routines.editor.add')} icon="plus" onPress={addLifts} />
        ) : (
          <>
            {problem && (
              <FieldError message={t(`routines.editor.problems.${problem}`, SIZE_LIMITS)} />
            )}
            <Button
              label={t('routines.editor.save')}
              isDisabled={problem !== null}
              onPress={() => void save()}
            />
          </>
        )
      }
    >
      <Field
        control={control}
        name="name"
        label={t('routines.editor.name')}
        placeholder={suggestedName}
        hint={isBeingTrained ? t('routines.editor.openSession') : undefined}
        returnKeyType="done"
      />
      {lifts.length === 0 ? (
        <EmptyState
          icon="dumbbell"
          title={t('routines.editor.empty')}
          text={t('routines.editor.emptyText')}
        />
      ) : (
        <>
          <Section title={t('routines.editor.lifts')}>
            <EditableLifts
              lifts={lifts}
              onChange={changed => navigation.setParams({ lifts: changed })}
            />
          </Section>
          <Button
            label={t('routines.editor.add')}
            icon="plus"
            variant="secondary"
            onPress={addLifts}
          />
        </>
      )}
      <LeaveGuard hasChanges={formState.isDirty || !dequal(lifts, firstLifts)} />
    </Screen>
  );
}
