import { LEVELS, type Level } from '@rung/domain';
import { Option } from '@rung/ui';
import type { ReactNode } from 'react';
import { t } from '@/i18n';

type LevelOptionsProps = { level: Level | undefined; onChange: (level: Level) => void };

export function LevelOptions({ level, onChange }: LevelOptionsProps): ReactNode {
  return LEVELS.map(option => (
    <Option
      key={option}
      title={t(`profile.levels.${option}`)}
      detail={t(`profile.levelDetails.${option}`)}
      isSelected={option === level}
      onPress={() => onChange(option)}
    />
  ));
}
