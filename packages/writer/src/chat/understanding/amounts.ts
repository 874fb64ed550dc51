import { METRES_IN, toKg, type Unit } from '@rung/domain';
import type { Details } from '../details.ts';

const NUMBER = '(\\d+(?:\\.\\d+)?)';
const COUNTED =
  '(?:x|reps?|sets?|rounds?|times|sessions?|days?|out|percent|min\\w*|sec\\w*|h|hours?|hrs?|\\w+[^s ]s|press\\w*|push|pull|get)';

const DISTANCE = new RegExp(`\\b${NUMBER} (k|kms?|kilomet\\w+|m|met(?:er|re)s?|mi|miles?)\\b`, 'g');
const WEIGHT = new RegExp(`\\b${NUMBER} (kgs?|kilos?|kilograms?|lbs?|pounds?|pounder)\\b`, 'g');
/** "The 24" is a bell, and so is a "24 k" in a question that is not about cardio. */
const BELL = new RegExp(
  `(?<=\\b(?:the|a|an|my|with|to|for|from|on|use|used|using|try|hit|press|pressed|swing|swung|snatch|squat) )(?<!(?:rpe|effort|readiness|score|hrv|reps) (?:\\w+ ){0,3}(?:to|from|a|an) )(\\d\\d(?:\\.\\d)?|(?<=the )[468])(?: s| k)?\\b(?![./]\\d| ${COUNTED}\\b)`,
  'g',
);
const CARDIO =
  /\b(run\w*|ran|jog\w*|row\w*|erg|bike|rid\w+|cycl\w+|sw[ia]m\w*|ski|pace|fast\w*|quick\w*)\b/;
/** "When did I first get 10 reps?" */
const MILESTONE =
  /(?<=\b(?:when did|ever) (?:[\w,]* )*(?:hit|get|got|do|done|manage\w*|reach\w*) )(\d\d?)(?: reps?\b|(?= (?:pull|push|get) ?ups))/;
const RACE = /\b(2|5|10) k\b/;

function metresIn(unit: string): number {
  if (unit.startsWith('k')) return METRES_IN.km;
  return unit.startsWith('mi') ? METRES_IN.mi : METRES_IN.m;
}

/**
 * The bell and the distance that a text names, and the text without them. Of "from 16 to 20" it
 * takes the 20. A bell with no unit is in the user's own.
 */
export function takeAmounts(
  whole: string,
  unit: Unit,
): Pick<Details, 'bellKg' | 'distanceM' | 'leastReps' | 'minutes'> & { rest: string } {
  const [, reps] = MILESTONE.exec(whole) ?? [];
  const text = whole.replace(MILESTONE, '');
  const isAboutCardio = CARDIO.test(text) || RACE.test(text);
  const distance = isAboutCardio ? [...text.matchAll(DISTANCE)].at(-1) : undefined;
  const withUnits = (isAboutCardio ? text.replace(DISTANCE, '') : text)
    .replace(
      WEIGHT,
      (_, number: string, name: string) => `${number}_${/^k/.test(name) ? 'kg' : 'lb'}`,
    )
    .replace(BELL, `$1_${unit}`);
  const weights = /\b([\d.]+)_(kg|lb)(?: bells?)?\b/g;
  const weight = [...withUnits.matchAll(weights)].at(-1);

  return {
    bellKg: weight && toKg(Number(weight[1]), weight[2] === 'kg' ? 'kg' : 'lb'),
    distanceM: distance && Number(distance[1]) * metresIn(distance[2] ?? ''),
    minutes: Number(/\b(\d{1,3}) min/.exec(text)?.[1]) || undefined,
    leastReps: reps ? Number(reps) : undefined,
    rest: withUnits.replace(weights, ''),
  };
}
