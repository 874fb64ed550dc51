import { enrolled, nextTargets, skipTo } from '@test/support/builders';
import { cuesFor } from '../cues.ts';
import { nextDay } from '../queue.ts';

function cuesIn(coach, liftId, changesToAll) {
  const targets = nextTargets(coach).map(target => ({ ...target, ...changesToAll }));
  const target = targets.find(other => other.liftId === liftId);
  return cuesFor(target, targets, nextDay(coach)).map(({ source, text }) => `${source}: ${text}`);
}

it('a lift that the focus is about has its cue', () => {
  expect(cuesIn(enrolled(), 'deadlift')).toEqual(['Learn the hinge: Hips back, back long.']);
});

it('the other lifts of that session have none', () => {
  expect(cuesIn(enrolled(), 'goblet-squat')).toEqual([]);
});

it('the first lift has the reminder on a day without the focus’s new lift', () => {
  expect(cuesIn(skipTo(enrolled(), 21), 'goblet-squat')).toEqual([
    'One-arm pressing: Keep your ribs down and your shoulders level.',
  ]);
});

it('later lifts do not repeat the reminder', () => {
  expect(cuesIn(skipTo(enrolled(), 21), 'deadlift')).toEqual([]);
});

it('a varied lift keeps its own tempo when the focus asks for another', () => {
  expect(cuesIn(skipTo(enrolled(), 27), 'goblet-squat', { variation: 'pause' })).toEqual([
    'With a pause: Hold still for two seconds at the bottom.',
    'Own the bell: No bounce at either end of a rep.',
  ]);
});

describe('a lift that stands in for a pair’s', () => {
  const withOneBell = enrolled({ level: 'intermediate' }, 'matched-pair-3');

  it('gets no cue about two bells', () => {
    expect(cuesIn(withOneBell, 'press')).toEqual(['Two bells as one: Make both sides work alike.']);
  });

  it('gets the focus’s cue when that suits any lift', () => {
    expect(cuesIn(skipTo(withOneBell, 27), 'press')).toEqual([
      'Heavy and tidy: Lower as slowly as you lift.',
    ]);
  });
});
