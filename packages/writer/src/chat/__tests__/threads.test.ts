import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { askAll, sessionOn, trainingOf } from './builders.ts';

const training = trainingOf(
  ['2026-12-07', '2027-01-04', '2027-01-06'].map(date => sessionOn(date)),
);

const THREADS = readFileSync(join(__dirname, 'threads.txt'), 'utf8')
  .replace(/^#.*\n/gm, '')
  .trim()
  .split(/\n(?! )/)
  .map(thread => thread.split(/\n +/));

function describeSpan(span) {
  if (span.kind === 'dates') return span.from === span.to ? span.from : `${span.from}..${span.to}`;
  if (span.kind !== 'latest') return span.kind;
  return span.skip > 0 ? `latest-${span.count}-but-${span.skip}` : `latest-${span.count}`;
}

function describeMeaning({ query }) {
  if (!query) return 'asks back';
  const { topic, lifts, spans, measure, per, sport, bellKg } = query;
  const likeliestLifts = lifts.map(([liftId]) => liftId);
  return [
    topic,
    ...likeliestLifts,
    ...spans.map(describeSpan),
    measure,
    per && `per-${per}`,
    sport,
    bellKg,
  ]
    .filter(Boolean)
    .join(' ');
}

it.each(THREADS.map(lines => [lines[0], lines]))(
  'understands the thread of "%s"',
  async (_first, lines) => {
    const questions = lines.map(line => line.split(' => ')[0]);

    const answers = await askAll(training, questions);

    const meanings = answers.map(({ understandings }) =>
      understandings.map(describeMeaning).join(' + '),
    );
    expect(questions.map((question, index) => `${question} => ${meanings[index]}`)).toEqual(lines);
  },
);
