import { exportApp } from '@dev/expo';
import { expect } from 'expect';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

/** Bundles an entry point for the tests of the enclosing `describe`. */
function useBundles(entry, platforms, env) {
  const folder = mkdtempSync(join(tmpdir(), 'rung-export-'));
  const sources = {};
  before(() => {
    const flags = platforms.flatMap(platform => ['--platform', platform]);
    exportApp(entry, [...flags, '--no-bytecode', '--source-maps', '--output-dir', folder], env);
    for (const platform of platforms) {
      sources[platform] = JSON.parse(read(platform, '.map')).sources;
    }
  });
  after(() => rmSync(folder, { recursive: true }));

  function read(platform, extension) {
    const bundles = join(folder, '_expo/static/js', platform);
    const file = readdirSync(bundles).find(name => name.endsWith(extension));
    return readFileSync(join(bundles, file), 'utf8');
  }
  return {
    codeOf: platform => read(platform, '.js'),
    sourcesOf: platform => sources[platform],
  };
}

describe('the production bundle', () => {
  const { codeOf, sourcesOf } = useBundles('apps/mobile', ['ios', 'android'], {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
  });
  const ownSourcesOf = platform =>
    sourcesOf(platform).filter(path => !path.includes('node_modules'));

  for (const control of ['TextField', 'Stepper']) {
    it(`gives the input of a ${control} no line height, which iOS would draw off centre`, () => {
      const source = readFileSync(`packages/ui/src/controls/${control}.tsx`, 'utf8');
      const [, size] = /<Input[^]*?font-\w+ (text-[\w-]+)/.exec(source);
      const [style] = new RegExp(`"${size}": \\[[^]*?"matches"`).exec(codeOf('ios'));

      expect(style.match(/fontSize|lineHeight/g)).toEqual(['fontSize']);
    });
  }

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

describe('the development bundle for phones', () => {
  // It adds nothing that differs between the two.
  const { sourcesOf } = useBundles('dev/phone', ['android'], { EXPO_PUBLIC_DEV_API_PORT: '3000' });

  for (const file of ['src/device/services.ts', 'dev/billing/fakeBilling.ts']) {
    it(`holds ${file}`, () => {
      expect(sourcesOf('android')).toContainEqual(expect.stringContaining(file));
    });
  }
});
