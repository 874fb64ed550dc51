import {
  cardioTotals,
  formatDistance,
  formatVolume,
  isDecided,
  roadUnitOf,
  type LiftId,
  type Profile,
  type Report,
} from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { DirectionLabel } from '@/features/lifts/DirectionLabel';
import { useProfile, useToday } from '@/hooks/useUserContext';
import { describePerformance, nameReport } from '@/i18n/describe';
import { formatDay, formatDuration, joinWithDots } from '@/i18n/format';

function describeTotals(report: Report, profile: Profile): string {
  const distances = cardioTotals([report])
    .filter(({ distanceM }) => distanceM > 0)
    .map(({ modality, distanceM }) => formatDistance(modality, distanceM, roadUnitOf(profile)));
  return joinWithDots(
    report.volumeKg > 0 && formatVolume(report.volumeKg, profile.unit),
    ...distances,
    report.durationS > 0 && formatDuration(report.durationS),
  );
}

type SessionRowProps = {
  report: Report;
  /** With a lift, the row tells of that lift and not of the whole session. */
  liftId?: LiftId | null;
  onPress: () => void;
};

export function SessionRow({ report, liftId, onPress }: SessionRowProps): ReactNode {
  const today = useToday();
  const profile = useProfile();
  const lift = report.lifts.find(each => each.liftId === liftId);
  const sessionDecision = report.lifts.some(isDecided) ? report.decision : undefined;
  const decision = lift ? lift.outcome?.decision : sessionDecision;

  return (
    <Row
      title={nameReport(report)}
      detail={joinWithDots(
        formatDay(report.date, today),
        lift
          ? describePerformance(lift.liftId, lift.performance, profile.unit)
          : describeTotals(report, profile),
      )}
      trailing={decision && <DirectionLabel of={decision} />}
      onPress={onPress}
    />
  );
}
