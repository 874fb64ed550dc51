import { LIFTS } from '@rung/domain';
import { Button } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import { notify } from '@/application/notices';
import { agendaOf, isPartway, isToDo, type AgendaLift } from '@/application/session/agenda';
import { finishSession, isUntouched } from '@/application/session/finish';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useAttempt } from '@/hooks/useAttempt';
import { useStack } from '@/hooks/useStack';
import { t } from '@/i18n';
import type { OpenSession } from '@/stores/training';

/** What the user should know before finishing now. Empty when there is nothing. */
function warningFor(open: OpenSession): string {
  if (isUntouched(open)) return '';
  const agenda = agendaOf(open);
  const isUnconfirmed = ({ liftId }: AgendaLift): boolean =>
    Boolean(open.activity.complexRounds[liftId]);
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
  const stack = useStack();
  const attempt = useAttempt();
  const [warning, setWarning] = useState('');

  function finish(user: UserContext): void {
    const sessionId = finishSession(user);
    if (sessionId) return stack.replace('Summary', { sessionId });
    notify(user, t('session.finish.empty'));
    stack.goBack();
  }

  function press(): void {
    const found = warningFor(open);
    if (found) setWarning(found);
    else attempt(finish);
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
