import {
  groupBy,
  isNoteTooLong,
  LIMITS,
  roundTo,
  ROUTINE_LIMITS,
  toKg,
  type Session,
  type Unit,
} from '@rung/domain';
import type {
  FileRow,
  ImportAnswers,
  ImportFile,
  ImportPlan,
  ImportTotals,
  LeftOutRow,
  NameMapping,
  RowFault,
} from '@/types/import';
import type { UserContext } from '../../context';
import { createPacer, type OnProgress } from '../pacer';
import { suggestBells } from './bells';
import { missingOwnLifts, newLiftNotes, newRoutines } from './library';
import { mapNames } from './names';
import { findNewWorkouts } from './newWorkouts';
import { faultOf, isCardio, mappingKeyOf, mappingKeyOfLift } from './rows';
import { noteOf, toSession, type MappedRow } from './session';

const SESSION_FULL: RowFault = { kind: 'session_full' };

function checkRows(
  rows: FileRow[],
  mappings: Map<string, NameMapping>,
  unit: Unit,
): { kept: MappedRow[]; leftOut: LeftOutRow[] } {
  const kept: MappedRow[] = [];
  const leftOut: LeftOutRow[] = [];
  const counts = { setsInSession: 0, cardioInSession: 0 };

  for (const row of rows) {
    const mapping = mappings.get(mappingKeyOf(row));
    if (!mapping) throw new Error('A name has no mapping.');
    const limit = isCardio(mapping.destination) ? 'cardioInSession' : 'setsInSession';
    const fault =
      counts[limit] < LIMITS[limit].max ? faultOf(row, mapping.destination, unit) : SESSION_FULL;
    if (fault) {
      leftOut.push({ number: row.number, name: row.name, fault });
    } else {
      counts[limit] += 1;
      kept.push({ row, mapping });
    }
  }
  return { kept, leftOut };
}

function totalsOf(rows: MappedRow[], unit: Unit): ImportTotals {
  const counts = { sets: 0, warmUps: 0, withoutReps: 0 };
  // Pounds are converted once, so that the rounding of each load does not add up.
  const volume = { kg: 0, lb: 0 };
  for (const { row } of rows) {
    if (row.isWarmUp) {
      counts.warmUps += 1;
    } else if (row.reps) {
      counts.sets += 1;
      volume[row.unit ?? unit] += row.reps * row.weight;
    } else {
      counts.withoutReps += 1;
    }
  }
  return { ...counts, volumeKg: roundTo(volume.kg + toKg(volume.lb, 'lb'), 2) };
}

/** The names of these rows, and those of lifts that come with the file even if they have none. */
function namesIn(rows: MappedRow[], ofLifts: NameMapping[]): ImportPlan['names'] {
  const rowsByMapping = groupBy(rows, ({ mapping }) => mapping);
  return [...new Set([...rowsByMapping.keys(), ...ofLifts])]
    .map(mapping => ({ ...mapping, rowCount: rowsByMapping.get(mapping)?.length ?? 0 }))
    .sort((a, b) => b.rowCount - a.rowCount);
}

export function isEmptyPlan({ sessions, routines }: ImportPlan): boolean {
  return sessions.length === 0 && routines.length === 0;
}

export function defaultAnswers({ dates }: ImportFile): ImportAnswers {
  return { unit: 'kg', dateOrder: 'order' in dates ? dates.order : 'day_first', picks: {} };
}

/** Works out all that importing a file would store, and stores none of it. */
export async function planImport(
  context: UserContext,
  file: ImportFile,
  answers: ImportAnswers,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  const { services, training } = context;
  const { coach, today } = training.getState();
  const { unit } = answers;
  const importId = services.newId();
  const now = services.clock.now();

  const found = await findNewWorkouts(context, file.workouts, answers.dateOrder);
  const { workouts, alreadyThere } = found;
  const { library } = file;
  const mappings = await mapNames({ workouts, library }, coach, answers);

  const sessions: Session[] = [];
  const keptRows: MappedRow[] = [];
  const leftOutRows = [file.unreadable, found.leftOut];
  let shortenedNotes = 0;
  const pause = createPacer(onProgress);
  for (const [index, workout] of workouts.entries()) {
    const { kept, leftOut } = checkRows(workout.rows, mappings, unit);
    leftOutRows.push(leftOut);
    if (kept.length > 0) {
      keptRows.push(...kept);
      sessions.push(toSession(workout, kept, { importId, unit, now, coach }));
      if (isNoteTooLong(noteOf(workout))) shortenedNotes += 1;
    }
    await pause(workout.rows.length, index / workouts.length);
  }

  const routines = newRoutines(library, mappings, coach);
  const room = Math.max(0, ROUTINE_LIMITS.routines.max - coach.routines.length);
  leftOutRows.push(
    routines
      .slice(room)
      .map(({ name }) => ({ number: null, name, fault: { kind: 'routines_full' } })),
  );

  const ofLifts = missingOwnLifts(library, coach).flatMap(
    liftId => mappings.get(mappingKeyOfLift(liftId)) ?? [],
  );
  const names = namesIn(keptRows, ofLifts);
  return {
    importId,
    source: file.source,
    sessions,
    alreadyThere,
    totals: totalsOf(keptRows, unit),
    names,
    leftOut: leftOutRows.flat().sort((a, b) => (a.number ?? 0) - (b.number ?? 0)),
    routines: routines.slice(0, room),
    liftNotes: newLiftNotes({ workouts, library }, names, coach),
    shortenedNotes,
    bells: suggestBells(sessions, coach.profile, today),
  };
}
