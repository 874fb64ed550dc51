import distanceBetween from 'damerau-levenshtein';
import { stemmer } from 'stemmer';

/** The words whose typos are fixed. None of them is one typo away from an everyday word. */
const KEY_WORDS = [
  'squat',
  'squats',
  'deadlift',
  'deadlifts',
  'snatch',
  'goblet',
  'swings',
  'thruster',
  'suitcase',
  'progress',
  'improving',
  'record',
  'readiness',
  'cardio',
  'technique',
  'heavier',
  'volume',
  'consistent',
  'session',
  'workout',
];

function fixTypo(word: string): string {
  const isFormOfKeyWord = KEY_WORDS.some(known => known.startsWith(word) || word.startsWith(known));
  if (isFormOfKeyWord) return word;
  return KEY_WORDS.find(known => distanceBetween(word, known).steps === 1) ?? word;
}

export function fixTypos(text: string): string {
  return text.replace(/[a-z]{4,12}/g, fixTypo);
}

/** Lower-case words and numbers with one space between them. "Didn't" becomes "didnt". */
export function normalize(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** "Squats", "squatting" and "squatted" all read as "squat". */
export function stemsOf(text: string): string[] {
  return text.split(' ').map(stemmer);
}
