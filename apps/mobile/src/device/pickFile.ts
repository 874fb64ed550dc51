import { File } from 'expo-file-system';
import type { FilePicker } from '@/ports/phone';

export const pickFile: FilePicker = async () => {
  // No type is asked for, because apps that hold files disagree on what a CSV's is.
  const { result } = await File.pickFileAsync();
  return result;
};
