import { formatCount, localDateOf } from '@rung/domain';
import { Button, List, Row, Section } from '@rung/ui';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { listImports } from '@/application/import/pastImports';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useToday, useUserContext } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { formatDay, joinWithDots } from '@/i18n/format';
import type { PastImport } from '@/types/import';
import { counted } from './counted';

function describeContents({ sessionCount, sessionsLeft, routinesLeft }: PastImport): string {
  if (sessionsLeft === 0) return t('importing.past.routines', counted(routinesLeft));
  return sessionsLeft < sessionCount
    ? t('importing.past.some', { left: formatCount(sessionsLeft), all: formatCount(sessionCount) })
    : t('importing.past.sessions', counted(sessionsLeft));
}

type PastImportsProps = { onUndo: (importId: string) => void };

export function PastImports({ onUndo }: PastImportsProps): ReactNode {
  const context = useUserContext();
  const today = useToday();
  const [toUndo, setToUndo] = useState<PastImport | null>(null);
  const { data: imports = [] } = useQuery({
    queryKey: ['imports'],
    queryFn: () => listImports(context),
    networkMode: 'always',
    gcTime: 0,
  });
  if (imports.length === 0) return null;

  return (
    <Section title={t('importing.past.title')}>
      <List>
        {imports.map(past => (
          <Row
            key={past.id}
            title={t(`importing.sources.${past.source}`)}
            detail={joinWithDots(formatDay(localDateOf(past.at), today), describeContents(past))}
            trailing={
              <Button
                label={t('importing.past.undo')}
                variant="chip"
                onPress={() => setToUndo(past)}
              />
            }
          />
        ))}
      </List>
      {toUndo && (
        <ConfirmSheet
          isDestructive
          title={t('importing.past.undoTitle')}
          text={t('importing.past.undoText', counted(toUndo.sessionsLeft))}
          confirmLabel={t('importing.past.undoConfirm')}
          onConfirm={() => onUndo(toUndo.id)}
          onClose={() => setToUndo(null)}
        />
      )}
    </Section>
  );
}
