import { NO_ADAPTATION } from '@rung/domain';
import { adaptNextSession } from '@rung/writer';
import { enrolled } from '@test/support/builders';

const explanationFor = changes =>
  adaptNextSession(enrolled(), { ...NO_ADAPTATION, ...changes }, '2027-01-04').explanation;

it('marks a session rebuilt for pain, so that no model is given it', () => {
  expect(explanationFor({ painAreas: ['knee'] }).isAboutPain).toBe(true);
});

it('does not take tiredness for pain', () => {
  expect(explanationFor({ isTired: true }).isAboutPain).toBe(false);
});

it.each([
  [45, 'With the warm-up, it fits in 45 minutes.'],
  [20, 'To fit 20 minutes with the warm-up, it has fewer rounds, and the same rests.'],
  [
    10,
    'To fit 10 minutes with the warm-up, it has no time for the one-arm row and the suitcase carry.',
  ],
])('says what a limit of %d minutes does', (minutes, text) => {
  expect(explanationFor({ minutes }).content.text).toBe(text);
});

it('says that the planned session waits when only substitutes are left', () => {
  expect(explanationFor({ painAreas: ['wrist'], takesSubstitutes: true }).content.text).toContain(
    'The planned session will wait for you.',
  );
});
