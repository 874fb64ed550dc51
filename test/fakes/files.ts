import type { FilePicker, PickedFile } from '@/ports/phone';

export function fileWith(text: string): PickedFile {
  return { size: new TextEncoder().encode(text).length, text: () => Promise.resolve(text) };
}

export type FakeFilePicker = {
  /** What the user picks next. With none, they cancel. */
  next: PickedFile | null;
  pick: FilePicker;
};

export function createFakeFilePicker(): FakeFilePicker {
  const picker: FakeFilePicker = { next: null, pick: () => Promise.resolve(picker.next) };
  return picker;
}
