import { launch, launchSignedOut, simulate, tap, wait } from '@test/support/app';
import { setReduceMotion, zoomOfPhoto } from '@test/support/motion';
import { screen } from '@testing-library/react-native';

it('zooms slowly into each photo otherwise', async () => {
  await launch();

  await wait(5);
  await wait(2);

  expect(zoomOfPhoto(1)).toBeGreaterThan(1);
});

it('holds the photos still in low power mode', async () => {
  const phone = await launch();

  await simulate(() => phone.lowPower.turn(true));
  await wait(2);

  expect(zoomOfPhoto(0)).toBe(1);
});

it('stops changing the photos while Home is off screen', async () => {
  await launch();

  await tap('Profile');
  await wait(6);
  await tap('Home');

  expect(screen.queryByTestId('photo-1')).toBeNull();
});

it('plays Welcome’s montage muted, looping and mixed with the user’s music', async () => {
  await launchSignedOut();

  expect(screen.getByTestId('montage').props.player).toMatchObject({
    muted: true,
    loop: true,
    audioMixingMode: 'mixWithOthers',
  });
});

it('plays no montage under reduce motion', async () => {
  setReduceMotion(true);

  await launchSignedOut();

  expect(screen.queryByTestId('montage')).toBeNull();
});
