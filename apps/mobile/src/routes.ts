import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type {
  CardioIntervals,
  CountedMovement,
  DaysPerWeek,
  ExerciseId,
  FormatKind,
  LessonId,
  LiftId,
  Modality,
  SetLog,
  Routine,
  RoutineLift,
} from '@rung/domain';
import type { CardioPlace } from '@/types/cardio';
import type { VideoKey } from '@/types/video';

export type TabRoutes = {
  Home: undefined;
  Programs: undefined;
  Progress: undefined;
  Groups: undefined;
  Profile: undefined;
};

export type PaidScreen = 'Adapt' | 'Chat' | 'Reviews';

export type Routes = {
  Welcome: undefined;
  SignIn: { mode: 'signUp' | 'signIn'; email?: string };
  OrphanedHistory: { email: string };
  Code: { email: string };

  Restoring: undefined;
  NewPassword: undefined;
  Onboarding: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Session: undefined;
  Camera: { exerciseId: ExerciseId; movement: CountedMovement };
  Video: { exerciseId: ExerciseId };
  FilmedSet: { video: VideoKey; set: SetLog };
  Summary: { sessionId: string };
  Offers: undefined;
  LiftGuide: { liftId: LiftId };
  Lesson: { lessonId: LessonId };
  Import: undefined;
  OwnLifts: undefined;
  LiftPicker: undefined;
  Cardio: { place: CardioPlace; minutes?: number };
  CardioIntervals: { place: CardioPlace; modality?: Modality; intervals?: CardioIntervals };
  LiveCardio: undefined;
  FormatSetup: { kind: FormatKind };
  Readiness: undefined;
  Routines: undefined;
  Routine: { routineId: string };
  /** `lifts` is the draft as it stands, and `opened` the routine that is being edited. */
  RoutineEditor: { lifts: RoutineLift[]; name?: string; opened?: Routine };
  RoutineLifts: { lifts: RoutineLift[] };
  Program: { familyId: string; daysPerWeek: DaysPerWeek };
  History: undefined;
  PastSession: { sessionId: string };
  Bells: { addKg: number[] } | undefined;
  Group: { id: string };
  GroupSettings: { id: string };
  Paywall: { leadsTo: PaidScreen } | undefined;
  Adapt: undefined;
  Chat: undefined;
  Reviews: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
