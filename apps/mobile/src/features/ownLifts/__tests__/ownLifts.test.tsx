import { getControl, launch, onboarded, simulate, tap, type } from '@test/support/app';
import { aFreeSessionOf, anOwnLift, changed } from '@test/support/ownLifts';
import { screen } from '@testing-library/react-native';
import { t } from '@/i18n';

const openPicker = () => tap(t('home.offPlan'));

function withZPress({ isArchived = false } = {}) {
  const history = onboarded();
  const lift = anOwnLift('Z press');
  return [...history, lift, aFreeSessionOf(lift.liftId), changed(lift, { isArchived })];
}

it('a search with no match creates the lift, and its set can be logged offline', async () => {
  const phone = await launch();
  await simulate(() => phone.network.turn(false));
  await openPicker();

  await type('Find a lift', 'Crush hold');
  await tap('Create this lift', 'Trunk', 'Create lift');
  await phone.restart();
  await tap(/Resume/);

  expect(screen.getAllByText('Crush hold')[0]).toBeOnTheScreen();
});

it('a name that another lift has is refused', async () => {
  await launch();
  await openPicker();
  await type('Find a lift', 'Crush hold');
  await tap('Create this lift');

  await type('Name', 'goblet squats');
  await tap('Create lift');

  expect(screen.getByText('There is a lift called “Goblet squat” already.')).toBeOnTheScreen();
});

it('the picker opens on the recent lifts', async () => {
  await launch(withZPress());
  await openPicker();

  expect(
    screen.getAllByText(/^(Recent|Z press|Glute bridge)$/).map(text => text.props.children),
  ).toEqual(['Recent', 'Z press', 'Glute bridge']);
});

it('the filters narrow the picker by pattern and equipment', async () => {
  await launch();
  await openPicker();

  await tap('Pattern', 'Pull', 'Equipment', 'Barbell');

  expect(screen.getAllByText(/ · /).map(text => text.props.children)).toEqual(['Pull · Barbell']);
});

it('searching for an archived lift offers to restore it', async () => {
  await launch(withZPress({ isArchived: true }));
  await openPicker();

  await type('Find a lift', 'z press');

  expect(getControl('Restore “Z press”')).toBeOnTheScreen();
});

it('a renamed lift has its new name in Progress', async () => {
  await launch(withZPress());
  await tap('Profile', /^Your lifts/, /^Z press/, 'Rename');

  await type('Name', 'Seated press');
  await tap('Save', 'Back', 'Back', 'Progress');

  expect(screen.getAllByText('Seated press')[0]).toBeOnTheScreen();
});

it('a lift with a history is archived', async () => {
  await launch(withZPress());

  await tap('Profile', /^Your lifts/, /^Z press/, /^Archive/, 'Back');

  expect(screen.getByText('Archived')).toBeOnTheScreen();
});

it('a lift that was never used is deleted, after a question', async () => {
  await launch([...onboarded(), anOwnLift('Z press')]);

  await tap('Profile', /^Your lifts/, /^Z press/, 'Delete this lift', 'Delete');

  expect(screen.queryByText('Z press')).toBeNull();
});
