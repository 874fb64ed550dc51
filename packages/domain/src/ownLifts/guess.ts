import type { Pattern } from '../catalogue/lift.ts';
import { wordsOfName } from '../catalogue/search.ts';
import type { Implement, OwnLiftKind } from './kind.ts';

/** The first that matches wins, so a leg press is not a push and a split squat is a lunge. */
const PATTERN_WORDS: [RegExp, Pattern][] = [
  [/\b(leg (press|curl|extension)|calf|hamstring|nordic|jefferson|sled)\b/, 'other'],
  [/\b(get ?up|tgu)\b/, 'get-up'],
  [/\b(swing|clean|snatch|high pull|jerk|slam|juggling)\b/, 'ballistic'],
  [/\b(lunge|split squat|step ?up|cossack)\b/, 'lunge'],
  [/\b(squat|thruster|wall sit)\b/, 'squat'],
  [/\b(deadlift|rdl|hinge|bridge|hip thrust|good morning|rack pull|pull through)\b/, 'hinge'],
  [/\b(carry|farmer|march)\b/, 'carry'],
  [/\b(plank|crunch|sit ?up|twist|leg raise|hollow|windmill|halo|pallof|bent press)\b/, 'trunk'],
  [/\b(press|push ?up|dip|fly|tricep|pushdown)\b/, 'push'],
  [/\b(row|pull ?up|chin ?up|pull ?down|pullover|face pull|curl|shrug|hang)\b/, 'pull'],
];

const IMPLEMENT_WORDS: [RegExp, Implement][] = [
  [/\b(barbell|trap bar|ez bar)\b/, 'barbell'],
  [/\b(dumbbell|db|machine|cable|smith|plate|band|weighted|assisted|sandbag)\b/, 'weight'],
  [/\bbodyweight\b/, 'bodyweight'],
  [/\b(double|two bell)\b/, 'pair'],
  [/\b(kettlebell|kb)\b/, 'bell'],
];

function firstMatch<Value>(table: [RegExp, Value][], name: string): Value | undefined {
  const words = wordsOfName(name).join(' ');
  return table.find(([pattern]) => pattern.test(words))?.[1];
}

/** What a name says is lifted, if it says. */
export function implementNamedIn(name: string): Implement | undefined {
  return firstMatch(IMPLEMENT_WORDS, name);
}

/** What a lift of this name is likely to be. */
export function guessKind(name: string): OwnLiftKind {
  return {
    pattern: firstMatch(PATTERN_WORDS, name) ?? 'other',
    implement: implementNamedIn(name) ?? 'bell',
    sides: /\b(single|one)[ -](arm|hand|leg)/i.test(name) ? 2 : 1,
    measure: /\b(hold|plank|carry|dead hang|wall sit)\b/i.test(name) ? 'seconds' : 'reps',
  };
}
