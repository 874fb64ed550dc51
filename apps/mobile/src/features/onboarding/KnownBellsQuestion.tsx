import { formatWeight, KNOWN_LIFTS, type KnownBells, type Profile } from '@rung/domain';
import { OptionFrame, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LiftThumbnail } from '@/features/figure/LiftThumbnail';
import { t } from '@/i18n';

const FIGURES = { press: 'press', squat: 'goblet-squat', swing: 'two-hand-swing' } as const;

type KnownBellsQuestionProps = { profile: Profile; onChange: (knownBellsKg: KnownBells) => void };

export function KnownBellsQuestion({ profile, onChange }: KnownBellsQuestionProps): ReactNode {
  const { bellsKg, knownBellsKg, unit } = profile;
  const answers = [
    ...[...new Set(bellsKg)].map(kg => ({ kg, label: formatWeight(kg, unit) })),
    { kg: undefined, label: t('onboarding.knownBells.notSure') },
  ];

  return KNOWN_LIFTS.map(lift => {
    const name = t(`onboarding.knownBells.lifts.${lift}.name`);
    return (
      <View key={lift} className="gap-2 pb-2">
        <View className="flex-row items-center gap-3">
          <LiftThumbnail liftId={FIGURES[lift]} />
          <View className="flex-1">
            <Text role="heading" variant="lead">
              {name}
            </Text>
            <Text variant="small" tone="quiet">
              {t(`onboarding.knownBells.lifts.${lift}.detail`)}
            </Text>
          </View>
        </View>
        <View role="radiogroup" aria-label={name} className="flex-row flex-wrap gap-2">
          {answers.map(({ kg, label }) => (
            <OptionFrame
              key={label}
              role="radio"
              label={`${name}: ${label}`}
              isSelected={knownBellsKg[lift] === kg}
              onPress={() => onChange({ ...knownBellsKg, [lift]: kg })}
              className="justify-center px-3.5"
            >
              <Text variant="label">{label}</Text>
            </OptionFrame>
          ))}
        </View>
      </View>
    );
  });
}
