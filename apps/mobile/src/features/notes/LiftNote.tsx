import { nameInSentence, type LiftId } from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { saveLiftNote } from '@/application/notes';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';

type LiftNoteSheetProps = { liftId: LiftId; onClose: () => void };

export function LiftNoteSheet({ liftId, onClose }: LiftNoteSheetProps): ReactNode {
  const coach = useCoachState();
  return (
    <NoteSheet
      title={t('notes.lift.title', { lift: nameInSentence(coach, liftId) })}
      text={t('notes.lift.text')}
      note={coach.liftNotes[liftId] ?? ''}
      onSave={(context, text) => saveLiftNote(context, liftId, text)}
      onClose={onClose}
    />
  );
}

type LiftNoteProps = { liftId: LiftId; lines?: number };

export function LiftNote({ liftId, lines }: LiftNoteProps): ReactNode {
  const { liftNotes } = useCoachState();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <NoteCard
        note={liftNotes[liftId] ?? ''}
        addLabel={t('notes.lift.add')}
        lines={lines}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <LiftNoteSheet liftId={liftId} onClose={() => setIsEditing(false)} />}
    </>
  );
}
