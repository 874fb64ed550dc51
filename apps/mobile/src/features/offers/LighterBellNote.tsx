import { formatWeight, lighterBellAdvice, type CoachState } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';

type LighterBellNoteProps = { coach: CoachState };

/** Draws nothing for someone whose bells suit the whole program. */
export function LighterBellNote({ coach }: LighterBellNoteProps): ReactNode {
  const nameOf = useLiftName();
  const advice = lighterBellAdvice(coach);
  if (!advice) return null;

  return (
    <List>
      <Row
        icon="info"
        iconTone="accent"
        title={t('offers.lighterBell.title', {
          weight: formatWeight(advice.bellKg, coach.profile.unit),
        })}
        detail={t('offers.lighterBell.text', {
          lifts: advice.liftIds.map(liftId => nameOf(liftId)).join(', '),
        })}
      />
    </List>
  );
}
