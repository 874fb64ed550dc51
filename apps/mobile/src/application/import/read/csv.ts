import { EMPTY_LIBRARY, isNoteTooLong } from '@rung/domain';
import Papa from 'papaparse';
import { t } from '@/i18n';
import type { FileContents, Workout } from '@/types/import';
import { yieldThread } from '../../yieldThread';
import { ImportError } from '../importError';
import { requireFewEnough, requireFewEnoughIn } from '../limits';
import type { OnProgress } from '../pacer';
import { Cells } from './cells';
import { findHeader, type FoundHeader } from './header';

const CHUNK_LENGTH = 100_000;

/** A row that has not ended is parsed again with each chunk, so an endless one is refused. */
const LONGEST_ROW = 250_000;

/** Visits every row, and lets the screen answer between chunks of them. */
function forEachRow(
  text: string,
  delimiter: string,
  visit: (values: string[], rowNumber: number) => void,
  onProgress?: OnProgress,
): Promise<void> {
  let rowsBefore = 0;
  let lengthRead = 0;

  async function visitChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    // After a stray quote, rows run together. An error past the data is in a row that is not whole yet.
    const brokenRow = errors.map(({ row }) => row ?? 0).find(row => row < data.length);
    if (brokenRow !== undefined) {
      throw new ImportError(t('importing.errors.brokenQuote', { row: rowsBefore + brokenRow + 1 }));
    }
    lengthRead += CHUNK_LENGTH;
    if (lengthRead - meta.cursor > LONGEST_ROW) {
      throw new ImportError(t('importing.errors.endlessRow', { row: rowsBefore + 1 }));
    }

    data.forEach((values, index) => visit(values, rowsBefore + index + 1));
    rowsBefore += data.length;
    onProgress?.(meta.cursor / text.length);
    await yieldThread();
  }

  return new Promise((resolve, reject) => {
    // Papa Parse reads a string in chunks too, although its types offer that only for files.
    const config = {
      delimiter,
      chunkSize: CHUNK_LENGTH,
      chunk(results: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        visitChunk(results).then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    };
    Papa.parse(text, config);
  });
}

/** Too many cells have shifted, as an unquoted decimal comma does. Too few were cut off. */
function hasWrongWidth({ columns, width }: FoundHeader, values: string[]): boolean {
  const cellsUpToReps = (columns.get('reps') ?? 0) + 1;
  return values.length > width || (values.length < width && values.length <= cellsUpToReps);
}

export async function readCsv(asSaved: string, onProgress?: OnProgress): Promise<FileContents> {
  requireFewEnoughIn(asSaved, 'rows', '\n');
  requireFewEnoughIn(asSaved, 'rows', '\r');
  const text = asSaved.replaceAll('\r\n', '\n');
  const header = findHeader(text);
  const { source, workoutKey, columns, readWorkout, readRow, unescape } = header.layout;
  const workouts = new Map<string, Workout>();
  const unreadable: FileContents['unreadable'] = [];
  const names = new Set<string>();
  let restAndNoteRows = 0;

  function asWritten(words: string): string {
    return words && unescape ? unescape(words) : words;
  }

  function workoutOf(cells: Cells): Workout {
    const key = workoutKey.map(column => cells.text(column).toLowerCase()).join('\n');
    let workout = workouts.get(key);
    if (!workout) {
      workout = { ...readWorkout(cells), note: '', liftNotes: new Map(), rows: [] };
      workouts.set(key, workout);
      requireFewEnough('sessions', workouts.size);
    }
    return workout;
  }

  function addNotes(workout: Workout, name: string, cells: Cells): void {
    workout.note ||= asWritten(cells.wholeText(columns.workoutNote));
    const note = columns.liftNote ? asWritten(cells.wholeText(columns.liftNote)) : '';
    const earlier = workout.liftNotes.get(name) ?? '';
    if (note === '' || earlier.includes(note) || isNoteTooLong(earlier)) return;
    workout.liftNotes.set(name, `${earlier}\n${note}`.trim());
  }

  function addRow(values: string[], number: number): void {
    if (number <= header.rowNumber || values.every(value => value.trim() === '')) return;

    const cells = new Cells(header, values);
    const name = asWritten(cells.text(columns.name));
    const isHeaderAgain = name.toLowerCase() === columns.name;
    if (isHeaderAgain) return;
    if (hasWrongWidth(header, values)) {
      unreadable.push({ number, name, fault: { kind: 'cells' } });
      return;
    }
    const row = readRow(cells);
    if (cells.fault) {
      unreadable.push({ number, name, fault: cells.fault });
      return;
    }
    requireFewEnough('names', names.add(name.toLowerCase()).size);

    const workout = workoutOf(cells);
    addNotes(workout, name, cells);
    if (row) workout.rows.push({ number, name, ...row });
    else restAndNoteRows += 1;
  }

  await forEachRow(text, header.delimiter, addRow, onProgress);
  return {
    source,
    workouts: [...workouts.values()],
    library: EMPTY_LIBRARY,
    unreadable,
    restAndNoteRows,
  };
}
