import { getControl, launch, launchIntoSession, onboarded, tap, type } from '@test/support/app';
import { aCardioLog, aSession } from '@test/support/builders';
import { screen } from '@testing-library/react-native';

describe('a bell that the user does not own', () => {
  async function logWith21() {
    await launchIntoSession();
    await tap('Log this set');
    await type('Load', '21');
    await tap(/^Effort 7/);
  }

  it('can be added to their bells', async () => {
    await logWith21();

    await tap('Add it to my bells', 'Leave it running', 'Profile');

    expect(getControl(/^Bells/)).toHaveTextContent(/12, 16, 21 kg/);
  });

  it('can be logged only this time', async () => {
    await logWith21();

    await tap('Only this time');

    expect(screen.getByText('5 reps · 21 kg · effort 7')).toBeOnTheScreen();
  });

  it('can be corrected', async () => {
    await logWith21();

    await tap('Correct it');

    expect(screen.getByLabelText('Load')).toHaveDisplayValue('21');
  });
});

it('says that removing a session’s only log deletes the session', async () => {
  await launch([...onboarded(), aSession({ cardio: [aCardioLog()] })]);
  await tap('Progress', 'History', 'Run');

  await tap('Run', 'Remove this cardio');

  expect(screen.getByText(/This cardio is all that it holds/)).toBeOnTheScreen();
});

it('steps past the heaviest bell, of 35.3 lb, to a round weight', async () => {
  await launchIntoSession(onboarded({ unit: 'lb' }));

  await tap('Log this set', 'Load up', 'Load up');

  expect(screen.getByLabelText('Load')).toHaveDisplayValue('40');
});
