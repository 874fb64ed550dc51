import { isSession } from '@rung/domain';
import { logCardio } from '@/application/cardio/log';
import { changeProfile } from '@/application/choices';
import { correctSession, deleteSession } from '@/application/corrections';
import { saveSleep } from '@/application/readiness';
import { agendaOf } from '@/application/session/agenda';
import { finishSession } from '@/application/session/finish';
import { requireOpen } from '@/application/session/open';
import { logSets } from '@/application/session/sets';
import { startPlannedSession } from '@/application/session/start';
import { aCardioLog } from './builders';
import { storedEntries } from './headlessApp';

/** Does random things in the app, and keeps its own account of the sets that must survive. */
export function createRandomUser(random) {
  const pickFrom = list => list[Math.floor(random() * list.length)];
  const keptSets = new Map();

  function logASet(context) {
    startPlannedSession(context);
    const [{ liftId, nextSlots }] = agendaOf(requireOpen(context));
    logSets(context, liftId, nextSlots, { amount: 5, loadKg: 12, effort: 7 });
    const { session } = requireOpen(context);
    for (const set of session.sets) keptSets.set(set.id, { sessionId: session.id });
  }

  function finish(context) {
    if (context.training.getState().open) finishSession(context);
  }

  function logARun(context) {
    logCardio(context, { kind: 'alone' }, context.training.getState().today, aCardioLog());
  }

  function changeBells(context) {
    changeProfile(context, { bellsKg: pickFrom([[12], [12, 16], [8, 16]]) });
  }

  function enterSleep(context) {
    saveSleep(context, pickFrom([5, 7, 9]));
  }

  function correctASet(context, session) {
    correctSession(context, session.id, {
      sets: [{ ...pickFrom(session.sets), reps: pickFrom([1, 4, 9]) }],
    });
  }

  function removeASet(context, session) {
    const { id } = pickFrom(session.sets);
    keptSets.delete(id);
    correctSession(context, session.id, { removedLogIds: [id] });
  }

  function deleteASession(context, session) {
    for (const [id, { sessionId }] of keptSets) if (sessionId === session.id) keptSets.delete(id);
    deleteSession(context, session.id);
  }

  function changeThePast(context) {
    const sessions = storedEntries(context.storage).filter(
      entry => isSession(entry) && entry.endedAt && entry.sets.length > 1,
    );
    const change = pickFrom([
      correctASet,
      correctASet,
      correctASet,
      removeASet,
      removeASet,
      deleteASession,
    ]);
    if (sessions.length > 0) change(context, pickFrom(sessions));
  }

  return {
    finish,
    keptSetIds: () => [...keptSets.keys()],
    act(context) {
      if (random() < 0.5) {
        logASet(context);
      } else {
        pickFrom([finish, logARun, changeBells, enterSleep, changeThePast, changeThePast])(context);
      }
    },
  };
}
