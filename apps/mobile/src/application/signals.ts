import {
  cardioTimeline,
  liftName,
  timelineOf,
  zoneToAimFor,
  type Instant,
  type LiftNames,
  type TimelinePhase,
} from '@rung/domain';
import { t } from '@/i18n';
import { nameCardioPhase, nameTimedSet } from '@/i18n/rounds';
import type { Alert } from '@/ports/cues';
import type { TrainingState } from '@/stores/training';
import type { LiveCardio } from '@/types/cardio';
import type { OpenSession, TimedBlock, Timer } from '@/types/session';
import { agendaLift, slotsOfTimedSets } from './session/agenda';

/** Something that a running timer sounds. A chime with a title also rings on a locked phone. */
export type TimerSignal =
  | { kind: 'chime'; at: Instant; title: (() => string) | null }
  | { kind: 'words'; at: Instant; words: string };

const COUNTED_DOWN_S = [3, 2, 1];

/** A few more than the phone can hold. Wording the hundreds of a long timer takes over a frame. */
const MOST_ALERTS = 50;

function timerSignals(names: LiftNames, timer: Timer): TimerSignal[] {
  if (timer.isSilent) return [];
  const { kind, liftId, startsAt, endsAt } = timer;
  return [
    { kind: 'chime', at: startsAt, title: null },
    {
      kind: 'chime',
      at: endsAt,
      title: () => t(`session.alerts.${kind}`, { lift: liftName(names, liftId) }),
    },
  ];
}

/** Counts down the end of each phase, and names what begins. After the last, nothing does. */
function timelineSignals(
  timeline: TimelinePhase[],
  titleOf: (next: TimelinePhase | null) => string,
): TimerSignal[] {
  return timeline.flatMap(({ endsAt }, index): TimerSignal[] => [
    ...COUNTED_DOWN_S.map((seconds): TimerSignal => ({
      kind: 'words',
      at: endsAt - seconds * 1000,
      words: String(seconds),
    })),
    { kind: 'chime', at: endsAt, title: () => titleOf(timeline[index + 1] ?? null) },
  ]);
}

function blockSignals(names: LiftNames, open: OpenSession, block: TimedBlock): TimerSignal[] {
  if (block.pausedAt !== null) return [];
  const lift = agendaLift(open, block.liftId);
  const name = liftName(names, block.liftId);
  const sets = slotsOfTimedSets(lift, lift.timedSets + block.sets).slice(lift.timedSets);
  const restTitle = t('formats.alerts.rest', { seconds: block.restS });

  return timelineSignals(timelineOf(block, block.startedAt), next => {
    if (!next) return t('formats.alerts.end', { lift: name });
    if (next.kind === 'rest') return restTitle;
    const round = nameTimedSet(sets[next.set - 1] ?? [], lift.target);
    return t('formats.alerts.work', { round, lift: name });
  });
}

function cardioSignals({ intervals, recording }: LiveCardio): TimerSignal[] {
  if (!intervals || recording.runningSince === null) return [];
  return timelineSignals(cardioTimeline(intervals, recording).timeline, next =>
    t('cardio.intervals.alert', {
      phase: nameCardioPhase(intervals, next),
      zone: zoneToAimFor(intervals, next),
    }),
  );
}

/** All that the running timers have still to sound, the soonest first. */
export function signalsAfter(
  { coach, open, liveCardio }: TrainingState,
  now: Instant,
): TimerSignal[] {
  return [
    ...(open?.progress.timer ? timerSignals(coach, open.progress.timer) : []),
    ...(open?.progress.block ? blockSignals(coach, open, open.progress.block) : []),
    ...(liveCardio ? cardioSignals(liveCardio) : []),
  ]
    .filter(({ at }) => at > now)
    .sort((a, b) => a.at - b.at);
}

/** The next of these signals to ring on a locked phone. */
export function alertsAfter(signals: TimerSignal[], now: Instant, hasSound: boolean): Alert[] {
  return signals
    .filter(signal => signal.kind === 'chime')
    .filter(({ at }) => at > now)
    .slice(0, MOST_ALERTS)
    .flatMap(({ at, title }) => (title ? { at, title: title(), hasSound } : []));
}
