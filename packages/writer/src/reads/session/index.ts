import type { CoachText } from '@rung/contract';
import { plural, type CoachState, type Report } from '@rung/domain';
import { isLifting } from '../../findings/liftSessions.ts';
import { risesIn } from '../../findings/rises.ts';
import { compose } from '../../words.ts';
import { spellOneThing } from '../advice.ts';
import { citedIn, draftRead, type ReadDraft } from '../draft.ts';
import { oneThingAfterSession } from './advice.ts';
import { describeCardioLog } from './cardio.ts';
import { describeEffortSpread, describeRises, describeTroubles } from './lifts.ts';
import { describeTotals } from './totals.ts';

const CARDIO_LOGS_DESCRIBED = 3;

function readLifting(coach: CoachState, report: Report, earlier: Report[]): CoachText {
  const rises = risesIn([report], earlier);
  const oneThing = oneThingAfterSession(coach, report);
  return compose(
    [
      ...describeTotals(report, earlier, rises, coach.profile.unit),
      earlier.length === 0 && 'It is your starting point, and later reads measure from it.',
      describeEffortSpread(coach, report),
    ],
    [...describeRises(coach, rises), ...describeTroubles(coach, report, earlier)],
    [oneThing && spellOneThing(oneThing)],
  );
}

function readWithoutLifting({ profile }: CoachState, report: Report, earlier: Report[]): CoachText {
  const { cardio, setCount, conditioningLoad } = report;
  if (cardio.length === 0) {
    return compose([
      `That was ${plural(setCount, 'warm-up set')}, so your targets stayed as they were.`,
    ]);
  }
  return compose(
    ...cardio
      .slice(0, CARDIO_LOGS_DESCRIBED)
      .map(log => describeCardioLog(log, report, earlier, profile)),
    [`It added ${conditioningLoad} to that week’s conditioning load.`],
  );
}

/**
 * It knows only the session and those before it, and takes just names and units from the coach. So
 * it stands, whatever happens later, until one of those sessions is corrected.
 */
export function writeSessionRead(coach: CoachState, report: Report, earlier: Report[]): ReadDraft {
  const read = isLifting(report) ? readLifting : readWithoutLifting;
  const text = read(coach, report, earlier);
  return draftRead(text, [...citedIn(text, earlier), report]);
}
