import { isProfileComplete } from '@rung/domain';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { createUserContext } from '@/application/openUser';
import { BackgroundWork } from '@/features/background/BackgroundWork';
import { useApp, useAppState } from '@/hooks/useApp';
import { UserScope, useSync, useTraining } from '@/hooks/useUser';
import { NewPasswordScreen } from '@/screens/account/NewPasswordScreen';
import { RestoringScreen } from '@/screens/account/RestoringScreen';
import { CardioScreen } from '@/screens/cardio/CardioScreen';
import { LiveCardioScreen } from '@/screens/cardio/LiveCardioScreen';
import { AdaptScreen } from '@/screens/coach/AdaptScreen';
import { ChatScreen } from '@/screens/coach/ChatScreen';
import { ReviewsScreen } from '@/screens/coach/ReviewsScreen';
import { GroupScreen } from '@/screens/groups/GroupScreen';
import { GroupSettingsScreen } from '@/screens/groups/GroupSettingsScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { PastSessionScreen } from '@/screens/history/PastSessionScreen';
import { LiftGuideScreen } from '@/screens/lifts/LiftGuideScreen';
import { LiftPickerScreen } from '@/screens/lifts/LiftPickerScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '@/screens/paywall/PaywallScreen';
import { BellsScreen } from '@/screens/profile/BellsScreen';
import { ProgramScreen } from '@/screens/programs/ProgramScreen';
import { ReadinessScreen } from '@/screens/readiness/ReadinessScreen';
import { CameraScreen } from '@/screens/session/CameraScreen';
import { SessionScreen } from '@/screens/session/SessionScreen';
import { VideoScreen } from '@/screens/session/VideoScreen';
import { SummaryScreen } from '@/screens/summary/SummaryScreen';
import { Navigator, Stack } from './Navigator';
import { Tabs } from './Tabs';

const FROM_BELOW = { animation: 'slide_from_bottom' } as const;

/** A failure shows at once with a way to try again, and nothing waits for a connection. */
const QUERY_DEFAULTS = {
  retry: false,
  networkMode: 'always',
  refetchOnWindowFocus: false,
} as const;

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
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="Group" component={GroupScreen} />
          <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={FROM_BELOW} />
          <Stack.Screen name="Adapt" component={AdaptScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Reviews" component={ReviewsScreen} />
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
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: QUERY_DEFAULTS } }),
  );
  return (
    <UserScope value={user}>
      <QueryClientProvider client={queries}>
        <Screens />
      </QueryClientProvider>
      <BackgroundWork />
    </UserScope>
  );
}
