import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

/** Expo then asks nothing of the network, and opens no window. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs an Expo command to its end in an entry point's folder, and returns what it printed. */
export function runExpo(folder: string, args: string[], env: Record<string, string> = {}): string {
  return execFileSync(process.execPath, [EXPO_CLI, ...args], {
    cwd: folder,
    env: { ...process.env, ...EXPO_ENV, CI: '1', ...env },
    encoding: 'utf8',
  });
}

/** Bundles for production, unminified and on every core, to be quick. */
export function exportApp(folder: string, flags: string[], env?: Record<string, string>): void {
  runExpo(
    folder,
    ['export', '--no-minify', `--max-workers=${availableParallelism()}`, ...flags],
    env,
  );
}
