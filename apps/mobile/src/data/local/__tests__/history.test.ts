import { createMemoryStorage } from '@test/fakes/storage';
import { aSessionOf, aTarget } from '@test/support/builders';
import { openHistory } from '../history';
import { createQueuedStore } from '../queuedStore';
import { saveDownloadedSession } from '../rows';
import { updateReplay } from '../storedReplay';
import { createTypedStorage } from '../typedStorage';

const sessionOn = (date, filedOn = date) =>
  aSessionOf(aTarget(), {}, { date, at: Date.parse(filedOn) });

function historyWith(...sessions) {
  const store = createMemoryStorage();
  const storage = createTypedStorage(createQueuedStore(store, jest.fn()), '', jest.fn());
  sessions.forEach(session => saveDownloadedSession(storage, session));
  updateReplay(storage);

  const read = jest.spyOn(store, 'getString');
  const keysRead = folder => read.mock.calls.flat().filter(key => key.startsWith(`${folder}/`));
  return { history: openHistory(storage), keysRead, reportsRead: () => keysRead('report').length };
}

it('reads no later report for a month long ago', () => {
  const { history, reportsRead } = historyWith(sessionOn('2017-03-31'), sessionOn('2017-04-01'));

  history.reportsSince('2017-03-01', { until: '2017-03-31' });

  expect(reportsRead()).toBe(1);
});

it('reads no later report for a page that ends long ago', () => {
  const { history, reportsRead } = historyWith(sessionOn('2017-03-31'), sessionOn('2017-04-01'));

  history.latestReports(25, { until: '2017-03-31' });

  expect(reportsRead()).toBe(1);
});

it('finds a session under its date, though it was filed months later', () => {
  const { history } = historyWith(sessionOn('2017-03-30', '2017-06-01'));

  expect(history.reportsSince('2017-03-01', { until: '2017-03-31' })).toMatchObject([
    { date: '2017-03-30' },
  ]);
});

describe('the history of one lift', () => {
  const snatches = aSessionOf(
    aTarget({ liftId: 'snatch' }),
    {},
    { date: '2017-03-02', at: Date.parse('2017-03-02') },
  );
  const sessions = [snatches, sessionOn('2017-03-31'), sessionOn('2017-04-01')];

  it('has only the sessions with that lift', () => {
    const { reports } = historyWith(...sessions).history.latestReports(25, { liftId: 'snatch' });

    expect(reports).toMatchObject([{ date: '2017-03-02' }]);
  });

  it('reads no month that lacks it', () => {
    const { history, keysRead } = historyWith(...sessions);

    history.latestReports(25, { liftId: 'snatch' });

    expect(keysRead('summaries')).toEqual(['summaries/2017-03']);
  });
});
