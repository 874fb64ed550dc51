import distanceBetween from 'damerau-levenshtein';
import { stemmer } from 'stemmer';

/** Words worth rescuing from a slip, none of which is one slip away from an everyday word. */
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

export function respell(text: string): string {
  return text.replace(/[a-z]{4,12}/g, word =>
    KEY_WORDS.some(known => known.startsWith(word) || word.startsWith(known))
      ? word
      : (KEY_WORDS.find(known => distanceBetween(word, known).steps === 1) ?? word),
  );
}

export function plain(text: string): string {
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
