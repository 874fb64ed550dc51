import {
  conditioningOfWeek,
  datesFrom,
  mondayOf,
  plural,
  startOfConditioning,
  zoneStarts,
} from '@rung/domain';
import { dayCount, unitAround, within, type Dates } from '../../calendar.ts';
import { compose, formatLongDate } from '../../words.ts';
import type { WholeTraining } from '../logbook.ts';
import { HOW_CONDITIONING_COUNTS, HOW_THE_TARGET_IS_SET } from '../topics/terms.ts';
import { nameOfDates } from './dateNames.ts';
import { bullets, type Answerer, type Reply } from './reply.ts';

const EASY_ZONE = 2;
const MOST_WEEKS_CHECKED = 13;

async function countWeeksOnTarget(dates: Dates, { logbook, today }: WholeTraining): Promise<Reply> {
  const end = dates.to < today ? dates.to : today;
  const sundays = datesFrom(unitAround(dates.from, 'week').to, end, 7).slice(-MOST_WEEKS_CHECKED);
  const whole = { from: startOfConditioning(sundays[0] ?? end), to: end };
  const reports = await logbook.reportsOf(await logbook.totalsIn(whole));
  const days = await logbook.daysIn(whole);

  const weeks = sundays.map(to => ({
    name: formatLongDate(mondayOf(to), today),
    ...conditioningOfWeek(within(reports, { from: startOfConditioning(to), to }), days, to),
  }));
  const met = weeks.filter(({ load, target }) => load >= target);
  return compose(
    [
      `You met your conditioning target in ${met.length} of these ${plural(weeks.length, 'full week')}:`,
    ],
    [bullets(weeks.map(({ name, load, target }) => `Week of ${name}: ${load} of ${target}`))],
  );
}

export const answerConditioningTarget: Answerer = async ({ spans: [span] }, training) => {
  const { logbook, today } = training;
  const isManyWeeks = span?.kind === 'dates' && dayCount(span) > 7 && span.from < mondayOf(today);
  if (isManyWeeks) return countWeeksOnTarget(span, training);

  const isPast = span?.kind === 'dates' && span.to < mondayOf(today);
  const week = unitAround(isPast ? span.to : today, 'week');
  const dates = { from: startOfConditioning(week.to), to: week.to };
  const reports = await logbook.reportsOf(await logbook.totalsIn(dates));
  const { load, target } = conditioningOfWeek(reports, await logbook.daysIn(dates), week.to);

  const short = target - load;
  const toGo = isPast
    ? `That was ${short} short.`
    : `That leaves ${short}, which is about ${plural(Math.ceil(short / EASY_ZONE), 'minute')} of easy cardio.`;
  return {
    ...compose(
      [
        `Your conditioning target ${nameOfDates(week, today)} ${isPast ? 'was' : 'is'} ${target}, and you ${isPast ? 'reached' : 'are at'} ${load}.`,
        short > 0 ? toGo : 'That meets it.',
      ],
      [HOW_CONDITIONING_COUNTS, HOW_THE_TARGET_IS_SET],
    ),
    actions: [{ kind: 'progress' }],
  };
};

export const answerCardioAdvice: Answerer = async (query, training) => {
  const [target] = (await answerConditioningTarget(query, training)).text.split('\n\n');
  return compose(
    [
      `Cardio and other sports go well beside your lifting, though they do not replace a session. Do them on rest days, or after lifting rather than before. Keep most of it easy enough to talk through, which is zone ${EASY_ZONE}.`,
    ],
    [target],
  );
};

const HOW_ZONES_FEEL = [
  'very easy',
  'easy enough to talk in sentences',
  'steady, with talk in short phrases',
  'hard, with talk in single words',
  'all out',
];

export const answerAboutZones: Answerer = (_query, { coach: { profile } }) => {
  const lines = zoneStarts(profile.maxHeartRate).map(
    (bpm, index) => `Zone ${index + 1}: from ${bpm} bpm, ${HOW_ZONES_FEEL[index]}`,
  );
  return {
    ...compose(
      [
        `Zones are shares of your maximum heart rate. Keep most cardio in zone ${EASY_ZONE}. Yours are:`,
      ],
      [bullets(lines)],
      [
        profile.maxHeartRate === null &&
          'These rest on a usual maximum. Give your age or your own in Profile.',
      ],
    ),
    actions: [{ kind: 'profile' }],
  };
};
