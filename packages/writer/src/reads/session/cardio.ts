import { capitalize, roadUnitOf, type CardioLog, type Profile, type Report } from '@rung/domain';
import { isLifting } from '../../findings/liftSessions.ts';
import { percentChange } from '../../findings/volume.ts';
import { formatCardio, formatLongDate, SPORTS, type Part } from '../../words.ts';

const NOTABLY_FASTER_PERCENT = 2;

function comparePace(before: CardioLog, now: CardioLog): Part {
  if (!before.distanceM || !now.distanceM) return null;
  const percent = percentChange(before.distanceM / before.durationS, now.distanceM / now.durationS);
  if (Math.abs(percent) < NOTABLY_FASTER_PERCENT) return 'That is about the same pace.';

  const pace = `You were ${Math.abs(percent)}% ${percent > 0 ? 'faster' : 'slower'} this time`;
  if (before.effort === null || now.effort === null) return `${pace}.`;
  return now.effort === before.effort
    ? `${pace}, at the same effort.`
    : `${pace}, at effort ${now.effort} against ${before.effort}.`;
}

/** One cardio log, against the last of the same sport. */
export function describeCardioLog(
  log: CardioLog,
  report: Report,
  earlier: Report[],
  profile: Profile,
): Part[] {
  const road = roadUnitOf(profile);
  const done = `${capitalize(SPORTS[log.modality])}: ${formatCardio(log, road)}.`;
  const isSameSport = ({ modality }: CardioLog): boolean => modality === log.modality;

  // A minute in place of a set says nothing about a half-hour run.
  const last = earlier.findLast(
    other => isLifting(other) === isLifting(report) && other.cardio.some(isSameSport),
  );
  const lastLog = last?.cardio.findLast(isSameSport);
  if (!last || !lastLog) return [done];

  const date = formatLongDate(last.date, report.date);
  return [
    done,
    { text: `On ${date} it was ${formatCardio(lastLog, road)}.`, cites: [last] },
    comparePace(lastLog, log),
  ];
}
