import { formatScheme, LIFTS, nameInSentence, type Target } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';

type RebuiltLiftProps = { was: Target; now: Target | undefined };

function RebuiltLift({ was, now }: RebuiltLiftProps): ReactNode {
  const { unit } = useProfile();
  const { liftId } = now ?? was;
  const lift = { title: LIFTS[liftId].name, leading: <LiftThumbnail liftId={liftId} /> };
  if (!now) return <Row {...lift} tone="quiet" value={t('coach.adapt.leftOut')} />;

  if (now.liftId !== was.liftId) {
    const detail = t('coach.adapt.inPlaceOf', { name: nameInSentence(was.liftId) });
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
