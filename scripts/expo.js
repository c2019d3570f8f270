import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const APP_DIR = fileURLToPath(new URL('../app/', import.meta.url));

/** Runs Expo's command line in the app, without contact to Expo's servers. */
export async function runExpo(args, env = {}) {
  const cli = createRequire(APP_DIR).resolve('expo/bin/cli');
  const child = spawn(process.execPath, [cli, ...args], {
    cwd: APP_DIR,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...env },
    // `npm pack` prints the archive's name on stdout, and builds first.
    stdio: ['inherit', args[0] === 'export' ? process.stderr : 'inherit', 'inherit'],
  });
  const [code] = await once(child, 'exit');
  if (code) throw new Error(`expo ${args[0]} failed with exit code ${code}`);
}
