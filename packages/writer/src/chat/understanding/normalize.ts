import { withAsciiDigits } from '@rung/domain';

/** Each word or phrase, after the short forms and the slips that stand for it. */
const SPELLED_OUT: [RegExp, string][] = Object.entries({
  'u|ya': 'you',
  'ur': 'your',
  'r': 'are',
  'y(?= (is|did|do|does|am|are|so|not|no)\\b)|whyd|wy|whys': 'why',
  'im|iam': 'i am',
  'ive': 'i have',
  'id': 'i would',
  'ill(?= (be|have|miss|do|need|get|go|only|take|try|just|lose|not)\\b)': 'i will',
  'whats|wats|whts|whast|wahts|whatis': 'what is',
  'wat|wut|wht|wot|waht': 'what',
  'whatd': 'what did',
  'hows|hws|howz|hwos': 'how is',
  'howd': 'how did',
  'hw|hoe|hiw|ho|who(?= (many|much|long|often|far)\\b)': 'how',
  'whens|wens': 'when is',
  'wen|whn': 'when',
  'wheres': 'where is',
  'its': 'it is',
  'thats': 'that is',
  'theres': 'there is',
  'youre': 'you are',
  'theyre': 'they are',
  'cant|cannot|cnt': 'can not',
  'wont': 'will not',
  'aint': 'is not',
  '(do|does|did|is|are|was|were|have|has|had|should|could|would)nt': '$1 not',
  'shud|shld|shd': 'should',
  'goes': 'go',
  'day one': 'day 1',
  'rpes': 'reps',
  'ths|tis': 'this',
  'ben': 'been',
  '(can|could|do|does|would) (?!i |we |you |it )(\\w+(?: \\w+){0,2}) replace':
    '$1 i do $2 instead of',
  'evry': 'every',
  'focuss?(ing|ed|es)': 'focus',
  'dose|dos|doe': 'does',
  'nite': 'night',
  'enuf|enuff': 'enough',
  'brake': 'break',
  'loose(?= (my|all|any|weight|fat|strength|progress|muscle|gains))': 'lose',
  '(?<=(what|which|much|total|same|more|heaviest) )(wait|wight|weigh)': 'weight',
  '(?<=(more|less|fewer|better|worse|stronger|heavier|harder|faster|higher|lower) )then': 'than',
  'to(?= (easy|hard|heavy|light|much|many|tired)\\b)': 'too',
  'form(?= (last|the|\\d))': 'from',
  '(?<=(my|good|proper|bad) (\\w+ )?)from(?= \\?|$)': 'form',
  'tho': 'though',
  'thru': 'through',
  'dunno': 'do not know',
  'prev': 'previous',
  'wt': 'weight',
  'rite': 'right',
  '(push|pull)(?:ing)? (or|vs|and|than|to) (push|pull)(?:ing)?(?! ups?\\b| press)':
    '$1 work $2 $3 work',
  'see you (on |next )?(\\w+day|week|tomorrow)': 'see you',
  'swung|swang': 'swing',
  '(?<=^|(you|please|just|and) )pull up(?= (my|the|last|this|today|yesterday|\\w+day|\\d))': 'show',
  'til': 'until',
  'gonna': 'going to',
  'wanna': 'want to',
  'gotta': 'have to',
  'gimme': 'give me',
  'abt|bout': 'about',
  'b4': 'before',
  'bc|cuz|coz|cos': 'because',
  'btwn|btw(?= .* and )': 'between',
  'w': 'with',
  'n': 'and',
  'v|versus': 'vs',
  'rn|atm': 'now',
  '2day|tdy|todays|2nite|tonite|tonights': 'today',
  'tmrw?|tmw|tmoro|tomoz|tomo|2morrow|2moro|tomorrows': 'tomorrow',
  'yday|yest|ystrdy|yesterdays': 'yesterday',
  'lst|lats?(?= (week|month|year|sesh|session|workout|time|night|set|run|\\w+day|\\d))|(?<=did i )lats?|las|lest':
    'last',
  'nxt': 'next',
  'wk|(?<=(this|last|next|per|past|what|which) )(weak|wee)': 'week',
  'wks': 'weeks',
  'mo|mth|mnth|moth|(?<=(this|last|next|per|past) )mouth': 'month',
  'mos|mths|moths': 'months',
  'yr': 'year',
  'yrs': 'years',
  '(a )?fortnight': '2 weeks',
  '(a )?couple( of)?': '2',
  '(a )?few|several': '3',
  'half an hour': '30 minutes',
  'sesh|sess|workout|work out(?= (was|went))': 'session',
  'seshes|workouts|work outs': 'sessions',
  'kb|kettlebell|kettle bell|kettleball|kettle': 'bell',
  'kbs|kettlebells|kettle bells': 'bells',
  'programme|prog': 'program',
  'programmes': 'programs',
  'avg': 'average',
  'vol': 'volume',
  'diff': 'difference',
  'swigs|sings|wings|swins': 'swings',
  'swig': 'swing',
  'pres': 'press',
  'squad': 'squat',
  'squads': 'squats',
  '(?<=how )(may|man|mny|manny)': 'many',
  '(?<=how )(mush|mch|muck)': 'much',
  '(?<=my )(bets|bes|bet|beast)': 'best',
  '(?<=(i|my) )fist(?= (session|time|do|use|start))': 'first',
  '(one|two|single|1|2) (arm|hand)(?:ed)?(?= (?:or|vs|and|to) (?:one|two|single|1|2) (?:arm|hand)\\w* (\\w+))':
    '$1 $2 $3',
  '(?<=(?:arm|hand|handed) (\\w+) (?:or|vs|and|to) )((?:one|two|single|1|2) (?:arm|hand))(?:ed|s)?(?= \\?| ,|$)':
    '$2 $1',
  'one(?= (arm|hand|leg|rep|day|week|month|year|hour|two))': '1',
}).map(([forms, words]) => [new RegExp(`\\b(?:${forms})\\b`, 'g'), words]);

const NUMBERS = new Map(
  Object.entries({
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
  }),
);

/**
 * Lower-case words and numbers, with one space between them. Of the punctuation, only what ends a
 * clause is kept, as a word of its own: "?" or ",".
 */
function toPlainWords(typed: string): string {
  return withAsciiDigits(typed)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\bi['’]ll\b/g, 'i will')
    .replace(/[\p{M}\p{Cf}'’‘`]/gu, '')
    .replace(/\bw\/o\b/g, 'without')
    .replace(/[&+]/g, ' and ')
    .replace(/×/g, ' x ')
    .replace(/(?<=\d),(?=\d{3}\b)/g, '')
    .replace(/(?<=\d)[,٫](?=\d)/g, '.')
    .replace(/[?؟][?!]*/g, ' ? ')
    .replace(/[,;!—–،]| - |(?<!\d)[.:]|[.:](?!\d)/g, ' , ')
    .replace(/[^\p{L}\d?,.:/-]|(?<!\d)[/-]|[/-](?!\d)/gu, ' ')
    .replace(/ +/g, ' ');
}

/** "How’d I do w/ the 24kg two wks ago?" becomes "how did i do with the 24 kg 2 weeks ago ?". */
export function normalize(typed: string): string {
  return SPELLED_OUT.reduce((text, [forms, word]) => text.replace(forms, word), toPlainWords(typed))
    .replace(/[a-z]+/g, word => String(NUMBERS.get(word) ?? word))
    .replace(/\b([234])0 ([2468])\b(?! (?:day|week|month|time))/g, '$1$2')
    .replace(/(?<=\d)x(?=\d)/g, ' x ')
    .replace(/(?<=\d)(?!(?:st|nd|rd|th)\b)(?=[a-z])/g, ' ')
    .trim();
}
