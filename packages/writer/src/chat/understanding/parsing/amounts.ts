import { LIMITS, METRES_IN, toKg, type Unit } from '@rung/domain';
import type { Details } from '../../details.ts';
import { anyOf, everyOf } from '../text/patterns.ts';

type Amounts = Pick<Details, 'bellKg' | 'distanceM' | 'minutes'>;

const NUMBER = '([0-9]+(?:[.][0-9]+)?)';
const DISTANCE = everyOf(`${NUMBER} (k|kms?|kilomet[a-z]+|m|meters?|metres?|mi|miles?)`);
const WEIGHT = everyOf(`${NUMBER} (kgs?|kilos?|kilograms?|lbs?|pounds?|pounder)(?: bells?)?`);

/** Only beside one of these is "24 k" a distance, and not a bell. */
const CARDIO = anyOf(
  '(run|jog|row|rid|cycl|swim|fast|quick)[a-z]*|ran|swam|erg|bike|ski|pace',
  '(2|5|10) k',
);

/** A number with no unit is a bell in "the 24" and "with 16", unless it counts something. */
const BEFORE_BELL =
  'the|an?|my|with|to|for|from|on|used?|using|try|hit|press|pressed|swing|snatch|squat';
const COUNTED =
  'x|rep|set|round|session|day|out|percent|min[a-z]*|sec[a-z]*|h|hour|hr|press|push|pull|get|[a-z]+s';
const BARE_BELL = everyOf(
  `(${BEFORE_BELL}) ([0-9]{2}(?:[.][0-9])?|(?<=the )[468])(?: s| k)?(?![./][0-9]| (?:${COUNTED})\\b)`,
);
/** In "my readiness fell to 35", no number is a bell. */
const OTHER_FIGURE = /\b(rpe|effort|readiness|score|hrv|reps) (\w+ ){0,3}(to|from|an?) \d/;

function metresIn(unit: string): number {
  if (unit.startsWith('k')) return METRES_IN.km;
  return unit.startsWith('mi') ? METRES_IN.mi : METRES_IN.m;
}

function takeDistance(text: string): { distanceM?: number; rest: string } {
  const [, number, unit] = [...text.matchAll(DISTANCE)].at(-1) ?? [];
  if (!unit || !CARDIO.test(text)) return { rest: text };
  return { distanceM: Number(number) * metresIn(unit), rest: text.replace(DISTANCE, '') };
}

/** Of "from 16 to 20" it takes the 20. A bell with no unit is in the user's own. */
function takeBell(text: string, usualUnit: Unit): { bellKg?: number; rest: string } {
  const [, weight, unit] = [...text.matchAll(WEIGHT)].at(-1) ?? [];
  const rest = text.replace(WEIGHT, '').replace(BARE_BELL, '$1');
  if (unit) {
    const bellKg = toKg(Number(weight), unit.startsWith('k') ? 'kg' : 'lb');
    return bellKg > LIMITS.loadKg.max ? { rest: text } : { bellKg, rest };
  }

  const bell = [...text.matchAll(BARE_BELL)].at(-1)?.[2];
  if (!bell || OTHER_FIGURE.test(text)) return { rest: text };
  return { bellKg: toKg(Number(bell), usualUnit), rest };
}

/** The amounts that a text names, and the text without them. Minutes stay in it. */
export function takeAmounts(text: string, unit: Unit): Amounts & { rest: string } {
  const { distanceM, rest: withoutDistance } = takeDistance(text);
  const { bellKg, rest } = takeBell(withoutDistance, unit);
  const minutes = Number(/\b(\d{1,3}) min/.exec(text)?.[1]) || undefined;
  return { bellKg, distanceM, minutes, rest };
}
