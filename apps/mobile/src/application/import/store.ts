import {
  entriesOf,
  groupBy,
  isOwnLift,
  monthOf,
  nextEntryAt,
  type Choice,
  type ChoiceDetails,
  type Profile,
} from '@rung/domain';
import { saveNewEntries } from '@/data/local/bulkWrites';
import { monthsOf } from '@/data/local/indexes';
import type { ImportPlan } from '@/types/import';
import type { UserContext } from '../context';
import { represcribeOpenSession } from '../session/represcribe';
import { changeByMonth, type ProgressOptions } from './byMonth';
import { choiceIdFor } from './ids';
import { isEmptyPlan } from './plan';

/** What an import changes besides its sessions. */
function changesIn(plan: ImportPlan, profile: Profile): ChoiceDetails[] {
  const { names, routines, liftNotes, bells } = plan;
  const changes: ChoiceDetails[] = [];
  const newLiftNames = new Map(names.map(name => [name.destination, name.newLiftName]));
  for (const [liftId, name] of newLiftNames) {
    if (name && isOwnLift(liftId)) {
      changes.push({ kind: 'save_own_lift', liftId, name, isArchived: false });
    }
  }
  for (const routine of routines) changes.push({ kind: 'save_routine', routine });
  for (const [liftId, note] of entriesOf(liftNotes)) {
    changes.push({ kind: 'note_lift', liftId, note });
  }
  if (bells.length > 0) {
    const suggested = Object.fromEntries(bells.map(({ lift, loadKg }) => [lift, loadKg]));
    const knownBellsKg = { ...profile.knownBellsKg, ...suggested };
    changes.push({ kind: 'change_profile', changes: { knownBellsKg } });
  }
  return changes;
}

function choicesFor({ services, training }: UserContext, plan: ImportPlan): Choice[] {
  const { coach } = training.getState();
  const { importId, source, sessions } = plan;
  const at = nextEntryAt(coach, services.clock.now());
  return [
    { kind: 'import_history', id: importId, at, source, sessionCount: sessions.length },
    ...changesIn(plan, coach.profile).map(change => ({
      ...change,
      id: choiceIdFor(importId, change),
      at,
    })),
  ];
}

/**
 * Says whether it got to the end. One that was stopped or killed is listed with the sessions that it
 * has, and the same file then brings the rest.
 */
export async function storeImport(
  context: UserContext,
  plan: ImportPlan,
  options: ProgressOptions = {},
): Promise<boolean> {
  const { storage } = context;
  if (isEmptyPlan(plan)) return true;
  saveNewEntries(storage, choicesFor(context, plan));

  const byMonth = groupBy(plan.sessions, ({ at }) => monthOf(at));
  const isComplete = await changeByMonth(
    context,
    {
      months: [...new Set([...monthsOf(storage), ...byMonth.keys()])].sort(),
      sessionsIn: month => byMonth.get(month) ?? [],
      write: sessions => saveNewEntries(storage, sessions),
    },
    options,
  );
  if (isComplete) represcribeOpenSession(context);
  return isComplete;
}
