import { Row, Text } from '@rung/ui';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeFault } from '@/application/import/describeFault';
import { storableName } from '@/application/import/text';
import { ListItem } from '@/components/ListItem';
import { t } from '@/i18n';
import { joinWithDots } from '@/i18n/format';
import type { LeftOutRow } from '@/types/import';
import { counted } from './counted';
import { PreviewDetail } from './PreviewDetail';

type LeftOutRowsProps = { rows: LeftOutRow[]; onBack: () => void };

export function LeftOutRows({ rows, onBack }: LeftOutRowsProps): ReactNode {
  return (
    <PreviewDetail title={t('importing.leftOut.title', counted(rows.length))} onBack={onBack}>
      <FlashList
        data={rows}
        ListHeaderComponent={
          <Text tone="quiet" className="px-gutter py-3">
            {t('importing.leftOut.text')}
          </Text>
        }
        ListFooterComponent={<View className="h-6" />}
        renderItem={({ item: { number, name, fault }, index }) => (
          <ListItem index={index} count={rows.length}>
            <Row
              title={joinWithDots(
                number !== null && t('importing.leftOut.row', { number }),
                storableName(name),
              )}
              detail={describeFault(fault)}
            />
          </ListItem>
        )}
      />
    </PreviewDetail>
  );
}
