import { LONGEST_NAME, ownLiftName } from '@rung/contract';
import { tidyNote } from '@rung/domain';

/** In characters, of which an emoji is one. */
export function shortened(text: string, longest: number): string {
  const characters = [...text.slice(0, 2 * longest + 1)];
  return characters.length > longest ? `${characters.slice(0, longest - 1).join('')}…` : text;
}

/** A file's text as a name that can be stored. Undefined if nothing of it can be seen. */
export function storableName(text: string, longest = LONGEST_NAME): string | undefined {
  const line = tidyNote(text).replace(/\s+/g, ' ');
  return line === '' ? undefined : ownLiftName.safeParse(shortened(line, longest)).data;
}
