import { expect } from 'expect';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { parseEnv } from 'node:util';
import { environment, readSettings } from '../settings.ts';

describe('the example settings', () => {
  const uncommented = readFileSync('apps/api/.env.example', 'utf8').replace(/^#(?=\w)/gm, '');
  const example = parseEnv(uncommented);

  it('name every setting', () => {
    expect(Object.keys(example).sort()).toEqual(Object.keys(environment.shape).sort());
  });

  it('are all valid', () => {
    expect(() => readSettings(example)).not.toThrow();
  });
});
