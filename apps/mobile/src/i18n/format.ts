import { addDays, formatDayAndMonth, type LocalDate } from '@rung/domain';
import dayjs from 'dayjs';
import { t } from '@/i18n';

/** "40 s", "25 min" or "2 h 5 min". */
export function formatDuration(seconds: number): string {
  if (seconds < 60) return t('common.seconds', { seconds });
  const minutes = Math.round(seconds / 60);
  if (minutes < 60) return t('common.minutes', { minutes });
  return t('common.hours', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** "4 Jan", with the year when it is not this one. */
export function formatDate(date: LocalDate, today: LocalDate): string {
  return formatDayAndMonth(date, today, 'short');
}

/** "Today", "Yesterday", "Tomorrow" or "Mon 4 Jan". */
export function formatDay(date: LocalDate, today: LocalDate): string {
  if (date === today) return t('common.today');
  if (date === addDays(today, -1)) return t('common.yesterday');
  if (date === addDays(today, 1)) return t('common.tomorrow');
  return `${dayjs(date).format('ddd')} ${formatDate(date, today)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinWithDots(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
