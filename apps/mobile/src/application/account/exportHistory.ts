import {
  inHistoryOrder,
  isChoice,
  isSession,
  readingsOf,
  SIGNAL_NAMES,
  type Entry,
  type ReadinessDay,
} from '@rung/domain';
import { entriesIn, monthsOf } from '@/data/local/indexes';
import type { UserStorage } from '@/data/local/schema';
import type { UserContext } from '../context';
import { yieldThread } from '../yieldThread';
import { CSV_HEADER, csvLinesOf } from './csv';

export type ExportFormat = 'csv' | 'json';

/** Gives the thread back between months, because years of them take seconds. */
async function mapMonths<Result>(
  storage: UserStorage,
  read: (entries: Entry[]) => Result,
): Promise<Result[]> {
  const results = [];
  for (const month of monthsOf(storage)) {
    results.push(read(entriesIn(storage, month).sort(inHistoryOrder)));
    await yieldThread();
  }
  return results;
}

async function toCsv({ storage, training }: UserContext): Promise<string> {
  const { coach } = training.getState();
  const months = await mapMonths(storage, entries => csvLinesOf(entries.filter(isSession), coach));
  return CSV_HEADER + months.join('');
}

/** Each signal's own field gives a reading whenever the day has one, from whichever source. */
function toExportedDay(day: ReadinessDay): ReadinessDay {
  const exported = { ...day };
  for (const signal of SIGNAL_NAMES) exported[signal] = readingsOf(day, signal)[0] ?? null;
  return exported;
}

async function toJson({ storage, training }: UserContext): Promise<string> {
  const entries = (await mapMonths(storage, ofMonth => ofMonth)).flat();
  const { profile, routines } = training.getState().coach;
  return JSON.stringify({
    profile,
    routines,
    sessions: entries.filter(isSession),
    choices: entries.filter(isChoice),
    readiness: storage
      .keysUnder('day')
      .sort()
      .flatMap(key => storage.get(key)?.row ?? [])
      .map(toExportedDay),
    fromNewerVersion: storage.keysUnder('unknown').flatMap(key => storage.get(key)?.row ?? []),
  });
}

const FORMATS = {
  csv: { mimeType: 'text/csv', write: toCsv },
  json: { mimeType: 'application/json', write: toJson },
};

export async function exportHistory(context: UserContext, format: ExportFormat): Promise<void> {
  const { mimeType, write } = FORMATS[format];
  const name = `rung-${context.training.getState().today}.${format}` as const;
  await context.services.shareFile({ name, mimeType, text: await write(context) });
}
