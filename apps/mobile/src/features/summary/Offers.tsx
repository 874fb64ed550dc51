import {
  bellCountOf,
  choiceToTake,
  EFFORT_TO_QUALIFY,
  formatLoad,
  formatScheme,
  formatWeight,
  LIFTS,
  offersAfter,
  type LiftId,
  type Offer,
  type Report,
  type Unit,
} from '@rung/domain';
import { Button, Card, Text } from '@rung/ui';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { choose } from '@/application/choices';
import { LoadBell } from '@/features/lifts/LoadBell';
import { useRunAction } from '@/hooks/useRunAction';
import { useStackNavigation } from '@/hooks/useStackNavigation';
import { useCoachState } from '@/hooks/useUserContext';
import { t } from '@/i18n';
import { describeDose } from '@/i18n/describe';

type Pitch = { liftId: LiftId; loadKg: number; title: string; text: string; accept: string };

function pitchFor(offer: Offer, unit: Unit): Pitch {
  if (offer.kind === 'harder_lift') {
    const { harderId, start } = offer;
    return {
      liftId: harderId,
      loadKg: start.loadKg,
      title: t('summary.harder.title', { lift: LIFTS[harderId].name }),
      text: t('summary.harder.text', { dose: describeDose(harderId, start, unit) }),
      accept: t('summary.harder.accept'),
    };
  }
  const { liftId } = offer;
  const loadKg =
    offer.kind === 'add_bell' ? offer.bellKg * bellCountOf(liftId) : offer.start.loadKg;
  const load = formatLoad(liftId, loadKg, unit);
  const earned = { liftId, loadKg, title: t('summary.earned', { load }) };

  if (offer.kind === 'add_bell') {
    const text = t('summary.addBell.text', { weight: formatWeight(offer.bellKg, unit) });
    return { ...earned, text, accept: t('summary.addBell.accept') };
  }
  const scheme = formatScheme(liftId, offer.start);
  const text =
    offer.betweenKg === null
      ? t('summary.move.text', { scheme })
      : t('summary.move.bigJump', { scheme, between: formatWeight(offer.betweenKg, unit) });
  return { ...earned, text, accept: t('summary.move.accept', { load }) };
}

/** Declining to buy a bell answers for every lift that asked for the same one. */
function keyOf(offer: Offer): string {
  return `${offer.kind} ${offer.kind === 'add_bell' ? offer.bellKg : offer.liftId}`;
}

type OffersProps = { report: Report };

/** What the session earned, one offer at a time. */
export function Offers({ report }: OffersProps): ReactNode {
  const navigation = useStackNavigation();
  const run = useRunAction();
  const coach = useCoachState();
  const [declined, setDeclined] = useState<string[]>([]);
  const [offer, ...others] = offersAfter(coach, report).filter(
    found => !declined.includes(keyOf(found)),
  );
  if (!offer) return null;

  const { unit } = coach.profile;
  const pitch = pitchFor(offer, unit);
  const { reps, rounds } = offer.earnedAt.ranges;
  const proof = t('summary.proof', {
    lift: LIFTS[offer.liftId].name,
    scheme: formatScheme(offer.liftId, { reps: reps.top, rounds: rounds.top }),
    effort: EFFORT_TO_QUALIFY,
  });
  const waiting = new Set([offer, ...others].map(keyOf)).size - 1;

  const accept = (): void =>
    offer.kind === 'add_bell'
      ? navigation.navigate('Bells', {
          addKg: Array<number>(bellCountOf(offer.liftId)).fill(offer.bellKg),
        })
      : run(context => {
          choose(context, choiceToTake(offer));
          return context.services.cues.buzz();
        });

  return (
    <Card isHero>
      <View className="flex-row items-center gap-4">
        <Animated.View key={keyOf(offer)} entering={ZoomIn}>
          <LoadBell liftId={pitch.liftId} loadKg={pitch.loadKg} unit={unit} height={80} />
        </Animated.View>
        <View className="flex-1 gap-1">
          <Text role="heading" variant="heading">
            {pitch.title}
          </Text>
          <Text variant="small" tone="quiet">{`${proof} ${pitch.text}`}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button label={pitch.accept} className="grow-2" onPress={accept} />
        <Button
          label={t('summary.stay')}
          variant="secondary"
          className="grow"
          onPress={() => setDeclined([...declined, keyOf(offer)])}
        />
      </View>
      {waiting > 0 && (
        <Text variant="caption" tone="quiet" className="text-center">
          {t('summary.moreOffers', { count: waiting })}
        </Text>
      )}
    </Card>
  );
}
