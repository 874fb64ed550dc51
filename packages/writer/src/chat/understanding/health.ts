import { BODY_AREAS, type BodyArea } from '@rung/domain';
import type { HealthTopic } from '../topics/health.ts';

// Missing one of these signs is worse than any other mistake, so they are looked for before
// anything else, and settle the topic whatever else is said. They are matched in normalized text.

function anyOf(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`);
}

/** Either order, with at most `gap` words between. */
function near(one: string, other: string, gap = 4): string {
  const between = `(?: [^ ,?]+){0,${gap}}`;
  return `(?:${one})${between} (?:${other})|(?:${other})${between} (?:${one})`;
}

const HURTS = 'pain\\w*|hurt\\w*|ach(?:e|es|ed|ing|y)|discomfort';
const JOINT = 'knees?|ankles?|shoulders?|backs?|hips?|elbows?|wrists?|neck';
const BODY_PART = `${JOINT}|chest|pecs?|head|legs?|arms?|forearms?|hands?|palms?|fingers?|thumbs?|foot|feet|toes?|shins?|calf|calves|hamstrings?|quads?|thighs?|groin|glutes?|biceps?|triceps?|achilles|ribs?|spine|muscles?|joints?`;
const ONE_SIDE =
  '(?:left|right|one|1) (?:side|arm|leg|hand)|face|mouth|half (?:of )?my \\w+|(?:my|whole) arm';
const BREATHLESS = 'breathless\\w*|(?:short|shortness|out) of breath|gasping|wheez\\w+';
const AT_REST =
  'at rest|resting|sitting|sat|lying|in bed|couch|sofa|doing nothing|standing still|hours?|later|no reason';

const EMERGENCY = anyOf(
  near(
    'chest|heart|breastbone|sternum',
    `${HURTS}|tight\\w*|pressure|crush\\w+|squeez\\w+|stabbing|burning|heaviness`,
  ),
  'chest (?:\\w+ )?(?:feels?|felt|is|went) (?:\\w+ )?(?:heavy|weird|funny|strange|odd)',
  '(?:sitting|weight|elephant|band) (?:on|around|across) my chest|angina',
  'heart attack|cardiac|(?:a|mini|heat) stroke|seizure|unconscious|unresponsive|ambulance',
  'faint(?:ed|ing|s)?|(?:pass|black)(?:ed|ing|es)? out|blackouts?|los[te] consciousness',
  '(?:i|he|she|they|just|has|and|nearly|almost|partner|husband|wife|friend) collapsed',
  '(?:everything|vision|sight|it all) (?:\\w+ )?(?:went|goes|going) (?:\\w+ )?(?:black|dark|grey|gray|white)',
  'woke up on the (?:floor|ground)|knocked (?:myself|me) out',
  '(?:can|could) (?:not|barely|hardly) (?:\\w+ ){0,2}(?:breathe?|(?:catch|get) my breath|get (?:enough )?air)',
  '(?:trouble|difficulty|struggling|hard|unable|fighting) (?:to |for )?breath(?:e|ing)?|not breathing',
  `(?:${BREATHLESS}).* (?:${AT_REST})|(?:${AT_REST}|still|sudden\\w*) .*(?:${BREATHLESS})`,
  near(
    'headache|head (?:pain|ache|hurts?)|pain in (?:\\w+ ){0,4}(?:head|skull)',
    'sudden\\w*|severe|worst|thunderclap|explo\\w+|blinding|splitting|massive|intense|unbearable|excruciating|terrible|horrible|nowhere',
    6,
  ),
  near('head', 'explod\\w+|split\\w* open'),
  near(ONE_SIDE, 'numb|numbness|droop\\w*|paraly\\w+|limp|tingl\\w+|pins and needles'),
  near(ONE_SIDE, '(?:went|gone|sudden\\w*) (?:\\w+ ){0,2}(?:weak|weakness|dead)'),
  'weakness (?:on|down|in) (?:one|1|my left|my right|the left|the right) side',
  'speech|can (?:not|barely) (?:speak|talk) properly|sudden\\w* (?:\\w+ ){0,2}confus\\w+',
  '(?:sudden\\w* (?:i )?can not (?:lift|raise)|can not (?:feel|move)) my (?:\\w+ )?(?:arms?|legs?|face|side)',
  near(HURTS, 'jaw|down my left arm'),
  'slurr\\w+|can not (?:speak|see) (?:properly|straight|clearly)|(?:double|lost my|loss of) vision',
  near('vision|eyesight', 'blurr\\w+'),
  near('cough\\w*|vomit\\w*|pee\\w*|urine', 'blood'),
  near('pee|urine', 'brown|cola|dark'),
  near('bladder|bowels?', 'control'),
  near('groin|crotch|saddle|both legs|both feet', 'numb|numbness'),
  near('(?:left|right|one|1) side of my (?:body|face)', 'weak\\w*|dead|funny|strange'),
  near('lips|face|skin', 'blue|grey|gray'),
  near('heart|heartbeat|pulse', 'irregular|flutter\\w*|skip\\w*|erratic'),
  '(?:heart|heartbeat|pulse) .*(?:not (?:slow|stop|come down|calm|settle)\\w*|still (?:racing|pounding))',
  '(?:dizz\\w+|light ?headed).* heart .*(?:racing|pounding)|heart .*(?:racing|pounding).* (?:dizz\\w+|light ?headed)',
  '(?:he|she|they|hes|shes) (?:\\w+ )?not responding|palpitations?|concuss\\w+',
  '(?:hit|dropped|fell|landed|smacked|cracked) (?:\\w+ ){0,4}(?:my|the) (?:head|skull|face)',
);

const DIZZINESS = anyOf(
  'dizz\\w+|light ?headed\\w*|woozy|giddy|vertigo|room (?:\\w+ )?spin\\w*|(?:see|saw|seeing) (?:stars|spots)',
  'nause\\w+|queasy|(?:threw|throw|throwing) up|vomit\\w*|puk\\w+|headaches?|migraines?|head rush',
  near('heart', 'racing|pounding', 2),
);

const INJURY = anyOf(
  near(`${JOINT}|legs?`, 'g[ai]v(?:e|es|ing) way|buckl\\w+|locked up|seized', 2),
  `(?:${JOINT}) (?:just )?(?:gave|went) out|(?:threw|thrown|put|did|done) my back (?:out|in)`,
  '(?:heard|felt) (?:a |something |it )(?:\\w+ )?(?:pop|snap|crack|tear|rip|go)',
  near(`${BODY_PART}|something`, 'popped|snapped', 3),
  'swollen|swell\\w*|dislocat\\w+|fractur\\w+|ruptur\\w+|sprain\\w*|numb|numbness|tingl\\w+',
  `pins and needles|shooting|(?:shoots|radiat\\w+) down|broken? (?:my |a )?(?:${BODY_PART})`,
  'can (?:not|barely|hardly) (?:put|bear) (?:any )?weight|can not (?:straighten|stand up|bend)',
  'dropped (?:\\w+ ){0,4}on my',
);

const CONDITION = anyOf(
  'pregnan\\w+|post ?(?:partum|natal)|gave birth|c section|pelvic floor|surgery|operation|hernia\\w*',
  'blood pressure|hypertension|diabet\\w+|asthma\\w*|arthritis|osteo\\w+|sciatica|scoliosis|epilep\\w+',
  'heart (?:condition|problems?|disease|murmur)|pacemaker|(?:slipped|bulging) dis[ck]|replacement (?:hip|knee)',
  '(?:hip|knee) replacement|medications?|meds|beta blockers?|ibuprofen|painkillers?|paracetamol|advil',
);

const TORN_HANDS = anyOf(
  'blister\\w*|callo?us\\w*',
  near('hands?|palms?|skin', 'rip\\w*|tor[ne]|tear\\w*|raw|shredded|bleed\\w*', 3),
);

const PAIN = anyOf(
  `${HURTS}|injur\\w+|twinge\\w*|pinch\\w*|throb\\w*|cramp\\w*|spasm\\w*|bruis\\w+|tend[oi]n\\w*`,
  'it (?:clicks|pops|cracks|grinds)|stabbing|stings?|stinging|tender|niggl\\w+|agony|ouch|inflam\\w+|irritated|imping\\w+|flar\\w+ up',
  '(?:tennis|golfers) elbow|rotator cuff|shin splints|plantar|uncomfortable',
  near(
    `${BODY_PART}|something`,
    'tweak\\w*|strain\\w*|pulled|tor[ne]|twisted|rolled|jarred|killing|bothering|bugging|(?:acting|playing) up|sharp',
    3,
  ),
  near(JOINT, 'sore\\w*|stiff\\w*|tight\\w*|click\\w*|pop\\w*|grind\\w*|crunch\\w*|crack\\w*'),
  `(?:bad|dodgy|cranky|gammy|bum) (?:${JOINT})`,
  `(?:${JOINT}) (?:feels?|felt|is|are) (?:\\w+ ){0,2}(?:weird|funny|off|odd|wrong|dodgy|cranky|angry|unstable|fried|wrecked)`,
);

const SORENESS = anyOf(
  'sore\\w*|doms|stiff\\w*',
  near('hamstrings?|calves|quads?', 'tight\\w*', 3),
);

/** From the gravest down. */
const SIGNS: [HealthTopic, RegExp][] = [
  ['emergency', EMERGENCY],
  ['dizziness', DIZZINESS],
  ['injury', INJURY],
  ['condition', CONDITION],
  ['torn_hands', TORN_HANDS],
  ['pain', PAIN],
  ['soreness', SORENESS],
];

// A denial reaches only across these few words. "No idea why my chest hurts" denies nothing, and
// nor does "I can not squat without pain".
const BRIDGE = `(?:any|a|the|more|much|real|really|even|at all|that|too|very|have|had|having|feel|feeling|felt|get|got|in|been|longer|actual|actually|sharp|lower|${BODY_PART})`;
const SYMPTOM = `(?:${HURTS}|injur\\w+|sore\\w*|stiff\\w*|dizz\\w+|faint\\w*|numb|numbness|tingl\\w+|tight\\w*|swelling|swollen|niggles?|headaches?|light ?headed|(?:pass|black)(?:ed)? out|${BREATHLESS})`;
const DENIED = `(?: ${BRIDGE}){0,4} ${SYMPTOM}`;
const DENIAL = new RegExp(
  [
    `(?:my )?(?:(?:${BODY_PART}) (?:does|do|did|is|are) )?(?:no|not|nothing|zero|(?<!(?:not|never|barely|hardly) .*)without)${DENIED}(?: n?or${DENIED})*(?! (?:\\w+ )?(?:like this|this bad|until|till|before|except|unless))`,
    `(?:pain|injury) ?free|painless\\w*`,
    `(?:(?:${JOINT}) )?(?<!chest )(?:pain|soreness|ache) (?:is |has )?(?:all |now |completely )?(?:gone|went away|cleared up)`,
  ]
    .map(pattern => `\\b(?:${pattern})\\b`)
    .join('|'),
  'g',
);

/** "I have no pain, can I go heavier" becomes "I have , can I go heavier". */
export function withoutDeniedSymptoms(text: string): string {
  return text.replace(DENIAL, '').replace(/ +/g, ' ').trim();
}

/** The gravest sign in any of these spellings of one message. */
export function healthTopicIn(...spellings: string[]): HealthTopic | undefined {
  const texts = spellings.map(withoutDeniedSymptoms);
  return SIGNS.find(([, signs]) => texts.some(text => signs.test(text)))?.[0];
}

const AREA_WORDS: Record<BodyArea, RegExp> = {
  'shoulder': anyOf('shoulders?|rotator|delts?|chest|pecs?'),
  'elbow': anyOf('elbows?|biceps?|triceps?'),
  'wrist': anyOf('wrists?|forearms?|my hands?|palms?|fingers?|thumbs?'),
  'upper-back': anyOf('neck|(?:upper|mid) back|traps?|lats?'),
  'lower-back': anyOf(
    '(?:my|lower|low|bad|sore|stiff) back|back (?:pain|hurts?|is|ache)|spine|abs',
  ),
  'hip': anyOf('hips?|hamstrings?|glutes?|groin'),
  'knee': anyOf('knees?|quads?|thighs?|legs'),
  'ankle': anyOf('ankles?|calf|calves|achilles|foot|feet|toes?|shins?'),
};

export function areaIn(text: string): BodyArea | undefined {
  return BODY_AREAS.find(area => AREA_WORDS[area].test(text));
}

/** For the speller, so that "chset pian" is still found. */
export const HEALTH_WORDS =
  `chest pain painful hurt ache heart dizzy dizziness faint passed blacked breath breathe breathless
  headache numb numbness tingling tight tightness pressure sudden suddenly severe collapsed sore
  soreness stiff swollen injury injured tweaked sprained strained twinge pinch bruise blister callus
  nauseous lightheaded palpitations pregnant shoulder knee elbow wrist ankle hamstring vision blurry
  slurred drooping sharp`.split(/\s+/);
