import { formatScheme, nameInSentence, type Target } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';
import { listMovements } from '@/i18n/movements';

type RebuiltLiftProps = { was: Target; now: Target | undefined };

function RebuiltLift({ was, now }: RebuiltLiftProps): ReactNode {
  const nameOf = useShortLiftName();
  const coach = useCoachState();
  const { unit } = coach.profile;
  const { liftId } = now ?? was;
  const lift = {
    title: nameOf(liftId),
    detail: listMovements(liftId),
    leading: <LiftThumbnail liftId={liftId} />,
  };
  if (!now) return <Row {...lift} tone="quiet" value={t('coach.adapt.leftOut')} />;

  if (now.liftId !== was.liftId) {
    const detail = t('coach.adapt.inPlaceOf', { name: nameInSentence(coach, was.liftId) });
    return <Row {...lift} value={describeDose(liftId, now, unit)} detail={detail} />;
  }
  const from = formatScheme(liftId, was);
  const to = formatScheme(liftId, now);
  return <Row {...lift} value={from === to ? to : `${from} → ${to}`} />;
}

type RebuiltLiftsProps = { before: Target[]; after: Target[] };

/** Each planned lift, with what has become of it. */
export function RebuiltLifts({ before, after }: RebuiltLiftsProps): ReactNode {
  return (
    <List>
      {before.map(was => (
        <RebuiltLift
          key={was.liftId}
          was={was}
          now={after.find(({ programLiftId }) => programLiftId === was.programLiftId)}
        />
      ))}
    </List>
  );
}
