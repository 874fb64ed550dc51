import type { Program } from '@rung/domain';
import { Card, Icon, Tag, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { GOAL_ICONS } from '@/features/profile/GoalOptions';
import { t } from '@/i18n';

type FamilyCardProps = {
  family: Program['family'];
  /** Left out while the family stands for all its frequencies. */
  daysPerWeek?: number;
  status?: string;
  isHero?: boolean;
  onPress?: () => void;
};

export function FamilyCard({
  family,
  daysPerWeek,
  status,
  isHero,
  onPress,
}: FamilyCardProps): ReactNode {
  const { title, summary, level, goal, weeks, equipment, needsPair, needsPullUpBar } = family;
  return (
    <Card isHero={isHero} onPress={onPress}>
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="heading" className="shrink">
            {title}
          </Text>
          {status ? (
            <Text variant="label" tone="accent">
              {status}
            </Text>
          ) : (
            <View className="flex-row items-center gap-2">
              <Text variant="small" tone="quiet">
                {t(`profile.levels.${level}`)}
              </Text>
              <Icon name={GOAL_ICONS[goal]} tone="accent" />
            </View>
          )}
        </View>
        <Text variant="small" tone="quiet">
          {summary}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-3">
        {family.days.A.main.map(liftId => (
          <LiftThumbnail key={liftId} liftId={liftId} />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={t(`profile.goals.${goal}`)} />
        <Tag label={t('programs.weeks', { weeks })} />
        <Tag label={t('programs.days', { days: daysPerWeek ?? '2–5' })} />
        {equipment !== 'kb' && <Tag label={t(`programs.equipment.${equipment}`)} isAccented />}
        {needsPair && <Tag label={t('programs.needsPair')} isAccented />}
        {needsPullUpBar && <Tag label={t('programs.needsPullUpBar')} isAccented />}
      </View>
    </Card>
  );
}
