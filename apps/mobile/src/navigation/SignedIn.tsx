import { isProfileComplete } from '@rung/domain';
import { useState, type ReactNode } from 'react';
import { createUserContext } from '@/application/openUser';
import { BackgroundWork } from '@/features/background/BackgroundWork';
import { useApp, useAppState } from '@/hooks/useApp';
import { UserScope, useSync, useTraining } from '@/hooks/useUser';
import { NewPasswordScreen } from '@/screens/account/NewPasswordScreen';
import { RestoringScreen } from '@/screens/account/RestoringScreen';
import { CardioScreen } from '@/screens/cardio/CardioScreen';
import { LiveCardioScreen } from '@/screens/cardio/LiveCardioScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { PastSessionScreen } from '@/screens/history/PastSessionScreen';
import { LiftGuideScreen } from '@/screens/lifts/LiftGuideScreen';
import { LiftPickerScreen } from '@/screens/lifts/LiftPickerScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { BellsScreen } from '@/screens/profile/BellsScreen';
import { ProgramScreen } from '@/screens/programs/ProgramScreen';
import { ReadinessScreen } from '@/screens/readiness/ReadinessScreen';
import { SessionScreen } from '@/screens/session/SessionScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';
import { Navigator, Stack } from './Navigator';
import { Tabs } from './Tabs';

const FROM_BELOW = { animation: 'slide_from_bottom' } as const;

function useStage(): 'password' | 'restoring' | 'onboarding' | 'training' {
  const needsPassword = useAppState(
    ({ auth }) => auth.status === 'signed_in' && auth.needsPassword,
  );
  const isRestoring = useSync(({ restored }) => restored !== null);
  const isOnboarded = useTraining(({ coach }) => isProfileComplete(coach.profile));
  if (needsPassword) return 'password';
  if (isRestoring) return 'restoring';
  return isOnboarded ? 'training' : 'onboarding';
}

function Screens(): ReactNode {
  const stage = useStage();
  return (
    <Navigator>
      {stage === 'password' && <Stack.Screen name="NewPassword" component={NewPasswordScreen} />}
      {stage === 'restoring' && <Stack.Screen name="Restoring" component={RestoringScreen} />}
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'training' && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen name="Session" component={SessionScreen} options={FROM_BELOW} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="LiftPicker" component={LiftPickerScreen} />
          <Stack.Screen name="Cardio" component={CardioScreen} />
          <Stack.Screen name="LiveCardio" component={LiveCardioScreen} options={FROM_BELOW} />
          <Stack.Screen name="Readiness" component={ReadinessScreen} />
          <Stack.Screen name="Program" component={ProgramScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="PastSession" component={PastSessionScreen} />
          <Stack.Screen name="Bells" component={BellsScreen} />
        </>
      )}
      <Stack.Screen name="LiftGuide" component={LiftGuideScreen} navigationKey={stage} />
    </Navigator>
  );
}

type SignedInProps = { userId: string };

export function SignedIn({ userId }: SignedInProps): ReactNode {
  const app = useApp();
  const [user] = useState(() => createUserContext(app, userId));
  return (
    <UserScope value={user}>
      <Screens />
      <BackgroundWork />
    </UserScope>
  );
}
