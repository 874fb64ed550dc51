import { runExpo } from '@dev/expo';
import { expect } from 'expect';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';

const { android: androidConfig, _internal } = JSON.parse(
  runExpo('apps/mobile', ['config', '--type', 'introspect', '--json']),
);

describe('the generated iOS project', () => {
  const { infoPlist, entitlements } = _internal.modResults.ios;

  it('has the scene manifest without which a build from Xcode 27 cannot launch', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
    ]);
  });

  // App Store Connect wants one for whatever the libraries link to, used or not.
  it('gives a reason of our own for each permission, and names no others', () => {
    // The development client adds this one, and takes it out again for a release.
    const { NSLocalNetworkUsageDescription: _, ...rest } = infoPlist;
    const reasons = Object.entries(rest).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringMatching(/^Rung /);

    expect(Object.fromEntries(reasons)).toEqual({
      NSBluetoothAlwaysUsageDescription: ours,
      NSCameraUsageDescription: ours,
      NSHealthShareUsageDescription: ours,
      NSHealthUpdateUsageDescription: ours,
      NSMicrophoneUsageDescription: ours,
      NSPhotoLibraryUsageDescription: ours,
    });
  });

  it('has no entitlement that a free Apple team cannot sign', () => {
    expect(entitlements).toEqual({ 'com.apple.developer.healthkit': true });
  });

  it('has the same build number as the Android one', () => {
    expect(infoPlist.CFBundleVersion).toBe(String(androidConfig.versionCode));
  });
});

describe('the generated Android project', () => {
  const { manifest } = _internal.modResults.android.manifest;

  it('asks only for what the app uses', () => {
    // The manifest's parser keeps an element's attributes under `$`.
    const asked = manifest['uses-permission']
      .map(element => element.$)
      .filter(attributes => attributes['tools:node'] !== 'remove')
      .map(attributes => attributes['android:name'].replace('android.permission.', ''));

    expect(asked.sort()).toEqual([
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'health.READ_HEART_RATE_VARIABILITY',
      'health.READ_RESTING_HEART_RATE',
      'health.READ_SLEEP',
    ]);
  });

  for (const action of [
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ]) {
    it(`leaves ${action} to the activity that opens the privacy policy`, () => {
      const ofModule = readFileSync(
        'apps/mobile/modules/phone-system/android/src/main/AndroidManifest.xml',
        'utf8',
      );

      expect(ofModule).toContain(action);
      expect(JSON.stringify(manifest)).not.toContain(action);
    });
  }

  it('has a VisionCamera that keeps CameraX’s work off the thread that runs the models', () => {
    const source = readFileSync(
      'node_modules/react-native-vision-camera/android/src/main/java/com/margelo/nitro/camera/hybrids/outputs/HybridFrameOutput.kt',
      'utf8',
    );

    expect(source).not.toContain('setBackgroundExecutor');
  });
});

for (const platform of ['apple', 'android']) {
  it(`links our own native modules for ${platform}`, () => {
    const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    const { modules } = JSON.parse(execFileSync('npx', args, { cwd: 'apps/mobile' }));

    expect(modules.map(({ packageName }) => packageName)).toEqual(
      expect.arrayContaining(['phone-system', 'store-billing']),
    );
  });
}
