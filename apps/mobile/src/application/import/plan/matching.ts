import {
  bellKgOf,
  catalogueLiftCalled,
  exerciseOf,
  implementNamedIn,
  implementOf,
  isComplex,
  usesBell,
  wordsOfName,
  type ExerciseId,
  type Modality,
  type Profile,
} from '@rung/domain';
import type { Destination, NameMapping } from '@/types/import';

/** What a file's rows of one name are like. */
export type NameUsage = Pick<NameMapping, 'key' | 'name' | 'measure'> & {
  /** Only Rung's own exports say. */
  destination?: Destination;
  rows: number;
  loadedRows: number;
  heaviestKg: number;
  hasDistance: boolean;
};

const SPORT_WORDS: [RegExp, Modality][] = [
  [/\b(run|running|treadmill|jog|jogging|sprint)\b/, 'run'],
  [/\b(rowing|rower|row erg)\b/, 'row'],
  [/\b(cycling|bike|biking|spinning)\b/, 'bike'],
  [/\b(ski|skiing|skierg)\b/, 'ski'],
  [/\b(swim|swimming)\b/, 'swim'],
  [/\bsled\b/, 'sled'],
  [/^(walking|hiking)$|\b(elliptical|stair|stairmaster|jump rope|hiit)\b/, 'other'],
];

/** In a gym log, these names alone are as likely to mean a barbell as a bell. */
const BARBELL_NAMES =
  /deadlift|rdl|clean|snatch|jerk|press|ohp|thruster|high pull|row|(front|overhead|split) squat|lunge/;

/** A bell that is sold in pounds weighs a little more or less than its twin in kg. */
const BELL_SLACK_KG = 0.5;

export function isMostlyLoaded({ rows, loadedRows }: NameUsage): boolean {
  return loadedRows > rows / 2;
}

export function sportFor(usage: NameUsage): Modality | undefined {
  if (usage.measure === 'reps') return undefined;
  const words = wordsOfName(usage.name).join(' ');
  const named = SPORT_WORDS.find(([pattern]) => pattern.test(words))?.[1];
  return named ?? (usage.hasDistance && usage.loadedRows === 0 ? 'other' : undefined);
}

function isDoneWithTheSame(usage: NameUsage, liftId: ExerciseId, { bellsKg }: Profile): boolean {
  const named = implementNamedIn(usage.name);
  if (named === 'bell') return usesBell(liftId);
  if (named) return named === implementOf(liftId);
  if (implementOf(liftId) === 'bodyweight') return !isMostlyLoaded(usage);

  const mayBeBarbell = usesBell(liftId) && BARBELL_NAMES.test(wordsOfName(usage.name).join(' '));
  return (
    !mayBeBarbell || bellKgOf(liftId, usage.heaviestKg) <= Math.max(...bellsKg) + BELL_SLACK_KG
  );
}

/** Only a sure match: a wrong one would put another lift's loads among this one's bests. */
export function catalogueLiftFor(usage: NameUsage, profile: Profile): ExerciseId | undefined {
  const bareName = wordsOfName(usage.name)
    .filter(word => !['kettlebell', 'kb', 'barbell', 'bodyweight'].includes(word))
    .join(' ');
  // Strong writes "Squat (Bodyweight)" for the catalogue's "Bodyweight squat".
  return [`${implementNamedIn(usage.name) ?? ''} ${bareName}`, bareName]
    .flatMap(name => catalogueLiftCalled(name) ?? [])
    .flatMap(liftId => (isComplex(liftId) ? [] : liftId))
    .find(
      liftId =>
        exerciseOf(liftId).measure === usage.measure && isDoneWithTheSame(usage, liftId, profile),
    );
}
