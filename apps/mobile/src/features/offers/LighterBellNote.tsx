import { formatWeight, lighterBellAdvice, type CoachState, type ProgramDay } from '@rung/domain';
import { List, Row } from '@rung/ui';
import type { ReactNode } from 'react';
import { useLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';

type LighterBellNoteProps = { coach: CoachState; day: ProgramDay };

/** Shows in a program's first week, and after that on the days that lose a lift for want of the bell. */
export function LighterBellNote({ coach, day }: LighterBellNoteProps): ReactNode {
  const nameOf = useLiftName();
  const advice = lighterBellAdvice(coach);
  if (!advice) return null;
  const losesLift = day.items.some(({ liftId }) => advice.liftIds.includes(liftId));
  if (day.week > 1 && !losesLift) return null;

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
