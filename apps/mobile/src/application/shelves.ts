import type { DeviceShelf, UserSchema, UserShelf } from '@/data/local/schema';
import { createShelf } from '@/data/local/shelf';
import { t } from '@/i18n';
import type { AppContext } from './context';
import { notifyError } from './notices';

type Opener = Pick<AppContext, 'services' | 'app'>;

function damageReporter(opener: Opener): () => void {
  // Damage can come to light while a screen is rendering, when no store may change.
  return () => queueMicrotask(() => notifyError(opener, t('app.damagedRecord')));
}

export function openDeviceShelf(opener: Opener): DeviceShelf {
  return createShelf(opener.services.storage, 'device/', damageReporter(opener));
}

export function openUserShelf(opener: Opener, userId: string): UserShelf {
  return createShelf<UserSchema>(
    opener.services.storage,
    `user/${userId}/`,
    damageReporter(opener),
  );
}
