import { daysBetween, type LocalDate, type Today } from '@rung/domain';
import dayjs from 'dayjs';
import { t } from '@/i18n';
import { nameDay } from './describe';
import { formatDate } from './format';

/** The session that is next, which without a bell is not the queued day. */
export function nameToday({ day, isWithoutBell }: Today): string {
  return isWithoutBell ? t('plan.noBell.session') : nameDay(day);
}

/** "No bell today", "No bell until Sunday", or further off, "No bell until 24 Jan". */
export function describeNoBell(until: LocalDate, today: LocalDate): string {
  if (until === today) return t('plan.noBell.today');
  const isThisWeek = daysBetween(today, until) < 7;
  return t('plan.noBell.until', {
    day: isThisWeek ? dayjs(until).format('dddd') : formatDate(until, today),
  });
}
