import { editFields, mergeFields, withFormChanges } from '../edits.ts';

const logged = { reps: 5, effort: 7 };

describe('an edit', () => {
  it('is timed only in the fields that it changes', () => {
    expect(editFields(logged, { reps: 9, effort: 7 }, 100).editedAt).toEqual({ reps: 100 });
  });

  it('keeps a field that it does not know', () => {
    expect(editFields({ ...logged, note: 'Grip slipped' }, { reps: 9 }, 100).note).toBe(
      'Grip slipped',
    );
  });
});

describe('merging two copies', () => {
  const corrected = editFields(logged, { reps: 9 }, 100);

  it('keeps a correction when the original comes again', () => {
    expect(mergeFields(corrected, logged).reps).toBe(9);
  });

  it('keeps the edits of both to different fields', () => {
    const rerated = editFields(logged, { effort: 10 }, 200);

    expect(mergeFields(corrected, rerated)).toMatchObject({ reps: 9, effort: 10 });
  });

  it('keeps the later edit of one field, though the earlier arrives last', () => {
    expect(mergeFields(corrected, editFields(logged, { reps: 6 }, 50)).reps).toBe(9);
  });

  it('takes an edit of an edit, even from a phone whose clock is behind', () => {
    expect(mergeFields(corrected, editFields(corrected, { reps: 6 }, 50)).reps).toBe(6);
  });

  it('keeps a field that only one copy has', () => {
    expect(mergeFields(corrected, { ...logged, note: 'Grip slipped' }).note).toBe('Grip slipped');
  });
});

it('a form that was left open saves only what was changed in it', () => {
  const reratedMeanwhile = { reps: 5, effort: 10 };

  expect(withFormChanges(reratedMeanwhile, logged, { reps: 9, effort: 7 })).toEqual({
    reps: 9,
    effort: 10,
  });
});
