import { formatWeight, LIMITS, toKg, type Unit } from '@rung/domain';
import { Button, List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { NumberForm } from '@/components/forms/NumberForm';
import { typedWeight } from '@/components/forms/typedNumbers';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';
import { BellGrid } from './BellGrid';

const USUAL_BELLS: Record<Unit, number[]> = {
  kg: [8, 12, 16, 20, 24, 32],
  lb: [15, 20, 25, 35, 45, 53],
};

type BellPickerProps = { bellsKg: number[]; unit: Unit; onChange: (bellsKg: number[]) => void };

function distinct(weights: number[]): number[] {
  return [...new Set(weights)].sort((a, b) => a - b);
}

export function BellPicker({ bellsKg, unit, onChange }: BellPickerProps): ReactNode {
  const [sheet, setSheet] = useState<'weight' | 'pairs' | null>(null);
  const close = (): void => setSheet(null);

  // A bell that is unticked keeps its tile, so that it can be ticked again.
  const [earlierKg, setEarlierKg] = useState<number[]>([]);
  const shownKg = distinct([
    ...USUAL_BELLS[unit].map(weight => toKg(weight, unit)),
    ...bellsKg,
    ...earlierKg,
  ]);
  const pairsKg = distinct(bellsKg.filter((kg, index) => bellsKg.indexOf(kg) !== index));

  function own(kg: number, count: 0 | 1 | 2): void {
    if (count === 0) setEarlierKg([...earlierKg, kg]);
    onChange(
      [...bellsKg.filter(other => other !== kg), ...Array<number>(count).fill(kg)].sort(
        (a, b) => a - b,
      ),
    );
  }

  function addWeight(kg: number): void {
    if (!bellsKg.includes(kg)) own(kg, 1);
    close();
  }

  return (
    <>
      <BellGrid
        weightsKg={shownKg}
        selectedKg={bellsKg}
        unit={unit}
        onToggle={kg => own(kg, bellsKg.includes(kg) ? 0 : 1)}
      />
      <List>
        {shownKg.length * 2 < LIMITS.bells.max && (
          <Row icon="plus" title={t('profile.bells.another')} onPress={() => setSheet('weight')} />
        )}
        {bellsKg.length > 0 && (
          <Row
            icon="copy"
            title={t('profile.bells.pair')}
            value={pairsKg.map(kg => formatWeight(kg, unit)).join(', ')}
            onPress={() => setSheet('pairs')}
          />
        )}
      </List>

      {sheet === 'weight' && (
        <Sheet title={t('profile.bells.another')} onClose={close}>
          <NumberForm
            label={t('profile.bells.weightIn', { unit })}
            schema={typedWeight(LIMITS.bellKg, unit, shownKg)}
            submitLabel={t('profile.bells.add')}
            onSubmit={addWeight}
          />
        </Sheet>
      )}
      {sheet === 'pairs' && (
        <Sheet title={t('profile.bells.whichPair')} onClose={close}>
          <BellGrid
            weightsKg={distinct(bellsKg)}
            selectedKg={pairsKg}
            unit={unit}
            onToggle={kg => own(kg, pairsKg.includes(kg) ? 1 : 2)}
          />
          <Button label={t('common.done')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
