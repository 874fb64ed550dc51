import { formatCount } from '@rung/domain';
import { t } from '@/i18n';
import { ImportError } from './importError';

const LARGEST_FILE_MB = 50;

const MOST = {
  sessions: 30_000,
  choices: 30_000,
  names: 1000,
  /** A spreadsheet may save all of its 1,048,576 rows, however few are in use. */
  rows: 1_100_000,
  // Of JSON. An export of the largest size has fewer.
  values: 3_000_000,
  lists: 300_000,
  objects: 600_000,
};

type Counted = keyof typeof MOST;

export function requireSmallEnough(bytes: number): void {
  if (bytes > LARGEST_FILE_MB * 1_000_000) {
    throw new ImportError(t('importing.errors.tooLarge', { most: LARGEST_FILE_MB }));
  }
}

export function requireFewEnough(what: Counted, count: number): void {
  if (count > MOST[what]) {
    throw new ImportError(t(`importing.errors.tooMany.${what}`, { most: formatCount(MOST[what]) }));
  }
}

/** Counts them by a character that each has, since parsing millions would hold the app for seconds. */
export function requireFewEnoughIn(text: string, what: Counted, character: string): void {
  const most = MOST[what];
  let count = 0;
  let index = text.indexOf(character);
  while (index !== -1 && count <= most) {
    count += 1;
    index = text.indexOf(character, index + 1);
  }
  requireFewEnough(what, count);
}
