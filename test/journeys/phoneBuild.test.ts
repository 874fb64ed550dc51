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

  const ownSourcesOf = platform =>
    sourcesOf(platform).filter(path => !path.includes('node_modules'));

  for (const platform of ['ios', 'android']) {
    it(`for ${platform} holds the device services`, () => {
      expect(ownSourcesOf(platform)).toContainEqual(
        expect.stringContaining('src/device/services.ts'),
      );
    });

    it(`for ${platform} holds nothing from dev/ or test/`, () => {
      const strays = ownSourcesOf(platform).filter(path =>
        /(^|\/)(dev|test|__tests__)\//.test(path),
      );

      expect(strays).toEqual([]);
    });

    it(`for ${platform} holds three fonts`, () => {
      expect(sourcesOf(platform).filter(path => path.endsWith('.ttf'))).toHaveLength(3);
    });

    it(`for ${platform} holds only the icons that are used`, () => {
      const used = readFileSync('packages/ui/src/content/icons.ts', 'utf8').match(/^import /gm);
      const bundled = sourcesOf(platform).filter(path =>
        /lucide-react-native.*\/icons\//.test(path),
      );

      expect(bundled).toHaveLength(used.length);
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
    // The manifest's parser keeps an element's attributes under `$`.
    const asked = android.manifest.manifest['uses-permission']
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
});
