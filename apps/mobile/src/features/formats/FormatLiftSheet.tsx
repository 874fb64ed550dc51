import {
  canDoInFormat,
  isComplex,
  liftOf,
  movementsOf,
  searchLifts,
  type FormatKind,
  type LiftId,
} from '@rung/domain';
import { List, Row, Text, TextField } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { Sheet } from '@/components/Sheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';

type LiftSearchProps = { kind: FormatKind; onPick: (liftId: LiftId) => void };

function detailOf(liftId: LiftId, nameOf: (liftId: LiftId) => string): string {
  if (!isComplex(liftId)) return t(`lift.patterns.${liftOf(liftId).pattern}`);
  return movementsOf(liftId)
    .map(movement => nameOf(movement))
    .join(', ');
}

function LiftSearch({ kind, onPick }: LiftSearchProps): ReactNode {
  const nameOf = useLiftName();
  const coach = useCoachState();
  const [search, setSearch] = useState('');
  const found = searchLifts(search).filter(liftId => canDoInFormat(coach, liftId, kind));

  return (
    <>
      <TextField
        label={t('ownLifts.picker.search')}
        value={search}
        onChangeText={setSearch}
        autoCorrect={false}
        returnKeyType="search"
      />
      {found.length === 0 && <Text tone="quiet">{t('formats.setup.noLift')}</Text>}
      <List>
        {found.map(liftId => (
          <Row
            key={liftId}
            title={nameOf(liftId)}
            detail={detailOf(liftId, nameOf)}
            onPress={() => onPick(liftId)}
          />
        ))}
      </List>
    </>
  );
}

type FormatLiftSheetProps = LiftSearchProps & { onClose: () => void };

export function FormatLiftSheet({ onClose, ...search }: FormatLiftSheetProps): ReactNode {
  return (
    <Sheet title={t('formats.setup.changeLift')} onClose={onClose}>
      <LiftSearch {...search} />
    </Sheet>
  );
}
