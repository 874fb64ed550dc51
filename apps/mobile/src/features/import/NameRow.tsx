import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { isCardio } from '@/application/import/plan/rows';
import { storableName } from '@/application/import/text';
import { MODALITY_ICONS } from '@/features/cardio/modalityIcons';
import { useLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';
import type { ImportPlan } from '@/types/import';
import { counted } from './counted';

type NameRowProps = { mapping: ImportPlan['names'][number]; onPress: () => void };

export function NameRow({ mapping, onPress }: NameRowProps): ReactNode {
  const nameOf = useLiftName();
  const { name, destination, newLiftName, rowCount } = mapping;
  const row = {
    title: storableName(name) ?? t('importing.unnamedLift'),
    value: t('importing.preview.rows', counted(rowCount)),
    onPress,
  };

  if (isCardio(destination)) {
    const detail = t('importing.preview.cardio', { sport: t(`cardio.modalities.${destination}`) });
    return <Row {...row} icon={MODALITY_ICONS[destination]} detail={detail} />;
  }
  if (newLiftName) {
    const detail = t('importing.preview.newLift', { name: newLiftName });
    return <Row {...row} icon="plus" iconTone="accent" detail={detail} />;
  }
  return <Row {...row} icon="check" iconTone="positive" detail={nameOf(destination)} />;
}
