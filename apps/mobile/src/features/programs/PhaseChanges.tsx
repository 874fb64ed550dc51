import { entriesOf, formatLength, nameInSentence, shortLiftName, type Phase } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { useLiftName } from '@/hooks/useLiftName';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { withMovements } from '@/i18n/movements';

type PhaseChangesProps = { phase: Phase };

/** What a focus brings to the training: a cue, new lifts or a test. */
export function PhaseChanges({ phase: { cue, swaps, test } }: PhaseChangesProps): ReactNode {
  const coach = useCoachState();
  const nameOf = useLiftName();
  if (!cue && !swaps && !test) return null;

  return (
    <List>
      {cue && (
        <Row
          icon="target"
          iconTone="accent"
          title={cue.text}
          detail={cue.lifts.map(liftId => nameOf(liftId)).join(', ')}
        />
      )}
      {entriesOf(swaps ?? {}).map(([replacedId, liftId]) => (
        <Row
          key={liftId}
          leading={<LiftThumbnail liftId={liftId} />}
          title={t('plan.focus.newLift', { lift: shortLiftName(coach, liftId) })}
          detail={withMovements(
            liftId,
            t('plan.focus.inPlaceOf', { lift: nameInSentence(coach, replacedId) }),
          )}
        />
      ))}
      {test && (
        <Row
          icon="timer"
          iconTone="accent"
          title={t('plan.focus.test', { lift: nameOf(test.liftId) })}
          detail={t('plan.focus.testDetail', { length: formatLength(test.seconds) })}
        />
      )}
    </List>
  );
}
