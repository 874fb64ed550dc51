import { exportApp, runExpo } from '@dev/expo';
import { expect } from 'expect';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

describe('the production bundle', () => {
  const folder = mkdtempSync(join(tmpdir(), 'rung-export-'));
  before(() => {
    const flags = ['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--source-maps'];
    exportApp('apps/mobile', [...flags, '--output-dir', folder], {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    });
  });
  after(() => rmSync(folder, { recursive: true }));

  function sourcesOf(platform) {
    const bundles = join(folder, '_expo/static/js', platform);
    const map = readdirSync(bundles).find(name => name.endsWith('.map'));
    return JSON.parse(readFileSync(join(bundles, map), 'utf8')).sources;
  }

  for (const platform of ['ios', 'android']) {
    it(`for ${platform} holds the device services, and nothing from dev/ or test/`, () => {
      const own = sourcesOf(platform).filter(path => !path.includes('node_modules'));

      expect(own).toContainEqual(expect.stringContaining('src/device/services.ts'));
      expect(own.filter(path => /(^|\/)(dev|test|__tests__)\//.test(path))).toEqual([]);
    });

    it(`for ${platform} holds three fonts and only the icons that are used`, () => {
      const sources = sourcesOf(platform);
      const usedIcons = readFileSync('packages/ui/src/content/icons.ts', 'utf8').match(
        /^import /gm,
      );

      expect(sources.filter(path => path.endsWith('.ttf'))).toHaveLength(3);
      expect(sources.filter(path => /lucide-react-native.*\/icons\//.test(path))).toHaveLength(
        usedIcons.length,
      );
    });
  }
});

describe('the generated native configuration', () => {
  const { ios, android } = JSON.parse(
    runExpo('apps/mobile', ['config', '--type', 'introspect', '--json']),
  )._internal.modResults;

  it('gives iOS a reason of our own for each permission, and asks for no others', () => {
    // The development client adds this one, and takes it out again for a release.
    const { NSLocalNetworkUsageDescription: _, ...infoPlist } = ios.infoPlist;
    const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    const ours = expect.stringMatching(/^Rung /);

    expect(Object.fromEntries(reasons)).toEqual({
      NSBluetoothAlwaysUsageDescription: ours,
      NSCameraUsageDescription: ours,
      NSHealthShareUsageDescription: ours,
      NSPhotoLibraryUsageDescription: ours,
    });
  });

  it('asks Android only for what the app uses', () => {
    const asked = android.manifest.manifest['uses-permission'].filter(
      ({ $ }) => $['tools:node'] !== 'remove',
    );

    expect(
      asked.map(({ $ }) => $['android:name'].replace('android.permission.', '')).sort(),
    ).toEqual([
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
});
