import {
  capitalize,
  evidenceFor,
  formatEffort,
  formatLoad,
  nameInSentence,
  SESSIONS_TO_STALL,
  spellCount,
  type CoachState,
  type Report,
} from '@rung/domain';
import { liftsByEffort } from '../../findings/effort.ts';
import { judgedSessionsIn, lastJudged, type JudgedSession } from '../../findings/liftSessions.ts';
import { describeRise, type Rise } from '../../findings/rises.ts';
import { describeSides, mostUnevenIn } from '../../findings/sides.ts';
import { describeRun, hasBackedOff, runAtTarget } from '../../findings/stuck.ts';
import { listLifts, type Part } from '../../words.ts';

const NOTABLE_SPREAD = 1;

export function describeRises(coach: CoachState, [biggest, ...others]: Rise[]): Part[] {
  if (!biggest) return [];
  const name = capitalize(nameInSentence(coach, biggest.liftId));
  const otherIds = others.map(({ liftId }) => liftId);
  const rest =
    others.length > 2 ? `${spellCount(others.length)} other lifts` : listLifts(coach, otherIds);
  return [
    {
      text: `${name} went ${describeRise(biggest, coach.profile.unit)}.`,
      cites: [biggest.before.report],
    },
    others.length > 0 && `${capitalize(rest)} also did more than before.`,
  ];
}

export function describeEffortSpread(coach: CoachState, report: Report): Part {
  const lifts = liftsByEffort([report]);
  const [hardest] = lifts;
  const easiest = lifts.at(-1);
  if (!hardest || !easiest || hardest.effort - easiest.effort < NOTABLE_SPREAD) return null;
  return `Effort ran from ${formatEffort(easiest.effort)} in ${nameInSentence(coach, easiest.liftId)} to ${formatEffort(hardest.effort)} in ${nameInSentence(coach, hardest.liftId)}.`;
}

function describeBackOff(coach: CoachState, lift: JudgedSession, earlier: Report[]): Part[] {
  const { liftId, performance, report } = lift;
  const last = lastJudged(earlier, liftId);
  const loadOf = (kg: number): string => formatLoad(liftId, kg, coach.profile.unit);
  return [
    `${capitalize(nameInSentence(coach, liftId))} backed off: ${evidenceFor(lift, report)}.`,
    last &&
      last.performance.loadKg < performance.loadKg && {
        text: `That was with ${loadOf(performance.loadKg)}, after ${loadOf(last.performance.loadKg)} the time before.`,
        cites: [last.report],
      },
  ];
}

export function describeTroubles(coach: CoachState, report: Report, earlier: Report[]): Part[] {
  const lifts = judgedSessionsIn([report]);
  const [backedOff, ...alsoBackedOff] = lifts.filter(hasBackedOff);
  const alsoIds = alsoBackedOff.map(({ liftId }) => liftId);
  const stalled = lifts
    .filter(({ outcome }) => !outcome.isReduced && outcome.decision === 'hold')
    .map(lift => ({ ...lift, run: runAtTarget(judgedSessionsIn([...earlier, report]), lift) }))
    .find(({ run }) => run.length >= SESSIONS_TO_STALL);
  const uneven = mostUnevenIn([report]);
  const justNamed = stalled ?? (alsoIds.length === 0 ? backedOff : undefined);

  return [
    ...(backedOff ? describeBackOff(coach, backedOff, earlier) : []),
    alsoIds.length > 0 && `${capitalize(listLifts(coach, alsoIds))} backed off too.`,
    stalled && {
      text: `That made ${describeRun(stalled.run)} at one target for ${nameInSentence(coach, stalled.liftId)}.`,
      cites: stalled.run.slice(-SESSIONS_TO_STALL, -1).map(session => session.report),
    },
    uneven &&
      `${uneven.liftId === justNamed?.liftId ? 'It' : capitalize(nameInSentence(coach, uneven.liftId))} had ${describeSides(uneven)}.`,
  ];
}
