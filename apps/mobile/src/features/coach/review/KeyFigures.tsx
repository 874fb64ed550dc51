import type { Review, ReviewFigure } from '@rung/contract';
import { Icon, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

const CHANGE_ICONS = { up: 'arrow-up', down: 'arrow-down', level: 'equal' } as const;

/** Its arrow has no colour, since less is not worse in a lighter week. */
function KeyFigure({ label, value, before }: ReviewFigure): ReactNode {
  return (
    <View accessible className="min-w-1/2 pr-2">
      <Text variant="small" tone="quiet">
        {label}
      </Text>
      <Text variant="heading">{value}</Text>
      {before && (
        <View className="flex-row items-center gap-1">
          <Icon name={CHANGE_ICONS[before.change]} tone="quiet" size={14} />
          <Text variant="caption" tone="quiet">
            {before.change === 'level'
              ? t('coach.reviews.asBefore')
              : t('coach.reviews.from', { value: before.value })}
          </Text>
        </View>
      )}
    </View>
  );
}

export function KeyFigures({
  figures,
  datesBefore,
}: Pick<Review, 'figures' | 'datesBefore'>): ReactNode {
  if (figures.length === 0) return null;
  return (
    <>
      <View className="flex-row flex-wrap gap-y-3 border-t border-wash pt-3">
        {figures.map(figure => (
          <KeyFigure key={figure.label} {...figure} />
        ))}
      </View>
      {datesBefore !== null && (
        <Text variant="caption" tone="quiet">
          {t('coach.reviews.comparedWith', { dates: datesBefore })}
        </Text>
      )}
    </>
  );
}
