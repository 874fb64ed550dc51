import type {
  ByLift,
  CardioLog,
  ComplexId,
  ExerciseId,
  ImportSource,
  Instant,
  KnownBells,
  Library,
  Lift,
  LocalDate,
  Modality,
  RoadUnit,
  Routine,
  Session,
  Slot,
  Unit,
} from '@rung/domain';

/** What the rows of one name become. */
export type Destination = ExerciseId | Modality;

/** A set or a cardio log as its file has it. A null unit is one that the file does not name. */
export type FileRow = {
  /** As a spreadsheet numbers it. JSON has no rows. */
  number: number | null;
  name: string;
  isWarmUp: boolean;
  reps: number | null;
  seconds: number | null;
  weight: number;
  unit: Unit | null;
  distance: number;
  distanceUnit: RoadUnit | 'm' | null;
  effort: number | null;

  // Only Rung's own exports have the rest.
  destination?: Destination;
  complexId?: ComplexId;
  slot?: Slot;
  /** For a set of as many reps as possible in a time. */
  testMinutes?: number | null;
  heart?: Pick<CardioLog, 'zoneS' | 'averageHeartRate'>;
};

/** What each row of a workout repeats. `start` and `end` are as the file spells them. */
export type WorkoutDetails = {
  start: string;
  end?: string;
  durationS?: number | null;
  title: string;

  // Only Rung's own exports have the rest.
  sessionId?: string;
  startedAt?: Instant;
};

export type Workout = WorkoutDetails & {
  note: string;
  /** By the name of the lift. */
  liftNotes: Map<string, string>;
  rows: FileRow[];
};

export type RowFault =
  | { kind: 'cells' | 'empty' | 'no_name' | 'only_distance' | 'session_full' }
  | { kind: 'routines_full' | 'damaged' }
  | { kind: 'date' | 'future' | 'unit'; text: string }
  | { kind: 'not_a_number' | 'ambiguous_number'; column: string; text: string }
  | { kind: 'load'; weight: number; unit: Unit }
  | { kind: 'reps' | 'holdSeconds' | 'cardioSeconds' | 'distanceM' | 'effort'; value: number };

export type LeftOutRow = Pick<FileRow, 'number' | 'name'> & { fault: RowFault };

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export type FileContents = {
  source: ImportSource;
  workouts: Workout[];
  /** Only Rung's JSON has any. */
  library: Library;
  unreadable: LeftOutRow[];
  restAndNoteRows: number;
};

export type ImportFile = FileContents & {
  needsUnit: boolean;
  /** When nothing in the file settles the order, one of its dates that reads both ways. */
  dates: { order: DateOrder } | { ambiguous: string };
};

/** What the user has said in the preview. */
export type ImportAnswers = {
  unit: Unit;
  dateOrder: DateOrder;
  /** By the key of a `NameMapping`. */
  picks: Record<string, ExerciseId | 'own_lift'>;
};

export type NameMapping = {
  key: string;
  /** As the file has it. */
  name: string;
  measure: Lift['measure'];
  destination: Destination;
  /** Set when the import has to create the lift. */
  newLiftName?: string;
};

export type ImportTotals = {
  /** Those with a rep or more, which are not warm-ups. */
  sets: number;
  /** Of those sets, from the file's own weights. */
  volumeKg: number;
  warmUps: number;
  /** Holds, cardio and failed sets. */
  withoutReps: number;
};

export type BellSuggestion = {
  lift: keyof KnownBells;
  loadKg: number;
  reps: number;
  date: LocalDate;
};

/** All that an import would store. */
export type ImportPlan = {
  importId: string;
  source: ImportSource;
  /** Oldest first. */
  sessions: Session[];
  /** How many more of the file's sessions the history has already. */
  alreadyThere: number;
  totals: ImportTotals;
  /** The most used first. */
  names: (NameMapping & { rowCount: number })[];
  leftOut: LeftOutRow[];
  routines: Routine[];
  liftNotes: ByLift<string>;
  shortenedNotes: number;
  bells: BellSuggestion[];
};

export type PastImport = {
  id: string;
  at: Instant;
  source: ImportSource;
  sessionCount: number;
  /** Fewer than `sessionCount` if it was cut short, or some have been deleted. */
  sessionsLeft: number;
  /** Those that an undo would delete. */
  routinesLeft: number;
};
