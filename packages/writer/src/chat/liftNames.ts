import { countTo, isComplex, LIFT_IDS, LIFTS, type LiftId } from '@rung/domain';
import { liftsIn, type Training } from '../training.ts';
import { normalize, stemsOf } from './spelling.ts';

const NICKNAMES: [RegExp, string][] = [
  [/\b(tgu|getup)s?\b/g, 'get up'],
  [/\b(pushup|press ?up)s?\b/g, 'push up'],
  [/\b(dl|dead lift)s?\b/g, 'deadlift'],
  [/\brdls?\b/g, 'barbell romanian deadlift'],
  [/\bohp\b/g, 'press'],
  [/^((can|could) you |please )?pull up (?=my|the|last)/, 'show '],
  [/\bgoblets?\b(?! squat)/g, 'goblet squat'],
];

/** How many words of a lift's name stand together in the text, counted from the name's end. */
function wordsSaid(liftId: LiftId, said: string): number {
  const stems = stemsOf(normalize(LIFTS[liftId].name));
  const words =
    countTo(stems.length).findLast(count => said.includes(` ${stems.slice(-count).join(' ')} `)) ??
    0;
  // The last word names the movement, unless it is as common as "up", "pull" or "line".
  const needsTwoWords = stems.length > 1 && (/-(up|pull|cycle)$/.test(liftId) || isComplex(liftId));
  return needsTwoWords && words < 2 ? 0 : words;
}

/** "Squat" means every squat, with those that the user trains first. "Rack squat" means one. */
export function liftsNamed(text: string, { recent, coach }: Training): LiftId[] {
  const spelledOut = NICKNAMES.reduce(
    (result, [nickname, name]) => result.replace(nickname, name),
    text,
  );
  const said = ` ${stemsOf(spelledOut).join(' ')} `;
  const mostWords = Math.max(1, ...LIFT_IDS.map(liftId => wordsSaid(liftId, said)));
  const named = LIFT_IDS.filter(liftId => wordsSaid(liftId, said) === mostWords).sort(
    (a, b) => a.length - b.length,
  );
  const trained = [...liftsIn(recent), ...LIFT_IDS.filter(liftId => coach.records[liftId])];
  return [...new Set([...trained.filter(liftId => named.includes(liftId)), ...named])];
}
