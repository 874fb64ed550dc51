import { isEntitled } from '@rung/contract';
import {
  cuesFor,
  dayOfSession,
  exerciseOf,
  fromKg,
  isComplex,
  liftOf,
  nameWithVariation,
  type Announcement,
  type CoachState,
  type Dose,
  type FlowUpdate,
  type HandsFreeStep,
  type LiftId,
  type SetStep,
} from '@rung/domain';
import { t } from '@/i18n';
import { listRepsOfMovements } from '@/i18n/movements';
import { nameRoundOfAll, nameTimedSet } from '@/i18n/rounds';
import type { OpenSession } from '@/types/session';
import type { UserContext } from '../context';
import { agendaOf, isToDo } from '../session/agenda';
import { requireOpen } from '../session/open';
import { loadInHand } from './sets';

type Listener = {
  coach: CoachState;
  open: OpenSession;
  hasCamera: boolean;
  isSubscriber: boolean;
};

function sentences(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}

// Units are spelled out, since a voice reads "s" and "lb" as letters.
function sayTime(seconds: number): string {
  return seconds % 60 === 0
    ? t('handsFree.voice.minutes', { count: seconds / 60 })
    : t('handsFree.voice.seconds', { count: seconds });
}

/** "Goblet squat, 12 kilos." */
function sayLift(
  coach: CoachState,
  { liftId, loadKg, variation }: Pick<Dose, 'loadKg' | 'variation'> & { liftId: LiftId },
): string {
  const name = nameWithVariation(coach, liftId, variation);
  if (loadKg === 0) return `${name}.`;
  const { unit } = coach.profile;
  const { needsPair } = liftOf(liftId);
  const weight = fromKg(needsPair ? loadKg / 2 : loadKg, unit);
  const load = t(`handsFree.voice.${unit}`, { weight });
  return `${name}, ${needsPair ? t('handsFree.voice.pair', { load }) : load}.`;
}

function sayLiftOf({ target }: SetStep, { coach, open }: Listener): string {
  return sayLift(coach, { ...target, loadKg: loadInHand(open.session, target) });
}

function sayWork(step: SetStep): string {
  if (step.kind === 'test') return t('handsFree.voice.asMany', { time: sayTime(step.workS) });
  const { liftId } = step.target;
  const [first, second] = step.slots;
  const amount = isComplex(liftId)
    ? listRepsOfMovements(liftId, step.amount)
    : t(`handsFree.voice.${liftOf(liftId).measure}`, { count: step.amount });
  if (!first?.side) return `${amount}.`;
  const side = t(`lift.sides.${first.side}`);
  return t(`handsFree.voice.${second ? 'eachSide' : 'oneSide'}`, { amount, side });
}

function sayStep(step: HandsFreeStep, listener: Listener): string {
  if (step.kind === 'drill') {
    const drill = `warmUp.drills.${step.drillId}` as const;
    return `${t(`${drill}.name`)}. ${t(`${drill}.cue`)}`;
  }
  if (step.kind === 'ramp_up') {
    const reps = isComplex(step.liftId)
      ? listRepsOfMovements(step.liftId, step.reps)
      : t('handsFree.voice.reps', { count: step.reps });
    return t('handsFree.voice.rampUp', {
      lift: sayLift(listener.coach, step),
      reps: liftOf(step.liftId).sides === 2 ? t('lift.eachSide', { what: reps }) : reps,
    });
  }
  const isPaced = step.kind === 'reps' && !(listener.hasCamera && step.movement);
  return sentences(
    sayLiftOf(step, listener),
    step.kind !== 'test' && `${nameRoundOfAll(step.slots[0]?.round ?? 1, step.target)}.`,
    sayWork(step),
    isPaced && t('handsFree.voice.followMe'),
  );
}

/** A lift that the user has never done comes with its set-up. */
function sayNextLift(step: SetStep, listener: Listener): string {
  const { coach, open } = listener;
  const { liftId } = step.target;
  const isNew = !(liftId in coach.records) && step.slots[0]?.round === 1;
  const cues = cuesFor(step.target, open.session.targets, dayOfSession(coach, open.session));
  return sentences(
    t('handsFree.voice.next', { lift: sayLiftOf(step, listener) }),
    isNew && !isComplex(liftId) && exerciseOf(liftId).setUp,
    ...cues.map(({ text }) => text),
  );
}

function sayCount({ count, asked }: { count: number; asked: number }): string {
  return count < asked
    ? t('handsFree.voice.countedShort', { count, asked })
    : t('handsFree.voice.counted', { reps: t('handsFree.voice.reps', { count }) });
}

function sayEnd({ open }: Listener): string {
  return t(`handsFree.voice.${agendaOf(open).some(isToDo) ? 'needsPhone' : 'allDone'}`);
}

function say(announcement: Announcement, listener: Listener): string | false {
  const { kind } = announcement;
  if (kind === 'step') return sayStep(announcement.step, listener);
  if (kind === 'next_lift') return sayNextLift(announcement.step, listener);
  if (kind === 'next_round') {
    return `${nameTimedSet(announcement.step.slots, announcement.step.target)}.`;
  }
  if (kind === 'side') {
    return t('handsFree.voice.side', { side: t(`lift.sides.${announcement.side}`) });
  }
  if (kind === 'number') return `${announcement.number}.`;
  if (kind === 'rest' || kind === 'time_left') {
    return t(`handsFree.voice.${kind}`, { time: sayTime(announcement.seconds) });
  }
  if (kind === 'counted') return sayCount(announcement);
  if (kind === 'view') return t(`camera.view.${announcement.problem}`);
  if (kind === 'feedback') {
    const { praise, cue } = announcement.feedback;
    return listener.isSubscriber && `${praise} ${cue}`;
  }
  return kind === 'end' ? sayEnd(listener) : t(`handsFree.voice.${kind}`);
}

export function announce(context: UserContext, { flow, announcements }: FlowUpdate): void {
  const { cues, reportError } = context.services;
  const { coach, subscription, preferences } = context.training.getState();
  if (!preferences.hasSounds) return;

  const listener = {
    coach,
    open: requireOpen(context),
    hasCamera: flow.hasCamera,
    isSubscriber: isEntitled(subscription.entitlement),
  };
  // One utterance, since a second would cut off the first.
  const words = sentences(...announcements.map(announcement => say(announcement, listener)));
  if (words) cues.say(words).catch(reportError);
}
