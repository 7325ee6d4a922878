import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_ROOT = fileURLToPath(new URL('..', import.meta.url));

// Without these, Expo's command line wants the internet, for an account and to download DevTools.
const WITHOUT_INTERNET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo's command line, on the dev entry unless `cwd` says otherwise. */
export const runExpo = (args, { env, ...options }) =>
  spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: DEV_ROOT,
    env: { ...process.env, ...WITHOUT_INTERNET, ...env },
    ...options,
  });
