import {
  EFFORT_TO_ADD,
  formatEffort,
  mean,
  plural,
  READINESS_TO_ADD,
  USUAL_SLEEP_HOURS,
} from '@rung/domain';
import { daysUpTo, within } from '../../calendar.ts';
import { meanEffortOf } from '../../findings/effort.ts';
import { daysLifted, liftSessionsIn } from '../../findings/liftSessions.ts';
import { describeCostOfShortNights } from '../../findings/sleep.ts';
import { hasBackedOff, stuckLiftsIn } from '../../findings/stuck.ts';
import { compose } from '../../words.ts';
import type { Answerer } from './reply.ts';

const DAYS_CHECKED = 14;

export const answerOvertraining: Answerer = (_query, training) => {
  const { recent, days, today, coach } = training;
  const dates = daysUpTo(today, DAYS_CHECKED);
  const reports = within(recent, dates);
  const effort = meanEffortOf(liftSessionsIn(reports));
  if (effort === null) {
    return compose([
      `You have no rated lifting in the last ${DAYS_CHECKED} days, so nothing points to too much.`,
    ]);
  }

  const readiness = mean(within(days, dates).flatMap(({ score }) => score ?? []));
  const backOffs = stuckLiftsIn(reports, training).filter(hasBackedOff).length;
  const isStrained =
    effort > EFFORT_TO_ADD || (readiness ?? Infinity) < READINESS_TO_ADD || backOffs > 1;
  const planned = (coach.profile.weekdays.length * DAYS_CHECKED) / 7;
  return {
    ...compose(
      [
        isStrained
          ? 'There are signs that you are doing too much.'
          : 'Your numbers show no sign of too much training.',
        {
          text: `In the last ${DAYS_CHECKED} days you lifted on ${plural(daysLifted(reports), 'day')} of ${planned} planned, at an average effort of ${formatEffort(effort)}.`,
          cites: reports.slice(-1),
        },
        readiness !== null && `Your readiness averaged ${Math.round(readiness)}.`,
        backOffs > 0 && `You have just backed off in ${plural(backOffs, 'lift')}.`,
      ],
      [
        `Most sets should end at effort ${EFFORT_TO_ADD} or a little less. If you feel worn down, take a day off or a lighter session.`,
      ],
    ),
    leadsToAdapting: isStrained,
  };
};

export const answerSleepEffect: Answerer = (_query, { recent, days }) =>
  compose([
    describeCostOfShortNights(recent, days) ??
      `Your latest sessions show no clear effect of sleep. Either those after less than ${USUAL_SLEEP_HOURS} hours felt much like the others, or there are too few to tell.`,
    'A short night does lower your readiness for the day.',
  ]);
