import type { ReadKind } from '@rung/contract';
import { Card, Section, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { hasStatus } from '@/application/errors';
import { QueryStatus } from '@/components/QueryStatus';
import { Upsell } from '@/features/paywall/Upsell';
import { t } from '@/i18n';
import { CitedSessions } from '../CitedSessions';
import { CoachTextView } from '../CoachText';
import { useRead } from '../useRead';
import { KeyFigures } from './KeyFigures';
import { OneThing } from './OneThing';
import { ReviewBars } from './ReviewBars';
import { ReviewedLifts } from './ReviewedLifts';

type ReviewPageProps = { kind: ReadKind };

export function ReviewPage({ kind }: ReviewPageProps): ReactNode {
  const { read, ...query } = useRead({ kind });
  if (!read && hasStatus(query.error, 402)) return <Upsell title={t('coach.reviews.title')} />;
  if (!read?.review) {
    return <Card>{read ? <CoachTextView {...read} /> : <QueryStatus query={query} />}</Card>;
  }

  const { review, offer, citations } = read;
  return (
    <>
      <QueryStatus query={query} />
      <Card>
        <View className="gap-1">
          <Text variant="label" tone="accent">
            {review.dates}
          </Text>
          <Text role="heading" variant="heading">
            {review.headline}
          </Text>
        </View>
        <Text selectable>{review.summary}</Text>
        <KeyFigures figures={review.figures} datesBefore={review.datesBefore} />
      </Card>
      <OneThing {...review.oneThing} advised={offer} />
      {review.chart && <ReviewBars {...review.chart} />}
      <ReviewedLifts trend="rose" lifts={review.rose} />
      <ReviewedLifts trend="stuck" lifts={review.stuck} />
      {citations.length > 0 && (
        <Section title={t('coach.reviews.sessions')}>
          <CitedSessions citations={citations} />
        </Section>
      )}
    </>
  );
}
