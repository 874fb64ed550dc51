import { isProfileComplete, ROAD_UNITS, UNITS } from '@rung/domain';
import { compose } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import type { Query } from '../query.ts';
import {
  FIXED_TOPICS,
  isAboutHealth,
  isAboutHistory,
  isFixed,
  type Topic,
} from '../topics/index.ts';
import type { FixedTopic } from '../topics/outline.ts';
import { answerBalance } from './balance.ts';
import { answerBellHistory } from './bellHistory.ts';
import * as bells from './bells.ts';
import * as bests from './bests.ts';
import * as comparison from './comparison.ts';
import * as conditioning from './conditioning.ts';
import { answerDecision } from './decisions.ts';
import * as habits from './habits.ts';
import { HEALTH_ANSWERERS } from './health.ts';
import * as lifts from './lifts.ts';
import * as otherPrograms from './otherPrograms.ts';
import * as program from './program.ts';
import { answerProgress } from './progress.ts';
import { answerMostOrLeast } from './ranking.ts';
import * as recovery from './recovery.ts';
import type { Answerer, Reply } from './reply.ts';
import * as sessions from './sessions.ts';
import * as situations from './situations.ts';
import * as stalls from './stalls.ts';
import * as targets from './targets.ts';
import * as today from './today.ts';
import * as totals from './totals.ts';

const ANSWERERS: Record<Exclude<Topic, keyof typeof FIXED_TOPICS>, Answerer> = {
  ...HEALTH_ANSWERERS,
  session: sessions.answerSession,
  first: sessions.answerFirstOrLast,
  last: sessions.answerFirstOrLast,
  total: totals.answerTotal,
  average: totals.answerAverage,
  zones: totals.answerZones,
  compare: comparison.answerCompare,
  trend: comparison.answerTrend,
  most: answerMostOrLeast,
  least: answerMostOrLeast,
  best: bests.answerBest,
  estimate: bests.answerEstimate,
  progress: answerProgress,
  bell_history: answerBellHistory,
  balance: answerBalance,
  sleep_effect: recovery.answerSleepEffect,
  consistency: habits.answerAttendance,
  missed: habits.answerAttendance,
  neglected: habits.answerNeglected,
  streak: habits.answerStreak,
  longest_break: habits.answerLongestBreak,
  stall: stalls.answerStall,
  what_to_work_on: stalls.answerWhatToWorkOn,
  too_easy: stalls.answerTooEasy,
  too_hard: stalls.answerTooHard,
  overtraining: recovery.answerOvertraining,
  decision: answerDecision,
  why_back_off: answerDecision,
  why_hold: answerDecision,
  why_add: answerDecision,
  why_weight: bells.answerWhyWeight,
  next_bell: bells.answerNextBell,
  buy_bell: bells.answerBuyBell,
  conversion: bells.answerConversion,
  my_bells: bells.answerMyBells,
  next_session: today.answerNextSession,
  should_train: today.answerShouldTrain,
  why_today: today.answerWhyToday,
  week_plan: today.answerWeekPlan,
  target: targets.answerTarget,
  rest_between_sets: targets.answerRestBetweenSets,
  readiness: today.answerReadiness,
  program: program.answerProgram,
  week_focus: program.answerWeekFocus,
  lighter_week: program.answerLighterWeek,
  retest: program.answerRetest,
  retest_result: otherPrograms.answerRetestResult,
  next_program: otherPrograms.answerNextProgram,
  about_program: otherPrograms.answerAboutProgram,
  past_programs: otherPrograms.answerPastPrograms,
  conditioning_target: conditioning.answerConditioningTarget,
  about_zones: conditioning.answerAboutZones,
  cardio_advice: conditioning.answerCardioAdvice,
  my_days: situations.answerMyDays,
  my_goal: situations.answerMyGoal,
  rest_days: situations.answerRestDays,
  travel: situations.answerTravel,
  after_break: situations.answerAfterBreak,
  move_day: situations.answerMoveDay,
  short_time: situations.answerShortTime,
  tired: situations.answerTired,
  warm_up: situations.answerWarmUp,
  swap: lifts.answerSwap,
  technique: lifts.answerTechnique,
  difference: lifts.answerDifference,
  purpose: lifts.answerPurpose,
  variants: lifts.answerVariants,
  grip: lifts.answerGrip,
  banging: lifts.answerBanging,
};

function inUnitAskedFor(training: WholeTraining, { unit }: Query): WholeTraining {
  const { coach } = training;
  const profile = {
    ...coach.profile,
    unit: UNITS.find(each => each === unit) ?? coach.profile.unit,
    distanceUnit: ROAD_UNITS.find(each => each === unit) ?? coach.profile.distanceUnit,
  };
  return { ...training, coach: { ...coach, profile } };
}

export async function answerQuery(query: Query, training: WholeTraining): Promise<Reply> {
  const { topic } = query;
  if (isFixed(topic)) {
    const { paragraphs, action }: FixedTopic = FIXED_TOPICS[topic];
    return { ...compose(...paragraphs.map(text => [text])), actions: action ? [action] : [] };
  }
  if (isAboutHistory(topic)) return ANSWERERS[topic](query, inUnitAskedFor(training, query));
  if (isAboutHealth(topic) || isProfileComplete(training.coach.profile)) {
    return ANSWERERS[topic](query, training);
  }
  return compose([
    'I have no plan for you yet. Tell Rung your training days and your bells first.',
  ]);
}
