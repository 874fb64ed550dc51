import { stemmer } from 'stemmer';
import { normalize } from './normalize.ts';
import { wordsIn } from './patterns.ts';

/** These mean something other than their stems do. */
const UNSTEMMED = new Set(
  wordsIn(`rowing rowed conditioning settings rested resting evening lifts exercises movements times
    days planned skipped missed lasted recovery personal finished completed different news noted
    reminder reminders reasonable general fasted happened lungs his ohs hrs ordering recorded dipped
    crashed purchased tops timing rounding tired prs pbs records bests`),
);

/** The stemmer also cuts these off, which would read "important" as "import". */
const DERIVING_SUFFIX = /(?:ly|ion|ant|ance|ive|ity|ness|ful|ite)(?=s?$)/;

/** "Squats", "squatting" and "squatted" all read as "squat". */
function stemOf(word: string): string {
  if (UNSTEMMED.has(word)) return `${word}*`;
  return stemmer(word) + (DERIVING_SUFFIX.exec(word)?.[0] ?? '');
}

/** The form under which a phrase is looked up. */
export function keyOf(phrase: string): string {
  return phrase.split(' ').map(stemOf).join(' ');
}

export function keyOfName(name: string): string {
  return keyOf(normalize(name));
}

/** Reads a list such as "heavier, move/go up", in which a slash parts the choices for one word. */
export function phrasesIn(list: string): string[] {
  return list.split(',').flatMap(entry =>
    wordsIn(entry)
      .map(choices => choices.split('/'))
      .reduce((starts, words) => starts.flatMap(start => words.map(word => `${start} ${word}`))),
  );
}

/** A run of words, and what they were found to be. An unknown word has no `found`. */
export type Phrase<Found> = { text: string; found: Found | undefined };

const LONGEST_PHRASE = 6;

/** Cuts a text into known phrases, the longest first, so that "rest day" is not read as "rest". */
export function cutIntoPhrases<Found>(
  text: string,
  lookUp: (key: string) => Found | undefined,
): Phrase<Found>[] {
  const words = text.split(' ').filter(Boolean);
  const stems = words.map(stemOf);

  function cut(start: number, end: number, length: number): Phrase<Found>[] {
    if (length === 0) return words.slice(start, end).map(text => ({ text, found: undefined }));
    for (let first = start; first + length <= end; first += 1) {
      const next = first + length;
      const found = lookUp(stems.slice(first, next).join(' '));
      if (found === undefined) continue;
      const phrase = { text: words.slice(first, next).join(' '), found };
      return [...cut(start, first, length - 1), phrase, ...cut(next, end, length)];
    }
    return cut(start, end, length - 1);
  }
  return cut(0, words.length, LONGEST_PHRASE);
}
