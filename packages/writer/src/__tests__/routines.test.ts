import { aChoice, aProfile } from '@test/support/builders';
import { aRoutine, scheduled } from '@test/support/routines';
import { adaptNextSession, trainingFrom, writeRead } from '../index.ts';

const training = trainingFrom(
  [
    aChoice('change_profile', { changes: aProfile() }),
    ...scheduled(aRoutine('Morning', 'goblet-squat', 'floor-press')),
  ],
  [],
  '2027-01-04',
);

it('the brief names the routine that today has', () => {
  expect(writeRead('brief', training).content.text).toContain('Today is your routine “Morning”');
});

it('Adapt today rebuilds the routine that is next', () => {
  const soreKnee = { painAreas: ['knee'], isTired: false, minutes: null };

  const { after } = adaptNextSession(training.coach, soreKnee, '2027-01-04');

  expect(after).toMatchObject([{ liftId: 'floor-press' }]);
});
