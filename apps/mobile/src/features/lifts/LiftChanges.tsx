import {
  canSwapForGood,
  entriesOf,
  loadOptions,
  nextPositionOf,
  plannedLifts,
  swapChoice,
  swapOptions,
  usesBell,
  type LiftId,
  type Target,
} from '@rung/domain';
import { List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { choose } from '@/application/choices';
import { notify } from '@/application/notices';
import { Sheet } from '@/components/Sheet';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { LoadSheet } from './LoadSheet';
import { SwapBackRow } from './SwapBackRow';
import { SwapOptions } from './SwapOptions';

type LiftChangesProps = { liftId: LiftId };

/** What the user can change about a lift from its guide. Draws nothing if there is nothing. */
export function LiftChanges({ liftId }: LiftChangesProps): ReactNode {
  const nameOf = useLiftName();
  const run = useRunAction();
  const coach = useCoachState();
  const [sheet, setSheet] = useState<'load' | 'swap' | null>(null);

  const loads = loadOptions(coach, liftId);
  const currentKg = nextPositionOf(coach, liftId)?.loadKg;
  const hasOtherLoad = loads.some(({ loadKg }) => loadKg !== currentKg);
  const loadTitle = usesBell(liftId) ? t('plan.load.bell') : t('plan.load.weight');

  const planned = plannedLifts(coach).find(({ target }) => target.liftId === liftId);
  const others = (planned ? swapOptions(coach, planned.day, planned.target) : []).filter(
    option => option.liftId !== option.programLiftId && canSwapForGood(coach, option),
  );
  const swaps = entriesOf(coach.swaps).filter(pair => pair.includes(liftId));
  if (!hasOtherLoad && others.length === 0 && swaps.length === 0) return null;

  const close = (): void => setSheet(null);
  const swap = (option: Target): void =>
    run(context => {
      close();
      choose(context, swapChoice(option));
      notify(context, t('plan.swap.done', { lift: nameOf(option.liftId) }));
    });

  return (
    <>
      <List>
        {hasOtherLoad && <Row icon="weight" title={loadTitle} onPress={() => setSheet('load')} />}
        {others.length > 0 && (
          <Row icon="layers" title={t('plan.swap.open')} onPress={() => setSheet('swap')} />
        )}
        {swaps.map(([programLiftId]) => (
          <SwapBackRow key={programLiftId} programLiftId={programLiftId} onChange={run} />
        ))}
      </List>
      {sheet === 'load' && (
        <LoadSheet title={loadTitle} liftId={liftId} options={loads} onClose={close} />
      )}
      {sheet === 'swap' && (
        <Sheet title={t('plan.swap.open')} text={t('plan.swap.forGood.text')} onClose={close}>
          <SwapOptions options={others} onPick={swap} />
        </Sheet>
      )}
    </>
  );
}
