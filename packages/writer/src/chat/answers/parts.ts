import {
  bellKgOf,
  formatWeight,
  groupBy,
  mondayOf,
  nameInSentence,
  usesBell,
  weekdayOf,
  type LocalDate,
} from '@rung/domain';
import dayjs from 'dayjs';
import { unitAround } from '../../calendar.ts';
import type { Grouping } from '../details.ts';
import type { WholeTraining } from '../logbook.ts';
import { nameOfDates } from './dateNames.ts';
import { narrow, type Scope } from './scope.ts';

const KEYS: Record<Exclude<Grouping, 'lift' | 'bell'>, (date: LocalDate) => string | number> = {
  session: date => date,
  weekday: weekdayOf,
  week: mondayOf,
  month: date => date.slice(0, 7),
};

/** A scope cut into its days, weeks, months, weekdays, lifts or bells. Parts with nothing in are left out. */
export function partsOf(scope: Scope, per: Grouping, { coach, today }: WholeTraining): Scope[] {
  if (per === 'bell') {
    const loads = scope.sessions
      .flatMap(session => session.loads)
      .filter(load => usesBell(load.exerciseId));
    return [...new Set(loads.map(load => bellKgOf(load.exerciseId, load.loadKg)))].map(bellKg => ({
      ...scope,
      name: `with ${formatWeight(bellKg, coach.profile.unit)}`,
      sessions: narrow(scope.sessions, { lifts: [], bellKg }),
    }));
  }
  if (per === 'lift') {
    const done = scope.sessions.flatMap(session =>
      [...new Set(session.loads.map(load => load.exerciseId))].map(liftId => ({ liftId, session })),
    );
    return [...groupBy(done, ({ liftId }) => liftId)].map(([liftId, group]) => ({
      ...scope,
      name: `in ${nameInSentence(coach, liftId)}`,
      sessions: narrow(
        group.map(({ session }) => session),
        { lifts: [[liftId]] },
      ),
    }));
  }

  const sessions = groupBy(scope.sessions, ({ date }) => KEYS[per](date));
  const days = groupBy(scope.days, ({ date }) => KEYS[per](date));
  return [...(days.size > 0 ? days : sessions)].map(([key, items]) => {
    const from = items[0]?.date ?? today;
    return {
      from,
      to: items.at(-1)?.date ?? today,
      sessions: sessions.get(key) ?? [],
      days: days.get(key) ?? [],
      // Ten years have thousands of days, and only the few that are shown need a name.
      get name() {
        if (per === 'weekday') return `on ${dayjs(from).format('dddd')}s`;
        return nameOfDates(unitAround(from, per === 'session' ? 'day' : per), today);
      },
    };
  });
}
