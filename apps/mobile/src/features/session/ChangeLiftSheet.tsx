import { canSwapForGood, type LiftId, type Session, type Target } from '@rung/domain';
import { List, Row, Segments, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { isPartway, type AgendaLift } from '@/application/session/agenda';
import { skipLift } from '@/application/session/lifts';
import {
  easierOption,
  patternOptions,
  swapLift,
  swappedOptions,
} from '@/application/session/swaps';
import { swapForGood } from '@/application/swapForGood';
import { Sheet } from '@/components/Sheet';
import { SwapBackRow } from '@/features/lifts/SwapBackRow';
import { SwapOptions } from '@/features/lifts/SwapOptions';
import { useShortLiftName } from '@/hooks/useLiftName';
import { useRunAction, type Action } from '@/hooks/useRunAction';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';
import { listMovements, withMovements } from '@/i18n/movements';

const SPANS = ['today', 'forGood'] as const;

type SwapPickerProps = { liftId: LiftId; options: Target[]; onChange: (action: Action) => void };

function SwapPicker({ liftId, options, onChange }: SwapPickerProps): ReactNode {
  const coach = useCoachState();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('today');
  const swap = span === 'today' ? swapLift : swapForGood;

  return (
    <>
      <Segments
        label={t('plan.swap.span')}
        values={SPANS}
        selected={span}
        labelOf={each => t(`plan.swap.${each}.label`)}
        onSelect={setSpan}
      />
      <Text variant="small" tone="quiet">
        {t(`plan.swap.${span}.text`)}
      </Text>
      <SwapOptions
        options={options.filter(option => span === 'today' || canSwapForGood(coach, option))}
        onPick={option => onChange(context => swap(context, liftId, option))}
      />
    </>
  );
}

type ChangeLiftSheetProps = { session: Session; lift: AgendaLift; onClose: () => void };

export function ChangeLiftSheet({ session, lift, onClose }: ChangeLiftSheetProps): ReactNode {
  const nameOf = useShortLiftName();
  const { liftId, target } = lift;
  const run = useRunAction();
  const coach = useCoachState();
  const [isSwapping, setIsSwapping] = useState(false);
  const easier = target && easierOption(coach, session, target);
  const others = target ? patternOptions(coach, session, target) : [];
  const earlier = target ? swappedOptions(session, target) : [];

  const describe = (option: Target): string =>
    withMovements(option.liftId, describeDose(option.liftId, option, coach.profile.unit));

  function change(operation: Action): void {
    onClose();
    run(operation);
  }

  if (isSwapping) {
    return (
      <Sheet title={t('plan.swap.open')} onClose={onClose}>
        <SwapPicker liftId={liftId} options={others} onChange={change} />
      </Sheet>
    );
  }
  return (
    <Sheet title={nameOf(liftId)} text={listMovements(liftId)} onClose={onClose}>
      <List>
        {easier && (
          <Row
            icon="feather"
            title={t('session.change.easier', { lift: nameOf(easier.liftId) })}
            detail={describe(easier)}
            onPress={() => change(context => swapLift(context, liftId, easier))}
          />
        )}
        {others.length > 0 && (
          <Row
            icon="layers"
            title={t('plan.swap.open')}
            detail={t('plan.swap.detail')}
            onPress={() => setIsSwapping(true)}
          />
        )}
        {earlier.map(other => (
          <Row
            key={other.liftId}
            icon="refresh-cw"
            title={t('session.change.back', { lift: nameOf(other.liftId) })}
            detail={describe(other)}
            onPress={() => change(context => swapLift(context, liftId, other))}
          />
        ))}
        {target && coach.swaps[target.programLiftId] && (
          <SwapBackRow programLiftId={target.programLiftId} onChange={change} />
        )}
        <Row
          icon="skip-forward"
          title={t('session.change.skip')}
          detail={
            isPartway(lift) && !target?.skipsLadder
              ? t('session.change.skipPartway')
              : t('session.change.skipWhole')
          }
          onPress={() => change(context => skipLift(context, liftId))}
        />
      </List>
    </Sheet>
  );
}
