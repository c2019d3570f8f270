import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIR = fileURLToPath(new URL('../app/', import.meta.url));
export const EXPO_CLI = createRequire(APP_DIR).resolve('expo/bin/cli');

/** Runs Expo's command line in the app. An export has no contact with Expo's servers. */
export async function runExpo(args, env = {}) {
  const isExport = args[0] === 'export';
  const child = spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: APP_DIR,
    env: { ...(isExport && { EXPO_OFFLINE: '1' }), EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    // `npm pack` prints the archive's name on stdout, and builds first.
    stdio: ['inherit', isExport ? process.stderr : 'inherit', 'inherit'],
  });
  const [code] = await once(child, 'exit');
  if (code) throw new Error(`expo ${args[0]} failed with exit code ${code}`);
}
