import { isAdapted, isSubstitute, TIRED_PERCENT, type Situation, type Today } from '@rung/domain';
import { Button, Text, useHasLargeText } from '@rung/ui';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { undoAdaptation } from '@/application/adaptation';
import { useRunAction } from '@/hooks/useRunAction';
import { useSituation } from '@/hooks/useSituation';
import { t } from '@/i18n';

function aboutPain({ adaptation, trims, targets }: Today): string | null {
  if (adaptation.painAreas.length === 0) return null;
  const count = trims.soreLiftIds.length;
  const leftOut = t('coach.adapted.pain', { count });
  const substitutes = targets.filter(isSubstitute).length;
  if (substitutes === 0) return leftOut;
  return substitutes === count
    ? t('coach.adapted.replaced', { count })
    : `${leftOut} ${t('coach.adapted.substitutes', { count: substitutes })}`;
}

function aboutTiredness({ trims }: Today, { accepted, readiness }: Situation): string | null {
  if (!trims.hasFewerReps) return null;
  return accepted?.isTired
    ? t('coach.adapted.sleep', { percent: TIRED_PERCENT })
    : t('coach.adapted.readiness', { score: readiness ?? 0, percent: TIRED_PERCENT });
}

function aboutTime({ adaptation: { minutes }, trims, advice, targets }: Today): string | null {
  if (minutes === null || targets.length === 0) return null;
  if (trims.isCutToTime) return t('coach.adapted.time', { minutes });
  return advice === 'resume' ? null : t('coach.adapted.fits', { minutes });
}

type AdaptedNoteProps = { plan: Today };

/** What adapting has done to the next session, with the way to undo it. */
export function AdaptedNote({ plan }: AdaptedNoteProps): ReactNode {
  const run = useRunAction();
  const hasLargeText = useHasLargeText();
  const situation = useSituation();
  const { date, accepted, acceptedFor = date, openTargets } = situation;
  const isOffPlan = openTargets?.length === 0;
  const reasons = [aboutPain(plan), aboutTiredness(plan, situation), aboutTime(plan)].filter(
    reason => reason !== null,
  );
  if (isOffPlan || reasons.length === 0) return null;

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 rounded-control bg-tint px-4 py-2">
      <View className={hasLargeText ? 'w-full' : 'flex-1'}>
        {acceptedFor > date && (
          <Text variant="label">
            {t('coach.adapted.forDay', { weekday: dayjs(acceptedFor).format('dddd') })}
          </Text>
        )}
        <Text variant="small">{reasons.join(' ')}</Text>
      </View>
      {accepted && isAdapted(accepted) && (
        <Button
          label={t('coach.adapted.undo')}
          variant="link"
          onPress={() => run(undoAdaptation)}
        />
      )}
    </View>
  );
}
