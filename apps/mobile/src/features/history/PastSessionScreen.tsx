import { routineLiftsOfSession, type CardioLog, type LocalDate } from '@rung/domain';
import { Button, Intro, Screen } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import {
  correctSession,
  deleteSession,
  moveCardio,
  type Consequences,
} from '@/application/corrections';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Header } from '@/components/Header';
import { SaveAsRoutineButton } from '@/features/routines/SaveAsRoutineButton';
import { useProfile, useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import type { ScreenProps } from '@/routes';
import { ConsequencesSheet } from './ConsequencesSheet';
import { RepeatButton } from './RepeatButton';
import { SessionRecord } from './SessionRecord';

export function PastSessionScreen({ route, navigation }: ScreenProps<'PastSession'>): ReactNode {
  const { sessionId } = route.params;
  const past = useTraining(({ history }) => history).pastSession(sessionId);
  const isTraining = useTraining(({ open }) => open !== null);
  const canRepeat = past !== null && past.report.lifts.length > 0 && !isTraining;
  const { level } = useProfile();
  const [isDeleting, setIsDeleting] = useState(false);
  const [consequences, setConsequences] = useState<Consequences | null>(null);

  function move(context: UserContext, log: CardioLog, date: LocalDate): void {
    const moved = moveCardio(context, sessionId, log, date);
    // To the user, a session that held only this cardio is still the same one on its new date.
    if (moved.consequences.isDeleted) navigation.setParams({ sessionId: moved.newSessionId });
    setConsequences({ ...moved.consequences, isDeleted: false });
  }

  function acknowledge(): void {
    setConsequences(null);
    if (!past) navigation.goBack();
  }

  return (
    <Screen header={<Header />} footer={canRepeat && <RepeatButton {...past} />}>
      {past ? (
        <>
          <SessionRecord
            {...past}
            onMove={move}
            onCorrect={(context, changes) =>
              setConsequences(correctSession(context, sessionId, changes))
            }
          />
          <SaveAsRoutineButton
            lifts={routineLiftsOfSession(level, past.session, past.report)}
            name={past.session.title}
          />
          <Button
            label={t('history.delete.open')}
            variant="dangerLink"
            onPress={() => setIsDeleting(true)}
          />
        </>
      ) : (
        <Intro title={t('history.gone')} />
      )}
      {isDeleting && (
        <ConfirmSheet
          isDestructive
          title={t('history.delete.title')}
          text={t('history.delete.text')}
          confirmLabel={t('history.delete.confirm')}
          onConfirm={context => setConsequences(deleteSession(context, sessionId))}
          onClose={() => setIsDeleting(false)}
        />
      )}
      {consequences && <ConsequencesSheet consequences={consequences} onClose={acknowledge} />}
    </Screen>
  );
}
