import type { z } from 'zod';
import { plainText } from './values.ts';

/** Spaces, characters of no width, and the blank braille cell. */
const INVISIBLE = /[\s\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** These would let a name be drawn backwards. Names copied from a contact often carry them. */
const DIRECTION_OVERRIDES = /[\u202a-\u202e\u2066-\u2069]/g;

/** Is the same for names that differ only in letter case, letter style or what cannot be seen. */
export function visibleFormOf(text: string): string {
  return text.replace(INVISIBLE, '').normalize('NFKC').toLowerCase();
}

/** A name that other people may see. */
export function visibleName(maxLength: number): z.ZodString {
  return plainText(maxLength)
    .overwrite(text => text.replace(DIRECTION_OVERRIDES, '').trim())
    .refine(text => visibleFormOf(text) !== '', 'Use a character that can be seen.');
}

/** Of a user's lift or an imported session. */
export const LONGEST_NAME = 60;

export const ownLiftName = visibleName(LONGEST_NAME);
