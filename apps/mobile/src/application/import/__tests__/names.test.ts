import { previewOf, strongFile } from '@test/support/imports';
import { anOwnLift } from '@test/support/ownLifts';
import { aPhoneWith } from '@test/support/signedInPhone';
import { aNewPhone, onboarding } from './phone';

let phone;
beforeAll(async () => {
  phone = await aNewPhone();
});

async function mappingOf(name, row = {}, answers = {}) {
  return (await previewOf(phone, strongFile({ 'Exercise Name': name, ...row }), answers)).names[0];
}

it.each([
  ['Kettlebell Swing', {}, 'two-hand-swing'],
  ['Goblet Squat', { Weight: 40 }, 'goblet-squat'],
  ['Overhead Press (Kettlebell)', {}, 'press'],
  ['Kettlebell Turkish Get Up', {}, 'get-up'],
  ['Double Kettlebell Clean', {}, 'double-clean'],
  ['Overhead Press (Barbell)', {}, 'barbell-press'],
  ['Squat (Bodyweight)', { Weight: 0 }, 'bodyweight-squat'],
  ['Push Ups', { Weight: 0 }, 'push-up'],
  ['Snatch', { Weight: 24 }, 'snatch'],
  ['Plank', { Weight: 0, Reps: 0, Seconds: 45 }, 'plank'],
  ['Rowing (Machine)', { Weight: 0, Reps: 0, Seconds: 600 }, 'row'],
  ['Corrida', { Weight: 0, Reps: 0, Seconds: 600, Distance: 2 }, 'other'],
])('"%s" %j is the catalogue’s %s', async (name, row, destination) => {
  expect((await mappingOf(name, row)).destination).toBe(destination);
});

it.each([
  ['an unknown name', 'Zercher Squat (Barbell)', {}, 'Zercher Squat (Barbell)'],
  ['a known lift with other equipment', 'Deadlift (Barbell)', {}, 'Deadlift (Barbell)'],
  ['a bare name with more than the user’s bells', 'Snatch', { Weight: 40 }, 'Snatch (imported)'],
  ['a bodyweight lift with a load', 'Lunge', { Weight: 20 }, 'Lunge'],
  ['a hold that is counted in reps', 'Plank', { Weight: 0 }, 'Plank (imported)'],
  ['a name that is too long', 'x'.repeat(80), {}, `${'x'.repeat(59)}…`],
  ['a name on two lines', '"Crush\ncurl"', {}, 'Crush curl'],
  ['a name that cannot be seen', '\u200b', {}, 'Unnamed lift'],
])('%s becomes a lift of the user’s own', async (_idea, name, row, newLiftName) => {
  expect((await mappingOf(name, row)).newLiftName).toBe(newLiftName);
});

it('a new lift takes its pattern and equipment from its name', async () => {
  expect((await mappingOf('Zercher Squat (Barbell)')).destination).toMatch(
    /^own:squat:1:reps:barbell:/,
  );
});

it('two spellings of a name become one lift', async () => {
  const file = strongFile({ 'Exercise Name': 'Sit-up' }, { 'Exercise Name': 'Sit Ups' });
  const [first, second] = (await previewOf(phone, file)).names;

  expect(second.destination).toBe(first.destination);
});

it('a name whose rows are all left out creates no lift', async () => {
  expect(await mappingOf('Deadlift (Barbell)', { Weight: 140 })).toBeUndefined();
});

it('a lift that the user has made is used', async () => {
  const lift = anOwnLift('Z press');
  const owner = await aPhoneWith([...onboarding(), lift]);

  const { names } = await previewOf(owner, strongFile({ 'Exercise Name': 'Z PRESS' }));

  expect(names).toMatchObject([{ destination: lift.liftId, newLiftName: undefined }]);
});

it('a matched name can be kept as a lift of the user’s own', async () => {
  const { key } = await mappingOf('Kettlebell Swing');

  const { newLiftName } = await mappingOf('Kettlebell Swing', {}, { picks: { [key]: 'own_lift' } });

  expect(newLiftName).toBe('Kettlebell Swing');
});
