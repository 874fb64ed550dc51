import { targetOf, type Session } from '@rung/domain';
import { List, Row } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { reopenRound } from '@/application/handsFree/rating';
import { resetHandsFree, type HandsFreeContext } from '@/application/handsFree/runner';
import { unratedSets } from '@/application/session/unlogged';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useLiftName } from '@/hooks/useLiftName';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import { nameRound } from '@/i18n/rounds';
import { RateLiftsSheet } from './RateLiftsSheet';

type UnratedOptionsProps = { context: HandsFreeContext; session: Session };

/** What can be done in a pause about the sets that are not rated yet. */
export function UnratedOptions({ context, session }: UnratedOptionsProps): ReactNode {
  const nameOf = useLiftName();
  const [sheet, setSheet] = useState<'rate' | 'again' | null>(null);
  const unrated = unratedSets(session);
  const last = unrated.at(-1);
  if (!last) return null;

  const close = (): void => setSheet(null);
  const round = joinWithDots(
    nameOf(last.liftId),
    nameRound(last.round, targetOf(session, last.liftId)),
  );
  return (
    <>
      <List>
        <Row
          icon="check"
          title={t('handsFree.rate.open')}
          value={t('session.setCount', { count: unrated.length })}
          onPress={() => setSheet('rate')}
        />
        <Row
          icon="refresh-cw"
          title={t('handsFree.paused.again.open')}
          detail={round}
          onPress={() => setSheet('again')}
        />
      </List>
      {sheet === 'rate' && <RateLiftsSheet session={session} onRated={close} onClose={close} />}
      {sheet === 'again' && (
        <ConfirmSheet
          isDestructive
          title={t('handsFree.paused.again.title')}
          text={t('handsFree.paused.again.text', { round })}
          confirmLabel={t('handsFree.paused.again.confirm')}
          onConfirm={() => {
            resetHandsFree(context);
            reopenRound(context, last);
          }}
          onClose={close}
        />
      )}
    </>
  );
}
