import { Button } from '@rung/ui';
import type { ReactNode } from 'react';
import type { AgendaLift } from '@/application/session/agenda';
import { pickLift } from '@/application/session/lifts';
import { useRunAction } from '@/hooks/useRunAction';
import { t } from '@/i18n';
import type { OpenSession } from '@/types/session';
import { StartBlockButton } from './StartBlockButton';

type BlockActionsProps = { open: OpenSession; lift: AgendaLift };

/** The footer of a lift that is only ever done by the clock: a complex, or a test. */
export function BlockActions({ open, lift }: BlockActionsProps): ReactNode {
  const run = useRunAction();
  const isDone = lift.target !== null && lift.openSlots.length === 0;
  if (!isDone) return <StartBlockButton open={open} lift={lift} />;
  return (
    <>
      <StartBlockButton open={open} lift={lift} variant="secondary" />
      <Button label={t('session.goOn')} onPress={() => run(context => pickLift(context, null))} />
    </>
  );
}
