import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileSharing } from '@/ports/phone';

export const shareFile: FileSharing = async ({ name, mimeType, text }) => {
  // It stays in the cache, because on Android the other app may read it after the sheet closes.
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
};

export function removeSharedFiles(): void {
  for (const file of Paths.cache.list()) {
    if (file.name.startsWith('rung-')) file.delete();
  }
}
