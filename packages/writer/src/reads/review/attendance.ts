import { datesFrom, isTrainingDay, plural } from '@rung/domain';
import { daysLifted } from '../../findings/liftSessions.ts';
import type { Training } from '../../training.ts';
import { formatLongDate } from '../../words.ts';
import type { Span } from './span.ts';

type Attendance = { lifted: number; planned: number; missed: number };

/** A session on another weekday makes up for a missed one. Today is not missed yet. */
export function attendanceIn({ from, to, reports }: Span, { coach, today }: Training): Attendance {
  const lifted = daysLifted(reports);
  const { length: planned } = datesFrom(from, to)
    .filter(date => date < today || coach.lastLiftingDate === today)
    .filter(date => isTrainingDay(coach.profile, date));
  return { lifted, planned, missed: Math.max(0, planned - lifted) };
}

export function describeAttendance(span: Span, training: Training): string {
  const { lifted, planned, missed } = attendanceIn(span, training);
  const { lastLiftingDate } = training.coach;
  if (!lastLiftingDate) return 'You have not lifted yet.';
  if (lifted === 0) return `You last lifted on ${formatLongDate(lastLiftingDate, training.today)}.`;

  const days = `You got in ${plural(lifted, 'day')} of lifting`;
  return missed > 0
    ? `${days}, and your plan asks for ${planned}.`
    : `${days}, so you are on plan.`;
}
