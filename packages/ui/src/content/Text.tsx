import { memo, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Tone } from '../theme/colors';

const VARIANTS = {
  caption: 'font-body text-12',
  tag: 'font-emphasis text-12',
  small: 'font-body text-14',
  label: 'font-emphasis text-14',
  body: 'font-body text-16',
  emphasis: 'font-emphasis text-16',
  lead: 'font-emphasis text-18',
  heading: 'font-display text-22',
  title: 'font-display text-30',
  display: 'font-display text-44',
  timer: 'font-display text-64',
  giant: 'font-display text-160',
};

const TONES: Record<Tone, string> = {
  strong: 'text-strong',
  quiet: 'text-quiet',
  accent: 'text-accent',
  'on-accent': 'text-on-accent',
  positive: 'text-positive',
  caution: 'text-caution',
  danger: 'text-danger',
};

type Variant = keyof typeof VARIANTS;

type TextProps = NativeTextProps & {
  variant?: Variant;
  tone?: Tone;
  /** For digits that change, so that they do not jitter. */
  tabular?: boolean;
};

/** Type that is large already grows less with the phone's text size, so that it still fits. */
const MAX_SCALE: Partial<Record<Variant, number>> = {
  heading: 1.6,
  title: 1.3,
  display: 1.1,
  timer: 1,
  giant: 1,
};

/** Keeps "16 kg" and "3 × 8" from being split across two lines. */
function withUnbrokenAmounts(children: ReactNode): ReactNode {
  if (typeof children !== 'string') return children;
  return children
    .replace(/(\d) (?=(kg|lb|s|min|h|bpm)\b)/g, '$1\u00a0')
    .replaceAll(' × ', '\u00a0×\u00a0');
}

// React Compiler cannot skip a component that passes on the rest of its props.
export const Text = memo(function Text({
  children,
  variant = 'body',
  tone = 'strong',
  tabular,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant] ?? 2}
      className={`max-w-full ${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      style={tabular ? [{ fontVariant: ['tabular-nums'] }, style] : style}
      {...props}
    >
      {withUnbrokenAmounts(children)}
    </NativeText>
  );
});
