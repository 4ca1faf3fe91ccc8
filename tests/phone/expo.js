import { execFileSync } from 'node:child_process';
import { resolve } from 'node:path';

export const ROOT = resolve(import.meta.dirname, '../..');

/** Runs the Expo CLI offline, as for a release unless `env` says otherwise. Returns its output. */
export const expo = (args, env = {}) =>
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', ...args], {
    cwd: ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      AVESTA_DEVELOPMENT_BUILD: '',
      ...env,
    },
  });
