import { live } from '@dev/samples/histories';
import { isChoice, NEW_COACH, replay } from '@rung/domain';
import { createMemoryStorage } from '@test/fakes/storage';
import { aProfile } from '@test/support/builders';
import { openHistory } from '../history';
import { currentCoach, markStale } from '../replayed';
import { eraseSession, readSession, writeChoice, writeSession } from '../rows';
import { createShelf } from '../shelf';

const { entries } = live({
  seed: 'storage',
  answers: aProfile(),
  from: '2026-10-05',
  until: '2027-01-15',
});
const sessions = entries.filter(entry => !isChoice(entry));

function storedHistory() {
  const storage = createMemoryStorage();
  const onDamage = jest.fn();
  const shelf = createShelf(storage, 'ada/', onDamage);
  entries.forEach(entry =>
    isChoice(entry) ? writeChoice(shelf, entry, []) : writeSession(shelf, entry, []),
  );
  currentCoach(shelf);
  return { storage, shelf, onDamage };
}

it('replays month by month to the same coach as one replay of everything', () => {
  expect(currentCoach(storedHistory().shelf)).toEqual(replay(NEW_COACH, entries).coach);
});

it('opens without reading any session', () => {
  const { storage, shelf } = storedHistory();
  const read = jest.spyOn(storage, 'getString');

  currentCoach(shelf);

  expect(read.mock.calls.flat()).toEqual(['ada/staleMonths', 'ada/months', 'ada/coach/2027-01']);
});

it.each(sessions.filter((_session, index) => index % 4 === 0))(
  'equals a replay of everything after the session of $date is deleted',
  session => {
    const { shelf } = storedHistory();

    eraseSession(shelf, session.id);

    expect({ coach: currentCoach(shelf), reports: openHistory(shelf).reportsSince(null) }).toEqual(
      replay(
        NEW_COACH,
        entries.filter(entry => entry !== session),
      ),
    );
  },
);

it('leaves later months alone when a correction does not reach them', () => {
  const { storage, shelf } = storedHistory();
  writeSession(shelf, sessions[0], []);
  const read = jest.spyOn(storage, 'getString');

  currentCoach(shelf);

  expect(read.mock.calls.flat().filter(key => key.includes('entries'))).toEqual([
    'ada/entries/2026-10',
  ]);
});

it.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'agrees with its sessions after dying %d writes into a correction',
  writesLeft => {
    const { storage, shelf } = storedHistory();
    const [first] = sessions;
    const { set } = storage;
    storage.set = (key, value) => {
      if (writesLeft-- === 0) throw new Error('killed');
      set(key, value);
    };
    expect(() => {
      writeSession(shelf, { ...first, sets: first.sets.slice(1) }, [first.sets[0].id]);
      currentCoach(shelf);
    }).toThrow('killed');

    const coach = currentCoach(shelf);

    const asStored = entries.map(entry => (entry === first ? readSession(shelf, first.id) : entry));
    expect({ coach, reports: openHistory(shelf).reportsSince(null) }).toEqual(
      replay(NEW_COACH, asStored),
    );
  },
);

describe('a damaged record', () => {
  it.each(['months', 'entries/2027-01', 'coach/2027-01', 'reports/2026-11'])(
    'at %s is rebuilt with nothing lost',
    key => {
      const { storage, shelf } = storedHistory();
      storage.set(`ada/${key}`, '{"cut sho');
      markStale(shelf, '2027-01');

      currentCoach(shelf);

      expect(openHistory(shelf).reportsSince(null)).toHaveLength(sessions.length);
    },
  );

  it('is set aside and reported', () => {
    const { storage, shelf, onDamage } = storedHistory();
    const key = `session/${sessions[0].id}`;
    storage.set(`ada/${key}`, '{"cut sho');

    shelf.get(key);

    expect(storage.getString(`ada/damaged/${key}`)).toBe('{"cut sho');
    expect(onDamage).toHaveBeenCalledWith(key);
  });
});
