import { formatDistance, roadUnitOf, type CardioTotals } from '@rung/domain';
import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { MODALITY_ICONS } from '@/features/cardio/modalityIcons';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDuration, joinWithDots } from '@/i18n/format';
import { RecordList } from './RecordList';

type CardioTotalListProps = { totals: CardioTotals[] };

export function CardioTotalList({ totals }: CardioTotalListProps): ReactNode {
  const road = roadUnitOf(useProfile());
  const rows = totals.map(({ modality, count, durationS, distanceM }) => (
    <Row
      key={modality}
      icon={MODALITY_ICONS[modality]}
      iconTone="accent"
      title={t(`cardio.modalities.${modality}`)}
      detail={joinWithDots(
        t('progress.times', { count }),
        formatDuration(durationS),
        distanceM > 0 && formatDistance(modality, distanceM, road),
      )}
    />
  ));
  return <RecordList title={t('home.cardio')} rows={rows} />;
}
