import { formatClock, type Instant } from '@rung/domain';
import { Ring, Text, type Tone } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClock } from '@/hooks/useClock';
import { t } from '@/i18n';

type CountdownProps = {
  timer: { startsAt: Instant; endsAt: Instant };
  caption: string;
  pausedAt?: Instant | null;
  /** Colours the ring and enlarges the caption, to tell work from rest across the room. */
  tone?: Tone;
};

function secondsUntil(at: Instant, now: Instant): number {
  return Math.max(0, Math.ceil((at - now) / 1000));
}

export function Countdown({
  timer: { startsAt, endsAt },
  caption,
  pausedAt,
  tone,
}: CountdownProps): ReactNode {
  const leadIn = useClock(now => secondsUntil(startsAt, pausedAt ?? now));
  const left = useClock(now => secondsUntil(endsAt, Math.max(pausedAt ?? now, startsAt)));
  return (
    <View accessible role="timer" className="py-2">
      <Ring share={Math.min(1, (left * 1000) / Math.max(1, endsAt - startsAt))} tone={tone}>
        <Text variant="timer" tabular>
          {leadIn > 0 ? leadIn : formatClock(left)}
        </Text>
        <Text
          variant={tone ? 'heading' : 'body'}
          tone={tone ?? 'quiet'}
          maxFontSizeMultiplier={1.3}
        >
          {leadIn > 0 ? t('session.getReady') : caption}
        </Text>
      </Ring>
    </View>
  );
}
