import { List, Section } from '@rung/ui';
import type { ReactNode } from 'react';

type RecordListProps = { title: string; aside?: string; rows: ReactNode[] };

export function RecordList({ rows, ...section }: RecordListProps): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section {...section}>
      <List>{rows}</List>
    </Section>
  );
}
