import type { ImportSource } from '@rung/domain';
import type { FileRow, WorkoutDetails } from '@/types/import';
import type { Cells } from './cells';

/** How one app lays out its CSV. Columns go by their names in lower case. */
export type Layout = {
  source: ImportSource;
  /** A header that has all of these is of this layout. */
  required: string[];
  /** It must have one of these too, or every load would read as 0. */
  weightColumns: string[];
  /** Rows that agree in these are one workout. */
  workoutKey: string[];
  columns: { name: string; workoutNote: string; liftNote?: string };
  readWorkout: (cells: Cells) => WorkoutDetails;
  /** Null for a row that is no set, such as a rest timer. */
  readRow: (cells: Cells) => Omit<FileRow, 'number' | 'name'> | null;
  /** Undoes what the app did to the user's own words to fit them in a cell. */
  unescape?: (text: string) => string;
};
