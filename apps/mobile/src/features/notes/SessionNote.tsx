import type { Session } from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { saveSessionNote } from '@/application/notes';
import { t } from '@/i18n';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';

type SessionNoteProps = { session: Session };

export function SessionNote({ session: { id, note = '' } }: SessionNoteProps): ReactNode {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <NoteCard note={note} addLabel={t('notes.session.add')} onPress={() => setIsEditing(true)} />
      {isEditing && (
        <NoteSheet
          title={t('notes.session.title')}
          note={note}
          onSave={(context, text) => saveSessionNote(context, id, text)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
