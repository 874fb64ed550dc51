import {
  matchProgram,
  nextEntryAt,
  queuedDay,
  scheduledRoutines,
  type ChoiceDetails,
  type Profile,
  type Program,
} from '@rung/domain';
import { saveChoice } from '@/data/local/rows';
import type { UserContext } from './context';
import { refreshAndSync } from './refresh';
import { discardIfUntouched } from './session/finish';
import { represcribeOpenSession } from './session/represcribe';

export function choose(context: UserContext, details: ChoiceDetails): void {
  const { services, storage, training } = context;

  const at = nextEntryAt(training.getState().coach, services.clock.now());
  saveChoice(storage, { ...details, id: services.newId(), at });
  refreshAndSync(context);
  represcribeOpenSession(context);
}

export function changeProfile(context: UserContext, changes: Partial<Profile>): void {
  const { bellsKg } = context.training.getState().coach.profile;
  choose(context, {
    kind: 'change_profile',
    changes,
    ...(changes.bellsKg && { previousBellsKg: bellsKg }),
  });
}

/** A session of the old program that has nothing in it is closed. */
export function startProgram(context: UserContext, { id }: Program): void {
  discardIfUntouched(context);
  choose(context, { kind: 'start_program', programId: id, continuesAtWeek: null });
}

/** Goes on with the active family at another number of days, from day 1 of the same week. */
export function continueAs(context: UserContext, { id }: Program): void {
  const { enrollment } = context.training.getState().coach;
  choose(context, {
    kind: 'start_program',
    programId: id,
    continuesAtWeek: enrollment && queuedDay(enrollment).week,
  });
}

export function skipQueuedDay(context: UserContext): void {
  const { coach } = context.training.getState();
  const { enrollment } = coach;
  const [routine] = scheduledRoutines(coach);
  if (routine) {
    choose(context, { kind: 'skip_routine', routineId: routine.id });
  } else if (enrollment) {
    choose(context, {
      kind: 'skip_day',
      enrollmentId: enrollment.id,
      dayIndex: enrollment.nextDayIndex,
    });
  }
}

export function completeOnboarding(context: UserContext, profile: Profile): void {
  // The profile goes last: it is what ends onboarding, and Home must not open without a program.
  startProgram(context, matchProgram(profile));
  changeProfile(context, profile);
}
