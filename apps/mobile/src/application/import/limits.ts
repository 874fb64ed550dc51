import { formatCount } from '@rung/domain';
import { t } from '@/i18n';
import { ImportError } from './importError';

const LARGEST_FILE_MB = 50;
const MOST_SESSIONS = 30_000;
const MOST_NAMES = 1000;

export function requireSmallEnough(bytes: number): void {
  if (bytes > LARGEST_FILE_MB * 1_000_000) {
    throw new ImportError(t('importing.errors.tooLarge', { most: LARGEST_FILE_MB }));
  }
}

export function requireFewEnoughSessions(count: number): void {
  if (count > MOST_SESSIONS) {
    throw new ImportError(
      t('importing.errors.tooManySessions', { most: formatCount(MOST_SESSIONS) }),
    );
  }
}

export function requireFewEnoughNames(count: number): void {
  if (count > MOST_NAMES) {
    throw new ImportError(t('importing.errors.tooManyNames', { most: formatCount(MOST_NAMES) }));
  }
}
