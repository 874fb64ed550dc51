import { BODY_AREAS, type BodyArea } from '@rung/domain';
import { Card, Chip, Section, Text, useColor } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Body, { type Slug } from 'react-native-body-highlighter';
import { t } from '@/i18n';

/** The map has no wrist, elbow or hip, so the parts around each stand for it. */
const PARTS: Record<BodyArea, Slug[]> = {
  shoulder: ['deltoids', 'chest'],
  elbow: ['biceps', 'triceps'],
  wrist: ['forearm', 'hands'],
  'upper-back': ['neck', 'trapezius', 'upper-back'],
  'lower-back': ['lower-back', 'abs', 'obliques'],
  hip: ['gluteal', 'hamstring', 'adductors'],
  knee: ['knees', 'quadriceps'],
  ankle: ['calves', 'tibialis', 'ankles', 'feet'],
};

type PainPickerProps = { areas: BodyArea[]; onChange: (areas: BodyArea[]) => void };

export function PainPicker({ areas, onChange }: PainPickerProps): ReactNode {
  const picked = useColor('accent');
  const plain = useColor('outline');
  // The library ignores `defaultFill`, since each part of its drawing has a dark grey of its own.
  const data = BODY_AREAS.flatMap(area =>
    PARTS[area].map(slug => ({ slug, color: areas.includes(area) ? picked : plain })),
  );

  function toggle(area: BodyArea): void {
    if (areas.includes(area)) onChange(areas.filter(other => other !== area));
    else onChange([...areas, area]);
  }

  function toggleAreaOf(slug: Slug | undefined): void {
    const area = BODY_AREAS.find(candidate => PARTS[candidate].some(part => part === slug));
    if (area) toggle(area);
  }

  return (
    <Section title={t('coach.adapt.where')}>
      <Card>
        <View aria-hidden className="flex-row justify-evenly">
          {(['front', 'back'] as const).map(side => (
            <Body
              key={side}
              side={side}
              data={data}
              scale={0.6}
              border="none"
              onBodyPartPress={({ slug }) => toggleAreaOf(slug)}
            />
          ))}
        </View>
      </Card>
      <View className="flex-row flex-wrap gap-2">
        {BODY_AREAS.map(area => (
          <Chip
            key={area}
            label={t(`coach.areas.${area}`)}
            isSelected={areas.includes(area)}
            onPress={() => toggle(area)}
          />
        ))}
      </View>
      <Text variant="small" tone="quiet">
        {t('coach.adapt.emergency')}
      </Text>
    </Section>
  );
}
