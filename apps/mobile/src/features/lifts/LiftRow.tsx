import type { LiftId } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { describeKind } from '@/features/ownLifts/describeKind';
import { useShortLiftName } from '@/hooks/useLiftName';
import { listMovements } from '@/i18n/movements';

type LiftRowProps = { liftId: LiftId; trailing?: ReactNode; onPress: (liftId: LiftId) => void };

export function LiftRow({ liftId, trailing, onPress }: LiftRowProps): ReactNode {
  const nameOf = useShortLiftName();
  return (
    <Row
      leading={<LiftThumbnail liftId={liftId} />}
      title={nameOf(liftId)}
      detail={listMovements(liftId) ?? describeKind(liftId)}
      trailing={trailing}
      onPress={() => onPress(liftId)}
    />
  );
}
