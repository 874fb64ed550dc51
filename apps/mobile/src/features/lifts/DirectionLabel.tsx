import type { Decision, Verdict } from '@rung/domain';
import { Icon, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/i18n';

const UP = { icon: 'arrow-up', tone: 'positive' } as const;
const LEVEL = { icon: 'equal', tone: 'quiet' } as const;
const DOWN = { icon: 'arrow-down', tone: 'caution' } as const;

const LOOKS = {
  add: UP,
  improving: UP,
  hold: LEVEL,
  steady: LEVEL,
  back_off: DOWN,
  eased_back: DOWN,
};

type DirectionLabelProps = { of: Decision | Verdict };

/** A decision or a verdict, as an arrow and a word. */
export function DirectionLabel({ of }: DirectionLabelProps): ReactNode {
  const { icon, tone } = LOOKS[of];
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} tone={tone} size={16} />
      <Text variant="label" tone={tone}>
        {t(`lift.directions.${of}`)}
      </Text>
    </View>
  );
}
