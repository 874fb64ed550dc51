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
