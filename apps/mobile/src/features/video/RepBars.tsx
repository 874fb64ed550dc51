import type { AnalysedRep } from '@rung/domain';
import { Text, Touchable } from '@rung/ui';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '@/i18n';

const TALLEST = 64;

export function secondsOf({ startMs, finishMs }: AnalysedRep): number {
  return (finishMs - startMs) / 1000;
}

type RepBarsProps = { reps: AnalysedRep[]; selected: number; onSelect: (index: number) => void };

export function RepBars({ reps, selected, onSelect }: RepBarsProps): ReactNode {
  const longest = Math.max(...reps.map(secondsOf));
  return (
    <ScrollView horizontal contentContainerClassName="grow gap-1">
      {reps.map(secondsOf).map((seconds, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={index === selected}
          aria-label={t('video.repTime', { number: index + 1, seconds: seconds.toFixed(1) })}
          onPress={() => onSelect(index)}
          className="min-w-12 grow items-center justify-end gap-1 active:opacity-70"
        >
          <View
            className={`w-full rounded-control ${index === selected ? 'bg-accent' : 'bg-sunken'}`}
            style={{ height: (TALLEST * seconds) / longest }}
          />
          <Text variant="tag" tone={index === selected ? 'accent' : 'quiet'}>
            {seconds.toFixed(1)}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}
