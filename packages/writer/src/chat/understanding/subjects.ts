import { groupBy, MODALITIES } from '@rung/domain';
import { CARDIO_MEASURES } from '../details.ts';
import { usesDetail, type Topic } from '../topics/index.ts';
import type { ParsedQuestion } from './parse.ts';
import { RULES_AFTER } from './rules/afterTopic.ts';
import { RULES } from './rules/index.ts';

/** Nobody brings one of these up in passing. An answer that ignores it is to another question. */
const SUBJECTS = new Set(
  `why differ compare affect progress stuck weakness consistent missed streak gap sides zones estimate
  best most least average sleep hrv resting_heart_rate heart_rate readiness volume effort pace distance
  conditioning_load cardio run row bike swim other_sport program focus lighter_week retest heavier
  lighter lowered verdict_down buy too_easy too_hard too_much rest between_sets rest_day back_to_back
  technique muscle purpose grip banging breathing winded warm_up cool_down complex variant in_full
  swap instead_of dislike restart travel no_bell returning skip short_time tired ill unmotivated
  edit camera food body_weight other_equipment other_people time_of_day`.split(/\s+/),
);

/** The subjects that a topic's answer covers, besides those that its rules look for. */
const ALSO_COVERED: Partial<Record<Topic, string>> = {
  compare: 'consistent heavier lighter',
  trend: 'compare average',
  estimate: 'best most',
  best: 'streak',
  progress: 'average pace',

  balance: 'skip compare differ gap progress why weakness',
  consistency: 'average compare program progress',
  retest_result: 'readiness',
  missed: 'program average most',
  streak: 'cool_down restart why',
  sleep_effect: 'effort why',
  stall: 'heavier rest lighter most too_hard technique',
  what_to_work_on: 'most too_hard',
  decision: 'rest between_sets',
  why_back_off: 'compare swap technique lighter in_full',
  why_add: 'compare',
  why_hold: 'compare in_full too_easy effort',
  why_today: 'compare average purpose too_easy too_hard lowered lighter rest_day',
  next_bell: 'compare lowered technique too_easy effort progress best',
  buy_bell: 'compare best program',
  too_easy: 'heavier effort program',
  too_hard: 'in_full lowered effort program',
  target: 'muscle most',
  next_session: 'rest program',
  readiness: 'compare lowered progress',
  conditioning_target: 'run row bike swim skip why heavier lowered most best',
  cardio_advice: 'cardio run row bike swim rest_day progress best',
  about_program: 'body_weight conditioning_load muscle progress focus cardio technique',
  next_program: 'muscle body_weight',
  week_focus: 'most why',
  lighter_week: 'why focus lowered lighter program purpose rest returning volume tired',
  retest: 'progress program purpose why too_hard skip',
  my_goal: 'program progress conditioning_load muscle',

  my_days: 'instead_of program progress',
  rest_days: 'why purpose readiness rest best',
  swap: 'lowered lighter run best too_hard variant',
  travel: 'program returning progress skip best streak',
  after_break: 'progress program affect lighter restart best',
  move_day: 'program affect progress rest_day streak',
  short_time: 'most purpose best focus food time_of_day',
  tired: 'rest rest_day lighter heavier readiness',
  overtraining: 'rest readiness',
  rest_between_sets: 'too_hard',
  warm_up: 'best purpose skip dislike volume',
  technique: 'weakness too_hard best compare differ effort lowered most muscle pace progress why',
  difference: 'why conditioning_load progress muscle best purpose technique cardio',
  purpose: 'most',
  variants: 'compare swap',
  grip: 'winded too_hard tired why best technique',
  banging: 'why restart technique dislike',
  about_effort: 'why readiness too_easy too_hard compare',
  about_progression: 'why heavier',
  about_zones: 'differ compare most run cardio purpose why',
  about_hrv: 'why lowered progress',
  about_recovery: 'progress best pace',
  about_complex: 'pace breathing winded technique',
  breathing: 'muscle technique best',
  big_jump: 'heavier too_much too_hard',
  low_ceiling: 'swap instead_of dislike',
  winded: 'why effort pace cardio complex conditioning_load',
  cool_down: 'rest_day best',
  illness: 'skip rest tired lighter',
  motivation: 'skip progress tired',
  lifts_for_area: 'weakness',
  gear: 'best buy compare progress',
  other_equipment: 'travel no_bell instead_of swap',
  time_of_day: 'best',
  other_people: 'compare average progress',
  camera: 'too_hard why technique missed',
  editing: 'technique instead_of run row bike swim cardio effort sleep',
  logging: 'run row bike swim cardio',
};

/** These answers say what chat cannot do, which holds whatever else was said. */
const OUT_OF_REACH: Topic[] = [
  'elsewhere',
  'food',
  'body_weight',
  'subscription',
  'account',
  'reminders',
  'devices',
];

const OF_CARDIO = [...MODALITIES, ...CARDIO_MEASURES, 'cardio'];

const RULES_BY_TOPIC = groupBy(
  [...RULES, ...Object.values(RULES_AFTER).flat()],
  rule => rule.topic,
);

export function subjectsIn({ meanings }: ParsedQuestion): string[] {
  return [...meanings].filter(meaning => SUBJECTS.has(meaning));
}

/** The words of a question that raise a subject which a topic's answer would pass over. */
export function subjectsLeftOver({ terms, details }: ParsedQuestion, topic: Topic): string[] {
  if (OUT_OF_REACH.includes(topic)) return [];
  const lookedFor = (RULES_BY_TOPIC.get(topic) ?? []).flatMap(({ needs }) => needs.flat());
  const covered = new Set([
    ...lookedFor,
    ...(usesDetail(topic, 'sport') ? OF_CARDIO : []),
    usesDetail(topic, 'measure') && details.measure,
    ...(ALSO_COVERED[topic] ?? '').split(/\s+/),
  ]);
  return terms
    .filter(({ meanings }) => meanings.some(meaning => SUBJECTS.has(meaning)))
    .filter(({ meanings }) => !meanings.some(meaning => covered.has(meaning)))
    .map(({ text }) => text);
}
