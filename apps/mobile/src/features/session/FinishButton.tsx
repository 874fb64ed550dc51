import { LIFTS } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import { notify } from '@/application/notices';
import { agendaOf, isPartway, isToDo, type AgendaLift } from '@/application/session/agenda';
import { finishSession, isUntouched } from '@/application/session/finish';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';

/** What the user should know before finishing now. Empty when there is nothing. */
function warningFor(open: OpenSession): string {
  if (isUntouched(open)) return '';
  const agenda = agendaOf(open);
  const isUnconfirmed = ({ liftId }: AgendaLift): boolean =>
    Boolean(open.progress.complexRounds[liftId]);
  const warn = (kind: 'unconfirmed' | 'partway' | 'untouched', lifts: AgendaLift[]): string[] =>
    lifts.length === 0
      ? []
      : [
          t(`session.finish.${kind}`, {
            lifts: lifts.map(({ liftId }) => LIFTS[liftId].name).join(', '),
          }),
        ];

  return [
    ...warn('unconfirmed', agenda.filter(isUnconfirmed)),
    ...warn('partway', agenda.filter(isPartway)),
    ...warn(
      'untouched',
      agenda.filter(lift => isToDo(lift) && !isPartway(lift) && !isUnconfirmed(lift)),
    ),
  ].join('\n\n');
}

type FinishButtonProps = { open: OpenSession; variant: 'link' | 'primary' };

export function FinishButton({ open, variant }: FinishButtonProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const [warning, setWarning] = useState('');

  function finish(context: UserContext): void {
    const sessionId = finishSession(context);
    if (sessionId) return navigation.replace('Summary', { sessionId });
    notify(context, t('session.finish.empty'));
    navigation.goBack();
  }

  function press(): void {
    const found = warningFor(open);
    if (found) setWarning(found);
    else run(finish);
  }

  return (
    <>
      <Button
        label={variant === 'link' ? t('session.finish.short') : t('session.finish.long')}
        variant={variant}
        onPress={press}
      />
      {warning !== '' && (
        <ConfirmSheet
          title={t('session.finish.title')}
          text={warning}
          confirmLabel={t('session.finish.confirm')}
          cancelLabel={t('session.keepTraining')}
          onConfirm={finish}
          onClose={() => setWarning('')}
        />
      )}
    </>
  );
}
