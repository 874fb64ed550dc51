import * as SecureStore from 'expo-secure-store';
import type { TokenStore } from '@/ports/storage';

const KEY = 'rung.token';

// The default cannot be read on a locked iPhone, and would travel to another phone in a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: token => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
