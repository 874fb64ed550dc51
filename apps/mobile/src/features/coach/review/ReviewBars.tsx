import type { ReviewChart } from '@rung/contract';
import { Bars, Card, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { shortNumber } from '@/features/progress/chartLabels';

export function ReviewBars({ title, bars }: ReviewChart): ReactNode {
  // Two sessions of one day have the same label, so a bar goes by its place.
  const barAt = (key: string): ReviewChart['bars'][number] | undefined => bars[Number(key)];
  return (
    <Card>
      <Text role="heading" variant="label" tone="quiet">
        {title}
      </Text>
      <View accessible role="img" aria-label={bars.map(({ text }) => text).join('. ')}>
        <Bars
          bars={bars.map(({ value }, index) => ({ key: String(index), value }))}
          formatKey={key => barAt(key)?.label ?? ''}
          formatValue={shortNumber}
          describe={key => barAt(key)?.text ?? ''}
        />
      </View>
    </Card>
  );
}
