import {
  addDays,
  capitalize,
  datesFrom,
  EASY_CARDIO_MINUTES,
  formatTiming,
  hasSchedule,
  isRoutineDay,
  isTrainingDay,
  liftName,
  liftOf,
  lowerCaseName,
  planOnDueDate,
  plural,
  prescribe,
  routineDay,
  scheduledRoutines,
  upcomingDays,
  type Advice,
  type CoachState,
  type LocalDate,
  type Target,
  type Today,
} from '@rung/domain';
import { unitAround } from '../../calendar.ts';
import { describeReadiness } from '../../findings/readiness.ts';
import {
  describeOccasion,
  describeSession,
  describeTrims,
  FINISH_OPEN_SESSION,
  whyNothingToStart,
} from '../../reads/brief.ts';
import { readinessToday, todaysPlan, type Training } from '../../training.ts';
import { compose, formatDose, listLifts, listOf, type Part } from '../../words.ts';
import { formatDay, nameOfDates, nameOfDay } from './dateNames.ts';
import { bullets, type Answerer, type Reply } from './reply.ts';

type SessionAhead = { date: LocalDate; name: string; targets: Target[] };

const DAYS_FORESEEN = 14;
const HOME: Reply['actions'] = [{ kind: 'home' }];

export function restOf(target: Target): string {
  return formatTiming(target) ?? `${target.restS} s rest`;
}

export function doseOf(target: Target, { profile }: CoachState): string {
  const sides = liftOf(target.liftId).sides === 2 ? ' on each side' : '';
  return `${formatDose(target.liftId, target, profile.unit)}${sides}, ${restOf(target)}`;
}

export function listTargets(targets: Target[], coach: CoachState): string {
  return bullets(
    targets.map(target => `${liftName(coach, target.liftId)}: ${doseOf(target, coach)}`),
  );
}

/** The queue laid over the user's training days, as it would be if they missed none. */
export function sessionsAhead(training: Training): SessionAhead[] {
  const { coach, today } = training;
  if (!hasSchedule(coach)) return [];
  const plan = todaysPlan(training);
  const { enrollment, profile } = coach;
  const routines = scheduledRoutines(coach);

  return datesFrom(plan.dueDate, addDays(today, DAYS_FORESEEN))
    .filter(date => date === plan.dueDate || isTrainingDay(profile, date))
    .flatMap((date, index) => {
      if (index === 0) return { date, name: plan.day.name, targets: plan.targets };
      const routine = routines[index % routines.length];
      const later = enrollment && { ...enrollment, nextDayIndex: enrollment.nextDayIndex + index };
      const day = routine
        ? routineDay(routine, profile)
        : upcomingDays({ ...coach, enrollment: later })[0];
      return day ? { date, name: day.name, targets: prescribe(coach, day) } : [];
    });
}

/** Why the next session is smaller than its lifts' full targets, if it is. */
export function whySmaller(plan: Today, training: Training): Part[] {
  const reasons = [describeOccasion(plan), ...describeTrims(training, plan)].filter(Boolean);
  if (reasons.length > 0) return ['Your next session is out of the ordinary.', ...reasons];
  const lightIds = plan.targets
    .filter(({ reducedFrom }) => reducedFrom)
    .map(({ liftId }) => liftId);
  if (lightIds.length === 0) {
    return plan.day.isEasy ? ['Your next session is a planned easy day.'] : [];
  }
  return [
    `Your next session goes light on ${listLifts(training.coach, lightIds)} by plan, so that you recover between full days. The full target stands.`,
  ];
}

function describeNextSession(training: Training): Part[][] {
  const { coach, today } = training;
  const plan = todaysPlan(training);
  const { advice, dueDate, targets } = plan;
  if (!hasSchedule(coach) || targets.length === 0) return [[whyNothingToStart(training, plan)]];

  const openings: Partial<Record<Advice, string>> = {
    resume: FINISH_OPEN_SESSION,
    done: 'Today’s lifting is done.',
    run_down: 'You are run down, so rest today if you can.',
  };
  const due = planOnDueDate(coach, plan);
  return [
    [
      openings[advice] ?? (dueDate > today && 'Today is a rest day.'),
      `Your session ${nameOfDay(dueDate, today)} is ${describeSession(due)}.`,
      describeOccasion(due),
      ...describeTrims(training, due),
    ],
    [listTargets(due.targets, coach)],
  ];
}

export const answerNextSession: Answerer = ({ spans: [span] }, training) => {
  const { coach, today } = training;
  const date = span?.kind === 'dates' ? span.from : today;
  if (date === today || !hasSchedule(coach)) {
    return { ...compose(...describeNextSession(training)), actions: HOME };
  }

  const day = capitalize(formatDay(date, today));
  const ahead = sessionsAhead(training);
  const session = ahead.find(each => each.date >= date);
  const kind = isTrainingDay(coach.profile, date) ? 'training' : 'rest';
  return compose(
    [
      `${day} is a ${kind} day.`,
      session && `Your session ${nameOfDay(session.date, today)} is ${session.name}.`,
      session &&
        session !== ahead[0] &&
        'Its targets can still change with the sessions before it.',
    ],
    [session && listTargets(session.targets, coach)],
  );
};

export const answerWeekPlan: Answerer = ({ spans: [span] }, training) => {
  const { coach, today } = training;
  if (!hasSchedule(coach)) {
    return { ...compose(...describeNextSession(training)), actions: [{ kind: 'programs' }] };
  }

  const dates = span?.kind === 'dates' ? span : unitAround(today, 'week');
  const sessions = sessionsAhead(training).filter(
    ({ date }) => date >= dates.from && date <= dates.to,
  );
  const lines = sessions.map(({ date, name, targets }) => {
    const lifts = listOf(targets.map(({ liftId }) => lowerCaseName(coach, liftId)));
    return `${capitalize(formatDay(date, today))}, ${name}: ${lifts}`;
  });
  const restDay = datesFrom(addDays(today, 1), addDays(today, 7)).find(
    date => !isTrainingDay(coach.profile, date),
  );
  const isForeseen = dates.to <= addDays(today, DAYS_FORESEEN);
  const count = sessions.length > 0 ? plural(sessions.length, 'session') : 'no session';
  return compose(
    [
      isForeseen
        ? `You have ${count} to come ${nameOfDates(dates, today)}.`
        : `I plan only ${DAYS_FORESEEN} days ahead, since each session follows from the last.`,
      restDay && `Your next rest day is ${nameOfDay(restDay, today)}.`,
    ],
    [bullets(lines)],
  );
};

const VERDICTS: Record<Advice, string> = {
  resume: FINISH_OPEN_SESSION,
  done: 'Rest now. You have lifted today, and you get stronger between sessions.',
  no_bell_suits: 'Rest today, since none of your bells suits your next session.',
  nothing_left: 'Rest today, since nothing is left of the session after your changes.',
  ease_back: 'Train today, with a session that eases you back in.',
  run_down: 'Rest today if you can. Your session will wait.',
  adapted: 'Train today, with the changes that you accepted.',
  no_program:
    'You can train today. With no program running, Home has one session that fits your goal.',
  training_day: 'Train today, as planned. If you would rather rest, the session waits.',
  first_session:
    'You can train today. It is not one of your days, but a new program can begin on any.',
  recovery_day: `Today is a rest day, as you lifted yesterday. ${EASY_CARDIO_MINUTES} minutes of easy cardio would help you recover.`,
  rest_day:
    'Today is a rest day. You did not lift yesterday, so you could do your next session early.',
};

export const answerShouldTrain: Answerer = (_query, training) => {
  const plan = todaysPlan(training);
  const hasSession = plan.targets.length > 0 && hasSchedule(training.coach);
  const due = planOnDueDate(training.coach, plan);
  const next = `Your session ${nameOfDay(plan.dueDate, training.today)} is ${describeSession(due)}.`;
  return {
    ...compose([VERDICTS[plan.advice], describeReadiness(training)], [hasSession && next]),
    actions: HOME,
  };
};

export const answerWhyToday: Answerer = (_query, training) => {
  const plan = todaysPlan(training);
  const reasons = whySmaller(plan, training);
  const asPlanned =
    'Nothing has cut your next session. It is simply the next in line, and each target follows from how that lift last went.';
  const focus =
    !isRoutineDay(plan.day) &&
    `The week’s focus is “${plan.day.phase.focus}”. ${plan.day.phase.purpose}`;
  return compose(
    [...(reasons.length > 0 ? reasons : [asPlanned]), focus],
    [VERDICTS[plan.advice], describeReadiness(training)],
  );
};

export const answerReadiness: Answerer = (_query, training) => {
  const { score, sleep, hrv, restingHeartRate } = readinessToday(training);
  const isUnmeasured = score !== null && !sleep && !hrv && !restingHeartRate;
  const none = 'There is no readiness score yet today. Enter last night’s sleep to get one.';
  const text =
    describeReadiness(training) ?? (score === null ? none : `Your readiness is ${score}.`);
  return {
    ...compose(
      [
        text,
        isUnmeasured &&
          'It has no sleep or heart reading for today, so enter last night’s sleep for a truer one.',
      ],
      [VERDICTS[todaysPlan(training).advice]],
    ),
    actions: [{ kind: 'readiness' }],
  };
};
