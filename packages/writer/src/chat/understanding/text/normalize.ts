import { withAsciiDigits } from '@rung/domain';
import { everyOf } from './patterns.ts';
import { SHORT_FORMS } from './shortForms.ts';

type Rewrite = [pattern: RegExp, replacement: string];

const PUNCTUATION: Rewrite[] = [
  [/\bi['’]ll\b/g, 'i will'],
  [/\bw\/o\b/g, 'without'],
  // Accents, invisible characters and apostrophes.
  [/[\p{M}\p{Cf}'’‘`]/gu, ''],
  [/[&+]/g, ' and '],
  [/×/g, ' x '],
  // "1,000" and "12,5".
  [/(\d),(\d{3})\b/g, '$1$2'],
  [/(\d)[,٫](\d)/g, '$1.$2'],
  // What ends a clause becomes a word of its own: "?" or ",".
  [/[?؟][?!]*/g, ' ? '],
  [/[,;!—–،]| - /g, ' , '],
  // Between digits, these are part of a number or a date.
  [/(?<!\d)[.:]|[.:](?!\d)/g, ' , '],
  [/(?<!\d)[/-]|[/-](?!\d)/g, ' '],
  [/[^\p{L}\d?,.:/-]+/gu, ' '],
];

/** Words that stand for another only beside certain others. */
const IN_CONTEXT: Rewrite[] = [
  [/\b(do|does|did|is|are|was|were|have|has|had|should|could|would)nt\b/g, '$1 not'],
  [/\bill (be|have|miss|do|need|get|go|only|take|try|just|lose|not)\b/g, 'i will $1'],
  [/\by (is|did|do|does|am|are|so|not|no)\b/g, 'why $1'],
  [/\b(more|less|fewer|better|worse|stronger|heavier|harder|higher|lower) then\b/g, '$1 than'],
  [/\bto (easy|hard|heavy|light|much|many|tired)\b/g, 'too $1'],
  [/\bloose (my|all|any|weight|fat|strength|progress|muscle|gains)\b/g, 'lose $1'],
  [/\b(this|last|next|per|past) weak\b/g, '$1 week'],
  [/\blats? (week|month|year|session|time)\b/g, 'last $1'],
  [/\bform (last|the)\b/g, 'from $1'],
  [/\bhurt(?:s|ing)? my (progress|gains|strength|lifts|lifting|results|recovery)\b/g, 'harm my $1'],
  [/^((?:is|are) my [a-z ]+?)(?<!ing) (up|down)\b(?! or| to)/g, '$1 going $2'],
  [/\bhow did ([^,?]+) feel\b/g, 'how hard was $1'],
  [/^(was|were) (it|that|they) (hard|easy|tough)\b/g, 'how hard $1 $2'],
  [/^pull up (my|the|last|\d)/g, 'show $1'],
  [/\b(?:a few|few|several) (days|weeks|months|sessions)\b/g, '3 $1'],
  [/\bone (arm|hand|leg|rep|day|week|month|year|two)/g, '1 $1'],
];

const DIGITS: Rewrite[] = [
  // "Twenty four" has become "20 4".
  [/\b([234])0 ([2468])\b(?! (day|week|month|time))/g, '$1$2'],
  // "3x8" and "24kg", but not "3rd".
  [/(\d)x(\d)/g, '$1 x $2'],
  [/(\d)(?!(?:st|nd|rd|th)\b)([a-z])/g, '$1 $2'],
];

const NUMBERS = {
  two: 2,
  three: 3,
  four: 4,
  five: 5,
  six: 6,
  seven: 7,
  eight: 8,
  nine: 9,
  ten: 10,
  eleven: 11,
  twelve: 12,
  fourteen: 14,
  fifteen: 15,
  sixteen: 16,
  twenty: 20,
  thirty: 30,
  forty: 40,
  sixty: 60,
  ninety: 90,
};

function rewrite(text: string, rewrites: Rewrite[]): string {
  return rewrites.reduce((result, [pattern, words]) => result.replace(pattern, words), text);
}

/** Gives a function that replaces each of these phrases, the longest first. */
function replacerOf(pairs: [phrase: string, replacement: string][]): (text: string) => string {
  const replacements = new Map(pairs);
  const pattern = everyOf(...[...replacements.keys()].sort((a, b) => b.length - a.length));
  return text => text.replace(pattern, phrase => replacements.get(phrase) ?? phrase);
}

const spellOut = replacerOf(
  Object.entries(SHORT_FORMS).flatMap(([full, forms]) =>
    forms.split(', ').map((form): [string, string] => [form, full]),
  ),
);
const toDigits = replacerOf(Object.entries(NUMBERS).map(([word, number]) => [word, `${number}`]));

/** "How’d I do w/ the 24kg two wks ago?" becomes "how did i do with the 24 kg 2 weeks ago ?". */
export function normalize(typed: string): string {
  const plain = rewrite(withAsciiDigits(typed).normalize('NFKD').toLowerCase(), PUNCTUATION);
  const inFull = rewrite(spellOut(plain), IN_CONTEXT);
  return rewrite(toDigits(inFull), DIGITS).trim();
}
