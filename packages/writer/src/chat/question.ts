import { LIFT_IDS, LIFTS, MODALITIES, type LiftId, type Modality } from '@rung/domain';
import { liftsIn, type Period, type Training } from '../training.ts';
import { periodIn } from './period.ts';
import { respell } from './spelling.ts';
import { topicOf, type Topic } from './topics.ts';

const SPORT_WORDS: Record<Modality, RegExp> = {
  run: /\b(run|ran\b|jog)/,
  row: /\b(row|erg)/,
  bike: /\b(bik|cycl|rode)/,
  ski: /\bski(ing)?\b/,
  swim: /\b(swim|swam)/,
  sled: /\bsled/,
  other: /\bother cardio/,
};

const NICKNAMES: [RegExp, string][] = [
  [/\b(tgu|getup)s?\b/g, 'get up'],
  [/\b(pushup|press ?up)s?\b/g, 'push up'],
  [/\b(dl|dead lift)s?\b/g, 'deadlift'],
  [/\brdls?\b/g, 'barbell romanian deadlift'],
  [/\bohp\b/g, 'press'],
  [/\bgoblets?\b(?! squat)/g, 'goblet squat'],
];

export type Question = {
  topic: Topic;
  /** The lifts that it may mean, the likeliest first. */
  liftIds: LiftId[];
  period: Period | null;
  sport: Modality | null;
  text: string;
};

/** Takes the endings off, so that "squats", "squatting" and "squatted" all read as "squat". */
function stemsOf(text: string): string[] {
  return text.split(' ').map(word =>
    word
      .replace(/ies$/, 'y')
      .replace(/(?<=\w{3})(es|(?<!s)s)$|(?<=up)s$/, '')
      .replace(/(?<=\w{3})(ing|ed|e)$/, '')
      .replace(/tt$/, 't'),
  );
}

function plain(text: string): string {
  return text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
}

/** "Squat" means every squat, with those that the user trains first. "Rack squat" means one. */
function liftsNamed(text: string, { recent, coach }: Training): LiftId[] {
  const said = ` ${stemsOf(NICKNAMES.reduce((result, [nickname, name]) => result.replace(nickname, name), text)).join(' ')} `;
  const matches = LIFT_IDS.flatMap(liftId => {
    const stems = stemsOf(plain(LIFTS[liftId].name));
    // The last word names the movement, unless it is as common as "up" or "line".
    const needsTwoWords = stems.at(-1) === 'up' || LIFTS[liftId].pattern === 'complex';
    const isNamed = said.includes(` ${stems.slice(needsTwoWords ? -2 : -1).join(' ')} `);
    return isNamed
      ? [
          {
            liftId,
            words: stems.filter(
              stem => !['and', 'up', 'to'].includes(stem) && said.includes(` ${stem} `),
            ).length,
            length: stems.length,
          },
        ]
      : [];
  });

  const most = Math.max(...matches.map(({ words }) => words));
  const named = matches
    .filter(({ words }) => words === most)
    .sort((a, b) => a.length - b.length)
    .map(({ liftId }) => liftId);
  const trained = [...liftsIn(recent), ...LIFT_IDS.filter(liftId => coach.records[liftId])];
  return [...new Set([...trained.filter(liftId => named.includes(liftId)), ...named])];
}

export function readQuestion(typed: string, training: Training): Question {
  // Days "in a row" are about neither the lift nor the sport.
  const text = respell(plain(typed)).replace(' in a row', '');
  const liftIds = liftsNamed(text, training);
  const period = periodIn(typed, training.today);
  const sport = MODALITIES.find(modality => SPORT_WORDS[modality].test(text)) ?? null;

  // "Swings last month?" and "my squat" name no topic, and still mean something.
  const withoutPeriod = liftIds.length > 0 ? 'progress' : 'elsewhere';
  const topic = topicOf(text) ?? (period ? 'totals' : withoutPeriod);
  return { topic, liftIds, period, sport, text };
}
