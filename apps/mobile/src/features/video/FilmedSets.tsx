import { targetOf } from '@rung/domain';
import { List, Section } from '@rung/ui';
import type { ReactNode } from 'react';
import { useLiftName } from '@/hooks/useLiftName';
import { useTraining } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { nameSet } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { FilmedSetRow } from './FilmedSetRow';

type FilmedSetsProps = { sessionId: string };

/** The filmed sets of a finished session, if it has any. */
export function FilmedSets({ sessionId }: FilmedSetsProps): ReactNode {
  const nameOf = useLiftName();
  const session = useTraining(({ history }) => history).pastSession(sessionId)?.session;
  const filmed = session?.sets.filter(set => set.video) ?? [];
  if (!session || filmed.length === 0) return null;

  return (
    <Section title={t('video.filmedSets', { count: filmed.length })}>
      <List>
        {filmed.map(set => (
          <FilmedSetRow
            key={set.id}
            sessionId={sessionId}
            set={set}
            title={joinWithDots(
              nameOf(set.exerciseId),
              nameSet(set, targetOf(session, set.liftId)),
            )}
          />
        ))}
      </List>
    </Section>
  );
}
