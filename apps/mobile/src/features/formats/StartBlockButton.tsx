import { testSecondsOf } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { AgendaLift } from '@/application/session/agenda';
import { setsToTime, startBlock } from '@/application/session/blocks';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';
import { TimedSetsSheet } from './TimedSetsSheet';

function startLabel(lift: AgendaLift): string {
  const kind = lift.target?.ranges.format?.kind;
  if (kind === 'max_reps') return t('formats.start.max_reps');
  const counted = kind === 'on_the_minute' || kind === 'intervals' ? kind : 'rounds';
  return t(`formats.start.${counted}`, { count: setsToTime(lift) });
}

type StartBlockButtonProps = { open: OpenSession; lift: AgendaLift; variant?: 'secondary' };

/** Starts the clock. On an earlier day, it asks what was done instead. */
export function StartBlockButton({ open, lift, variant }: StartBlockButtonProps): ReactNode {
  const run = useRunAction();
  const [isTyping, setIsTyping] = useState(false);

  if (!open.progress.isBackdated) {
    return (
      <Button
        label={startLabel(lift)}
        icon="play"
        variant={variant}
        onPress={() => run(context => startBlock(context, lift.liftId))}
      />
    );
  }
  return (
    <>
      <Button
        label={
          testSecondsOf(lift.target) === null ? t('formats.logRounds') : t('formats.logResult')
        }
        icon="check"
        variant={variant}
        onPress={() => setIsTyping(true)}
      />
      {isTyping && (
        <TimedSetsSheet
          session={open.session}
          lift={lift}
          count={setsToTime(lift)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </>
  );
}
