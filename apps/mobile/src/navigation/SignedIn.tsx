import { isProfileComplete } from '@rung/domain';
import type { ReactNode } from 'react';
import type { UserContext } from '@/application/context';
import { NewPasswordScreen } from '@/features/account/NewPasswordScreen';
import { RestoringScreen } from '@/features/account/RestoringScreen';
import { CameraScreen } from '@/features/camera/CameraScreen';
import { CardioIntervalsScreen } from '@/features/cardio/CardioIntervalsScreen';
import { CardioScreen } from '@/features/cardio/CardioScreen';
import { LiveCardioScreen } from '@/features/cardio/LiveCardioScreen';
import { ChatScreen } from '@/features/chat/ChatScreen';
import { AdaptScreen } from '@/features/coach/AdaptScreen';
import { ReviewsScreen } from '@/features/coach/ReviewsScreen';
import { FormatSetupScreen } from '@/features/formats/FormatSetupScreen';
import { GroupScreen } from '@/features/groups/GroupScreen';
import { GroupSettingsScreen } from '@/features/groups/GroupSettingsScreen';
import { HistoryScreen } from '@/features/history/HistoryScreen';
import { PastSessionScreen } from '@/features/history/PastSessionScreen';
import { ImportScreen } from '@/features/import/ImportScreen';
import { LessonScreen } from '@/features/lessons/LessonScreen';
import { LiftGuideScreen } from '@/features/lifts/LiftGuideScreen';
import { LiftPickerScreen } from '@/features/lifts/LiftPickerScreen';
import { OffersScreen } from '@/features/offers/OffersScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { OwnLiftsScreen } from '@/features/ownLifts/OwnLiftsScreen';
import { PaywallScreen } from '@/features/paywall/PaywallScreen';
import { BellsScreen } from '@/features/profile/BellsScreen';
import { ProgramScreen } from '@/features/programs/ProgramScreen';
import { ReadinessScreen } from '@/features/readiness/ReadinessScreen';
import { RoutineEditorScreen } from '@/features/routines/RoutineEditorScreen';
import { RoutineLiftsScreen } from '@/features/routines/RoutineLiftsScreen';
import { RoutineScreen } from '@/features/routines/RoutineScreen';
import { RoutinesScreen } from '@/features/routines/RoutinesScreen';
import { SessionScreen } from '@/features/session/SessionScreen';
import { SummaryScreen } from '@/features/summary/SummaryScreen';
import { FilmedSetScreen } from '@/features/video/FilmedSetScreen';
import { VideoScreen } from '@/features/video/VideoScreen';
import { useAppState } from '@/hooks/useAppContext';
import { UserContextProvider, useSync, useTraining } from '@/hooks/useUserContext';
import { BackgroundWork } from './BackgroundWork';
import { Navigator, Stack } from './Navigator';
import { QueryProvider } from './QueryProvider';
import { Tabs } from './Tabs';

const FROM_BELOW = { animation: 'slide_from_bottom' } as const;

function useStage(): 'password' | 'restoring' | 'onboarding' | 'training' {
  const needsPassword = useAppState(
    ({ auth }) => auth.status === 'signed_in' && auth.needsPassword,
  );
  const isRestoring = useSync(state => state.isRestoring);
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
          <Stack.Screen name="Offers" component={OffersScreen} />
          <Stack.Screen name="LiftPicker" component={LiftPickerScreen} />
          <Stack.Screen name="OwnLifts" component={OwnLiftsScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Cardio" component={CardioScreen} />
          <Stack.Screen name="CardioIntervals" component={CardioIntervalsScreen} />
          <Stack.Screen name="FormatSetup" component={FormatSetupScreen} />
          <Stack.Screen name="LiveCardio" component={LiveCardioScreen} options={FROM_BELOW} />
          <Stack.Screen name="Readiness" component={ReadinessScreen} />
          <Stack.Screen name="Program" component={ProgramScreen} />
          <Stack.Screen name="Routines" component={RoutinesScreen} />
          <Stack.Screen name="Routine" component={RoutineScreen} />
          <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
          <Stack.Screen name="RoutineLifts" component={RoutineLiftsScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="PastSession" component={PastSessionScreen} />
          <Stack.Screen name="Bells" component={BellsScreen} />
          <Stack.Screen name="Camera" component={CameraScreen} />
          <Stack.Screen name="Video" component={VideoScreen} />
          <Stack.Screen name="FilmedSet" component={FilmedSetScreen} />
          <Stack.Screen name="Group" component={GroupScreen} />
          <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} options={FROM_BELOW} />
          <Stack.Screen name="Adapt" component={AdaptScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Reviews" component={ReviewsScreen} />
        </>
      )}
      <Stack.Screen name="LiftGuide" component={LiftGuideScreen} navigationKey={stage} />
      <Stack.Screen name="Lesson" component={LessonScreen} navigationKey={stage} />
    </Navigator>
  );
}

type SignedInProps = { context: UserContext };

export function SignedIn({ context }: SignedInProps): ReactNode {
  return (
    <UserContextProvider value={context}>
      <QueryProvider>
        <Screens />
        <BackgroundWork />
      </QueryProvider>
    </UserContextProvider>
  );
}
