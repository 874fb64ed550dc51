import { plural } from '@rung/domain';
import { plannedDatesIn } from '../../findings/attendance.ts';
import { daysLifted } from '../../findings/liftSessions.ts';
import type { Training } from '../../training.ts';
import { formatLongDate } from '../../words.ts';
import type { Span } from './span.ts';

type Attendance = { lifted: number; planned: number; missed: number };

/** A session on another weekday makes up for a missed one. */
export function attendanceIn(span: Span, training: Training): Attendance {
  const lifted = daysLifted(span.reports);
  const planned = plannedDatesIn(span, training).length;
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
