import { countTo, type Month } from '@rung/domain';
import { Chip, Icon, IconButton, Text, Touchable } from '@rung/ui';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ArrowStepper } from '@/components/ArrowStepper';
import { Sheet } from '@/components/Sheet';
import { useToday } from '@/hooks/useUserContext';
import { t } from '@/i18n';

function addMonths(month: Month, count: number): Month {
  return dayjs(month).add(count, 'month').format('YYYY-MM');
}

type MonthsOfYearProps = { month: Month; latest: Month; onPick: (month: Month) => void };

function MonthsOfYear({ month, latest, onPick }: MonthsOfYearProps): ReactNode {
  const [year, setYear] = useState(dayjs(month).year());
  const months = countTo(12).map(number => addMonths(`${year}-01`, number - 1));

  return (
    <>
      <ArrowStepper
        value={year}
        previous={{ label: t('history.calendar.yearBefore') }}
        next={{ label: t('history.calendar.yearAfter'), isDisabled: months.includes(latest) }}
        onStep={direction => setYear(year + direction)}
      />
      {/* A month still to come keeps its place, so that the arrows stay under the thumb. */}
      <View className="-m-1 flex-row flex-wrap">
        {months.map(each => (
          <View key={each} className="min-h-14 min-w-3/10 grow p-1">
            {each <= latest && (
              <Chip
                label={dayjs(each).format('MMM')}
                isSelected={each === month}
                onPress={() => onPick(each)}
              />
            )}
          </View>
        ))}
      </View>
    </>
  );
}

type MonthPickerProps = { month: Month; caption: string; onChange: (month: Month) => void };

/** The arrows step by a month, and the month's name opens any other. */
export function MonthPicker({ month, caption, onChange }: MonthPickerProps): ReactNode {
  const thisMonth = useToday().slice(0, 7);
  const [isPicking, setIsPicking] = useState(false);

  function pick(picked: Month): void {
    setIsPicking(false);
    onChange(picked);
  }

  return (
    <View className="flex-row items-center p-1">
      <IconButton
        isRepeatable
        icon="chevron-left"
        label={t('history.calendar.monthBefore')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Touchable
        role="button"
        onPress={() => setIsPicking(true)}
        className="min-h-12 flex-1 items-center justify-center active:opacity-70"
      >
        <View className="flex-row items-center gap-1">
          <Text
            variant="lead"
            maxFontSizeMultiplier={1.3}
            aria-live="polite"
            className="shrink text-center"
          >
            {dayjs(month).format('MMMM YYYY')}
          </Text>
          <Icon name="chevron-down" tone="quiet" size={16} />
        </View>
        <Text variant="small" tone="quiet" maxFontSizeMultiplier={1.3}>
          {caption}
        </Text>
      </Touchable>
      <IconButton
        isRepeatable
        icon="chevron-right"
        label={t('history.calendar.monthAfter')}
        isDisabled={month >= thisMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
      {isPicking && (
        <Sheet title={t('history.calendar.goTo')} onClose={() => setIsPicking(false)}>
          <MonthsOfYear month={month} latest={thisMonth} onPick={pick} />
        </Sheet>
      )}
    </View>
  );
}
