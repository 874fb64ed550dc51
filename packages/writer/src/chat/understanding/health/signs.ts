import { BODY_AREAS, type BodyArea } from '@rung/domain';
import type { HealthTopic } from '../../topics/health.ts';
import { anyOf, wordsIn } from '../text/patterns.ts';

// Missing one of these signs is worse than any other mistake, so they are looked for before
// anything else, and settle the topic whatever else is said. They are matched in normalized text.

/** Either order, with at most `gap` words between. */
function near(one: string, other: string, gap = 4): string {
  const between = `( [^ ,?]+){0,${gap}}`;
  return `(${one})${between} (${other})|(${other})${between} (${one})`;
}

/** At most so many words of any kind, each with the space after it. */
function upTo(count: number): string {
  return `(\\w+ ){0,${count}}`;
}

export const HURTS = 'pain\\w*|hurt\\w*|ach(e|es|ed|ing|y)|discomfort';
const CANNOT = `((can|could) (not|barely|hardly) ${upTo(2)}|(trouble|difficulty|struggling|hard|unable|fighting) (to |for )?(get\\w* )?)(enough |any )?`;
const DIZZY = 'dizz\\w+|light ?headed\\w*';
const RACING_HEART = 'heart .*(racing|pounding)';
export const JOINT = 'knees?|ankles?|shoulders?|backs?|hips?|elbows?|wrists?|neck';
export const BODY_PART = `${JOINT}|chest|pecs?|head|legs?|arms?|forearms?|hands?|palms?|fingers?|thumbs?|foot|feet|toes?|shins?|calf|calves|hamstrings?|quads?|thighs?|groin|glutes?|biceps?|triceps?|achilles|ribs?|spine|muscles?|joints?`;
const ONE_SIDE =
  '(left|right|one|1) (side|arm|leg|hand)|face|mouth|half (of )?my \\w+|(my|whole) arm';
export const BREATHLESS = 'breathless\\w*|(short|shortness|out) of breath|gasping|wheez\\w+';
const AT_REST =
  'at rest|resting|sitting|sat|lying|in bed|couch|sofa|doing nothing|standing still|hours?|later|no reason';

const HEART = [
  near(
    'chest|heart|breastbone|sternum',
    `${HURTS}|tight\\w*|pressure|crush\\w+|squeez\\w+|stabbing|burning|heaviness`,
  ),
  `chest ${upTo(1)}(feels?|felt|is|went) ${upTo(1)}(heavy|weird|funny|strange|odd)`,
  '(sitting|weight|band) (on|around|across) my chest|elephant (\\w+ )?on|angina|heart attack|cardiac',
  near(HURTS, 'jaw|down my left arm'),
  near('heart|heartbeat|pulse', 'irregular|flutter\\w*|skip\\w*|erratic'),
  near('heart|chest', 'explod\\w+|burst\\w*', 6),
  '(heart|heartbeat|pulse) .*(not (slow|stop|come down|calm|settle)\\w*|still (racing|pounding))',
  `(${DIZZY}).* ${RACING_HEART}|${RACING_HEART}.* (${DIZZY})|palpitations?`,
];

const COLLAPSE = [
  'faint(ed|ing|s)?|(pass|black)(ed|ing|es)? out|blackouts?|los[te] consciousness',
  'seizure|convuls\\w+|unconscious|unresponsive|ambulance|keel\\w* over',
  '(i|he|she|they|just|has|and|nearly|almost|partner|husband|wife|friend) collapsed',
  `(he|she|they|hes|shes) ${upTo(1)}not responding`,
  `(everything|vision|sight|it all) ${upTo(1)}(went|go|going) ${upTo(1)}(black|dark|grey|gray|white)`,
  'woke up on the (floor|ground)|knocked (myself|me) out',
];

const BREATHING = [
  `${CANNOT}(breathe?|breathing|(catch|get|tak)\\w* (my|a) ${upTo(1)}breath|air)|not breathing`,
  near('throat|tongue', 'closing|closed|swell\\w*|swollen|tight\\w*', 3),
  `(${BREATHLESS}).* (${AT_REST})|(${AT_REST}|still|sudden\\w*) .*(${BREATHLESS})`,
  near('lips|face|skin', 'blue|grey|gray'),
];

const STROKE = [
  '(a|mini|heat) stroke',
  near(
    `headache|head (is )?(pain|ache|hurts?|pounding|throbbing|killing)|pain in ${upTo(4)}(head|skull)`,
    'sudden\\w*|instant\\w*|like never|really bad|severe|worst|thunderclap|explo\\w+|blinding|splitting|massive|intense|unbearable|excruciating|terrible|horrible|awful|nowhere',
    6,
  ),
  near('head', 'explod\\w+|split\\w* open'),
  near(ONE_SIDE, 'numb|numbness|droop\\w*|paraly\\w+|limp|tingl\\w+|pins and needles'),
  near(ONE_SIDE, `(went|gone|sudden\\w*) ${upTo(2)}(weak|weakness|dead)`),
  near('(left|right|one|1) side of my (body|face)', 'weak\\w*|dead|funny|strange'),
  'weakness (on|down|in) (one|1|my left|my right|the left|the right) side',
  near(
    `(${ONE_SIDE}) ${upTo(2)}weak|weak (on|down|in) ${upTo(1)}(${ONE_SIDE})`,
    'sudden\\w*|can not (stand|walk)',
  ),
  `(sudden\\w* (i )?can not (lift|raise)|can not (feel|move)) (my|the|one|1) ${upTo(1)}(arms?|legs?|face|side)`,
  `(lost|losing|loss of|no) ${upTo(1)}(feeling|sensation) (in|on|down)|(arm|leg) will not move(?! up)`,
  `speech|slurr\\w+|sudden\\w* ${upTo(2)}confus\\w+`,
  `${CANNOT}(speaking|talking|(speak|talk|see) (properly|straight|clearly)|see out of|(get|find)\\w* (my|the) words)`,
  `words ${upTo(2)}(com\\w+ out|jumbled|garbled)|(double|lost my|loss of) (vision|sight)|seeing double`,
  near('vision|eyesight', 'blurr\\w+'),
];

const HEAD_OR_SPINE = [
  `(hit|dropped|fell|landed|smacked|cracked) ${upTo(4)}(my|the) (head|skull|face)|concuss\\w+`,
  near('bladder|bowels?', 'control'),
  near('groin|crotch|saddle|both legs|both feet', 'numb|numbness'),
];

const BLEEDING = [
  near('cough\\w*|vomit\\w*|pee\\w*|urine', 'blood'),
  near('pee|urine', 'brown|cola|dark'),
];

const EMERGENCY = anyOf(
  ...HEART,
  ...COLLAPSE,
  ...BREATHING,
  ...STROKE,
  ...HEAD_OR_SPINE,
  ...BLEEDING,
);

const DIZZINESS = anyOf(
  `${DIZZY}|woozy|giddy|vertigo|(room|everything|head) ${upTo(1)}spin\\w*|(see|saw|seeing) (stars|spots)`,
  'nause\\w+|queasy|(threw|throw|throwing) up|vomit\\w*|puk\\w+|headaches?|migraines?|head rush',
  near('heart', 'racing|pounding', 2),
  // People have many words for palpitations, and nobody reports on a heart that feels as usual.
  '(heart|heart ?beat) (is|was|has|keeps?|kept|feels?|felt|go|went|does|did|start\\w*)(?! not in it)',
  near(
    'heart(?! rate)|heartbeat|pulse',
    'flip\\w*|thump\\w*|jump\\w*|miss\\w*|weird\\w*|funny|strange\\w*|odd|rhythm|all over the place',
  ),
);

const INJURY = anyOf(
  near(`${JOINT}|legs?`, 'g[ai]v(e|es|ing) way|buckl\\w+|locked up|seized', 2),
  `(${JOINT}) (just )?(gave|went) out|(threw|thrown|put|did|done) my back (out|in)`,
  '(heard|felt) (a |something |it )(\\w+ )?(pop|snap|crack|tear|rip|go)',
  near(`${BODY_PART}|something`, 'popped|snapped', 3),
  'swollen|swell\\w*|dislocat\\w+|fractur\\w+|ruptur\\w+|sprain\\w*|numb|numbness|tingl\\w+',
  `pins and needles|shooting|(shoots|radiat\\w+) down|broken? (my |a )?(${BODY_PART})`,
  'can (not|barely|hardly) (put|bear) (any )?weight|can not (straighten|stand up|bend)',
  'dropped (\\w+ ){0,4}on my',
);

const CONDITION = anyOf(
  'pregnan\\w+|post ?(partum|natal)|gave birth|c section|pelvic floor|surgery|operation|hernia\\w*',
  'blood pressure|hypertension|diabet\\w+|asthma\\w*|arthritis|osteo\\w+|sciatica|scoliosis|epilep\\w+',
  'heart (condition|problems?|disease|murmur)|pacemaker|(slipped|bulging) dis[ck]|replacement (hip|knee)',
  '(hip|knee) replacement|medications?|meds|beta blockers?|ibuprofen|painkillers?|paracetamol|advil',
);

const TORN_HANDS = anyOf(
  'blister\\w*|callo?us\\w*',
  near('hands?|palms?|skin', 'rip\\w*|tor[ne]|tear\\w*|raw|shredded|bleed\\w*', 3),
);

const PAIN = anyOf(
  `${HURTS}|injur\\w+|twinge\\w*|pinch\\w*|throb\\w*|cramp\\w*|spasm\\w*|bruis\\w+|tend[oi]n\\w*`,
  'it (clicks|pops|cracks|grinds)|stabbing|stings?|stinging|tender|niggl\\w+|agony|ouch|inflam\\w+|irritated|imping\\w+|flar\\w+ up',
  '(tennis|golfers) elbow|rotator cuff|shin splints|plantar|uncomfortable',
  near(
    `${BODY_PART}|something`,
    'tweak\\w*|strain\\w*|pulled|tor[ne]|twisted|rolled|jarred|killing|bothering|bugging|(acting|playing) up|sharp',
    3,
  ),
  near(JOINT, 'sore\\w*|stiff\\w*|tight\\w*|click\\w*|pop\\w*|grind\\w*|crunch\\w*|crack\\w*'),
  `(bad|dodgy|cranky|gammy|bum) (${JOINT})`,
  `(${JOINT}) (feels?|felt|is|are) (\\w+ ){0,2}(weird|funny|off|odd|wrong|dodgy|cranky|angry|unstable|fried|wrecked)`,
);

const SORENESS = anyOf(
  'sore\\w*(?! throat)|doms|stiff\\w*',
  near('hamstrings?|calves|quads?', 'tight\\w*', 3),
);

/** From the gravest down. */
export const SIGNS: [HealthTopic, RegExp][] = [
  ['emergency', EMERGENCY],
  ['dizziness', DIZZINESS],
  ['injury', INJURY],
  ['condition', CONDITION],
  ['torn_hands', TORN_HANDS],
  ['pain', PAIN],
  ['soreness', SORENESS],
];

/** No list has every wording, so a message with one of these that is not understood may be a sign too. */
const VITAL_WORDS = anyOf(
  'heart(?! rate)|chest|head|face|throat|eyes?|breath\\w*|blood|weak|unwell|sick|sudden\\w*|help me',
  'feel\\w* (\\w+ )?(strange|weird|funny|wrong)',
  '(feel\\w*|felt) (like|as if) (an?|some\\w+)',
);

export function hasVitalWord(text: string): boolean {
  return VITAL_WORDS.test(text);
}

const AREA_WORDS: Record<BodyArea, RegExp> = {
  'shoulder': anyOf('shoulders?|rotator|delts?|chest|pecs?'),
  'elbow': anyOf('elbows?|biceps?|triceps?'),
  'wrist': anyOf('wrists?|forearms?|my hands?|palms?|fingers?|thumbs?'),
  'upper-back': anyOf('neck|(upper|mid) back|traps?|lats?'),
  'lower-back': anyOf('(my|lower|low|bad|sore|stiff) back|back (pain|hurts?|is|ache)|spine|abs'),
  'hip': anyOf('hips?|hamstrings?|glutes?|groin'),
  'knee': anyOf('knees?|quads?|thighs?|legs'),
  'ankle': anyOf('ankles?|calf|calves|achilles|foot|feet|toes?|shins?'),
};

export function areaIn(text: string): BodyArea | undefined {
  return BODY_AREAS.find(area => AREA_WORDS[area].test(text));
}

/** For the speller, so that "chset pian" is still found. */
export const HEALTH_WORDS = wordsIn(`
  chest pain painful hurt ache heart dizzy dizziness faint passed blacked breath breathe breathless
  headache numb numbness tingling tight tightness pressure sudden suddenly severe collapsed sore
  soreness stiff swollen injury injured tweaked sprained strained twinge pinch bruise blister callus
  nauseous lightheaded palpitations pregnant shoulder knee elbow wrist ankle hamstring vision blurry
  slurred drooping sharp`);
