import type { Review, ReviewChart, ReviewedLift, ReviewFigure } from '@rung/contract';
import {
  breakBefore,
  capitalize,
  liftName,
  nameInSentence,
  shortLiftName,
  type LiftId,
  type Report,
} from '@rung/domain';
import { describeRise } from '../../findings/rises.ts';
import { describeStuckLift } from '../../findings/stuck.ts';
import type { Training } from '../../training.ts';
import { compose, countLifts, type Part } from '../../words.ts';
import { spellOneThing, type OneThing } from '../advice.ts';
import { draftRead, type ReadDraft } from '../draft.ts';
import { formatSpan } from './charts.ts';
import { figuresOf } from './figures.ts';
import type { Reviewed } from './span.ts';

/** What each kind of review says in its own way. */
export type ReviewWords = {
  headline: string;
  summary: Part[];
  chart: ReviewChart | null;
  oneThing: OneThing;
};

/** The page lists every lift, and the plain text only this many of each list. */
const LIFTS_IN_TEXT = 2;

function spellFigure({ label, value, before }: ReviewFigure): string {
  return before ? `${label}: ${value}, against ${before.value}.` : `${label}: ${value}.`;
}

function spellRises({ rises }: Reviewed, { coach }: Training): Part[] {
  return [
    ...rises.slice(0, LIFTS_IN_TEXT).map(rise => ({
      text: `${capitalize(nameInSentence(coach, rise.liftId))} went ${describeRise(rise, coach.profile.unit)}.`,
      cites: [rise.after.report],
    })),
    rises.length > LIFTS_IN_TEXT && `In all, ${countLifts(rises.length)} rose.`,
  ];
}

function spellStuck({ stuck }: Reviewed, training: Training): Part[] {
  return stuck.slice(0, LIFTS_IN_TEXT).map(lift => ({
    text: `${liftName(training.coach, lift.liftId)}: ${describeStuckLift(lift, training)}`,
    cites: [lift.report],
  }));
}

function sourcesOf({ reports, before, earlier, rises, stuck }: Reviewed): Report[] {
  return [
    ...(before?.reports ?? earlier),
    ...rises.map(rise => rise.before.report),
    ...stuck.flatMap(({ run }) => run.map(({ report }) => report)),
    ...reports,
  ];
}

/** It comes before any other advice, since the ladders are about to start again. */
function easingBackIn({ coach, today }: Training): OneThing | null {
  const away = breakBefore(coach, today);
  return (
    away && {
      title: 'ease back in',
      text: `Your last regular session was ${away.daysAway} days ago. Start the next from Home, and each ladder begins again low.`,
    }
  );
}

function pageOf(training: Training, reviewed: Reviewed, words: ReviewWords): Review {
  const { coach, today } = training;
  const { unit } = coach.profile;
  const noteOn = (liftId: LiftId, text: string): ReviewedLift => ({
    liftId,
    name: shortLiftName(coach, liftId),
    text: capitalize(text),
  });
  return {
    dates: formatSpan(reviewed, today),
    datesBefore: reviewed.before && formatSpan(reviewed.before, today),
    headline: words.headline,
    summary: compose(words.summary).text,
    figures: figuresOf(reviewed, unit),
    chart: words.chart,
    rose: reviewed.rises.map(rise => noteOn(rise.liftId, describeRise(rise, unit))),
    stuck: reviewed.stuck.map(lift => noteOn(lift.liftId, describeStuckLift(lift, training))),
    oneThing: { title: capitalize(words.oneThing.title), text: words.oneThing.text },
  };
}

/** The page, and the same as plain text for the first release, which shows only that. */
export function draftReview(training: Training, reviewed: Reviewed, words: ReviewWords): ReadDraft {
  const oneThing = easingBackIn(training) ?? words.oneThing;
  const review = pageOf(training, reviewed, { ...words, oneThing });
  const text = compose(
    [`${review.dates}. ${review.headline}.`, review.summary],
    review.figures.map(spellFigure),
    spellRises(reviewed, training),
    spellStuck(reviewed, training),
    [spellOneThing(oneThing)],
  );
  return draftRead(text, sourcesOf(reviewed), { review, offer: oneThing.offer });
}
