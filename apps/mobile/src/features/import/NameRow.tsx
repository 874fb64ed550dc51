import { Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { isCardio } from '@/application/import/plan/rows';
import { storableName } from '@/application/import/text';
import { MODALITY_ICONS } from '@/features/cardio/modalityIcons';
import { useLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import type { ImportPlan } from '@/types/import';
import { counted } from './counted';

type NameRowProps = { mapping: ImportPlan['names'][number]; onPress: () => void };

export function NameRow({ mapping, onPress }: NameRowProps): ReactNode {
  const nameOf = useLiftName();
  const { name, destination, newLiftName, rowCount } = mapping;
  const title = storableName(name) ?? t('importing.unnamedLift');
  const row = { title, onPress };
  const becomes = (what: string): string =>
    joinWithDots(`→ ${what}`, rowCount > 0 && t('importing.preview.rows', counted(rowCount)));

  if (isCardio(destination)) {
    const sport = t('importing.preview.cardio', { sport: t(`cardio.modalities.${destination}`) });
    return <Row {...row} icon={MODALITY_ICONS[destination]} detail={becomes(sport)} />;
  }
  if (newLiftName) {
    const lift =
      newLiftName === title
        ? t('importing.preview.newLift')
        : t('importing.preview.renamedLift', { name: newLiftName });
    return <Row {...row} icon="plus" iconTone="accent" detail={becomes(lift)} />;
  }
  return <Row {...row} icon="check" iconTone="positive" detail={becomes(nameOf(destination))} />;
}
