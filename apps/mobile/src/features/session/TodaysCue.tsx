import { cuesFor, dayOfSession, targetOf, type LiftId } from '@rung/domain';
import { Text } from '@rung/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useCoachState, useTraining } from '@/hooks/useUserContext';

type TodaysCueProps = { liftId: LiftId };

/** How the session in progress wants this lift done. It is part of the target, so it never turns away. */
export function TodaysCue({ liftId }: TodaysCueProps): ReactNode {
  const coach = useCoachState();
  const session = useTraining(({ open }) => open?.session);
  const target = session && targetOf(session, liftId);
  if (!target) return null;

  return cuesFor(target, session.targets, dayOfSession(coach, session)).map(({ source, text }) => (
    <View key={source} accessible className="gap-0.5 rounded-card bg-tint px-4 py-3">
      <Text variant="label" tone="accent">
        {source}
      </Text>
      <Text variant="heading">{text}</Text>
    </View>
  ));
}
