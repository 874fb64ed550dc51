import { zodResolver } from '@hookform/resolvers/zod';
import { formatCount, isNoteTooLong, LONGEST_NOTE, tidyNote } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import type { UserContext } from '@/application/context';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Field } from '@/components/forms/Field';
import { Sheet } from '@/components/Sheet';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';

const LIMIT = { most: formatCount(LONGEST_NOTE) };

const noteForm = z.object({
  note: z
    .string()
    .overwrite(tidyNote)
    .refine(note => !isNoteTooLong(note), t('notes.tooLong', LIMIT)),
});

type NoteFormProps = { note: string; onSubmit: (note: string) => void; onCancel: () => void };

function NoteForm({ note, onSubmit, onCancel }: NoteFormProps): ReactNode {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ mode: 'onChange', resolver: zodResolver(noteForm), defaultValues: { note } });
  const submit = (): void => void handleSubmit(values => onSubmit(values.note))();

  return (
    <>
      <Field
        multiline
        control={control}
        name="note"
        label={t('notes.label')}
        hint={t('notes.hint', LIMIT)}
      />
      {/* An untouched note is not saved, so that it never replaces one that has synced meanwhile. */}
      <Button label={t('common.save')} onPress={isDirty ? submit : onCancel} />
    </>
  );
}

type NoteSheetProps = {
  title: string;
  text?: string;
  note: string;
  onSave: (context: UserContext, note: string) => void;
  onClose: () => void;
};

export function NoteSheet({ note, onSave, onClose, ...words }: NoteSheetProps): ReactNode {
  const run = useRunAction();
  const [isRemoving, setIsRemoving] = useState(false);

  function save(context: UserContext, newNote: string): void {
    onSave(context, newNote);
    onClose();
  }

  return (
    <>
      <Sheet {...words} onClose={onClose}>
        <NoteForm
          note={note}
          onSubmit={typed => run(context => save(context, typed))}
          onCancel={onClose}
        />
        {note !== '' && (
          <Button
            label={t('notes.remove.open')}
            variant="dangerLink"
            onPress={() => setIsRemoving(true)}
          />
        )}
      </Sheet>
      {isRemoving && (
        <ConfirmSheet
          isDestructive
          title={t('notes.remove.title')}
          text={t('notes.remove.text')}
          confirmLabel={t('notes.remove.confirm')}
          onConfirm={context => save(context, '')}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </>
  );
}
