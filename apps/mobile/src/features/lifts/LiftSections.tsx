import type { LiftId } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactElement, ReactNode } from 'react';
import { ListItem } from '@/components/ListItem';
import { LongList } from '@/components/LongList';
import { LiftRow } from './LiftRow';

export type LiftSection = { title: string; liftIds: LiftId[] };

type Item = { key: string } & (
  | { kind: 'heading'; title: string }
  | { kind: 'lift'; liftId: LiftId; index: number; count: number }
);

function itemsOf({ title, liftIds }: LiftSection): Item[] {
  const count = liftIds.length;
  const rows = liftIds.map((liftId, index): Item => ({
    key: `${title}/${liftId}`,
    kind: 'lift',
    liftId,
    index,
    count,
  }));
  return title && count > 0 ? [{ key: title, kind: 'heading', title }, ...rows] : rows;
}

type LiftSectionsProps = {
  /** One with an empty title has no heading. */
  sections: LiftSection[];
  header?: ReactElement;
  footer: ReactElement;
  trailingOf?: (liftId: LiftId) => ReactNode;
  onPress: (liftId: LiftId) => void;
};

export function LiftSections({
  sections,
  header,
  footer,
  trailingOf,
  onPress,
}: LiftSectionsProps): ReactNode {
  return (
    <LongList
      data={sections.flatMap(itemsOf)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      // The first screenful is otherwise drawn and measured two rows at a time.
      overrideProps={{ initialDrawBatchSize: 6 }}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      renderItem={({ item }) =>
        item.kind === 'heading' ? (
          <Text role="heading" variant="lead" className="px-gutter pt-3 pb-2">
            {item.title}
          </Text>
        ) : (
          <ListItem index={item.index} count={item.count}>
            <LiftRow liftId={item.liftId} trailing={trailingOf?.(item.liftId)} onPress={onPress} />
          </ListItem>
        )
      }
    />
  );
}
