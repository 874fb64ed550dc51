import { roadUnitOf, type CardioLog } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { MODALITY_ICONS } from '@/features/cardio/modalityIcons';
import { ZoneCard } from '@/features/cardio/ZoneCard';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeCardio } from '@/i18n/describe';

type CardioCardProps = { log: CardioLog };

export function CardioCard({ log }: CardioCardProps): ReactNode {
  const road = roadUnitOf(useProfile());
  return (
    <>
      <List>
        <Row
          icon={MODALITY_ICONS[log.modality]}
          iconTone="accent"
          title={t(`cardio.modalities.${log.modality}`)}
          detail={describeCardio(log, road)}
        />
      </List>
      <ZoneCard {...log} />
    </>
  );
}
