import { addDays, weekdayOf, WEEKDAYS, type LocalDate, type Weekday } from '@rung/domain';
import { simulateHistory, type SampleHistory, type Scenario } from './histories';
import { ROUTINE_CHOICES } from './routines';

export const TEST_PASSWORD = 'kettlebell';

export type Login = {
  email: string;
  about: string;
  isSubscriber?: true;
  /** Their name in the sample group, if they are in it. */
  displayName?: string;
  /** Null for an account that has not answered the opening questions. */
  scenario:
    | (Pick<Scenario, 'answers' | 'sessions' | 'hasCardio' | 'choices'> & { weeksAgo: number })
    | null;
};

export const LOGINS = {
  new: { email: 'new@rung.test', about: 'has just signed up', scenario: null },
  beginner: {
    email: 'beginner@rung.test',
    about: 'has trained for two weeks',
    displayName: 'Beginner',
    scenario: { weeksAgo: 2, answers: { bellsKg: [12, 16] } },
  },
  earning: {
    email: 'earning@rung.test',
    about: 'is one good session from a heavier bell',
    scenario: { weeksAgo: 7, answers: { bellsKg: [12, 16, 20] } },
  },
  midway: {
    email: 'midway@rung.test',
    about: 'is in week 8 of 12',
    displayName: 'Midway',
    scenario: { weeksAgo: 7, answers: { bellsKg: [12, 16] }, hasCardio: true },
  },
  lastDay: {
    email: 'last-day@rung.test',
    about: 'is on the last day of a program',
    scenario: { weeksAgo: 12, sessions: 35, answers: { bellsKg: [12, 16, 20] } },
  },
  returning: {
    email: 'returning@rung.test',
    about: 'is back after seven weeks off',
    scenario: { weeksAgo: 11, sessions: 12, answers: { goal: 'density', bellsKg: [12, 16] } },
  },
  routines: {
    email: 'routines@rung.test',
    about: 'trains by routines of their own',
    scenario: {
      weeksAgo: 4,
      choices: ROUTINE_CHOICES,
      answers: { level: 'intermediate', bellsKg: [12, 16, 20, 24] },
    },
  },
  veteran: {
    email: 'veteran@rung.test',
    about: 'has two years of history, and subscribes',
    isSubscriber: true,
    displayName: 'Veteran',
    scenario: {
      weeksAgo: 104,
      hasCardio: true,
      answers: { level: 'intermediate', bellsKg: [12, 16, 20, 24, 28, 32] },
    },
  },
} satisfies Record<string, Login>;

/** Three days a week with today among them, so that there is always a session to try. */
function weekdaysAround(today: LocalDate): Weekday[] {
  const chosen = [0, 2, 4].map(offset => weekdayOf(addDays(today, offset)));
  return WEEKDAYS.filter(weekday => chosen.includes(weekday));
}

export function historyOf({ email, scenario }: Login, today: LocalDate): SampleHistory {
  if (!scenario) return { entries: [], days: [] };
  return simulateHistory({
    ...scenario,
    seed: email,
    answers: { weekdays: weekdaysAround(today), ...scenario.answers },
    from: addDays(today, -7 * scenario.weeksAgo),
    until: addDays(today, -1),
  });
}
