import { aChoice } from '@test/support/builders';
import { draftOf, FRIDAY, sessionOn, stalledOn, textOf } from './builders.ts';

const briefOf = (entries, accepted = {}) => textOf('brief', entries, { today: FRIDAY, accepted });
const stalledSquat = () => stalledOn(['2027-01-01', '2027-01-04', '2027-01-06']);

describe('the brief', () => {
  it('gives today’s session as Home does', () => {
    expect(briefOf([])).toContain(
      'Today is First Bell: Squat and press, 5 lifts in about 26 minutes.',
    );
  });

  it('names the lift that is a step up', () => {
    expect(briefOf([sessionOn('2027-01-06', { liftId: 'deadlift' })])).toContain(
      'The deadlift is a step up from last time.',
    );
  });

  it('looks to the next session on a day off', () => {
    expect(textOf('brief', [sessionOn('2027-01-06')])).toContain('Tomorrow is First Bell');
  });

  it('advises the offer that is open for one of today’s lifts', () => {
    const { offer } = draftOf('brief', stalledSquat(), { today: FRIDAY }).content;

    expect(offer).toEqual({ liftId: 'goblet-squat', kind: 'stalled' });
  });

  it('eases back in after a break', () => {
    expect(briefOf([sessionOn('2026-12-09')])).toContain(
      'It eases you back in, after 30 days away.',
    );
  });

  it('describes a day without a bell', () => {
    expect(briefOf([aChoice('go_without_bell', { until: '2027-01-10' })])).toContain(
      'Today is a session without a bell',
    );
  });

  it('looks to the program on the last day without a bell', () => {
    const entries = [sessionOn('2027-01-09'), aChoice('go_without_bell', { until: '2027-01-10' })];

    expect(textOf('brief', entries, { today: '2027-01-10' })).toContain('Tomorrow is First Bell');
  });

  it('claims no trim for a time limit that the session fits', () => {
    expect(briefOf([], { minutes: 45 })).not.toContain('trimmed');
  });
});

describe('the brief for a sore knee', () => {
  const soreKnee = { painAreas: ['knee'] };

  it('opens with a lift that is still in the session', () => {
    expect(briefOf([], soreKnee)).toContain('It opens with the two-hand press');
  });

  it('gives no advice on a lift that was left out', () => {
    expect(briefOf(stalledSquat(), soreKnee)).toContain(
      'One thing to do: keep every rep free of pain.',
    );
  });

  it('names the substitutes', () => {
    expect(briefOf([], { ...soreKnee, takesSubstitutes: true })).toContain(
      'and has the glute bridge and the side plank instead.',
    );
  });

  it('is kept from a model', () => {
    expect(draftOf('brief', [], { today: FRIDAY, accepted: soreKnee }).isAboutPain).toBe(true);
  });
});
