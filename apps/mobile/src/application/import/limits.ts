import { formatCount } from '@rung/domain';
import { t } from '@/i18n';
import { ImportError } from './importError';

const LARGEST_FILE_MB = 50;

/** A spreadsheet may save all of its 1,048,576 rows, however few are in use. */
const MOST = { sessions: 30_000, choices: 30_000, names: 1000, rows: 1_100_000 };

export function requireSmallEnough(bytes: number): void {
  if (bytes > LARGEST_FILE_MB * 1_000_000) {
    throw new ImportError(t('importing.errors.tooLarge', { most: LARGEST_FILE_MB }));
  }
}

export function requireFewEnough(what: keyof typeof MOST, count: number): void {
  if (count > MOST[what]) {
    throw new ImportError(t(`importing.errors.tooMany.${what}`, { most: formatCount(MOST[what]) }));
  }
}
