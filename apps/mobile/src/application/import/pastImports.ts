import {
  groupBy,
  inHistoryOrder,
  isLiftInUse,
  isSession,
  nextEntryAt,
  profileFrom,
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
import { changeByMonth, type Follower } from './byMonth';
import { choiceIdFor } from './ids';
import { readAllReports } from './reports';

function readChoices(storage: UserStorage): Choice[] {
  return storage
    .keysUnder('choice')
    .flatMap(key => storage.get(key)?.row ?? [])
    .sort(inHistoryOrder);
}

/** Those that still have a session, the latest first. */
export async function listImports({ storage }: UserContext): Promise<PastImport[]> {
  const imports = readChoices(storage).filter(choice => choice.kind === 'import_history');
  if (imports.length === 0) return [];

  const reportsByImport = groupBy(await readAllReports(storage), report => report.importId);
  return imports
    .map(({ id, at, source, sessionCount }) => ({
      id,
      at,
      source,
      sessionCount,
      sessionsLeft: reportsByImport.get(id)?.length ?? 0,
    }))
    .filter(({ sessionsLeft }) => sessionsLeft > 0)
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

  const reversals = all
    .filter(isToReverse)
    .flatMap(choice => reverseOf(choice, coach, all) ?? [])
    .map(details => ({ ...details, id: services.newId(), at }));
  saveNewEntries(storage, reversals);
}

/** Deletes its sessions, and takes back the lifts, notes and bells that came with them. */
export async function undoImport(
  context: UserContext,
  importId: string,
  follower: Follower = {},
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
    follower,
  );
  if (!isComplete) return;

  reverseChoices(context, importId);
  refreshAndSync(context);
  represcribeOpenSession(context);
}
