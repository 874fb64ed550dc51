import type { FilePicker, PickedFile } from '@/ports/phone';

export function fileWith(contents: string | Uint8Array): PickedFile {
  const bytes = typeof contents === 'string' ? new TextEncoder().encode(contents) : contents;
  return {
    size: bytes.length,
    text: () => Promise.resolve(new TextDecoder('utf-8', { ignoreBOM: true }).decode(bytes)),
  };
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
