import {
  roadUnitOf,
  targetOf,
  type CardioLog,
  type LocalDate,
  type LogChanges,
  type Session,
  type SetLog,
} from '@rung/domain';
import { Icon, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import { CorrectCardioSheet } from '@/features/cardio/CorrectCardioSheet';
import { MODALITY_ICONS } from '@/features/cardio/modalityIcons';
import { FilmedSetRow } from '@/features/video/FilmedSetRow';
import { useLiftName } from '@/hooks/useLiftName';
import { useRunAction, type Action } from '@/hooks/useRunAction';
import { useProfile } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeCardio, describeSet, nameSet } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { CorrectSetSheet } from './CorrectSetSheet';

export type Correction = (context: UserContext, changes: LogChanges) => void;

export type CardioMove = (context: UserContext, log: CardioLog, date: LocalDate) => void;

type LogRowProps = {
  session: Session;
  log: SetLog | CardioLog;
  onCorrect: Correction;
  /** Lets cardio be given another date. */
  onMove?: CardioMove;
};

/** Something logged. A tap opens it to be corrected or removed. */
export function LogRow({ session, log, onCorrect, onMove }: LogRowProps): ReactNode {
  const nameOf = useLiftName();
  const profile = useProfile();
  const run = useRunAction();
  const [isOpen, setIsOpen] = useState(false);

  const row = {
    trailing: <Icon name="pencil" tone="quiet" size={16} />,
    onPress: () => setIsOpen(true),
  };
  const runAndClose = (action: Action): void =>
    run(context => {
      action(context);
      setIsOpen(false);
    });
  const sheet = {
    session,
    onClose: () => setIsOpen(false),
    onChange: (changes: LogChanges) => runAndClose(context => onCorrect(context, changes)),
  };

  if ('modality' in log) {
    return (
      <>
        <Row
          {...row}
          icon={MODALITY_ICONS[log.modality]}
          title={t(`cardio.modalities.${log.modality}`)}
          detail={describeCardio(log, roadUnitOf(profile))}
        />
        {isOpen && (
          <CorrectCardioSheet
            {...sheet}
            log={log}
            onMove={
              onMove && ((moved, date) => runAndClose(context => onMove(context, moved, date)))
            }
          />
        )}
      </>
    );
  }
  const movement = log.liftId !== log.exerciseId && nameOf(log.exerciseId);
  return (
    <>
      <Row
        {...row}
        icon="circle-check"
        iconTone="positive"
        title={joinWithDots(nameSet(log, targetOf(session, log.liftId)), movement)}
        detail={describeSet(log, profile.unit)}
      />
      <FilmedSetRow sessionId={session.id} set={log} />
      {isOpen && <CorrectSetSheet {...sheet} set={log} />}
    </>
  );
}
