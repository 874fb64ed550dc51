import { READ_KINDS } from '@rung/contract';
import { addDays } from '@rung/domain';
import { trainingFrom, writeRead } from '@rung/writer';
import { everyNth } from '../lifters';

const numberIn = text => Number(text.replace(/[^\d.]/g, ''));

export function itWritesTrueReads(walks) {
  /** Every kind of text, as these lifters would have had it two days after a session. */
  const days = walks.flatMap(({ steps, simulation }) =>
    everyNth(5, steps).map(({ session, report, after }) => {
      const recent = simulation.reports.slice(0, simulation.reports.indexOf(report) + 1);
      const training = { ...trainingFrom([], [], addDays(session.date, 2)), coach: after, recent };
      return READ_KINDS.map(kind => writeRead(kind, training).content);
    }),
  );
  const reads = days.flat();
  const reviews = reads.flatMap(({ review }) => review ?? []);

  it('no text has a gap or a stray value', () => {
    expect(
      reads.find(({ text }) => /undefined|null|NaN|Infinity|false| {2}|\.\.| $/.test(text)),
    ).toBeUndefined();
  });

  it('no two texts of a day end on the same advice', () => {
    const repeats = day => {
      const advice = day.flatMap(({ text }) => text.split('One thing to do: ')[1] ?? []);
      return new Set(advice).size < advice.length;
    };

    expect(days.find(repeats)).toBeUndefined();
  });

  it('a text rests on every session that it cites', () => {
    const citesOthers = ({ citations, restsOn }) =>
      citations.some(({ sessionId }) => !restsOn.includes(sessionId));

    expect(reads.find(citesOthers)).toBeUndefined();
  });

  describe('a review that gives a change in volume', () => {
    const changes = reviews.flatMap(({ summary, figures }) => {
      const [, percent, word, reason] = /(\d+)% (more|less) than [^.]+\.(.*)/.exec(summary) ?? [];
      if (!percent) return [];
      const { value, before } = figures.find(({ label }) => label === 'Volume');
      const shown = (100 * numberIn(value)) / numberIn(before.value) - 100;
      return { said: word === 'more' ? Number(percent) : -Number(percent), shown, reason };
    });

    it('turns up among these lifters', () => {
      expect(changes.length).toBeGreaterThan(20);
    });

    it('agrees with the figures beside it', () => {
      expect(changes.find(({ said, shown }) => Math.abs(said - shown) > 1)).toBeUndefined();
    });

    it('goes on to say why', () => {
      expect(changes.find(({ reason }) => reason === '')).toBeUndefined();
    });
  });
}
