import type { Target } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';
import { withMovements } from '@/i18n/movements';

type SwapOptionsProps = { options: Target[]; onPick: (option: Target) => void };

export function SwapOptions({ options, onPick }: SwapOptionsProps): ReactNode {
  const nameOf = useShortLiftName();
  const { unit } = useProfile();
  return (
    <List>
      {options.map(option => (
        <Row
          key={option.liftId}
          leading={<LiftThumbnail liftId={option.liftId} />}
          title={nameOf(option.liftId)}
          detail={withMovements(option.liftId, describeDose(option.liftId, option, unit))}
          onPress={() => onPick(option)}
        />
      ))}
      {options.length === 0 && <Row icon="info" tone="quiet" title={t('plan.swap.none')} />}
    </List>
  );
}
