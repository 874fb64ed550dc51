import { formatClock } from '@rung/domain';
import { Ring, Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useClock } from '@/hooks/useClock';
import { t } from '@/i18n';
import type { Timer } from '@/types/session';

type CountdownProps = { timer: Timer; caption: string };

export function Countdown({ timer: { startsAt, endsAt }, caption }: CountdownProps): ReactNode {
  const leadIn = useClock(now => Math.max(0, Math.ceil((startsAt - now) / 1000)));
  const left = useClock(now => Math.max(0, Math.ceil((endsAt - Math.max(now, startsAt)) / 1000)));
  return (
    <View accessible role="timer" className="py-2">
      <Ring share={Math.min(1, (left * 1000) / Math.max(1, endsAt - startsAt))}>
        <Text variant="timer" tabular>
          {leadIn > 0 ? leadIn : formatClock(left)}
        </Text>
        <Text tone="quiet" maxFontSizeMultiplier={1.3}>
          {leadIn > 0 ? t('session.getReady') : caption}
        </Text>
      </Ring>
    </View>
  );
}
