import { sum } from '@rung/domain';
import { Button, Icon, List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { AgendaLift } from '@/application/session/agenda';
import type { TimedSetsEntry } from '@/application/session/blocks';
import { t } from '@/i18n';
import { describeAmounts, nameTimedSet } from '@/i18n/rounds';
import { SingleSetSheet } from './SingleSetSheet';

type SingleSetsProps = Pick<TimedSetsEntry, 'sets'> & {
  lift: AgendaLift;
  hasExceptions: boolean;
  onChange: (index: number, amounts: number[]) => void;
};

/** A block's sets one by one. They stay folded away for someone who did them all alike. */
export function SingleSets({ lift, sets, hasExceptions, onChange }: SingleSetsProps): ReactNode {
  const [isUnfolded, setIsUnfolded] = useState(hasExceptions);
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  if (!isUnfolded) {
    return (
      <Button
        label={t('formats.confirm.differed')}
        variant="link"
        onPress={() => setIsUnfolded(true)}
      />
    );
  }

  const opened = openIndex === null ? undefined : sets[openIndex];
  return (
    <>
      <List>
        {sets.map(({ slots, amounts }, index) => (
          <Row
            key={index}
            icon={sum(amounts) > 0 ? 'circle-check' : 'ban'}
            iconTone={sum(amounts) > 0 ? 'positive' : 'caution'}
            title={nameTimedSet(slots, null)}
            value={
              sum(amounts) > 0 ? describeAmounts(lift.liftId, amounts) : t('formats.confirm.missed')
            }
            trailing={<Icon name="pencil" tone="quiet" size={16} />}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </List>
      {openIndex !== null && opened && (
        <SingleSetSheet
          title={nameTimedSet(opened.slots, null)}
          liftId={lift.liftId}
          amounts={opened.amounts}
          onSave={amounts => onChange(openIndex, amounts)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
