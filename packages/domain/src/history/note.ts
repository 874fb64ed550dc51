/** In characters, of which an emoji is one. */
export const LONGEST_NOTE = 1000;

/** Control characters other than a new line or a tab, and halves of an emoji. No database takes them all. */
const UNSTORABLE = /(?![\n\t])[\p{Cc}\p{Cs}]/gu;

export function isNoteTooLong(text: string): boolean {
  return [...text.slice(0, 2 * LONGEST_NOTE + 1)].length > LONGEST_NOTE;
}

export function hasUnstorableCharacters(text: string): boolean {
  return text.search(UNSTORABLE) !== -1;
}

/** Typed or pasted text as it is stored. An empty note is none. */
export function tidyNote(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').trim();
}
