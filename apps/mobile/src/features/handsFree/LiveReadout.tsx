import type { HandsFreeStep, Session } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { HandsFreeContext } from '@/application/handsFree/runner';
import { useIsSubscriber } from '@/features/paywall/useSubscription';
import { useCoachState } from '@/hooks/useUserContext';
import { bigNumberOf, cueOf, cuesOf, describeStep, feedbackOf, isAiming } from './readout';

/** Of the heading typeface, as a share of its size. */
const DIGIT_WIDTH = 0.68;
/** While the phone is aimed, the camera's picture needs the room. */
const SHARE_OF_HEIGHT = { usual: 0.26, aiming: 0.1 };

type LiveReadoutProps = { context: HandsFreeContext; session: Session; step: HandsFreeStep };

export function LiveReadout({ context, session, step }: LiveReadoutProps): ReactNode {
  const coach = useCoachState();
  const { width, height } = useWindowDimensions();
  const isSubscriber = useIsSubscriber();
  const cues = cuesOf(coach, session, step);
  const shown = useStore(
    context.handsFree,
    useShallow(
      ({ flow }) =>
        flow && {
          ...bigNumberOf(flow, step),
          share: SHARE_OF_HEIGHT[isAiming(flow) ? 'aiming' : 'usual'],
          cue: (isSubscriber ? feedbackOf(flow) : null) ?? cueOf(flow, cues),
          isWarning: flow.viewProblem !== null,
        },
    ),
  );
  if (!shown) return null;

  const { title, detail } = describeStep(coach, session, step);
  // The number is as large as the phone allows, since it is read from across the room.
  const lineHeight = Math.round(height * shown.share);
  const fontSize = Math.min(lineHeight * 0.95, width / (shown.number.length * DIGIT_WIDTH));

  return (
    <>
      <View className="gap-1">
        <Text role="heading" variant="title" maxFontSizeMultiplier={1} className="text-center">
          {title}
        </Text>
        <Text variant="lead" tone="quiet" maxFontSizeMultiplier={1} className="text-center">
          {detail}
        </Text>
      </View>
      <View accessible role="timer" className="items-center">
        <Text variant="giant" tone={shown.tone} tabular style={{ fontSize, lineHeight }}>
          {shown.number}
        </Text>
        <Text variant="title" tone={shown.tone} maxFontSizeMultiplier={1} className="text-center">
          {shown.caption}
        </Text>
      </View>
      <View className="min-h-27 justify-center">
        <Text
          variant="title"
          tone={shown.isWarning ? 'caution' : 'strong'}
          maxFontSizeMultiplier={1}
          className="text-center"
        >
          {shown.cue}
        </Text>
      </View>
    </>
  );
}
