import {
  explainLift,
  explainNextBell,
  explainSession,
  isDecided,
  liftName,
  liftOf,
  lowerCaseName,
  type Report,
} from '@rung/domain';
import { describeNextBell, nextBellOf, nextBells } from '../findings/gains.ts';
import { lastDays } from '../periods.ts';
import { reportsWithLift } from '../training.ts';
import { compose, formatDose, formatLongDate, type Remark } from '../words.ts';
import { neverLogged } from './neverLogged.ts';
import type { Answerer } from './question.ts';

const BACK_OFF_WORDS = /\b(back|down|less|fewer|lower\w*|light\w*|drop\w*|reduc\w+|easier)\b/;
const HOLD_WORDS = /\b(hold\w*|held|same|didnt|not|no|isnt)\b/;
const DECISION_NAMES = { back_off: 'back-off', hold: 'hold' };

/** Nobody asks about an older decision without saying when it was. */
const DAYS_SEARCHED = 21;

function decisionIn(text: string): 'back_off' | 'hold' | null {
  if (BACK_OFF_WORDS.test(text)) return 'back_off';
  if (HOLD_WORDS.test(text)) return 'hold';
  return null;
}

/** Explains the latest decision of the kind asked about, or failing that, the latest of any kind. */
export const answerWhy: Answerer = ({ liftIds: [liftId], text }, { recent, coach, today }) => {
  const decisions = recent
    .flatMap(report => report.lifts.filter(isDecided).map(lift => ({ lift, report })))
    .filter(({ lift }) => !liftId || lift.liftId === liftId);
  const latest = decisions.at(-1);
  if (!latest) return neverLogged(coach, liftId);

  const reasonForLift = ({ lift, report }: typeof latest): string =>
    `${liftName(coach, lift.liftId)}: ${explainLift(lift, report, coach.profile)}`;
  const withDate = (report: Report, reason: string): Remark => ({
    text: `The decision was made on ${formatLongDate(report.date, today)}. ${reason}`,
    cites: [report],
  });

  const asked = decisionIn(text);
  const { from } = lastDays(DAYS_SEARCHED, today);
  const match = decisions.findLast(
    ({ lift, report }) => lift.outcome.decision === asked && report.date >= from,
  );
  if (match) return compose([withDate(match.report, reasonForLift(match))]);

  const scope = liftId ? ' for that lift' : '';
  const reason = liftId ? reasonForLift(latest) : explainSession(latest.report, coach);
  return compose([
    asked && `Your recent sessions have no ${DECISION_NAMES[asked]}${scope}.`,
    withDate(latest.report, reason),
  ]);
};

export const answerNextBell: Answerer = ({ liftIds: [liftId] }, training) => {
  if (liftId && liftOf(liftId).loadClass === 'bodyweight') {
    return compose([
      `The ${lowerCaseName(training.coach, liftId)} uses no bell, so it grows by reps, rounds and less rest.`,
    ]);
  }
  const [nearest, second] = liftId ? [nextBellOf(training, liftId)] : nextBells(training);
  if (!nearest) return neverLogged(training.coach, liftId);

  const { profile } = training.coach;
  const whatComesNext =
    nearest.sessionsLeft === 0
      ? 'The offer waits on Home until you take it.'
      : `It stands at ${formatDose(nearest.liftId, nearest.position, profile.unit)}. ${explainNextBell(training.coach, nearest.liftId, nearest.position)}`;
  return compose([
    {
      text: describeNextBell(training.coach, nearest),
      cites: reportsWithLift(training.recent, nearest.liftId).slice(-1),
    },
    whatComesNext,
    second && describeNextBell(training.coach, second),
  ]);
};
