import { t } from '@/i18n';
import type { PickedFile } from '@/ports/phone';
import type { FileRow, ImportFile, Workout } from '@/types/import';
import { ImportError } from '../importError';
import { requireSmallEnough } from '../limits';
import type { OnProgress } from '../pacer';
import { readCsv } from './csv';
import { examplesOfOrder } from './dates';
import { readRungJson } from './rungJson';

/** How an .xlsx, .ods or .numbers file begins. */
const ZIP_START = 'PK\x03\x04';

function lacksUnit({ weight, unit, distance, distanceUnit }: FileRow): boolean {
  return (weight !== 0 && unit === null) || (distance !== 0 && distanceUnit === null);
}

function dateOrderOf(workouts: Workout[]): ImportFile['dates'] {
  const examples = examplesOfOrder(workouts.flatMap(({ start, end = '' }) => [start, end]));
  const { day_first: dayFirst, month_first: monthFirst, either } = examples;
  if (dayFirst && monthFirst) {
    throw new ImportError(t('importing.errors.mixedDates', { dayFirst, monthFirst }));
  }
  if (monthFirst) return { order: 'month_first' };
  return either && !dayFirst ? { ambiguous: either } : { order: 'day_first' };
}

/** Stores nothing. It throws an `ImportError` for a file of which nothing can be used. */
export async function readImportFile(
  file: PickedFile,
  onProgress?: OnProgress,
): Promise<ImportFile> {
  requireSmallEnough(file.size);
  const text = await file.text().catch((error: unknown) => {
    throw new ImportError(t('importing.errors.unreadable'), { cause: error });
  });

  // This drops a byte order mark too.
  const trimmed = text.trimStart();
  if (trimmed === '') throw new ImportError(t('importing.errors.empty'));
  if (text.startsWith(ZIP_START)) {
    throw new ImportError(t('importing.errors.workbook'));
  }
  const contents = trimmed.startsWith('{')
    ? await readRungJson(trimmed, onProgress)
    : await readCsv(text, onProgress);

  const workouts = contents.workouts.filter(({ rows }) => rows.length > 0);
  if (workouts.length + contents.library.routines.length + contents.unreadable.length === 0) {
    throw new ImportError(t('importing.errors.noWorkouts'));
  }
  return {
    ...contents,
    workouts,
    needsUnit: workouts.some(({ rows }) => rows.some(lacksUnit)),
    dates: dateOrderOf(workouts),
  };
}
