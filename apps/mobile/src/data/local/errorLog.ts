import type { ErrorLog, ErrorReport } from '@/ports/errors';
import type { Clock } from '@/ports/phone';
import type { KeyValueStore } from '@/ports/storage';
import { createQueuedStore } from './queuedStore';
import { openDeviceStorage } from './schema';

const REPORTS_KEPT = 50;
const STACK_LINES_KEPT = 12;
const MESSAGE_LENGTH = 300;

const QUOTED = /".*"|“.*”/gs;
/** An address, a path, an id or a measurement. */
const WORD_WITH_DATA = /\S*[\d@/\\]\S*/g;

/** Messages quote whatever they failed on, which can be anything that the user has stored. */
function withoutData(message: string): string {
  return message.replace(QUOTED, '…').slice(0, MESSAGE_LENGTH).replace(WORD_WITH_DATA, '…');
}

function summarize(error: unknown): string {
  if (!(error instanceof Error)) return withoutData(String(error));
  const summary = `${error.name}: ${withoutData(error.message)}`;
  return error.cause === undefined ? summary : `${summary} (${summarize(error.cause)})`;
}

function stackOf(error: unknown): string[] {
  const lines = error instanceof Error && error.stack ? error.stack.split('\n') : [];
  return lines.filter(line => /^\s+at /.test(line)).slice(0, STACK_LINES_KEPT);
}

/** Keeps the latest errors on the phone. Nothing sends them anywhere unless the user shares them. */
export function createErrorLog(store: KeyValueStore, clock: Clock): ErrorLog {
  let reports: ErrorReport[] = [];

  // A repeat is only counted, so that a day offline does not push out everything else.
  function add(error: unknown): void {
    const summary = summarize(error);
    const earlier = reports.find(report => report.summary === summary);
    const report = {
      at: clock.now(),
      count: (earlier?.count ?? 0) + 1,
      summary,
      stack: stackOf(error),
    };
    reports = [...reports.filter(other => other !== earlier), report].slice(-REPORTS_KEPT);
  }

  const storage = openDeviceStorage(createQueuedStore(store, add), add);
  reports = storage.get('errors') ?? reports;

  return {
    readErrorReports: () => reports,
    reportError(error) {
      add(error);
      try {
        storage.setOrThrow('errors', reports);
      } catch (storageError) {
        add(storageError);
      }
    },
  };
}
