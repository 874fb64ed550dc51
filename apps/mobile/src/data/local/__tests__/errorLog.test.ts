import { countTo } from '@rung/domain';
import { createMemoryStorage } from '@test/fakes/storage';
import { createErrorLog } from '../errorLog';

const clock = { now: () => 1000 };

function summaryOf(error) {
  const log = createErrorLog(createMemoryStorage(), clock);
  log.reportError(error);
  return log.readErrorReports()[0].summary;
}

it('keeps a report through a restart', () => {
  const store = createMemoryStorage();

  createErrorLog(store, clock).reportError(new TypeError('x is not a function'));

  expect(createErrorLog(store, clock).readErrorReports()).toMatchObject([
    { at: 1000, summary: 'TypeError: x is not a function' },
  ]);
});

it.each([
  ['an email address', 'No account for ada@example.com', 'Error: No account for …'],
  ['a path', 'Cannot open file:///Ada/swing.mov', 'Error: Cannot open …'],
  ['a measurement', 'Bad pulse of 86 bpm', 'Error: Bad pulse of … bpm'],
  [
    'quoted text',
    'Unexpected end of "my "bad" knee" in JSON',
    'Error: Unexpected end of … in JSON',
  ],
])('leaves %s out of a report', (_kind, message, summary) => {
  expect(summaryOf(new Error(message))).toBe(summary);
});

it('names the cause of an error', () => {
  expect(summaryOf(new Error('Upload failed', { cause: new Error('Timed out') }))).toBe(
    'Error: Upload failed (Error: Timed out)',
  );
});

it('counts an error that repeats', () => {
  const log = createErrorLog(createMemoryStorage(), clock);

  countTo(3).forEach(() => log.reportError(new Error('Offline')));

  expect(log.readErrorReports()).toMatchObject([{ count: 3 }]);
});

it('keeps the latest 50', () => {
  const log = createErrorLog(createMemoryStorage(), clock);

  countTo(60).forEach(length => log.reportError(new Error('x'.repeat(length))));

  expect(log.readErrorReports()[0].summary).toBe(`Error: ${'x'.repeat(11)}`);
});

it('keeps reports in memory when storage is full', () => {
  const set = () => {
    throw new Error('Disk full');
  };
  const log = createErrorLog({ ...createMemoryStorage(), set }, clock);

  log.reportError(new Error('Offline'));

  expect(log.readErrorReports().map(report => report.summary)).toEqual([
    'Error: Offline',
    'StorageFullError: A value could not be stored. (Error: Disk full)',
  ]);
});
