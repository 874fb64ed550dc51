import type { ReactNode } from 'react';
import { useColor, type Tone } from '../theme/colors';
import { ICONS } from './icons';

export type IconName = keyof typeof ICONS;

type IconProps = { name: IconName; tone?: Tone; size?: number };

/** Decoration: whatever holds an icon also has words or a label. */
export function Icon({ name, tone = 'strong', size = 20 }: IconProps): ReactNode {
  const Glyph = ICONS[name];
  return <Glyph color={useColor(tone)} size={size} style={{ flexShrink: 0 }} />;
}
