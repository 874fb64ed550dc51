import {
  findRoutine,
  groupBy,
  inHistoryOrder,
  isLiftInUse,
  isSession,
  nextEntryAt,
  profileFrom,
  recentRoutines,
  scheduledRoutines,
  withChoice,
  type Choice,
  type ChoiceDetails,
  type CoachState,
} from '@rung/domain';
import { dequal } from 'dequal/lite';
import { saveDeletions, saveNewEntries } from '@/data/local/bulkWrites';
import { entriesIn, monthsOf } from '@/data/local/indexes';
import type { UserStorage } from '@/data/local/schema';
import type { PastImport } from '@/types/import';
import type { UserContext } from '../context';
import { refreshAndSync } from '../refresh';
import { represcribeOpenSession } from '../session/represcribe';
import { changeByMonth, type ProgressOptions } from './byMonth';
import { choiceIdFor } from './ids';

function readChoices(storage: UserStorage): Choice[] {
  return storage
    .keysUnder('choice')
    .flatMap(key => storage.get(key)?.row ?? [])
    .sort(inHistoryOrder);
}

/** For each routine of an import that the user has not changed, scheduled or lately done. */
function routineDeletions(importId: string, coach: CoachState, all: Choice[]): ChoiceDetails[] {
  const inUse = [...scheduledRoutines(coach), ...recentRoutines(coach)];
  return all
    .filter(choice => choice.kind === 'save_routine')
    .filter(choice => choice.id === choiceIdFor(importId, choice))
    .filter(({ routine }) => dequal(findRoutine(coach.routines, routine.id), routine))
    .filter(({ routine }) => !findRoutine(inUse, routine.id))
    .map(({ routine }) => ({ kind: 'delete_routine', routineId: routine.id }));
}

/** Those that still have a session or a routine, the latest first. */
export function listImports({ storage, training }: UserContext): PastImport[] {
  const { coach, history } = training.getState();
  const all = readChoices(storage);
  const imports = all.filter(choice => choice.kind === 'import_history');
  if (imports.length === 0) return [];

  const sessionsByImport = groupBy(history.summaries(), summary => summary.importId);
  return imports
    .map(({ id, at, source, sessionCount }) => ({
      id,
      at,
      source,
      sessionCount,
      sessionsLeft: sessionsByImport.get(id)?.length ?? 0,
      routinesLeft: routineDeletions(id, coach, all).length,
    }))
    .filter(({ sessionsLeft, routinesLeft }) => sessionsLeft + routinesLeft > 0)
    .reverse();
}

/** Null for what the user has changed or made use of since. */
function reverseOf(choice: Choice, coach: CoachState, all: Choice[]): ChoiceDetails | null {
  if (choice.kind === 'save_own_lift') {
    const { kind, liftId, name } = choice;
    const isUnchanged = dequal(coach.ownLifts[liftId], { name, isArchived: false });
    return isUnchanged && !isLiftInUse(coach, liftId)
      ? { kind, liftId, name, isArchived: true }
      : null;
  }
  if (choice.kind === 'note_lift' && coach.liftNotes[choice.liftId] === choice.note) {
    return { kind: 'note_lift', liftId: choice.liftId, note: '' };
  }
  if (
    choice.kind === 'change_profile' &&
    dequal(choice.changes.knownBellsKg, coach.profile.knownBellsKg)
  ) {
    const without = profileFrom(all.filter(other => other !== choice));
    return { kind: 'change_profile', changes: { knownBellsKg: without?.knownBellsKg ?? {} } };
  }
  return null;
}

function reverseChoices({ services, storage, training }: UserContext, importId: string): void {
  const { coach } = training.getState();
  const all = readChoices(storage);
  const at = nextEntryAt(coach, services.clock.now());
  // A lift may have come with an import that is undone already, and have been kept for this one.
  const allImportIds = all.filter(({ kind }) => kind === 'import_history').map(({ id }) => id);
  const isToReverse = (choice: Choice): boolean =>
    (choice.kind === 'save_own_lift' ? allImportIds : [importId]).some(
      id => choice.id === choiceIdFor(id, choice),
    );

  // The routines go first, since a lift that one of them has is in use.
  const deletions = routineDeletions(importId, coach, all);
  const withoutRoutines = deletions.reduce(withChoice, coach);
  const reversals = all
    .filter(isToReverse)
    .flatMap(choice => reverseOf(choice, withoutRoutines, all) ?? []);
  saveNewEntries(
    storage,
    [...deletions, ...reversals].map(details => ({ ...details, id: services.newId(), at })),
  );
}

/** Deletes its sessions, and takes back the lifts, routines, notes and bells that came with them. */
export async function undoImport(
  context: UserContext,
  importId: string,
  options: ProgressOptions = {},
): Promise<void> {
  const { storage } = context;
  const isComplete = await changeByMonth(
    context,
    {
      months: monthsOf(storage),
      sessionsIn: month =>
        entriesIn(storage, month)
          .filter(isSession)
          .filter(session => session.importId === importId),
      write: sessions => saveDeletions(storage, sessions),
    },
    options,
  );
  if (!isComplete) return;

  reverseChoices(context, importId);
  refreshAndSync(context);
  represcribeOpenSession(context);
}
