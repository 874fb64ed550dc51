import {
  amountsDone,
  cuesFor,
  dayOfSession,
  exerciseOf,
  formatAmount,
  formatClock,
  formatLoad,
  isCameraOn,
  isComplex,
  isSetStep,
  leadInOf,
  nameWithVariation,
  phaseAt,
  restUnderWay,
  shortLiftName,
  sideUnderWay,
  slotIndexOf,
  type CoachState,
  type HandsFreeFlow,
  type HandsFreeStep,
  type LiftId,
  type Session,
  type SetStep,
} from '@rung/domain';
import type { Tone } from '@rung/ui';
import { loadInHand } from '@/application/handsFree/sets';

import { t } from '@/i18n';
import { describeWork } from '@/i18n/describe';
import { joinWithDots } from '@/i18n/format';
import { listRepsOfMovements } from '@/i18n/movements';
import { nameRoundOfAll } from '@/i18n/rounds';

const CUE_MS = 6000;
const FEEDBACK_MS = 18_000;

export function describeStep(
  coach: CoachState,
  session: Session,
  step: HandsFreeStep,
): { title: string; detail: string } {
  const { unit } = coach.profile;
  if (step.kind === 'drill') {
    const drill = `warmUp.drills.${step.drillId}` as const;
    return {
      title: t(`${drill}.name`),
      detail: joinWithDots(t('lift.warmUp'), t(`${drill}.amount`)),
    };
  }
  if (step.kind === 'ramp_up') {
    const work = describeWork(step.liftId, { amount: step.reps, loadKg: step.loadKg }, unit);
    return {
      title: shortLiftName(coach, step.liftId),
      detail: joinWithDots(t('lift.warmUp'), work),
    };
  }
  const { target, slots, amount } = step;
  const loadKg = loadInHand(session, target);
  const work = joinWithDots(
    nameRoundOfAll(slots[0]?.round ?? 1, target),
    !isComplex(target.liftId) && formatAmount(target.liftId, amount),
  );
  return {
    title: nameWithVariation(coach, target.liftId, target.variation),
    detail: joinWithDots(
      step.kind === 'test' ? t('formats.asMany') : work,
      loadKg > 0 && formatLoad(target.liftId, loadKg, unit),
    ),
  };
}

type BigNumber = { number: string; caption: string; tone: Tone };

function countOf(flow: HandsFreeFlow, step: SetStep): BigNumber {
  const count = amountsDone(flow, step)[slotIndexOf(flow, step)] ?? 0;
  const target = step.amount;
  return {
    number: String(count),
    caption: t('camera.of', { target }),
    tone: count >= target ? 'positive' : 'accent',
  };
}

/** The one thing to read from across the room: the count, or else the time. */
export function bigNumberOf(flow: HandsFreeFlow, step: HandsFreeStep): BigNumber {
  const endsAt = phaseAt(flow.timeline, flow.now)?.endsAt ?? flow.now;
  const seconds = Math.ceil((endsAt - flow.now) / 1000);
  const number = seconds < 60 ? String(seconds) : formatClock(seconds);
  const side = isSetStep(step) && sideUnderWay(flow, step);
  const withSide = (caption: string): string =>
    joinWithDots(caption, side && t(`lift.sides.${side}`));

  if (leadInOf(flow)) {
    const caption = flow.leadIn === 'rest' ? t('session.rest') : withSide(t('session.getReady'));
    return { number, caption, tone: 'strong' };
  }
  if (step.kind === 'reps') {
    const count = countOf(flow, step);
    return { ...count, caption: withSide(count.caption) };
  }
  if (step.kind === 'test' && isCameraOn(flow)) {
    return {
      number,
      caption: formatAmount(step.target.liftId, flow.repSlots.length),
      tone: 'accent',
    };
  }
  const toGo = t('handsFree.secondsLeft');
  return { number, caption: step.kind === 'test' ? toGo : withSide(toGo), tone: 'accent' };
}

function cuesOfLift(liftId: LiftId, reps: number): string[] {
  return isComplex(liftId) ? [listRepsOfMovements(liftId, reps)] : exerciseOf(liftId).cues;
}

export function cuesOf(coach: CoachState, session: Session, step: HandsFreeStep): string[] {
  if (step.kind === 'drill') return [t(`warmUp.drills.${step.drillId}.cue`)];
  if (step.kind === 'ramp_up') return cuesOfLift(step.liftId, step.reps);
  const cues = cuesOfLift(step.target.liftId, step.amount);
  const todays = cuesFor(step.target, session.targets, dayOfSession(coach, session));
  return [...todays.map(({ text }) => text), ...cues];
}

/** The camera's cue on the last set, for the first part of the rest after it. */
export function feedbackOf(flow: HandsFreeFlow): string | null {
  const rest = restUnderWay(flow);
  return flow.feedback && rest && flow.now - rest.startsAt < FEEDBACK_MS ? flow.feedback.cue : null;
}

export function isAiming(flow: HandsFreeFlow): boolean {
  return flow.leadIn === 'set_up' && leadInOf(flow) !== null && isCameraOn(flow);
}

export function cueOf(flow: HandsFreeFlow, cues: string[]): string {
  if (flow.viewProblem) return t(`camera.view.${flow.viewProblem}`);
  if (isAiming(flow)) return t('handsFree.prop');
  const startsAt = phaseAt(flow.timeline, flow.now)?.startsAt ?? flow.now;
  return cues[Math.floor((flow.now - startsAt) / CUE_MS) % cues.length] ?? '';
}
